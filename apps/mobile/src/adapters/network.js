import NetInfo from '@react-native-community/netinfo';

/**
 * The listener gets no state: a change only prompts a retry, and real requests decide whether the
 * app is offline.
 *
 * @returns {object} Changes of the device's network connection.
 */
export function createNetworkAdapter() {
  // By default NetInfo tests reachability against a Google URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe: listener => NetInfo.addEventListener(() => listener()),
  };
}
