// ESLint for all code, tests included. It also holds the imports between layers to one direction.
const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// Each layer of src/, with the other layers it may import.
const MAY_IMPORT = {
  lib: [],
  rules: ['lib'],
  db: ['lib'],
  ui: ['lib', 'i18n'],
  i18n: ['lib', 'rules'],
  pdf: ['lib', 'rules', 'i18n'],
  spreadsheet: ['lib', 'rules', 'i18n'],
  data: ['lib', 'rules', 'db'],
  device: ['lib', 'rules', 'db'],
  state: ['lib', 'rules', 'db', 'data', 'i18n', 'pdf', 'spreadsheet', 'device'],
  components: ['lib', 'rules', 'data', 'i18n', 'pdf', 'spreadsheet', 'device', 'state', 'ui'],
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
    settings: { 'import/resolver': { typescript: { project: 'jsconfig.json' } } },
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
    files: ['app/**', 'src/components/**', 'src/state/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: ':function[params.0.name="db"]', message: 'Database jobs belong in src/data.' },
      ],
    },
  },
  {
    files: ['*.js', 'scripts/**', 'dev/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], ignores: ['test/browser/**'], languageOptions: { globals: globals.jest } },
]);
