import { createApp } from '@duovink/mobile/app/App';
import { createPlatform } from '@duovink/mobile/platform/create-platform';
import { lastingId } from '@duovink/mobile/platform/lasting-id';
import { secrets } from '@duovink/mobile/platform/secrets';
import { createStores } from '@duovink/mobile/stores/create-stores';
import { registerRootComponent } from 'expo';
import { createDevNotifier } from './notifier';

const platform = createPlatform({
  serverUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
  // Kept per tab, so that two tabs are two people on two devices.
  deviceId: () => lastingId(secrets, 'duovink.dev-device'),
  notifier: createDevNotifier(),
});

registerRootComponent(createApp(createStores(platform)));
