// Starts the real routes on the fake phone, and works them the way an owner would.
import fs from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { act, cleanup, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { getDocumentAsync } from 'expo-document-picker';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, BackHandler, I18nManager, Platform } from 'react-native';
import { storedValues } from '../../dev/prepared/profile.js';
import { runAlone } from '../../src/state/backupQueue.js';
import { closeAppDatabase, useDatabase } from '../../src/state/database.js';
import { closeAllOverlays, useOverlays } from '../../src/ui/overlays.js';
import { TODAY } from '../support/academy.js';
import { onDisk } from './disk.js';

const REAL_TIMERS = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

let backListeners = [];

BackHandler.addEventListener = (event, listener) => {
  backListeners.push(listener);
  return { remove: () => (backListeners = backListeners.filter((other) => other !== listener)) };
};

let appStateListeners = [];

AppState.currentState = 'active';
AppState.addEventListener = (event, listener) => {
  if (event === 'change') appStateListeners.push(listener);
  return {
    remove: () => (appStateListeners = appStateListeners.filter((other) => other !== listener)),
  };
};

/** Moves the phone's calendar, by default to an hour when UTC is still on the day before. Timers keep running in real time. */
export function setDay(day, time = '02:00') {
  jest.useFakeTimers({
    now: dayjs(`${day} ${time}`).valueOf(),
    advanceTimers: true,
    doNotFake: REAL_TIMERS,
  });
}

/** `database` is a gate to start from. Without it, or a `language`, the phone keeps what it has. */
export async function openApp({
  database,
  today = database?.today ?? TODAY,
  path = '/',
  ...profile
} = {}) {
  if (database)
    fs.writeFileSync(
      onDisk('document', 'SQLite', 'qalamdan.db'),
      database.connection.database.serialize(),
    );
  if (database || profile.language) await AsyncStorage.multiSet(storedValues(profile));
  I18nManager.isRTL = profile.language === 'ur';
  renderRouter('./app', { initialUrl: path });
  // renderRouter fakes every timer, but SQLite and the archives need real ones.
  jest.useRealTimers();
  setDay(today);
  await waitFor(() => expect(screen.queryAllByText(/./)).not.toEqual([]));
}

/** As if the phone had closed the app: only the disk and AsyncStorage remain. */
export async function closeApp() {
  cleanup();
  closeAllOverlays();
  await runAlone(closeAppDatabase);
  AppState.currentState = 'active';
  for (const connection of [useDatabase, useOverlays])
    connection.setState(connection.getInitialState());
  jest.useRealTimers();
}

export function find(name, role = 'button') {
  return screen.findByRole(role, { name });
}

/** A phone throws on text outside a `Text`, such as a stray space or 0. The test renderer does not. */
function strayTexts(node) {
  if (typeof node === 'string') return [node];
  return !node || /Text/.test(node.type) ? [] : (node.children ?? []).flatMap(strayTexts);
}

export async function tap(name, role = 'button', place = screen) {
  const target = await place.findByRole(role, { name, disabled: false });
  expect([screen.toJSON()].flat().flatMap(strayTexts)).toEqual([]);
  await act(async () => void fireEvent.press(target));
}

/** Marks a student in an open register. */
export async function mark(student, kind) {
  await tap(kind, 'radio', within(await screen.findByLabelText(student)));
}

export async function fill(fields) {
  for (const [label, text] of Object.entries(fields)) {
    const field = await screen.findByLabelText(label);
    await act(async () => void fireEvent.changeText(field, text));
  }
}

/** Picks 'YYYY-MM-DD', or 'YYYY-MM-DD HH:mm', in this phone's own picker. */
export async function pickDateTime(label, moment) {
  await tap(label);
  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : (await screen.findByTestId('wheel')).props;
  await act(async () => void picker.onValueChange({}, dayjs(moment).toDate()));
  if (Platform.OS === 'ios') await tap('Done');
}

export async function pickOption(label, option) {
  await screen.findByText(label);
  const { props } = screen
    .UNSAFE_getAllByType(Picker)
    .find((picker) => picker.props['aria-label'] === label);
  const index = props.children.findIndex((item) => item.props.label === option);
  await act(async () => props.onValueChange(props.children[index].props.value, index));
}

/** Android's Back: the listener added last is asked first. */
export function pressBackKey() {
  return act(async () => void backListeners.findLast((listener) => listener()));
}

function setAppState(state) {
  AppState.currentState = state;
  return act(async () => appStateListeners.forEach((listener) => listener(state)));
}

/** Another app comes in front, or the screen goes off. */
export function leaveApp() {
  return setAppState('background');
}

export function returnToApp() {
  return setAppState('active');
}

/** The file is another app's. Only if asked does the picker copy it, whole, before it answers. */
export function willPickFile(name, bytes, { size = bytes.length } = {}) {
  getDocumentAsync.mockImplementationOnce(async ({ copyToCacheDirectory = true }) => {
    const folder = copyToCacheDirectory ? onDisk('cache', 'DocumentPicker') : onDisk('provider');
    fs.mkdirSync(folder, { recursive: true });
    fs.writeFileSync(`${folder}/picked`, bytes);
    return { canceled: false, assets: [{ name, size, uri: `file://${folder}/picked` }] };
  });
}

export async function expectText(text) {
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
}

export function expectGone(text) {
  return waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(0));
}

/** A labelled figure, such as "Outstanding Rs 2,000". */
export async function expectFigure(name) {
  expect(await screen.findByLabelText(name)).toBeOnTheScreen();
}
