import { DeviceEventEmitter } from 'react-native';
import notifee, { EventType } from 'react-native-notify-kit';
import { stepsOf } from '../support/story';
import { elsewhere, moveApp, sees, startApp, startAppOnDuty, tap } from './phone';

function pressNotificationAction(actionTitle) {
  const [notification] = notifee.displayNotification.mock.lastCall;
  const { pressAction } = notification.android.actions.find(({ title }) => title === actionTitle);
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
  return handleEvent({ type: EventType.ACTION_PRESS, detail: { notification, pressAction } });
}

test('the notification action declines an offer without opening the app', async () => {
  const { ward } = await startAppOnDuty(({ onDuty, cleo }) => onDuty(cleo));
  await moveApp('background');
  const request = await elsewhere(ward.send);

  await elsewhere(() => pressNotificationAction("Can't now"));

  expect(stepsOf(await ward.anna.call('getRequest', request))).toEqual([
    'offered Bram',
    'declined Bram',
    'offered Cleo',
  ]);
});

test('the back button returns from the password reset to Sign-in', async () => {
  await startApp('anna');
  await tap('Settings', 'Sign out', /Forgot/);

  await elsewhere(() => DeviceEventEmitter.emit('hardwareBackPress'));

  await sees('Sign in');
});
