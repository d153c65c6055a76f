import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import {
  addPlanItem,
  allShown,
  HP5,
  LEAD_IN_SEC,
  openApp,
  openTableEditor,
  pass,
  relaunch,
  select,
  shown,
  startExposure,
  tapFirst,
  tapId,
  tapLabel,
  tapText,
  type,
} from '../../support/app';

const titles = () => allShown('plan-row').map(text => text.match(/^\w+/)[0]);

const isLaidOut = node =>
  !node || (StyleSheet.flatten(node.props.style)?.display !== 'none' && isLaidOut(node.parent));

async function finishExposure(...reading) {
  await tapId('tab-calculator');
  await startExposure(...reading);
  await pass(LEAD_IN_SEC + 5);
}

test('plan items need a title, and are reordered, edited and deleted', async () => {
  const phone = await openApp();
  await addPlanItem(' ');
  expect(screen.getByText('Enter a value.')).toBeOnTheScreen();
  await type('plan-title', 'x'.repeat(81));
  expect(screen.getByText(/at most 80 characters/)).toBeOnTheScreen();
  await type('plan-title', 'Weir');
  await tapId('record-save');
  await addPlanItem('Mill');
  await addPlanItem('Pier');
  await tapLabel('Move Pier up');
  await tapText('Weir');
  await type('plan-title', 'Lock');
  await tapId('record-save');
  await tapText('Mill');
  await tapText('Delete');
  await tapText('Delete');
  await relaunch(phone);
  await tapId('tab-plan');
  expect(titles()).toEqual(['Lock', 'Pier']);
});

test('deleting an exposure names its effect on the Plan', async () => {
  await openApp();
  await addPlanItem('Weir');
  await tapText('Shoot');
  await finishExposure('2');
  await tapId('tab-plan');
  await tapLabel('Exposures: 1');
  await tapId('plan-exposure');
  await tapText('Delete');
  expect(shown('dialog')).toMatch('in the Plan: Weir');
  await tapText('Delete');
  expect(allShown('plan-row')).toEqual([expect.stringContaining('Planned')]);
});

test('History is newest first, filters, shows the parameters and spares the running exposure', async () => {
  const { store } = await openApp();
  await finishExposure('2');
  await tapId('tab-calculator');
  await type('bellows-focal', '100');
  await type('bellows-extension', '10');
  await finishExposure('2', [HP5, 'hp5']);
  await tapText('Repeat');
  await tapId('tab-history');
  expect(allShown('history-row').map(text => text.slice(0, 3))).toEqual(['HP5', 'HP5', 'Pro']);
  await select('history-film', 2);
  expect(allShown('history-row')).toHaveLength(1);
  await tapFirst('history-row');
  expect(screen.getByText('Fujifilm · Provia 100F · ISO 100 · Slide')).toBeOnTheScreen();
  const [coveredRow] = screen.getAllByTestId('history-row', { includeHiddenElements: true });
  expect(isLaidOut(coveredRow)).toBe(true);
  await type('exposure-note', 'Holder 3');
  await pass(1);
  expect(store.getState().exposures[0].notes).toBe('Holder 3');
  await tapLabel('Back');
  await tapText('Delete all');
  await tapText('Delete');
  expect(store.getState().exposures).toEqual([]);
  expect(allShown('history-row')).toEqual([expect.stringContaining('Running')]);
});

test('a failed write says "could not save", and is retried', async () => {
  const phone = await openApp();
  phone.storage.failWrites();
  await addPlanItem('Weir');
  expect(shown('storage-banner')).toMatch('Could not save');
  phone.storage.failWrites(false);
  await pass(60);
  expect(screen.queryByTestId('storage-banner')).toBeNull();
  await relaunch(phone);
  await tapId('tab-plan');
  expect(titles()).toEqual(['Weir']);
});

test('a foreign file gets a message that names the cause', async () => {
  const { files } = await openApp();
  files.offer('{"name": "something else"}');
  await tapLabel('Gear & Films');
  await tapId('backup-import');
  expect(screen.getByText(/not a backup from this app/)).toBeOnTheScreen();
});

test.each(['<b>{{x}}</b>', '$t(tab.plan)', '{{time}}', '__proto__'])(
  'the name %s stays text',
  async name => {
    const phone = await openApp();
    await openTableEditor(name);
    await tapId('stock-save');
    await type('metered-input', '30');
    await tapId('start-timer');
    expect(phone.alerts.armed.close.body.startsWith(`${name}: 30 s`)).toBe(true);
    await relaunch(phone, 60);
    await tapId('tab-history');
    await select('history-film', 1);
    expect(shown('history-row').startsWith(name)).toBe(true);
  },
);

test('the language setting changes screens, numbers and the armed alarm', async () => {
  const { alerts } = await openApp();
  await startExposure('1200', ['ferrania-p33', 'p33']);
  await tapId('tab-calculator');
  await tapLabel('Gear & Films');
  await select('language', 5);
  await tapId('tab-calculator');
  expect(shown('corrected-seconds')).toBe('1.200 s');
  expect(alerts.armed.close.title).toMatch(/Verschluss/);
});
