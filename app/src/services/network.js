import NetInfo from '@react-native-community/netinfo';
import { SERVER_URL } from '../config/server';

/** Calls `listener` when the device gains, loses or changes its network. Returns how to stop. */
export function onNetworkChange(listener) {
  // Left alone, NetInfo would test the connection against a Google address.
  NetInfo.configure({
    reachabilityUrl: `${SERVER_URL}/health`,
    reachabilityTest: async (response) => response.ok,
  });
  return NetInfo.addEventListener(listener);
}
