module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // Metro bundles all that is imported; this imports only the parts of Paper that are used.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
