import { Platform, Vibration } from 'react-native';
import Sound from 'react-native-sound';
import { cues } from '../../../src/contexts/platform/cues';
import { CUES } from '../../../src/redux/records/vocabulary';

jest.mock(
  'react-native-sound',
  () =>
    class FakeSound {
      static MAIN_BUNDLE = 'bundle';
      static setCategory = jest.fn();

      constructor(file) {
        this.file = file;
        this.category = FakeSound.setCategory.mock.lastCall;
        this.loaded = FakeSound.loads;
        FakeSound.created.push(this);
      }
      isLoaded = () => this.loaded;
      getSystemVolume = report => report(FakeSound.volume);
      play = jest.fn(onEnd => onEnd(this.loaded));
      release = jest.fn();
    },
);

const IS_IOS = Platform.OS === 'ios';

function prepare({ loads = true, volume = 1 } = {}) {
  Object.assign(Sound, { created: [], loads, volume });
  cues.prepare();
}

test('loads every cue in a category that passes the silent switch', () => {
  prepare();
  expect(Sound.created.map(({ file }) => file)).toEqual([
    'lead_in.wav',
    'open.wav',
    'warning.wav',
    'last_seconds.wav',
    'close.wav',
  ]);
  expect(Sound.created[0].category).toEqual(IS_IOS ? ['Playback', false] : ['Alarm', true]);
});

test('plays at once, each time from a fresh player', async () => {
  prepare();
  const heard = [cues.sound('close'), cues.sound('close')];
  const closers = Sound.created.filter(({ file }) => file === 'close.wav');
  expect(closers.map(({ play }) => play.mock.calls.length)).toEqual([1, 1, 0]);
  expect(closers.map(({ release }) => release.mock.calls.length)).toEqual([1, 1, 0]);
  expect(await Promise.all(heard)).toEqual([true, true]);
});

test('a sound that did not load was not heard', async () => {
  prepare({ loads: false });
  expect(await cues.sound('close')).toBe(false);
});

test('a low media volume counts as unheard where cues follow it', async () => {
  prepare({ volume: 0.1 });
  expect(await cues.sound('close')).toBe(!IS_IOS);
});

test('vibrates once for a tick or open, twice for the warning and three times for close', () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
  CUES.forEach(cues.vibrate);
  const patterns = vibrate.mock.calls.map(([pattern]) => pattern);
  expect(patterns.map(({ length }) => (IS_IOS ? length : length / 2))).toEqual([1, 1, 2, 1, 3]);
  expect(patterns.map(([wait]) => wait)).toEqual([0, 0, 0, 0, 0]);
});
