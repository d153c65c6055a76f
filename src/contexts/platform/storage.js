import AsyncStorage from '@react-native-async-storage/async-storage';

export const storage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  getItem: key => AsyncStorage.getItem(key),
  setItem: (key, text) => AsyncStorage.setItem(key, text),
  removeItem: key => AsyncStorage.removeItem(key),
  // A phone runs one copy of the app, so there is nobody to wait for or hear from.
  exclusively: async job => job(),
  onChange: () => () => {},
};
