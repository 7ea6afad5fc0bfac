/* global jest */
// Stand-ins for what is native code on a phone. The app's own platform/ folder runs as it is.
require('react-native-gesture-handler/jestSetup');

jest.mock('../../mobile/global.css', () => ({}));
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('expo-font', () => ({ useFonts: () => [true], isLoaded: () => true }));
jest.mock('expo-haptics', () => ({
  notificationAsync: jest.fn(async () => {}),
  NotificationFeedbackType: { Success: 'success', Warning: 'warning' },
}));

jest.mock('expo-keep-awake', () => {
  const activeTags = new Set();
  return {
    activeTags,
    activateKeepAwakeAsync: jest.fn(async (tag) => activeTags.add(tag)),
    deactivateKeepAwake: async (tag) => activeTags.delete(tag),
  };
});

jest.mock('react-native-volume-manager', () => {
  let volume = 1;
  return {
    VolumeManager: {
      getVolume: async () => ({ volume }),
      setVolume: async (newVolume) => {
        volume = newVolume;
      },
    },
  };
});

jest.mock('expo-audio', () => {
  const playing = new Set();
  const createAudioPlayer = () => ({
    seekTo: async () => {},
    play() {
      playing.add(this);
    },
    pause() {
      playing.delete(this);
    },
  });
  return {
    createAudioPlayer,
    setAudioModeAsync: jest.fn(async () => {}),
    isLooping: () => [...playing].some(({ loop }) => loop),
  };
});

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    keychain,
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

jest.mock('expo-crypto', () => {
  const { Buffer } = require('node:buffer');
  const { randomBytes, randomUUID, subtle } = require('node:crypto');
  const keyOf = (bytes) => ({ bytes, encoded: async (encoding) => bytes.toString(encoding) });
  const gcm = async (way, iv, key, data) =>
    new Uint8Array(
      await subtle[way](
        { name: 'AES-GCM', iv },
        await subtle.importKey('raw', key.bytes, 'AES-GCM', false, [way]),
        data
      )
    );
  return {
    randomUUID,
    AESEncryptionKey: {
      generate: async () => keyOf(randomBytes(32)),
      import: async (text, encoding) => keyOf(Buffer.from(text, encoding)),
    },
    AESSealedData: { fromCombined: (bytes) => bytes },
    aesEncryptAsync: async (data, key, iv = randomBytes(12)) => ({
      combined: async () => Buffer.concat([iv, await gcm('encrypt', iv, key, data)]),
    }),
    aesDecryptAsync: (bytes, key) => gcm('decrypt', bytes.slice(0, 12), key, bytes.slice(12)),
  };
});

jest.mock('expo-camera', () => {
  const { Component, useState } = require('react');
  class CameraView extends Component {
    componentDidMount() {
      this.props.onCameraReady?.();
    }
    async takePictureAsync() {
      return { uri: 'file:///Camera/shot.jpg', width: 3000, height: 4000 };
    }
    render() {
      return null;
    }
  }
  const permission = { granted: true };
  function useCameraPermissions() {
    const [status, setStatus] = useState({ ...permission });
    const refreshStatus = async () => setStatus({ ...permission });
    return [status, refreshStatus, refreshStatus];
  }
  return { CameraView, permission, useCameraPermissions };
});

jest.mock('expo-image-manipulator', () => {
  const image = {
    saveAsync: async () => ({ uri: 'file:///ImageManipulator/small.jpg', base64: '/9j/2Q==' }),
  };
  return {
    SaveFormat: {},
    ImageManipulator: {
      manipulate: () => ({ resize: () => ({ renderAsync: async () => image }) }),
    },
  };
});

jest.mock('expo-file-system', () => {
  const deleted = jest.fn();
  function Entry(...parts) {
    return { exists: true, delete: () => deleted(parts.join('/')) };
  }
  return { deleted, File: Entry, Directory: Entry, Paths: { cache: 'file://' } };
});
