import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Network } from '../services/platform';

const isOnline = ({ isConnected }: NetInfoState): boolean => isConnected !== false;

export function createNetwork(serverUrl: string): Network {
  // By default it probes an address at Google. Our own calls already tell whether the server answers.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    useNativeReachability: false,
    reachabilityShouldRun: () => false,
  });
  return {
    isOnline: () => NetInfo.refresh().then(isOnline),
    onChange(handler): void {
      let last: string | undefined;
      NetInfo.addEventListener((state) => {
        const current = `${isOnline(state)} ${state.type}`;
        if (last ? last !== current : !isOnline(state)) handler(isOnline(state));
        last = current;
      });
    },
  };
}
