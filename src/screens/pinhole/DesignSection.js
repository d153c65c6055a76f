import { FactTable } from '../../components/FactTable';
import { NumberField } from '../../components/fields/NumberField';
import { Select } from '../../components/fields/Select';
import { Column, Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useLocale } from '../../contexts/locale/LocaleContext';
import { typedOver, useSessionActions } from '../../contexts/session/SessionContext';
import { roundedText } from '../../redux/entry/recordForms';
import {
  angleOfViewDeg,
  equivalentFocalMm,
  FORMATS,
  nearestMarkedAperture,
  optimalDiameterMm,
} from '../../redux/photography';

function designFacts({ t, format }, { focalMm, fNumber }, area) {
  const mark = fNumber && nearestMarkedAperture(fNumber);
  const hasView = focalMm && area;
  return [
    focalMm && { label: t('pinhole.optimal'), value: format.diameter(optimalDiameterMm(focalMm)) },
    fNumber && {
      label: t('pinhole.fNumber'),
      value: `${format.fNumber(fNumber)}${mark ? ` ≈ ${format.fNumber(mark)}` : ''}`,
    },
    hasView && {
      label: t('pinhole.angle'),
      value: `${format.number(angleOfViewDeg(focalMm, area))}°`,
    },
    hasView && {
      label: t('pinhole.equivalent'),
      value: format.length(Number(equivalentFocalMm(focalMm, area).toFixed(1))),
    },
  ];
}

export function DesignSection({ number, reading, field }) {
  const locale = useLocale();
  const { t, format, language } = locale;
  const { changePinhole } = useSessionActions();
  const { form, lens, pinhole, area } = reading;
  const mm = format.unit('mm');
  const formats = [
    ...Object.keys(FORMATS).map(name => ({ value: name, label: name })),
    { value: 'custom', label: t('pinhole.customFormat') },
  ];
  const hole = (measured, derived) => ({
    ...field(measured),
    value: form.hole.measured === measured ? form.hole.text : '',
    placeholder: derived,
    onChangeText: text => changePinhole({ typedHole: typedOver(lens, { measured, text }) }),
  });

  return (
    <Section number={number} title={t('pinhole.design')}>
      <Row align="top">
        <Column>
          <NumberField
            {...field('focal')}
            label={t('lens.focal')}
            unit={mm}
            onChangeText={text => changePinhole({ typedFocal: typedOver(lens, text) })}
          />
        </Column>
        <Column>
          <Select
            label={t('pinhole.format')}
            options={formats}
            value={form.format}
            onChange={name => changePinhole({ format: name })}
            testID="pinhole-format"
          />
        </Column>
      </Row>
      {form.format === 'custom' && (
        <Row align="top">
          {['width', 'height'].map(side => (
            <Column key={side}>
              <NumberField {...field(side)} label={t(`pinhole.${side}`)} unit={mm} />
            </Column>
          ))}
        </Row>
      )}
      <FactTable facts={designFacts(locale, pinhole, area)} />
      <Text variant="small" tone="faint">
        {t('pinhole.ownHole')}
      </Text>
      <Row align="top">
        <Column>
          <NumberField
            {...hole('diameter', roundedText(pinhole.diameterMm, 3, language))}
            label={t('pinhole.diameter')}
            unit={mm}
          />
        </Column>
        <Column>
          <NumberField
            {...hole('fNumber', roundedText(pinhole.fNumber, 1, language))}
            label={t('pinhole.fNumber')}
          />
        </Column>
      </Row>
    </Section>
  );
}
