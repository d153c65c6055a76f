import { getLocales } from 'react-native-localize';
import { LANGUAGES } from '../../redux/records/vocabulary';

// Systems often give Chinese a region and no script.
function chineseScript({ languageTag, scriptCode = '' }) {
  const tag = `${languageTag}-${scriptCode}`;
  return !/-hans/i.test(tag) && /-(hant|tw|hk|mo)\b/i.test(tag) ? 'zh-Hant' : 'zh-Hans';
}

export const systemLanguage = () =>
  getLocales()
    .map(locale => (locale.languageCode === 'zh' ? chineseScript(locale) : locale.languageCode))
    .find(language => LANGUAGES.includes(language)) ?? 'en';
