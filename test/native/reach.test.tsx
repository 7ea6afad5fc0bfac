import { screen } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { Platform } from 'react-native';
import notifee, { AndroidImportance, EventType } from 'react-native-notify-kit';
import { choose, elsewhere, moveApp, sees, setPermission, startAppOnDuty, tap } from './phone';

const { isLooping } = jest.requireMock('expo-audio');
const notices = () => notifee.displayNotification.mock.calls.map(([notice]) => notice);
const colleaguesOf = async ({ anna, team }) => (await anna.call('getReach', team)).colleagues;

test('an offer rings through the mute switch until it is withdrawn', async () => {
  const { ward } = await startAppOnDuty();
  const request = await elsewhere(ward.send);
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true })
  );
  expect(isLooping()).toBe(true);
  await elsewhere(() => ward.anna.call('cancel', request));
  await sees('This request was cancelled');
  expect(isLooping()).toBe(false);
});

test('a tap on a stale notification says what became of the request', async () => {
  const { system, ward } = await startAppOnDuty();
  const { id } = await elsewhere(ward.send);
  await elsewhere(() => system.advance(180));
  await tap('Close');
  const [[onEvent]] = notifee.onBackgroundEvent.mock.calls;
  await elsewhere(() =>
    onEvent({ type: EventType.PRESS, detail: { notification: { data: { requestId: id } } } })
  );
  await sees('This request has expired');
});

test('refused notifications count as busy until they are allowed', async () => {
  const { ward } = await startAppOnDuty();
  setPermission('DENIED');
  await moveApp('active');
  await sees('Notifications are off');
  expect(screen.getByRole('radio', { name: 'Busy' })).toBeChecked();
  expect(await colleaguesOf(ward)).toBe(0);
  setPermission('AUTHORIZED');
  await tap('Allow notifications');
  expect(await colleaguesOf(ward)).toBe(1);
});

if (Platform.OS === 'android') {
  test('on duty, a service keeps the app reachable, and an offer in the background names no client', async () => {
    const { ward } = await startAppOnDuty();
    await moveApp('background');
    await elsewhere(ward.send);
    expect(notices()).toMatchObject([
      { android: { asForegroundService: true } },
      { title: 'Double check requested', android: { importance: AndroidImportance.HIGH } },
    ]);
    expect(JSON.stringify(notices())).not.toMatch(/A\.J\.|Insuline/);
    await elsewhere(() => ward.bram.call('setAvailability', { body: { availability: 'busy' } }));
    await moveApp('active');
    expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
  });

  test('it leads to the battery setting', async () => {
    notifee.isBatteryOptimizationEnabled.mockResolvedValue(true);
    await startAppOnDuty();
    await tap('Open battery settings');
    expect(notifee.openBatteryOptimizationSettings).toHaveBeenCalled();
  });
} else {
  test('it says that leaving the screen makes one unreachable, and acts on that', async () => {
    const { ward } = await startAppOnDuty();
    await choose('checkbox', 'Keep the screen on');
    expect(activateKeepAwakeAsync).toHaveBeenCalled();
    await moveApp('background');
    expect(await colleaguesOf(ward)).toBe(0);
    expect(notices()).toMatchObject([{ title: 'This device is not reachable' }]);
    await moveApp('active');
    expect(await colleaguesOf(ward)).toBe(1);
  });
}
