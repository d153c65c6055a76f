import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { getLocale, i18n } from './locale';

const LocaleContext = createContext(null);

/** {language, t, format} */
export const useLocale = () => useContext(LocaleContext);

// A keypress asks for dozens of fixed labels, and each look-up in i18next is slow.
function remembering(translate) {
  const labels = new Map();
  return (key, values) => {
    if (values) return translate(key, values);
    if (!labels.has(key)) labels.set(key, translate(key));
    return labels.get(key);
  };
}

export function LocaleProvider({ children }) {
  const { language, format } = getLocale(useSelector(state => state.settings.language));
  const { t } = useTranslation(undefined, { i18n, lng: language });
  const locale = useMemo(() => ({ language, t: remembering(t), format }), [language, t, format]);
  return <LocaleContext.Provider value={locale}>{children}</LocaleContext.Provider>;
}
