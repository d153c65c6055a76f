import { AppRegistry } from 'react-native';
import { name } from '../app.json';
import { model } from '../index';
import { getLocale } from '../src/contexts/locale/locale';
import { PALETTES, selectPaletteName } from '../src/contexts/theme/palettes';

let shownSettings = null;

// The page's language picks the right Chinese or Japanese glyphs and the screen reader's voice.
model.store.subscribe(() => {
  const state = model.store.getState();
  if (state.settings === shownSettings) return;
  shownSettings = state.settings;
  const page = document.documentElement;
  const { language } = getLocale(state.settings.language);
  if (page.lang !== language) page.lang = language;
  for (const [role, color] of Object.entries(PALETTES[selectPaletteName(state)])) {
    page.style.setProperty(`--${role}`, color);
  }
});

AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });
