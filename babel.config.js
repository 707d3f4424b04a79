module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
  ],
  overrides: [
    {
      test: './src/app/createNativeServices.ts',
      plugins: [['module:react-native-dotenv', { moduleName: '@env' }]],
    },
  ],
};
