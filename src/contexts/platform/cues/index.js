import { Platform, Vibration } from 'react-native';
import Sound from 'react-native-sound';
import { CUES } from '../../../redux/records/vocabulary';
import { toneOf } from './tones';
import { VIBRATIONS } from './vibrations';

const IS_IOS = Platform.OS === 'ios';
const QUIETEST_HEARD_VOLUME = 0.2;
const IOS_PULSE_SPACING_MS = 500;

const players = new Map();

const load = cue => players.set(cue, new Sound(`${toneOf(cue)}.wav`, Sound.MAIN_BUNDLE));

// On iOS cues follow the media volume and the system's alarm the ringer. Android has one for both.
const isLoudEnough = player =>
  !IS_IOS ||
  new Promise(resolve =>
    player.getSystemVolume(volume => resolve(volume >= QUIETEST_HEARD_VOLUME)),
  );

// An iPhone's pulse has a fixed length, so its pattern is only the waits between pulses.
const iosPattern = pattern =>
  pattern.filter((_, at) => at % 2 === 0).map((_, pulse) => (pulse ? IOS_PULSE_SPACING_MS : 0));

export const cues = {
  playsInBackground: false,

  prepare() {
    // Both pass the silent switch. To mix with other audio on iOS the library adds a Bluetooth
    // option that Playback does not take.
    Sound.setCategory(IS_IOS ? 'Playback' : 'Alarm', !IS_IOS);
    CUES.forEach(load);
  },

  /** Resolves to whether it could be heard. */
  async sound(cue) {
    const player = players.get(cue);
    const isLoaded = player.isLoaded();
    // Each player is used once: iOS would replay the last one after a call or a change of headphones.
    player.play(() => player.release());
    load(cue);
    return isLoaded && isLoudEnough(player);
  },

  vibrate: cue => Vibration.vibrate(IS_IOS ? iosPattern(VIBRATIONS[cue]) : [0, ...VIBRATIONS[cue]]),
};
