import { addNetworkStateListener } from 'expo-network';
import type { Device } from '../../types/device';

/** Ignores `isInternetReachable`: the company's server may be on a network with no internet. */
export const watchNetwork: Device['watchNetwork'] = (listener) => {
  let wasConnected: boolean | undefined;
  const subscription = addNetworkStateListener(({ isConnected }) => {
    // Android repeats the event whenever anything about the network changes, such as its signal strength.
    if (isConnected === undefined || isConnected === wasConnected) return;
    wasConnected = isConnected;
    listener(isConnected);
  });
  return () => subscription.remove();
};
