import NetInfo from '@react-native-community/netinfo';

export function createNetwork({ apiUrl }) {
  // Without this, NetInfo polls a Google address on iOS.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
  });

  return {
    subscribe: (listener) =>
      // `isConnected` is null while unknown, which is still worth a try.
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
