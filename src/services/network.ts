import NetInfo from '@react-native-community/netinfo';

export interface Network {
  /** Calls the listener with the present state, and again whenever it changes. */
  watch(listener: (isOnline: boolean) => void): () => void;
}

export function createDeviceNetwork(): Network {
  // NetInfo's own probe calls a third party. Our listeners already tell whether the server answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    watch: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
