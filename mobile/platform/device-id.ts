import AsyncStorage from '@react-native-async-storage/async-storage';
import { lastingId } from './lasting-id';

/** One per install or browser, whoever signs in: all tabs of a browser are one device. */
export function deviceId(): Promise<string> {
  return lastingId(AsyncStorage, 'duovink.device');
}
