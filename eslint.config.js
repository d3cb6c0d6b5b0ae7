const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const SCREEN_AREAS = [
  'backup',
  'breathing',
  'chat',
  'crisis',
  'explore',
  'home',
  'interview',
  'introduction',
  'journal',
  'lock',
  'recovery',
  'settings',
  'sketchbook',
  'skills',
  'toolkit',
  'xpeditions',
];

// These barrels add 1.98 MB (Lucide), 238 KB (date-fns) and every font weight to the bundle.
const BARREL_IMPORTS = {
  regex: '^(lucide-react-native|date-fns|zod.*|firebase|@expo-google-fonts/[^/]+)$',
  message: 'Import the single module (lucide-react-native/icons/heart, date-fns/format).',
};

const DEVICE_IMPORTS = {
  regex:
    '^(expo-(?!linear-gradient$|status-bar$|font$).+|firebase/.+|@react-native-async-storage/.+|' +
    '@react-native-community/(netinfo|datetimepicker)|react-native-view-shot)$',
  message: 'Only src/services imports device and network packages.',
};

const REACT_IMPORTS = {
  regex: '^(react|react-native.*|@react-navigation/.+)$',
  message: 'src/domain and src/stores do not depend on React.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

function createZone(target, from, except = []) {
  return { target, from, except };
}

const IMPORT_ZONES = [
  createZone(['./src', './App.js', './index.js'], ['./dev', './test', './bench']),
  createZone(['./src/domain', './src/data'], './src', ['./domain', './data']),
  createZone('./src/stores', './src', ['./stores', './domain', './data']),
  createZone('./src/components', ['./src/stores', './src/screens']),
  createZone(['./src/hooks', './src/services', './App.js'], './src/screens'),
  createZone(
    ['./App.js', './src/components', './src/hooks', './src/navigation', './src/screens'],
    './src/services',
  ),
  ...SCREEN_AREAS.map((area) => createZone(`./src/screens/${area}`, './src/screens', [area])),
];

module.exports = defineConfig([
  globalIgnores(['dist', 'screenshots', 'test-results', '**/.expo', '**/ios', '**/android']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-var': 'error',
      'prefer-const': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['App.js', 'index.js', 'src/**'],
    rules: {
      ...restrictImports(BARREL_IMPORTS, DEVICE_IMPORTS),
      // User text must never reach a log.
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  { files: ['src/services/**'], rules: restrictImports(BARREL_IMPORTS) },
  {
    files: ['src/domain/**', 'src/stores/**'],
    rules: restrictImports(BARREL_IMPORTS, DEVICE_IMPORTS, REACT_IMPORTS),
  },
  {
    files: ['*.config.js', 'bench/**', 'dev/**', 'functions/**', 'plugins/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['bench/**', 'test/**'], languageOptions: { globals: globals.jest } },
]);
