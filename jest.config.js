/** Packages that ship ES modules or JSX, and so need Babel. */
const TRANSFORMED_PACKAGES = [
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'nativewind',
  'react-error-boundary',
  'react-native[^/]*',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  resolver: 'react-native-reanimated/jest/resolver',
  globalSetup: '<rootDir>/dev/testing/globalSetup.ts',
  setupFiles: ['<rootDir>/dev/testing/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
  // With a cold cache, Babel transforms React Native's lazy modules inside the first test.
  testTimeout: 180_000,
};
