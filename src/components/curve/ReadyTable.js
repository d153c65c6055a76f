import { memo } from 'react';
import { useLocale } from '../../contexts/locale/LocaleContext';
import { correctTime, HOUR, MARKED_SPEEDS, stopsBetween } from '../../redux/photography';
import { FigureTable } from '../FigureTable';
import { Section } from '../Section';
import { Text } from '../Text';

const READINGS = MARKED_SPEEDS.filter(seconds => seconds >= 1 && seconds <= HOUR);

export const ReadyTable = memo(function Table({ number, curve }) {
  const { t, format } = useLocale();
  const rows = READINGS.map(reading => {
    if (!curve) return { cells: [format.duration(reading), '–', '–'] };
    const { seconds, uncappedSec, warnings } = correctTime(curve, reading);
    const isFaint = warnings.some(code => code !== 'estimate');
    const cells = [
      format.duration(reading),
      `${isFaint ? '*' : ''}${format.duration(seconds)}`,
      format.signed(stopsBetween(reading, uncappedSec)),
    ];
    return { cells, isFaint };
  });
  return (
    <Section number={number} title={t('ready.title')}>
      <FigureTable
        headings={[t('working.metered'), t('working.corrected'), t('ready.stops')]}
        rows={rows}
        testID="ready-table"
      />
      {rows.some(row => row.isFaint) && (
        <Text variant="small" tone="faint">
          {t('ready.beyondData')}
        </Text>
      )}
    </Section>
  );
});
