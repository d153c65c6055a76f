import { Choice } from '../../components/fields/Choice';
import { Select } from '../../components/fields/Select';
import { Section } from '../../components/Section';
import { useLocale } from '../../contexts/locale/LocaleContext';
import { LANGUAGES, THEMES } from '../../redux/records/vocabulary';
import { useSetting } from './useSetting';

// Each in its own language, so that it can be found from any other.
const LANGUAGE_NAMES = {
  en: 'English',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
  ja: '日本語',
  de: 'Deutsch',
  fr: 'Français',
};

export function DisplaySection({ number }) {
  const { t } = useLocale();
  const setting = useSetting();
  const languages = [
    { value: 'system', label: t('settings.systemLanguage') },
    ...LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] })),
  ];
  return (
    <Section number={number} title={t('settings.display')}>
      <Select
        {...setting('language')}
        label={t('settings.language')}
        options={languages}
        testID="language"
      />
      <Choice
        {...setting('theme')}
        label={t('settings.theme')}
        options={THEMES.map(value => ({ value, label: t(`theme.${value}`) }))}
      />
    </Section>
  );
}
