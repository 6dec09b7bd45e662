const {readdirSync} = require('node:fs');
const js = require('@eslint/js');
const reactNativeConfig = require('@react-native/eslint-config/flat');
const {defineConfig, globalIgnores} = require('eslint/config');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');

// Each directory of src/ may import only those before it.
const LAYERS = [
  'assets',
  'constants',
  'config',
  'utils',
  'i18n',
  'services',
  'feedback',
  'store',
  'context',
  'hooks',
  'components',
  'screens',
  'navigation',
  'createRuntime.js',
];

const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(index + 1).map(higherLayer => `./src/${higherLayer}`),
  message: `src/${layer} may import only the layers before it in eslint.config.js.`,
}));

const screenAreaZones = readdirSync(`${__dirname}/src/screens`).map(area => ({
  target: `./src/screens/${area}`,
  from: './src/screens',
  except: [`./${area}`],
  message: 'Move code that two screen areas share to a lower layer.',
}));

const injectionZones = [
  {
    target: [
      './src/createRuntime.js',
      './src/!(config|services)/**',
      './src/services/!(native)/**',
    ],
    from: ['./src/config', './src/services/native'],
    message: 'Entry points pass the config and the adapters to createRuntime.',
  },
  {
    target: ['./index.js', './App.js', './src'],
    from: ['./dev', './server', './test'],
    message: 'The app must build without dev/, server/ and test/.',
  },
];

const NODE_FILES = [
  '**/*.{mjs,cjs}',
  'server/**/*.js',
  '*.config.js',
  '.prettierrc.js',
];
const TEST_FILES = ['**/__tests__/**/*.js', 'test/**/*.js'];

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'build', 'vendor', '**/*.d.ts']),
  {
    files: ['**/*.js'],
    ignores: NODE_FILES,
    extends: [reactNativeConfig],
  },
  {
    files: NODE_FILES,
    extends: [js.configs.recommended],
    languageOptions: {globals: globals.node},
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: [
      'dev/preview/**/*.js',
      'e2e/**/*.mjs',
      'server/src/**/static/**/*.js',
    ],
    languageOptions: {globals: globals.browser},
  },
  {
    files: TEST_FILES,
    languageOptions: {globals: {...globals.node, ...globals.jest}},
    rules: {'jest/expect-expect': 'error'},
  },
  {
    plugins: {import: importPlugin},
    settings: {'import/ignore': ['node_modules']},
    rules: {
      'import/named': 'error',
      'import/no-duplicates': 'error',
      'import/order': [
        'error',
        {alphabetize: {order: 'asc', caseInsensitive: true}},
      ],
    },
  },
  {
    files: ['index.js', 'App.js', 'src/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', {ignoreExternal: true}],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [...layerZones, ...screenAreaZones, ...injectionZones],
        },
      ],
      'no-restricted-globals': [
        'error',
        'document',
        'window',
        ...['URL', 'URLSearchParams'].map(name => ({
          name,
          message:
            "React Native's implementation misparses URLs. Use url-parse.",
        })),
      ],
    },
  },
]);
