import { readPinhole } from '../../redux/entry/pinhole';
import { calculate, filtersOf } from '../../redux/entry/reading';
import { numberText } from '../../redux/entry/recordForms';
import { useLocale } from '../locale/LocaleContext';
import { typedOr, usePinholeForm } from './SessionContext';
import { useSetup } from './useSetup';

/** The Pinhole tab's entries, filled in from the active pinhole and the film, and its result. */
export function usePinhole() {
  const { language } = useLocale();
  const typed = usePinholeForm();
  const setup = useSetup();
  const { filterEntries, film, camera, planItem } = setup;
  const lens = setup.lens?.isPinhole ? setup.lens : null;

  const lensHole = { measured: 'diameter', text: numberText(lens?.pinholeDiaMm, language) };
  const form = {
    ...typed,
    focal: typedOr(typed.typedFocal, lens, numberText(lens?.focalMm, language)),
    hole: typedOr(typed.typedHole, lens, lensHole),
    filmIso: typedOr(typed.typedFilmIso, film, numberText(film?.iso, language)),
  };
  const reading = readPinhole(form, language);
  const entries = [...Object.values(reading.entries), ...filterEntries];
  const inputs = {
    source: form.metering === 'sunny16' ? 'sunny16' : 'pinhole_meter',
    planItemId: planItem?.id,
    film,
    camera,
    lens: reading.pinhole.focalMm === lens?.focalMm ? lens : null,
    meteredSec: reading.meteredSec,
    filters: filtersOf(filterEntries),
    pinhole: reading.pinhole,
  };
  return {
    ...setup,
    ...reading,
    lens,
    form,
    ...calculate(inputs, entries),
  };
}
