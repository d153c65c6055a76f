import { NativeModules, Platform } from 'react-native';
import { VIBRATIONS } from '../cues/vibrations';
import {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
  notifee,
  TriggerType,
} from './notifee';
import { notificationOf, SOUNDS } from './notification';
import { ringAt } from './ringAt';

// A channel's sound and importance are fixed once it exists: to change them, raise its number.
const CLOSE = { id: 'close-1', vibration: VIBRATIONS.close };
const HEADS_UP = { id: 'heads-up-1', vibration: VIBRATIONS.warning };
const CHANNELS = { close: CLOSE, test: CLOSE, headsUp: HEADS_UP };
const PRESENCE_CHANNEL_ID = 'presence-1';
const PRESENCE_ID = 'presence';
const FIRST_API_THAT_ASKS = 33;

const APPEARANCE = {
  smallIcon: 'ic_notification',
  color: '#B4106A',
  visibility: AndroidVisibility.PUBLIC,
  pressAction: { id: 'default' },
};

// The library reads titles and bodies as HTML, and a film's name is free text.
const plain = text => text.replace(/&/g, '&amp;').replace(/</g, '&lt;');

let hasAsked = false;

export const system = {
  async arm(alarm) {
    const { id: channelId, vibration } = CHANNELS[alarm.kind];
    const sound = SOUNDS[alarm.kind];
    // The library's channels count as notifications, which silent mode mutes.
    await NativeModules.ExposureAlerts.createAlarmChannel(channelId, alarm.channelName, sound, [
      0,
      ...vibration,
    ]);
    await notifee.createTriggerNotification(
      {
        ...notificationOf({ ...alarm, title: plain(alarm.title), body: plain(alarm.body) }),
        android: {
          ...APPEARANCE,
          channelId,
          category: AndroidCategory.ALARM,
          // Android 7 has no channels and reads these two instead.
          importance: AndroidImportance.HIGH,
          sound,
        },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: ringAt(alarm),
        alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
      },
    );
  },

  async showPresence({ exposureId, startedAt, endAt, title, closeAt, channelName }) {
    await notifee.createChannel({
      id: PRESENCE_CHANNEL_ID,
      name: channelName,
      importance: AndroidImportance.DEFAULT,
      visibility: AndroidVisibility.PUBLIC,
      vibration: false,
      lights: false,
      badge: false,
    });
    await notifee.displayNotification({
      id: PRESENCE_ID,
      title: plain(title),
      body: plain(closeAt),
      data: { exposureId },
      android: {
        ...APPEARANCE,
        channelId: PRESENCE_CHANNEL_ID,
        ongoing: true,
        autoCancel: false,
        onlyAlertOnce: true,
        showChronometer: true,
        chronometerDirection: 'up',
        timestamp: startedAt,
        timeoutAfter: Math.max(1, endAt - Date.now()),
      },
    });
  },

  endPresence: () => notifee.cancelDisplayedNotification(PRESENCE_ID),

  // Android reports "denied" before it has asked. The channel is only made after the question.
  isUnasked: async settings =>
    settings.authorizationStatus === AuthorizationStatus.DENIED &&
    Platform.Version >= FIRST_API_THAT_ASKS &&
    !hasAsked &&
    !(await notifee.isChannelCreated(CLOSE.id)),

  async request() {
    await notifee.requestPermission();
    hasAsked = true;
  },

  async obstacle(settings) {
    if (settings.android.alarm === AndroidNotificationSetting.DISABLED) return 'exactAlarms';
    return (await notifee.isChannelBlocked(CLOSE.id)) ? 'channel' : null;
  },

  openSettings: problem =>
    problem === 'exactAlarms'
      ? notifee.openAlarmPermissionSettings()
      : notifee.openNotificationSettings(problem === 'channel' ? CLOSE.id : undefined),
};
