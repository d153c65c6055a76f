// The only import of the library: 'react-native-notify-kit' can take its place.
export {
  default as notifee,
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  IOSNotificationSetting,
  TriggerType,
} from '@notifee/react-native';
