import { createContext, useContext, useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { rememberFilm } from '../../redux/settings/slice';

// Film and metering are entered afresh each time the app opens, so that yesterday's film can
// never decide today's exposure. None of this is stored.
const BLANK_SESSION = {
  filmId: null,
  source: 'calc',
  planItemId: null,
  meteredText: '',
  filters: [],
  bellows: { typedFocal: null, measured: 'extension', lengthText: '' },
  comparedIds: [],
};

const BLANK_PINHOLE = {
  typedFocal: null,
  typedHole: null,
  typedFilmIso: null,
  format: '4×5″',
  width: '',
  height: '',
  metering: 'meter',
  meterTime: '',
  meterFNumber: '16',
  meterIso: '100',
  light: 'sun',
};

const SessionContext = createContext(null);
const PinholeContext = createContext(null);
const ActionsContext = createContext(null);

export const useSession = () => useContext(SessionContext);
export const usePinholeForm = () => useContext(PinholeContext);
export const useSessionActions = () => useContext(ActionsContext);

/** A value typed over one from a lens or film holds only while that lens or film is in use. */
export const typedOver = (record, value) => ({ overId: record?.id ?? null, value });

export const typedOr = (typed, record, fallback) =>
  typed?.overId === (record?.id ?? null) ? typed.value : fallback;

const merging = setState => changes =>
  setState(state => ({ ...state, ...(typeof changes === 'function' ? changes(state) : changes) }));

export function SessionProvider({ children }) {
  const dispatch = useDispatch();
  const [session, setSession] = useState(BLANK_SESSION);
  const [pinhole, setPinhole] = useState(BLANK_PINHOLE);

  const actions = useMemo(() => {
    const change = merging(setSession);
    function setFilm(filmId, source = 'calc') {
      change({ filmId, source });
      dispatch(rememberFilm(filmId));
    }
    function linkPlanItem(item) {
      change({ planItemId: item?.id ?? null });
      if (item?.filmId) setFilm(item.filmId);
    }
    return { change, setFilm, linkPlanItem, changePinhole: merging(setPinhole) };
  }, [dispatch]);

  return (
    <ActionsContext.Provider value={actions}>
      <SessionContext.Provider value={session}>
        <PinholeContext.Provider value={pinhole}>{children}</PinholeContext.Provider>
      </SessionContext.Provider>
    </ActionsContext.Provider>
  );
}
