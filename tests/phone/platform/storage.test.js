import 'fake-indexeddb/auto';
import { storage as nativeStorage } from '../../../src/contexts/platform/storage';
import { storage as webStorage } from '../../../src/contexts/platform/storage.web';
import { createFakeStorage } from '../../support/fakeStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(() => {
  global.navigator = {};
});

describe.each([
  ['native', nativeStorage],
  ['web', webStorage],
  ['fake', createFakeStorage()],
])('%s storage', (_name, storage) => {
  test('stores, lists, replaces and removes text', async () => {
    expect(await storage.getItem('a/1')).toBeNull();
    await storage.setItem('a/1', 'first');
    await storage.setItem('a/1', '夜 🌙\n ');
    await storage.setItem('a/2', 'second');
    expect(await storage.getItem('a/1')).toBe('夜 🌙\n ');
    expect([...(await storage.getAllKeys())].sort()).toEqual(['a/1', 'a/2']);

    await storage.removeItem('a/1');
    await storage.removeItem('never stored');
    expect(await storage.getItem('a/1')).toBeNull();
    expect(await storage.getAllKeys()).toEqual(['a/2']);
  });

  test('runs an exclusive job once and passes on its outcome', async () => {
    const failing = jest.fn().mockRejectedValue(new Error('Full'));
    await expect(storage.exclusively(failing)).rejects.toThrow('Full');
    expect(failing).toHaveBeenCalledTimes(1);
    expect(await storage.exclusively(async () => 7)).toBe(7);
  });

  test('does not report its own writes as changes', async () => {
    const listener = jest.fn();
    const unsubscribe = storage.onChange(listener);
    await storage.setItem('a/2', 'mine');
    unsubscribe();
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('web storage among tabs', () => {
  test('takes the lock, and does not run a failed job again without it', async () => {
    navigator.locks = { request: jest.fn(async (_name, job) => job()) };
    const failing = jest.fn().mockRejectedValue(new Error('Full'));
    await expect(webStorage.exclusively(failing)).rejects.toThrow('Full');
    expect(navigator.locks.request).toHaveBeenCalledTimes(1);
    expect(failing).toHaveBeenCalledTimes(1);
  });

  test('tells the other tab which key changed', async () => {
    let otherTab;
    jest.isolateModules(() => {
      otherTab = require('../../../src/contexts/platform/storage.web').storage;
    });
    const unsubscribers = [webStorage.onChange(() => {})];
    const heard = new Promise(resolve => unsubscribers.push(otherTab.onChange(resolve)));
    await webStorage.setItem('b/1', 'shared');
    expect(await otherTab.getItem(await heard)).toBe('shared');
    unsubscribers.forEach(unsubscribe => unsubscribe());
  });
});
