import NetInfo from '@react-native-community/netinfo';

// On iOS, NetInfo otherwise polls a Google URL to compute isInternetReachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** @type {import('../interfaces').Connectivity} */
export const connectivity = {
  // isConnected is null while the state is unknown, which must not block requests.
  subscribe: (handler) => NetInfo.addEventListener(({ isConnected }) => handler(isConnected !== false)),
};
