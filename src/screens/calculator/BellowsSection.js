import { memo } from 'react';
import { useDispatch } from 'react-redux';
import { Choice } from '../../components/fields/Choice';
import { Fault } from '../../components/fields/FieldFrame';
import { NumberField } from '../../components/fields/NumberField';
import { Note } from '../../components/Note';
import { Column, Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useLocale } from '../../contexts/locale/LocaleContext';
import { typedOver, useSessionActions } from '../../contexts/session/SessionContext';
import { BLANK } from '../../redux/entry/fields';
import { roundedText } from '../../redux/entry/recordForms';
import { bellowsFactor, MM_PER_UNIT } from '../../redux/photography';
import { changeSettings } from '../../redux/settings/slice';

export const BellowsSection = memo(function Bellows({ number, bellows, lens }) {
  const { t, format, language } = useLocale();
  const dispatch = useDispatch();
  const { change } = useSessionActions();
  const { value, unit } = bellows;

  if (lens?.isPinhole) {
    return (
      <Section number={number} title={t('bellows.title')}>
        <Note text={t('bellows.pinhole')} />
      </Section>
    );
  }

  const edit = changes => change(session => ({ bellows: { ...session.bellows, ...changes } }));
  const lengthsMm = value && {
    extension: value.extensionMm,
    draw: value.extensionMm + value.focalMm,
  };
  const isTooLong = value && lens?.maxBellowsMm && lengthsMm.draw > lens.maxBellowsMm;

  // The length that was typed decides; the other follows it.
  const lengthField = measured => {
    const isTyped = measured === bellows.measured;
    const derived = value && lengthsMm[measured] / MM_PER_UNIT[unit];
    return (
      <Column>
        <NumberField
          label={t(`bellows.${measured}`)}
          unit={format.unit(unit)}
          value={isTyped ? bellows.lengthText : roundedText(derived, 2, language)}
          entry={BLANK}
          isFaulty={isTyped && Boolean(bellows.length.fault)}
          onChangeText={lengthText => edit({ measured, lengthText })}
          testID={`bellows-${measured}`}
        />
      </Column>
    );
  };

  return (
    <Section
      number={number}
      title={t('bellows.title')}
      aside={value && format.factor(bellowsFactor(value))}
    >
      <Row align="bottom">
        <Column>
          <NumberField
            label={t('lens.focal')}
            unit={format.unit('mm')}
            value={bellows.focalText}
            entry={BLANK}
            isFaulty={Boolean(bellows.focal.fault)}
            onChangeText={text => edit({ typedFocal: typedOver(lens, text) })}
            testID="bellows-focal"
          />
        </Column>
        <Column>
          <Choice
            label={t('bellows.unit')}
            options={Object.keys(MM_PER_UNIT).map(one => ({ value: one, label: format.unit(one) }))}
            value={unit}
            onChange={lengthUnit => dispatch(changeSettings({ lengthUnit }))}
          />
        </Column>
      </Row>
      <Fault fault={bellows.focal.fault} />
      <Row align="bottom">
        {lengthField('extension')}
        {lengthField('draw')}
      </Row>
      <Fault fault={bellows.length.fault} />
      {Boolean(isTooLong) && (
        <Note
          tone="caution"
          text={t('bellows.tooLong', { length: format.length(lens.maxBellowsMm, unit) })}
        />
      )}
    </Section>
  );
});
