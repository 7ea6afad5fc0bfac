import { Refusal } from '@duovink/core';
import { releaseServerUrl } from '@duovink/mobile/platform/server-url';
import { screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { notificationAsync } from 'expo-haptics';
import { TICKED } from '../support/story';
import { choose, elsewhere, fillRequestForm, sees, setOnline, startApp, tap, type } from './phone';

const available = ({ bram }) =>
  bram.call('setAvailability', { body: { availability: 'available' } });
const requestsOf = async ({ anna }) => (await anna.call('listHistory')).items;

test('a requester sends, sees each step, gets her approval and records the dose', async () => {
  const { system, ward } = await startApp('anna', (each) =>
    Promise.all([each.onDuty(each.bram), each.onDuty(each.cleo)])
  );
  await fillRequestForm();
  await tap('Send');
  await sees('3:00');
  const [{ id }] = await requestsOf(ward);
  await elsewhere(() => system.advance(40));
  await sees('Timed out');
  system.setRecordDown(true);
  await elsewhere(() =>
    ward.cleo.call('accept', { id }).then(() => ward.cleo.call('approve', { id, body: TICKED }))
  );
  await sees('You may give this dose');
  expect(notificationAsync).toHaveBeenLastCalledWith('success');
  await sees('Failed');
  system.setRecordDown(false);
  await tap('Retry', 'Given');
  await sees('Stored');
  expect(await requestsOf(ward)).toMatchObject([{ administration: { given: true } }]);
});

test('a checker needs all five ticks', async () => {
  const { ward } = await startApp('bram', available);
  await elsewhere(ward.send);
  await tap('Accept');
  await choose('checkbox', /Right client/, /Right medicine/, /Right dose/, /Right route/);
  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  await choose('checkbox', /Right time/);
  await tap('Approve');
  expect(await requestsOf(ward)).toMatchObject([{ status: 'approved', checkerName: 'Bram' }]);
});

test('a 409 says "Already taken", and a 401 signs out and empties the keychain', async () => {
  const { system, ward } = await startApp('bram', available);
  await elsewhere(ward.send);
  system.faults.set('accept', new Refusal('already_taken'));
  await tap('Accept');
  await sees('Already taken');
  system.memory.sessions.clear();
  await tap('Accept');
  await sees('Sign-in failed');
  expect(jest.requireMock('expo-secure-store').keychain.size).toBe(0);
});

test('offline or after a timeout nothing is sent, a lost reply is recovered, and expiry is no approval', async () => {
  const { system, ward } = await startApp('anna');
  await fillRequestForm();
  setOnline(false);
  await tap('Send');
  setOnline(true);
  system.faults.set('sendRequest', 'timeout');
  await tap('Send');
  await sees('No connection — ask a colleague in person');
  expect(await requestsOf(ward)).toEqual([]);

  system.faults.set('sendRequest', 'lost_reply');
  await tap('Send');
  await elsewhere(() => system.advance(180));
  await tap('Send');
  await sees('No check done — do not administer');
  expect(await requestsOf(ward)).toHaveLength(1);
});

test("the scanner's raw text, the picked time and a photo travel along, and no photo file stays", async () => {
  const { ward } = await startApp('anna');
  await fillRequestForm();
  await tap('Scan pack');
  await elsewhere(() =>
    screen.UNSAFE_getByType(CameraView).props.onBarcodeScanned({
      raw: '010871234567890610A1\x1d17290100',
      data: '010871234567890610A117290100',
    })
  );
  await tap('Add photo', 'Take photo', /Planned time, time/);
  await elsewhere(() => {
    const { onValueChange, onDismiss } = screen.UNSAFE_getByType('DateTimePicker').props;
    onValueChange({}, new Date('2027-03-01T08:15Z'));
    onDismiss();
  });
  await tap('Send');
  expect(await requestsOf(ward)).toMatchObject([
    {
      plannedAt: '2027-03-01T07:15:00.000Z',
      photoIds: [expect.any(String)],
      pack: { match: 'same', lot: 'A1', expiry: '2029-01-31' },
    },
  ]);
  expect(jest.requireMock('expo-file-system').deleted.mock.calls.slice(-2)).toEqual([
    ['file:///ImageManipulator/small.jpg'],
    ['file:///Camera/shot.jpg'],
  ]);
});

test('a coordinator adds and moves a member, finds History empty, and switches to Dutch', async () => {
  const { ward } = await startApp('karin');
  await choose('tab', 'Team');
  await type('E-mail', 'olga@zorg.example');
  await tap('Add member', /^Olga/, 'Move up', 'Close');
  expect(
    (await ward.karin.call('listMembers', ward.team)).items.map(({ displayName }) => displayName)
  ).toEqual(['Karin', 'Anna', 'Bram', 'Olga', 'Cleo']);
  await choose('tab', 'History');
  await sees('No double checks yet');
  await choose('tab', 'Home');
  await tap('Settings');
  await choose('radio', 'Nederlands');
  await sees('Instellingen');
});

test('a release build takes only an HTTPS server', () => {
  const addresses = [
    'https://zorg.example/',
    'https://zorg.example/api',
    'http://zorg.example',
    'http://localhost',
    '',
  ];
  expect(addresses.map((address) => releaseServerUrl(address))).toEqual([
    'https://zorg.example',
    'https://zorg.example',
    null,
    null,
    null,
  ]);
});
