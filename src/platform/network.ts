import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

const connected = (state: NetworkState) =>
  state.isConnected !== false && state.isInternetReachable !== false;

export const isOnline = async () => connected(await getNetworkStateAsync());

/** Calls back whenever the device joins a network. Returns a way to stop. */
export function whenOnline(listener: () => void): () => void {
  const subscription = addNetworkStateListener((state) => connected(state) && listener());
  return () => subscription.remove();
}
