import { createApp } from '@duovink/mobile/app/App';
import { createPlatform } from '@duovink/mobile/platform/create-platform';
import { lastingId } from '@duovink/mobile/platform/lasting-id';
import { secrets } from '@duovink/mobile/platform/secrets';
import { createStores } from '@duovink/mobile/stores/create-stores';
import { registerRootComponent } from 'expo';
import { startDemo } from './demo/start-demo';
import { createDevNotifier } from './notifier';

const platform = createPlatform({
  serverUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
  // Kept per tab, so that two tabs are two people on two devices.
  deviceId: () => lastingId(secrets, 'duovink.dev-device'),
  notifier: createDevNotifier(),
});

const start = process.env.EXPO_PUBLIC_BACKEND === 'memory' ? startDemo : createStores;

registerRootComponent(createApp(start(platform)));
