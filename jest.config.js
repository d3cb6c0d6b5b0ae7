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

const PHONE_TEST_DIRECTORIES = ['components', 'hooks', 'navigation', 'screens', 'services'];
const NODE_TEST_DIRECTORIES = ['config', 'data', 'dev', 'domain', 'stores', 'theme'];

function createTestMatch(directories) {
  return directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.js`);
}

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: createTestMatch(PHONE_TEST_DIRECTORIES),
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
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

module.exports = {
  testTimeout: 60_000,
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
