import { memo, useState } from 'react';
import { Button } from '../../components/Button';
import { FactTable } from '../../components/FactTable';
import { Choice } from '../../components/fields/Choice';
import { FigureTable } from '../../components/FigureTable';
import { Note } from '../../components/Note';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useLocale } from '../../contexts/locale/LocaleContext';
import { useNotify } from '../../contexts/NoticeContext';
import { fitPowerLaw, GOOD_FIT_STOPS } from '../../redux/photography';
import { Pager, usePage } from './Pager';

function Fit({ lut, freeThreshold, edit }) {
  const { t, format } = useLocale();
  const notify = useNotify();
  const page = usePage(lut.length);
  const { curve, errors, worstStops } = fitPowerLaw(lut, { freeThreshold });
  const isGood = worstStops <= GOOD_FIT_STOPS;
  const rowOf = ({ metered, fittedSec, stops }) => ({
    cells: [format.duration(metered), format.duration(fittedSec), format.signed(stops, 2)],
  });

  function adopt() {
    edit.adoptFit({ freeThreshold });
    notify({ text: t('fit.adopted') });
  }

  return (
    <>
      <FactTable
        facts={[
          { label: t('power.exponent'), value: format.number(curve.exponent, 3), isResult: true },
          { label: t('power.threshold'), value: format.exactDuration(curve.thresholdSec) },
          {
            label: t('fit.worst'),
            value: format.stops(worstStops, 2).slice(1),
            testID: 'fit-worst',
          },
        ]}
      />
      <Note tone={isGood ? 'faint' : 'caution'} text={t(isGood ? 'fit.good' : 'fit.poor')} />
      <Pager page={page} />
      <FigureTable
        headings={[t('working.metered'), t('fit.fitted'), t('fit.error')]}
        rows={errors.slice(page.from, page.to).map(rowOf)}
        testID="fit-errors"
      />
      <Button label={t('fit.adopt')} onPress={adopt} testID="fit-adopt" />
    </>
  );
}

export const FitSection = memo(function PowerFit({ number, lut, edit }) {
  const { t } = useLocale();
  const [freeThreshold, setFreeThreshold] = useState(false);
  return (
    <Section number={number} title={t('fit.title')}>
      <Choice
        label={t('fit.threshold')}
        options={[false, true].map(value => ({
          value,
          label: t(value ? 'fit.free' : 'fit.fixed'),
        }))}
        value={freeThreshold}
        onChange={setFreeThreshold}
      />
      {lut ? (
        <Fit lut={lut} freeThreshold={freeThreshold} edit={edit} />
      ) : (
        <Text tone="faint">{t('fit.needsRows')}</Text>
      )}
    </Section>
  );
});
