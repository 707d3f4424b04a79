const fs = require('node:fs');
const path = require('node:path');

const FEATURE_NAMES = fs.readdirSync(path.join(__dirname, 'src/features'));
const TEST_FILES = ['**/tests/**', '**/*.test.ts', '**/*.test.tsx'];

const LAYER_ZONES = [
  { target: './src/shared', from: ['./src/features', './src/app'] },
  { target: './src/features', from: './src/app' },
  ...FEATURE_NAMES.map(featureName => ({
    target: `./src/features/${featureName}`,
    from: './src/features',
    except: [
      `./${featureName}`,
      ...FEATURE_NAMES.map(name => `./${name}/index.ts`),
    ],
    message: 'Import another feature through its index.ts.',
  })),
];

const TOOLING_ZONE = {
  target: ['./src', './App.tsx', './index.js'],
  from: ['./dev', './e2e'],
  message: 'Production code must not import dev/ or e2e/.',
};

const NETWORK_PACKAGES = ['axios', 'socket.io-client'].map(name => ({
  name,
  message: 'Use the client in src/shared/api.',
}));

const DEVICE_PACKAGES = [
  '@bam.tech/react-native-image-resizer',
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-device-info',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-notify-kit',
].map(name => ({
  name,
  message: 'Use useServices(); adapters live in src/shared/device.',
}));

const BARREL_PACKAGES = [
  'date-fns',
  'date-fns/locale',
  'lucide-react-native',
].map(name => ({
  name,
  allowTypeImports: true,
  message: 'Metro does not tree-shake. Import the single module by its path.',
}));

function restrictImports(...packageLists) {
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { paths: packageLists.flat() },
    ],
  };
}

module.exports = {
  root: true,
  ignorePatterns: [
    '/android/',
    '/ios/',
    '/server/',
    '/screenshots/',
    '*.generated.ts',
  ],
  extends: [
    '@react-native',
    'plugin:@typescript-eslint/recommended',
    'plugin:import/typescript',
    'prettier',
  ],
  plugins: ['import'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    '@typescript-eslint/consistent-type-imports': [
      'error',
      { fixStyle: 'inline-type-imports' },
    ],
    'react-hooks/exhaustive-deps': 'error',
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    // React Navigation is typed through a global namespace and an empty interface.
    '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
    '@typescript-eslint/no-empty-object-type': [
      'error',
      { allowInterfaces: 'with-single-extends' },
    ],
    // `void` marks a promise that is deliberately not awaited.
    'no-void': 'off',
    'max-lines': ['error', 400],
  },
  overrides: [
    {
      files: ['*.js'],
      rules: {
        '@typescript-eslint/no-require-imports': 'off',
        '@typescript-eslint/consistent-type-imports': 'off',
      },
    },
    { files: ['src/shared/i18n/strings/**'], rules: { 'max-lines': 'off' } },
    {
      files: ['src/**', 'App.tsx', 'index.js'],
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-restricted-paths': [
          'error',
          { basePath: __dirname, zones: [...LAYER_ZONES, TOOLING_ZONE] },
        ],
        'import/no-cycle': ['error', { ignoreExternal: true }],
        ...restrictImports(NETWORK_PACKAGES, DEVICE_PACKAGES, BARREL_PACKAGES),
      },
    },
    {
      files: ['src/shared/api/**'],
      rules: restrictImports(DEVICE_PACKAGES, BARREL_PACKAGES),
    },
    {
      files: ['src/shared/device/**'],
      rules: restrictImports(NETWORK_PACKAGES, BARREL_PACKAGES),
    },
    {
      files: ['src/**'],
      excludedFiles: ['**/theme/**', '**/theme.ts', ...TEST_FILES],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector:
              'Literal[value=/#[0-9a-fA-F]{6}\\b|^#[0-9a-fA-F]{3}$|rgba?\\(/]',
            message: 'Color literals belong in the theme.',
          },
        ],
      },
    },
  ],
};
