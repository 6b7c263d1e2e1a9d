const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const APP_FILES = ['App.js', 'index.js', 'src/**/*.js'];
const TEST_FILES = ['**/*.test.js', 'tests/**'];

// The directories of src/ that each directory may import, besides itself.
const ALLOWED_IMPORTS = {
  navigation: ['components', 'hooks', 'ui', 'config', 'utils'],
  components: ['hooks', 'ui', 'config', 'utils'],
  hooks: ['stores', 'notifications', 'services', 'config', 'utils'],
  stores: ['sync', 'notifications', 'services', 'config', 'utils'],
  notifications: ['services', 'utils'],
  sync: ['utils'],
  services: ['config', 'utils'],
  ui: ['utils'],
  config: [],
  utils: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
  target: `./src/${directory}`,
  from: './src',
  except: [directory, ...allowedDirectories].map((name) => `./${name}`),
  message: `src/${directory} may import only: ${allowedDirectories.join(', ')}.`,
}));

const boundaryZones = [
  {
    target: ['./App.js', './index.js', './src', './functions', './scripts'],
    from: ['./dev', './tests'],
  },
  { target: './src', from: './functions', except: ['./domain'] },
  { target: './functions', from: './src' },
  { target: './functions/domain', from: './functions/handlers' },
];

// Metro does not tree-shake: importing one of these by its root bundles the whole package.
const barrelImports = [
  '@expo-google-fonts/plus-jakarta-sans',
  'chrono-node',
  'date-fns',
  'lucide-react-native',
].map((name) => ({ name, message: `Import ${name} by subpath.` }));

const deviceImports = {
  group: [
    'firebase/*',
    'expo-*',
    '!expo-font',
    '!expo-image',
    '!expo-status-bar',
    '@react-native-async-storage/*',
    '@react-native-community/*',
  ],
  message: 'Only src/services imports Firebase and device APIs.',
};

module.exports = defineConfig([
  globalIgnores(['.output', '**/.expo', '**/dist', 'android', 'ios']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: [...APP_FILES, 'functions/**/*.js', 'scripts/**/*.mjs'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...boundaryZones] }],
      'no-restricted-imports': ['error', { paths: barrelImports }],
    },
  },
  {
    files: APP_FILES,
    ignores: [...TEST_FILES, 'src/services/**', 'src/config/**'],
    rules: {
      'no-restricted-imports': ['error', { paths: barrelImports, patterns: [deviceImports] }],
    },
  },
  {
    files: APP_FILES,
    rules: { 'no-restricted-globals': ['error', '__DEV__', 'document', 'localStorage', 'window'] },
  },
  {
    files: ['*.config.js', '{dev,functions,scripts,tests}/**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
  },
  // This file runs in Node, where process.env is not inlined.
  { files: ['app.config.js'], rules: { 'expo/no-dynamic-env-var': 'off' } },
  { files: ['**/*.test.js', 'tests/**/*.js'], languageOptions: { globals: globals.jest } },
]);
