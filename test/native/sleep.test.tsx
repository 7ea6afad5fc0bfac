import { HOUR, MINUTE, SECOND } from '@duovink/core';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import notifee from 'react-native-notify-kit';
import { TICKED } from '../support/story';
import { elsewhere, fillRequestForm, moveApp, sees, startApp, tap } from './phone';

const { activeTags: keepAwakeTags } = jest.requireMock('expo-keep-awake');

async function sendRequest() {
  const { system, ward } = await startApp('anna', ({ onDuty, bram }) => onDuty(bram));
  await fillRequestForm();
  await tap('Send');
  const [{ id }] = (await ward.anna.call('listOpenRequests')).items;

  async function approveRequest() {
    await ward.bram.call('accept', { id });
    await ward.bram.call('approve', { id, body: TICKED });
  }
  return { system, approveRequest };
}

/** Advances Date.now() but not performance.now(), and wakes up with the server unreachable. */
async function simulateOfflineSleep(system, durationMs) {
  jest.spyOn(system.faults, 'get').mockReturnValue('timeout');
  jest.setSystemTime(Date.now() + durationMs);
  await act(() => jest.advanceTimersByTimeAsync(SECOND));
}

describe('after the phone has slept and is offline', () => {
  test('an old approval shows its age instead of the permission to give the dose', async () => {
    const { system, approveRequest } = await sendRequest();
    await elsewhere(approveRequest);
    await sees('You may give this dose');

    await simulateOfflineSleep(system, 3 * HOUR);

    await sees('Checked 3 hours ago');
    expect(screen.queryByText('You may give this dose')).toBeNull();
  });

  test('a request past its deadline shows "Outcome unknown"', async () => {
    const { system } = await sendRequest();

    await simulateOfflineSleep(system, 5 * MINUTE);

    await sees('Outcome unknown — do not administer');
  });
});

describe('auto-lock', () => {
  test('is disabled while a request is open', async () => {
    await sendRequest();

    expect(keepAwakeTags.size).toBe(1);
  });

  test('is enabled again when the request is resolved', async () => {
    const { approveRequest } = await sendRequest();

    await elsewhere(approveRequest);

    expect(keepAwakeTags.size).toBe(0);
  });

  test('is enabled again after the deadline, even offline', async () => {
    const { system } = await sendRequest();

    await simulateOfflineSleep(system, 5 * MINUTE);

    expect(keepAwakeTags.size).toBe(0);
  });
});

if (Platform.OS === 'ios') {
  describe('when the requester leaves the app during a request', () => {
    test('a notification is scheduled for the deadline', async () => {
      await sendRequest();

      await moveApp('background');

      const [[notification, trigger]] = notifee.createTriggerNotification.mock.calls;
      expect(notification.title).toBe('Your request has ended');
      expect(Math.round((trigger.timestamp - Date.now()) / SECOND)).toBe(181);
    });

    test('returning to the app cancels that notification', async () => {
      await sendRequest();
      await moveApp('background');

      await moveApp('active');

      expect(notifee.cancelAllNotifications).toHaveBeenCalledTimes(1);
    });
  });
}
