// Gives each test a new phone, and fails it on any error that the app logs.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { closeApp } from './app.js';
import { freshDisk, removeDisk } from './disk.js';
import { endFault } from './faults.js';
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
// The router's test library installs Reanimated's own mock, whose values lack the listeners that
// the sheet uses.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useSharedValue: (value) =>
    require('react').useRef({ value, addListener() {}, removeListener() {} }).current,
}));
jest.mock('react-native/Libraries/Components/ToastAndroid/ToastAndroid', () => ({
  default: { show: jest.fn() },
}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

// React Native's own mock of TextInput leaves this out.
TextInput.prototype.setSelection = jest.fn();

configure({ asyncUtilTimeout: 20_000 });

beforeEach(async () => {
  freshDisk();
  await AsyncStorage.clear();
  jest.clearAllMocks();
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(async () => {
  endFault();
  await closeApp();
  // The database answers between a test's steps, as it does between an owner's taps.
  expect(console.error.mock.calls.filter(([text]) => !/\bact\(/.test(text))).toEqual([]);
});

afterAll(async () => {
  removeDisk();
  // A sheet that was closing still has a timer running.
  await new Promise((resolve) => setTimeout(resolve, 300));
});
