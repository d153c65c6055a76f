import { memo } from 'react';
import { Choice } from '../../components/fields/Choice';
import { DurationField, NumberField } from '../../components/fields/NumberField';
import { TextField } from '../../components/fields/TextField';
import { Section } from '../../components/Section';
import { useLocale } from '../../contexts/locale/LocaleContext';
import { FILM_TYPES } from '../../redux/records/vocabulary';

export const DetailsSection = memo(function Details({ number, details, entries, onChange }) {
  const { t } = useLocale();
  const field = name => ({
    label: t(`details.${name}`),
    value: details[name],
    entry: entries[name],
    onChangeText: text => onChange({ [name]: text }),
    testID: `stock-${name}`,
  });
  return (
    <Section number={number} title={t('details.title')}>
      <TextField {...field('maker')} />
      <NumberField {...field('iso')} />
      <Choice
        label={t('details.type')}
        options={FILM_TYPES.map(type => ({ value: type, label: t(`film.type.${type}`) }))}
        value={details.type}
        onChange={type => onChange({ type })}
      />
      <DurationField {...field('testedUpTo')} hint={t('details.testedUpToHint')} />
      <TextField {...field('notes')} look="lines" />
      <NumberField {...field('pullPct')} unit="%" />
      <TextField {...field('colorNote')} hint={t('details.adviceHint')} />
    </Section>
  );
});
