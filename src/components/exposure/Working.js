import { useLocale } from '../../contexts/locale/LocaleContext';
import { bellowsFactor, reciprocityStops } from '../../redux/photography';
import { FactTable } from '../FactTable';

/** Metered → ND → bellows → adjusted → reciprocity → corrected, for a result or an exposure. */
export function Working({ result, testPrefix = '' }) {
  const { t, format } = useLocale();
  const { meteredSec, ndStops, bellows, pinhole, adjustedSec, correctedSec } = result;
  const factor = bellows ? bellowsFactor(bellows) : 1;
  const facts = [
    {
      label: t('working.metered'),
      value: format.bothWays(meteredSec),
      testID: `${testPrefix}metered-seconds`,
    },
    { label: t('working.nd'), value: format.stops(ndStops) },
    !pinhole && {
      label: t('working.bellows'),
      note: format.factor(factor),
      value: format.stops(Math.log2(factor)),
    },
    {
      label: t('working.adjusted'),
      note: format.inUnits(adjustedSec),
      value: format.seconds(adjustedSec),
      testID: `${testPrefix}adjusted-seconds`,
    },
    correctedSec && {
      label: t('working.reciprocity'),
      value: format.stops(reciprocityStops(result)),
    },
    correctedSec && {
      label: t('working.corrected'),
      value: format.bothWays(correctedSec),
      isResult: true,
    },
  ];
  return <FactTable facts={facts} />;
}
