import { alertTexts } from '../locale/alertTexts';
import { alerts } from './alerts';
import { appState } from './appState';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { cues } from './cues';
import { files } from './files';
import { keepAwake } from './keepAwake';
import { storage } from './storage';

export const adapters = {
  alerts,
  alertTexts,
  appState,
  clipboard,
  clock,
  cues,
  files,
  keepAwake,
  storage,
};
