import { addEventListener, configure } from '@react-native-community/netinfo';

export interface Connectivity {
  /** Reports the current state at once, then each change. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

// Left on, NetInfo polls an outside host for as long as anything listens.
configure({ reachabilityShouldRun: () => false });

export const deviceConnectivity: Connectivity = {
  subscribe: (listener) =>
    // Without the probe, `isInternetReachable` is always false on iOS and the web.
    addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
