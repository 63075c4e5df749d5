import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network';

import type { NetworkService } from '@/services/network.service';
import type { ConnectionType } from '@/types/device';

import { skipRepeatedValues } from './subscriptions';

/**
 * `isConnected` and `isInternetReachable` are also false when Android cannot classify or validate a
 * network, on which the city's server may still answer. Such a network counts as metered.
 */
function classifyConnection({ type }: NetworkState): ConnectionType {
  if (type === NetworkStateType.NONE) return 'none';
  return type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET ? 'wifi' : 'cellular';
}

export const networkAdapter: NetworkService = {
  getConnectionType: async () => classifyConnection(await getNetworkStateAsync()),

  watchConnectionType(listener) {
    // Android also emits when only a network's capabilities, such as its bandwidth, change.
    const reportType = skipRepeatedValues(listener);
    const subscription = addNetworkStateListener((state) => reportType(classifyConnection(state)));
    return () => subscription.remove();
  },

  fetch: (request) => fetch(request),

  openWebSocket: (url) => new WebSocket(url),
};
