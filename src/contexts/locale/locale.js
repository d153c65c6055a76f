import i18next from 'i18next';
import { dateFormats } from './dates';
import de from './messages/de.json';
import en from './messages/en.json';
import fr from './messages/fr.json';
import ja from './messages/ja.json';
import zhHans from './messages/zh-Hans.json';
import zhHant from './messages/zh-Hant.json';
import { quantityFormats } from './quantities';
import { systemLanguage } from './systemLanguage';

const MESSAGES = { en, de, fr, ja, 'zh-Hans': zhHans, 'zh-Hant': zhHant };

export const i18n = i18next.createInstance({
  resources: Object.fromEntries(
    Object.entries(MESSAGES).map(([language, translation]) => [language, { translation }]),
  ),
  lng: 'en',
  fallbackLng: 'en',
  load: 'currentOnly',
  initAsync: false,
  interpolation: { escapeValue: false },
});
i18n.init();

const locales = new Map();

function createLocale(language) {
  const t = i18n.getFixedT(language);
  return { language, t, format: { ...quantityFormats(language, t), ...dateFormats(language) } };
}

/** The words and formats for the language setting, which may be "system". */
export function getLocale(setting) {
  const language = setting === 'system' ? systemLanguage() : setting;
  if (!locales.has(language)) locales.set(language, createLocale(language));
  return locales.get(language);
}
