import { screen } from '@testing-library/react-native';
import {
  allShown,
  chooseFilm,
  holdId,
  LEAD_IN_SEC,
  openApp,
  pass,
  pickFilm,
  relaunch,
  select,
  shown,
  tapFirst,
  tapId,
  tapLabel,
  tapText,
  type,
} from '../../support/app';

test('the active pinhole and Sunny-16 make a timed, corrected exposure', async () => {
  const { store } = await openApp();
  await chooseFilm();
  await tapLabel('Gear & Films');
  await tapText('Add a lens');
  await type('lens-focalMm', '64');
  await tapText('Pinhole');
  await type('lens-pinholeDiaMm', '0,400');
  await tapId('record-save');
  await tapId('tab-pinhole');
  await tapText('Sunny-16');
  await tapText('Dusk');
  expect(shown('pinhole-metered-seconds')).toBe('16 s');
  await tapText('Send to Timer');
  expect(shown('timer-remaining')).toBe('0:38');
  expect(store.getState().timer.exposure).toMatchObject({
    source: 'sunny16',
    lens: { focalMm: 64 },
    pinhole: { fNumber: 160, filmIso: 400, light: 'dusk' },
  });
});

test('a custom format gives its angle of view', async () => {
  await openApp();
  await tapId('tab-pinhole');
  await select('pinhole-format', 8);
  for (const [field, text] of Object.entries({ focal: '50', width: '80', height: '60' })) {
    await type(`pinhole-${field}`, text);
  }
  expect(screen.getByText('90°')).toBeOnTheScreen();
});

test('Compare sorts films, warns for each, and a tap sets the film', async () => {
  await openApp();
  await chooseFilm();
  await type('metered-input', '60');
  await tapText('Compare Films');
  await tapText('Add a film');
  await pickFilm('kodak-ektachrome-e100', 'e100');
  expect(allShown('compare-row')).toEqual([
    expect.stringMatching(/^Ektachrome E100.*60 s.*No data/u),
    expect.stringMatching(/^HP5 Plus.*213 s/),
  ]);
  await tapFirst('compare-row');
  expect(shown('film-button')).toMatch(/^Ektachrome E100/);
});

test('a bracket goes on after a stop and a relaunch, and can be abandoned', async () => {
  const phone = await openApp();
  await chooseFilm();
  await type('metered-input', '30');
  await tapText('Bracket');
  await tapText('Start frame 1');
  await pass(LEAD_IN_SEC + 1);
  await holdId('timer-stop');

  const { store } = await relaunch(phone);
  expect(shown('running-bar')).toMatch('Frame 2 of 3');
  await tapId('running-bar');
  expect(shown('next-frame')).toBe('Next frame · 1 min 26 s');
  await tapText('Abandon the bracket');
  await tapText('Abandon the bracket');
  expect(store.getState().timer.queue).toBeNull();
});
