const { availableParallelism } = require('node:os');

const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
  '@gorhom',
];

// These large parts of `TRANSFORMED_PACKAGES` are plain CommonJS, which needs no transform.
const PRECOMPILED_PATHS = [
  '/node_modules/expo/virtual/streams',
  '/node_modules/react-native/Libraries/Renderer/implementations/',
  '/node_modules/react-native-(screens|svg)/lib/commonjs/',
];

const PHONE_TEST_DIRECTORIES = ['components', 'hooks', 'navigation', 'screens', 'services'];
const NODE_TEST_DIRECTORIES = ['config', 'data', 'dev', 'domain', 'stores', 'theme'];

// Jest's sandbox makes each lookup of a global slow; these are injected as module parameters.
const INJECTED_GLOBALS = ['Array', 'Error', 'Map', 'Math', 'Number', 'Object', 'Reflect', 'String'];

function createTestMatch(directories) {
  return directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.js`);
}

function createPhoneProject(platform) {
  // `engine` selects the transforms of the phone bundles, which keep classes and destructuring
  // native. The preset's default compiles them to slow ES5 helpers.
  const caller = { name: 'metro', bundler: 'jest', platform, engine: 'hermes' };
  // Merging the libraries' own source maps is slow and affects only their stack frames.
  const transformer = ['babel-jest', { caller, inputSourceMap: false }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: createTestMatch(PHONE_TEST_DIRECTORIES),
    resolver: 'react-native-worklets/jest/resolver.js',
    sandboxInjectedGlobals: INJECTED_GLOBALS,
    transform: { '\\.[jt]sx?$': transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
      ...PRECOMPILED_PATHS,
    ],
    // The worklets in these packages' CommonJS builds crash; Metro also uses the source.
    moduleNameMapper: {
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
      '^react-native-draggable-flatlist$':
        '<rootDir>/node_modules/react-native-draggable-flatlist/src/index.tsx',
    },
    setupFilesAfterEnv: ['<rootDir>/test/setup/phone.js', '<rootDir>/test/setup/console.js'],
  };
}

// `npm run test:app` also passes `--max-semi-space-size` to Node: rendering allocates many
// short-lived objects, and a larger young generation is collected less often.
module.exports = {
  testTimeout: 60_000,
  // The default, one less than the core count, leaves one of two cores idle. With a cold cache,
  // more than four workers mostly transform the same files.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    createPhoneProject('ios'),
    createPhoneProject('android'),
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: createTestMatch(NODE_TEST_DIRECTORIES),
      transform: { '\\.js$': ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }] },
      setupFilesAfterEnv: ['<rootDir>/test/setup/console.js'],
    },
  ],
};
