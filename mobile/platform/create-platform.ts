import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Platform } from '../services/platform';
import { createFiles } from './files';
import { createHttpBackend } from './http-backend';
import { createNetwork } from './network';
import { createRinger } from './ringer';
import { secrets } from './secrets';
import { createSocketChannel } from './socket-channel';

export function createPlatform({
  serverUrl,
  notifier,
  deviceId,
}: Pick<Platform, 'notifier' | 'deviceId'> & { serverUrl: string }): Platform {
  return {
    notifier,
    deviceId,
    secrets,
    storage: AsyncStorage,
    backend: createHttpBackend(serverUrl),
    push: createSocketChannel(serverUrl, notifier, secrets),
    ringer: createRinger(),
    network: createNetwork(serverUrl),
    files: createFiles(),
  };
}
