// Jest: the rules and the data under Node, and the real routes once for each phone.
const fs = require('node:fs');
const path = require('node:path');
const wiring = require('./dev/wiring.json');

// The screens' tests run at an hour when this zone's date is not UTC's.
process.env.TZ = 'Asia/Karachi';

// Packages that ship only as ES modules or as untranspiled source.
const TRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'uuid',
  '@exodus/bytes',
  'hucre',
];

// Each file in test/phone/modules stands in for the phone module that it is named after.
const PHONE_MODULES = fs
  .readdirSync(path.join(__dirname, 'test/phone/modules'))
  .map((file) => [`^(@[^/]+/)?${path.parse(file).name}$`, `<rootDir>/test/phone/modules/${file}`]);

const LOCAL_VERSIONS = Object.entries(wiring.local).map(([own, local]) => [
  `/${path.posix.relative('src', own)}$`,
  `<rootDir>/${local}`,
]);

const SRC_ALIAS = ['^@/(.*)$', '<rootDir>/src/$1'];

const common = {
  // hucre's files end in .mjs, which neither Jest nor its Expo preset transforms unasked.
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSPILED.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
};

function phone(platform) {
  return {
    ...common,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/screens/**/*.test.js?(x)'],
    moduleNameMapper: Object.fromEntries([...PHONE_MODULES, ...LOCAL_VERSIONS, SRC_ALIAS]),
    setupFilesAfterEnv: ['<rootDir>/test/phone/setup.js'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...common,
      displayName: 'node',
      transform: { '\\.m?jsx?$': 'babel-jest' },
      testMatch: ['<rootDir>/test/{rules,db,data,pdf,spreadsheet,project}/**/*.test.js'],
    },
    phone('android'),
    phone('ios'),
  ],
};
