const { LOCAL_ENVIRONMENT } = require('./dev/localEnvironment');

// Applied here too, so that a bare `npx jest` cannot reach a real Firebase project.
Object.assign(process.env, LOCAL_ENVIRONMENT, {
  // Leaves Node's fetch in place, through which a rendered screen reaches the emulators.
  EXPO_PUBLIC_USE_RN_FETCH: '1',
  // tests/support/phoneSetup.js configures cleanup and React's act environment instead.
  RNTL_SKIP_AUTO_CLEANUP: '1',
});

const modulePathIgnorePatterns = ['<rootDir>/.output/'];

// Jest 29 does not resolve the `./*` pattern in chrono-node's package exports.
const moduleNameMapper = {
  '^chrono-node/en$': '<rootDir>/node_modules/chrono-node/dist/cjs/locales/en/index.js',
};

const UNTRANSPILED_PACKAGE_PREFIXES = [
  '@?expo',
  '@?firebase',
  '@?react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
];

const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: [
    '<rootDir>/{dev,functions,scripts}/**/*.test.js',
    '<rootDir>/src/{sync,utils}/**/*.test.js',
    '<rootDir>/tests/{functions,properties,rules}/**/*.test.js',
  ],
  transform: {
    '\\.m?js$': [
      'babel-jest',
      { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] },
    ],
  },
  moduleNameMapper,
  modulePathIgnorePatterns,
};

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/src/{components,config,hooks,navigation,notifications,services,stores,ui}/**/*.test.js',
      '<rootDir>/tests/acceptance/**/*.test.js',
    ],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/tests/support/nativeModuleMocks.js',
      '<rootDir>/tests/support/phoneSetup.js',
    ],
    transform: {
      '\\.mjs$': ['babel-jest', { caller: { name: 'metro', bundler: 'jest', platform } }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
    moduleNameMapper,
    modulePathIgnorePatterns,
  };
}

module.exports = {
  projects: [nodeProject, createPhoneProject('ios'), createPhoneProject('android')],
  // The first test of a file can wait for a cold function on a busy 2-core machine.
  testTimeout: 120_000,
  // A worker grows with each screen test file. Freeing over 1 GB can exceed the 500 ms that Jest
  // allows for its exit, which Jest reports as a leak.
  workerIdleMemoryLimit: '512MB',
};
