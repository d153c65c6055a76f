import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Hermes has no plural rules, so nothing may depend on them.
delete Intl.PluralRules;

// The stack navigator touches a deprecated module on import, which is no news to any test.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({ default: () => {} }));
