import { createLocalPushChannel } from '@duovink/dev/local-push-channel';
import { createApp } from '@duovink/mobile/app/App';
import { createPlatform } from '@duovink/mobile/platform/create-platform';
import { deviceId } from '@duovink/mobile/platform/device-id';
import { createNotifier } from '@duovink/mobile/platform/notifier';
import { createStores } from '@duovink/mobile/stores/create-stores';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import notifee, { AuthorizationStatus } from 'react-native-notify-kit';
import { memorySystem } from '../support/memory-system';
import { PASSWORD, setUpWard } from '../support/story';

configure({ asyncUtilTimeout: 3000 });

const settle = (milliseconds = 50) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
export const sees = async (words) =>
  expect((await screen.findAllByText(words))[0]).toBeOnTheScreen();
export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
export const setOnline = (isConnected) => NetInfo.refresh.mockResolvedValue({ isConnected });
export const setPermission = (status) =>
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[status],
  });

export async function choose(role, ...names) {
  for (const name of names) {
    fireEvent.press(await screen.findByRole(role, { name }));
    await settle();
  }
}
export const tap = (...names) => choose('button', ...names);

/** Something that happens outside the app, such as a colleague's call. */
export async function elsewhere(work) {
  const result = await act(async () => work());
  await settle();
  return result;
}

export function moveApp(state) {
  AppState.currentState = state;
  return elsewhere(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state))
  );
}

async function signIn({ email, displayName }) {
  await type('E-mail', email);
  await type('Password', PASSWORD);
  await tap('Sign in');
  await sees(displayName);
}

let running;

/** The whole app with its real platform code, on the in-memory backend and the local push channel. */
export async function startApp(name, prepare) {
  const system = memorySystem();
  const ward = await setUpWard(system);
  await prepare?.(ward);
  const platform = createPlatform({
    serverUrl: 'https://duovink.example',
    deviceId,
    notifier: createNotifier(),
  });
  running = createStores({
    ...platform,
    backend: system.backend,
    push: createLocalPushChannel(system.server, platform.notifier),
  });
  const App = createApp(running);
  render(<App />);
  await signIn(ward[name]);
  return { system, ward };
}

/** Starts the app as Bram and sets him to Available. */
export async function startAppOnDuty(prepare) {
  const app = await startApp('bram', prepare);
  await choose('radio', 'Available');
  return app;
}

export async function fillRequestForm() {
  await tap('New double check', /A\.J\./, /Insuline aspart/);
  await type('Prepared dose', '8');
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  AppState.currentState = 'active';
  setOnline(true);
  setPermission('AUTHORIZED');
  notifee.isBatteryOptimizationEnabled.mockResolvedValue(false);
  await AsyncStorage.clear();
});

afterEach(() => elsewhere(() => running?.session.getState().forget(false)));
