import { Linking, NativeModules } from 'react-native';
import { AuthorizationStatus, IOSNotificationSetting, notifee } from './notifee';
import { notificationOf, SOUNDS } from './notification';
import { ringAt } from './ringAt';

export const system = {
  // The library's own trigger drops the fraction of a second and moves with the time zone.
  arm: alarm =>
    NativeModules.ExposureAlerts.scheduleAlarm(
      {
        ...notificationOf(alarm),
        ios: {
          sound: `${SOUNDS[alarm.kind]}.wav`,
          foregroundPresentationOptions: { sound: true, banner: true, list: true },
        },
      },
      ringAt(alarm),
    ),

  showPresence: ({ channelName, ...presence }) =>
    NativeModules.ExposureAlerts.showPresence(presence),

  endPresence: () => NativeModules.ExposureAlerts.endPresence(),

  isUnasked: async settings => settings.authorizationStatus === AuthorizationStatus.NOT_DETERMINED,

  request: () => notifee.requestPermission({ alert: true, sound: true, badge: false }),

  obstacle: async settings =>
    settings.ios.sound === IOSNotificationSetting.DISABLED ? 'notifications' : null,

  openSettings: () => Linking.openSettings(),
};
