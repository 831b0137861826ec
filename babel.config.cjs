module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    ['transform-inline-environment-variables', { include: ['DENTWRIGHT_API_URL'] }],
    // The worklets plugin must be listed last.
    'react-native-worklets/plugin',
  ],
};
