// react-native-dialog calls PlatformColor on import, and react-native-web 0.21 does not export it.
// eslint-disable-next-line @typescript-eslint/no-require-imports -- an ES module namespace is read-only
Object.assign(require('react-native'), { PlatformColor: () => undefined });
