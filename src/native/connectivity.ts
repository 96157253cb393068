import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../services/device';

/** Online means that our own server answers. No third party is asked. */
export function createConnectivity(apiUrl: string): Connectivity {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl.replace(/\/+$/, '')}/health`,
    useNativeReachability: false,
  });

  return {
    watch: listener =>
      // Either value is null until it is known, which should not flash an offline banner.
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
