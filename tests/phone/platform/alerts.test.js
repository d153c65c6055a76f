// Only the native modules are replaced, so every payload passes through notifee's own validators.
const NOW = Date.UTC(2027, 0, 6, 21);
const END_AT = NOW + 86100;
const [NOT_DETERMINED, DENIED, AUTHORIZED] = [-1, 0, 1];
const [DISMISSED, PRESS, DELIVERED] = [0, 1, 3];
const EVENT = 'app.notifee.notification-event';

const CLOSE = {
  kind: 'close',
  at: END_AT,
  exposureId: 'a1',
  title: 'Close the shutter',
  body: 'B&W <400>',
  channelName: 'Closing',
};

const { channelName, ...ACTIVITY } = require('../../model/timer/presence.json');
const PRESENCE = { ...ACTIVITY, channelName };
const { OS } = require('react-native').Platform;

let alerts, library, own, reactNative, headlessTasks;

const resolving = names => Object.fromEntries(names.map(name => [name, jest.fn(async () => null)]));

function setSettings({ status = AUTHORIZED, alarm = 1, sound = 1 }) {
  const settings = { authorizationStatus: status, android: { alarm }, ios: { sound } };
  library.getNotificationSettings.mockResolvedValue(settings);
  library.requestPermission.mockResolvedValue(settings);
}

beforeEach(() => {
  jest.resetModules();
  jest.useFakeTimers({ now: NOW });
  reactNative = require('react-native');
  jest.spyOn(reactNative.Platform, 'Version', 'get').mockReturnValue(OS === 'ios' ? '18.0' : 35);
  headlessTasks = {};
  jest
    .spyOn(reactNative.AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, provide) => (headlessTasks[name] = provide));
  library = reactNative.NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: 35,
    ...resolving([
      'addListener',
      'removeListeners',
      'cancelAllNotificationsWithIds',
      'cancelDisplayedNotification',
      'cancelNotification',
      'createChannel',
      'createTriggerNotification',
      'displayNotification',
      'getInitialNotification',
      'getNotificationSettings',
      'getTriggerNotifications',
      'isChannelBlocked',
      'isChannelCreated',
      'openAlarmPermissionSettings',
      'openNotificationSettings',
      'requestPermission',
    ]),
  };
  own = reactNative.NativeModules.ExposureAlerts = resolving(
    OS === 'ios' ? ['scheduleAlarm', 'showPresence', 'endPresence'] : ['createAlarmChannel'],
  );
  ({ alerts } = require('../../../src/contexts/platform/alerts'));
});

afterEach(() => jest.useRealTimers());

const lastArmed = () =>
  (OS === 'ios' ? own.scheduleAlarm : library.createTriggerNotification).mock.lastCall;

describe('taps', () => {
  const tap = (type = PRESS, data = { exposureId: 'a1' }) => ({
    type,
    detail: { notification: { data } },
  });
  const inForeground = event => reactNative.DeviceEventEmitter.emit(EVENT, event);
  const inBackground = event =>
    OS === 'ios'
      ? reactNative.DeviceEventEmitter.emit(`${EVENT}-background`, event)
      : headlessTasks[EVENT]()(event);
  const listener = jest.fn();

  beforeEach(() => {
    listener.mockClear();
    alerts.listenInBackground();
  });

  test.each([
    ['foreground', inForeground],
    ['background', inBackground],
  ])('one in the %s opens its exposure', (_, send) => {
    const unsubscribe = alerts.onOpen(listener);
    [tap(DELIVERED), tap(DISMISSED), tap(PRESS, {}), tap()].forEach(send);
    unsubscribe();
    send(tap());
    expect(listener.mock.calls).toEqual([['a1']]);
  });

  test('one that comes before anyone listens is handed over once', () => {
    inBackground(tap());
    alerts.onOpen(listener)();
    alerts.onOpen(listener);
    expect(listener.mock.calls).toEqual([['a1']]);
  });

  test('one that launched the app opens its exposure', async () => {
    library.getInitialNotification.mockResolvedValue(tap().detail);
    alerts.onOpen(listener);
    await jest.runAllTimersAsync();
    expect(listener.mock.calls).toEqual([['a1']]);
  });
});

test('an armed alarm can be read back', async () => {
  await alerts.schedule(CLOSE);
  library.getTriggerNotifications.mockResolvedValue([{ notification: lastArmed()[0] }]);
  expect(await alerts.pending()).toEqual([{ kind: 'close', at: END_AT, exposureId: 'a1' }]);
});

test('the test alarm has an id of its own and opens nothing', async () => {
  const { exposureId, ...alarm } = CLOSE;
  await alerts.schedule({ ...alarm, kind: 'test' });
  const [{ id, data }] = lastArmed();
  expect({ id, data }).toStrictEqual({ id: 'test', data: { at: String(END_AT) } });
});

test('an alarm whose moment has just passed is still accepted', async () => {
  await alerts.schedule({ ...CLOSE, at: NOW - 900 });
  const [, when] = lastArmed();
  expect(when.timestamp ?? when).toBe(NOW + 250);
});

test('an answered permission is not asked for again', async () => {
  setSettings({});
  await alerts.requestPermission();
  expect(library.requestPermission).not.toHaveBeenCalled();
  expect(await alerts.permission()).toBeNull();
});

const SYSTEMS = {
  ios() {
    test('arms through the app’s own module, never before the end', async () => {
      await alerts.schedule(CLOSE);
      expect(library.cancelDisplayedNotification).toHaveBeenCalledWith('close');
      expect(library.createTriggerNotification).not.toHaveBeenCalled();
      const [notification, at] = lastArmed();
      expect(at).toBe(END_AT + 250);
      expect(notification).toStrictEqual({
        id: 'close',
        title: 'Close the shutter',
        body: 'B&W <400>',
        data: { at: String(END_AT), exposureId: 'a1' },
        ios: {
          sound: 'alarm.wav',
          foregroundPresentationOptions: { sound: true, banner: true, list: true },
        },
      });
      const validate = require('@notifee/react-native/dist/validators/validateNotification');
      expect(validate.default(notification)).toMatchObject(notification);
    });

    test('the heads-up has another sound', async () => {
      await alerts.schedule({ ...CLOSE, kind: 'headsUp' });
      expect(lastArmed()[0]).toMatchObject({ id: 'headsUp', ios: { sound: 'warning.wav' } });
    });

    test('cancels one kind', async () => {
      await alerts.cancel('close');
      expect(library.cancelNotification.mock.calls).toEqual([['close']]);
    });

    test('shows and ends the Live Activity', async () => {
      await alerts.update(PRESENCE);
      await alerts.update(null);
      expect(own.showPresence.mock.calls).toEqual([[ACTIVITY]]);
      expect(own.endPresence).toHaveBeenCalledTimes(1);
    });

    test.each([
      [{ status: NOT_DETERMINED, sound: 0 }, null],
      [{ status: DENIED }, 'notifications'],
      [{ sound: 0 }, 'notifications'],
    ])('reads %j as %s', async (settings, problem) => {
      setSettings(settings);
      expect(await alerts.permission()).toBe(problem);
    });

    test('asks for alerts with sound, and leads to the settings', async () => {
      setSettings({ status: NOT_DETERMINED });
      await alerts.requestPermission();
      expect(library.requestPermission.mock.calls).toMatchObject([
        [{ alert: true, sound: true, provisional: false }],
      ]);
      await alerts.openSettings('notifications');
      expect(reactNative.Linking.openSettings).toHaveBeenCalled();
    });
  },

  android() {
    const [ALL, DISPLAYED] = [0, 1];
    const [SET_ALARM_CLOCK, PUBLIC] = [4, 1];

    test('arms an alarm clock on a channel made for alarms', async () => {
      await alerts.schedule(CLOSE);
      expect(library.cancelAllNotificationsWithIds.mock.calls).toEqual([
        [['close'], DISPLAYED, undefined],
      ]);
      expect(own.createAlarmChannel.mock.calls).toEqual([
        ['close-1', 'Closing', 'alarm', [0, 400, 100, 400, 100, 400]],
      ]);
      expect(lastArmed()).toMatchObject([
        {
          id: 'close',
          title: 'Close the shutter',
          body: 'B&amp;W &lt;400>',
          data: { exposureId: 'a1' },
          android: {
            channelId: 'close-1',
            category: 'alarm',
            smallIcon: 'ic_notification',
            visibility: PUBLIC,
            pressAction: { id: 'default', launchActivity: 'default' },
          },
        },
        { type: 0, timestamp: END_AT + 250, alarmManager: { type: SET_ALARM_CLOCK } },
      ]);
    });

    test('the heads-up has another channel and sound', async () => {
      await alerts.schedule({ ...CLOSE, kind: 'headsUp' });
      expect(own.createAlarmChannel.mock.lastCall).toMatchObject({ 0: 'heads-up-1', 2: 'warning' });
      expect(lastArmed()[0]).toMatchObject({ id: 'headsUp', android: { channelId: 'heads-up-1' } });
    });

    test('cancels one kind, waiting or shown', async () => {
      await alerts.cancel('close');
      expect(library.cancelAllNotificationsWithIds).toHaveBeenCalledWith(['close'], ALL, undefined);
    });

    test('shows a silent chronometer that leaves at the end', async () => {
      await alerts.update(PRESENCE);
      const [channel] = library.createChannel.mock.lastCall;
      expect(channel).toMatchObject({ id: 'presence-1', name: channelName, vibration: false });
      expect(channel.sound).toBeUndefined();
      expect(library.displayNotification.mock.lastCall[0]).toMatchObject({
        id: 'presence',
        title: PRESENCE.title,
        body: PRESENCE.closeAt,
        data: { exposureId: 'a1' },
        android: {
          channelId: 'presence-1',
          ongoing: true,
          autoCancel: false,
          visibility: PUBLIC,
          showChronometer: true,
          chronometerDirection: 'up',
          timestamp: PRESENCE.startedAt,
          timeoutAfter: PRESENCE.endAt - NOW,
          pressAction: { id: 'default' },
        },
      });
      await alerts.update(null);
      expect(library.cancelAllNotificationsWithIds.mock.lastCall[0]).toEqual(['presence']);
    });

    test('"denied" is no problem until the question was put, and it is put once', async () => {
      setSettings({ status: DENIED });
      expect(await alerts.permission()).toBeNull();
      await alerts.requestPermission();
      await alerts.requestPermission();
      expect(library.requestPermission).toHaveBeenCalledTimes(1);
      expect(await alerts.permission()).toBe('notifications');
    });

    test('a denial is known at the next launch', async () => {
      setSettings({ status: DENIED });
      library.isChannelCreated.mockResolvedValue(true);
      expect(await alerts.permission()).toBe('notifications');
    });

    test('finds exact alarms refused, and opens that setting', async () => {
      setSettings({ alarm: 0 });
      await alerts.openSettings(await alerts.permission());
      expect(library.openAlarmPermissionSettings).toHaveBeenCalled();
    });

    test('finds the channel blocked, and opens that setting', async () => {
      setSettings({});
      library.isChannelBlocked.mockResolvedValue(true);
      await alerts.openSettings(await alerts.permission());
      await alerts.openSettings('notifications');
      expect(library.openNotificationSettings.mock.calls).toEqual([['close-1'], [null]]);
    });
  },
};

describe(`on ${OS}`, SYSTEMS[OS]);
