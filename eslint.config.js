// ESLint for all code, tests included. It also holds the imports between layers to one direction.
const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// Each layer of src/, with the other layers it may import.
const MAY_IMPORT = {
  rules: [],
  db: [],
  ui: [],
  data: ['rules', 'db'],
  i18n: ['rules'],
  print: ['rules', 'i18n'],
  device: ['rules', 'db'],
  state: ['rules', 'db', 'data', 'i18n', 'print', 'device'],
  parts: ['rules', 'data', 'i18n', 'print', 'device', 'state', 'ui'],
};

const zones = [
  ...Object.entries(MAY_IMPORT).map(([layer, allowed]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowed].map((name) => `./${name}`),
  })),
  { target: './app', from: './src/db' },
  { target: './src', from: './app' },
  { target: ['./app', './src'], from: ['./dev', './test'] },
];

const HERMES_LACKS = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'PluralRules' },
].map((entry) => ({ ...entry, message: 'Hermes does not have it.' }));

module.exports = defineConfig([
  { ignores: ['dist/', '.expo/', 'android/', 'ios/', 'test-results/'] },
  expo,
  {
    rules: {
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
      'no-empty': 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['app/**', 'src/**'],
    rules: { 'no-restricted-properties': ['error', ...HERMES_LACKS] },
  },
  {
    files: ['*.js', 'scripts/**', 'dev/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], ignores: ['test/browser/**'], languageOptions: { globals: globals.jest } },
]);
