import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { readMetered } from '../../redux/entry/fields';
import { calculate, filtersOf, readBellows } from '../../redux/entry/reading';
import { numberText } from '../../redux/entry/recordForms';
import { useLocale } from '../locale/LocaleContext';
import { typedOr } from './SessionContext';
import { useSetup } from './useSetup';

/** The Calculator's entries and, once they are sound, its result. */
export function useReading() {
  const { language } = useLocale();
  const unit = useSelector(state => state.settings.lengthUnit);
  const setup = useSetup();
  const { session, filterEntries, film, camera, lens, planItem } = setup;

  const bellows = useMemo(() => {
    const { typedFocal, ...typed } = session.bellows;
    const focalText = typedOr(typedFocal, lens, numberText(lens?.focalMm, language));
    const form = { ...typed, focalText };
    return { ...form, unit, ...readBellows(form, { language, unit, lens }) };
  }, [session.bellows, language, unit, lens]);

  const metered = readMetered(session.meteredText, language);
  const entries = [metered, bellows.focal, bellows.length, ...filterEntries];
  const isOtherLens = bellows.focal.value !== null && bellows.focal.value !== lens?.focalMm;
  const inputs = {
    source: session.source,
    planItemId: planItem?.id,
    film,
    camera,
    lens: isOtherLens ? null : lens,
    meteredSec: metered.value,
    filters: filtersOf(filterEntries),
    bellows: bellows.value,
  };
  return {
    ...setup,
    metered,
    bellows,
    ...calculate(inputs, entries),
  };
}
