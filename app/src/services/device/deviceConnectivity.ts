import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Connectivity } from '../services';

/** An unknown state counts as online, so that the request itself decides. */
function isConnected(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createDeviceConnectivity(): Connectivity {
  // By default NetInfo polls a Google URL on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isOnline: async () => isConnected(await NetInfo.fetch()),
    addListener: (listener) => NetInfo.addEventListener((state) => listener(isConnected(state))),
  };
}
