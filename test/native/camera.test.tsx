import { screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { Linking } from 'react-native';
import { moveApp, startApp, tap } from './phone';

const { permission: cameraPermission } = jest.requireMock('expo-camera');

async function openScanner({ isPermissionGranted }) {
  cameraPermission.granted = isPermissionGranted;
  await startApp('anna');
  await tap('New double check', /A\.J\./, 'Scan pack');
}

test('the torch button enables the torch', async () => {
  await openScanner({ isPermissionGranted: true });

  await tap('Turn the light on');

  expect(screen.UNSAFE_getByType(CameraView).props.enableTorch).toBe(true);
});

test('a denied permission links to the system settings', async () => {
  Linking.openSettings.mockResolvedValue();
  await openScanner({ isPermissionGranted: false });

  await tap('Open settings');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('the camera starts when the user returns with the permission granted', async () => {
  await openScanner({ isPermissionGranted: false });

  cameraPermission.granted = true;
  await moveApp('active');

  expect(screen.UNSAFE_queryByType(CameraView)).not.toBeNull();
});
