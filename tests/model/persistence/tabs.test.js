import fc from 'fast-check';
import { noteExposure, removeExposures } from '../../../src/redux/exposures/slice';
import { removeCamera, saveCamera } from '../../../src/redux/gear/slice';
import { changeSettings } from '../../../src/redux/settings/slice';
import { settleOverdue, startShot, stopExposure } from '../../../src/redux/timer/commands';
import { createFakeStorage } from '../../support/fakeStorage';
import { checkProperty } from '../../support/property';
import { sampleBackupText, sampleData } from '../../support/sampleData';
import { camera, launch, launchWith, relaunch, saved, shot, storedIds } from './app';

let dump;
beforeAll(async () => {
  dump = (await launchWith(sampleData({ exposures: 40 }))).storage.dump();
});

/** Tabs that do not `hear` stand for messages that arrive late. */
async function twoTabs({ hear = true } = {}) {
  const storage = createFakeStorage(dump);
  const connect = () => Object.assign(storage.reopen(), !hear && { onChange: () => () => {} });
  const tabs = [await launch(connect()), await launch(connect())];
  const settle = async () => {
    for (const tab of [...tabs, ...tabs]) await tab.idle();
  };
  return { tabs, settle };
}

test('a tab sees what the other saves, deletes, starts, stops and imports', async () => {
  const { tabs, settle } = await twoTabs();
  const [a, b] = tabs;
  for (const act of [
    () => a.act(saveCamera(camera('New'))),
    () => b.act(removeCamera('sample-camera-1')),
    () => a.act(startShot(shot())),
    () => b.act(stopExposure()),
    () => a.act(noteExposure('sample-exposure-1-0', 'Seen')),
    () => b.importText(sampleBackupText(sampleData({ exposures: 50, seed: 2 }))),
  ]) {
    const before = saved(a);
    tabs.forEach(tab => tab.wait(10));
    await act();
    await settle();
    expect(saved(a)).not.toEqual(before);
    expect(saved(b)).toEqual(saved(a));
  }
});

describe.each([true, false])('tabs that hear of each other: %s', hear => {
  test('keep the records and settings of both', async () => {
    const { tabs, settle } = await twoTabs({ hear });
    tabs[0].dispatch(saveCamera(camera('A')));
    tabs[0].dispatch(changeSettings({ language: 'de' }));
    tabs[0].dispatch(removeExposures(['sample-exposure-1-39']));
    tabs[1].dispatch(saveCamera(camera('B')));
    tabs[1].dispatch(changeSettings({ redMode: true }));
    tabs[1].dispatch(noteExposure('sample-exposure-1-38', 'B'));
    await settle();

    const { cameras, settings, exposures } = saved(await relaunch(tabs[0]));
    expect(cameras.map(({ name }) => name).sort()).toEqual(['A', 'B', 'Field camera', 'Folder']);
    expect(settings).toMatchObject({ language: 'de', redMode: true });
    expect(exposures).toHaveLength(39);
    expect(exposures.filter(({ notes }) => notes === 'B')).toHaveLength(1);
  });

  test('keep both exposures when each starts one', async () => {
    const { tabs, settle } = await twoTabs({ hear });
    const ids = tabs.map(tab => tab.dispatch(startShot(shot())));
    await settle();
    expect(tabs.map(tab => tab.getState().timer.exposure.id)).toEqual(ids);

    const next = await relaunch(tabs[0]);
    next.wait(3600);
    await next.act(settleOverdue());
    await next.act(settleOverdue());
    expect(storedIds(next.storage, 'exposures')).toEqual(expect.arrayContaining(ids));
    expect(next.getState().timer.exposure).toBeNull();
  });
});

test('any interleaving ends with both tabs and storage in agreement', () => {
  const step = fc.record({
    tab: fc.constantFrom(0, 1),
    kind: fc.constantFrom('add', 'note', 'remove', 'shoot'),
    index: fc.nat(19),
    ticks: fc.nat(60),
  });
  const property = fc.asyncProperty(fc.array(step, { maxLength: 15 }), async steps => {
    const { tabs, settle } = await twoTabs();
    const expected = new Set(saved(tabs[0]).exposures.map(({ id }) => id));
    for (const { tab, kind, index, ticks } of steps) {
      const app = tabs[tab];
      tabs.forEach(each => each.wait(10));
      if (kind === 'add') app.dispatch(saveCamera(camera('Added')));
      if (kind === 'note') app.dispatch(noteExposure(`sample-exposure-1-${2 * index}`, `${ticks}`));
      if (kind === 'shoot') expected.add(app.dispatch(startShot(shot(0.5))));
      if (kind === 'remove') {
        expected.delete(`sample-exposure-1-${2 * index + 1}`);
        app.dispatch(removeExposures([`sample-exposure-1-${2 * index + 1}`]));
      }
      for (let tick = 0; tick < ticks; tick++) await null;
    }
    await settle();
    const next = await relaunch(tabs[0]);
    expect(storedIds(next.storage, 'exposures').sort()).toEqual([...expected].sort());
    expect(saved(next).cameras).toHaveLength(2 + steps.filter(({ kind }) => kind === 'add').length);
    for (const tab of tabs) expect(saved(tab)).toEqual(saved(next));
  });
  return checkProperty(property, 100);
});
