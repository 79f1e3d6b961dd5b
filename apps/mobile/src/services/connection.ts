import NetInfo from '@react-native-community/netinfo';

// By default NetInfo tests the connection against a third party's server.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back at once, and whenever the device gains or loses its network. */
export const watchConnection = (listener: (online: boolean) => void): (() => void) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
