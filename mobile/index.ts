import { registerRootComponent } from 'expo';
import { createApp } from './app/App';
import { UnsafeServerScreen } from './app/auth/UnsafeServerScreen';
import { createPlatform } from './platform/create-platform';
import { deviceId } from './platform/device-id';
import { createNotifier } from './platform/notifier';
import { releaseServerUrl } from './platform/server-url';
import { createStores } from './stores/create-stores';

const serverUrl = releaseServerUrl();

registerRootComponent(
  serverUrl
    ? createApp(createStores(createPlatform({ serverUrl, deviceId, notifier: createNotifier() })))
    : UnsafeServerScreen
);
