import { Choice } from '../../components/fields/Choice';
import { DurationField, NumberField } from '../../components/fields/NumberField';
import { Column, Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useLocale } from '../../contexts/locale/LocaleContext';
import { useSessionActions } from '../../contexts/session/SessionContext';
import { LIGHT_STOPS } from '../../redux/photography';

export function LightSection({ number, form, field }) {
  const { t, format } = useLocale();
  const { changePinhole } = useSessionActions();
  const lights = Object.entries(LIGHT_STOPS).map(([light, stops]) => ({
    value: light,
    label: t(`light.${light}`),
    detail: format.stops(stops),
  }));
  return (
    <Section number={number} title={t('pinhole.light')}>
      <Choice
        label={t('pinhole.light')}
        hideLabel
        options={['meter', 'sunny16'].map(way => ({ value: way, label: t(`pinhole.${way}`) }))}
        value={form.metering}
        onChange={metering => changePinhole({ metering })}
      />
      {form.metering === 'sunny16' ? (
        <Choice
          label={t('pinhole.conditions')}
          options={lights}
          value={form.light}
          onChange={light => changePinhole({ light })}
        />
      ) : (
        <>
          <DurationField {...field('meterTime')} label={t('pinhole.meterTime')} />
          <Row align="top">
            {['meterFNumber', 'meterIso'].map(name => (
              <Column key={name}>
                <NumberField {...field(name)} label={t(`pinhole.${name}`)} />
              </Column>
            ))}
          </Row>
        </>
      )}
    </Section>
  );
}
