import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { readFilter } from '../../redux/entry/fields';
import { selectFilm } from '../../redux/films/slice';
import { selectActiveCamera, selectActiveLens } from '../../redux/gear/slice';
import { selectPlanItem } from '../../redux/plan/slice';
import { useLocale } from '../locale/LocaleContext';
import { useSession } from './SessionContext';

/** What the Calculator and the Pinhole tab have in common: film, gear, ND stack and plan link. */
export function useSetup() {
  const { language } = useLocale();
  const session = useSession();
  const filterEntries = useMemo(
    () => session.filters.map(filter => readFilter(filter, language)),
    [session.filters, language],
  );
  return {
    session,
    filterEntries,
    film: useSelector(state => selectFilm(state, session.filmId)),
    planItem: useSelector(state => selectPlanItem(state, session.planItemId)),
    camera: useSelector(selectActiveCamera),
    lens: useSelector(selectActiveLens),
  };
}
