import NetInfo from '@react-native-community/netinfo';

import { getAppConfig } from '@/config/appConfig';

/** Reports each change of network. Returns the function that unsubscribes. */
export function subscribeToNetwork(
  listener: (isConnected: boolean) => void
): () => void {
  // The default reachability check calls a third party's server.
  NetInfo.configure({
    reachabilityUrl: `${getAppConfig().apiUrl}/health`,
    reachabilityTest: async response => response.status === 200,
  });
  let previousType: string | undefined;
  return NetInfo.addEventListener(({ isConnected, type }) => {
    const currentType = isConnected === false ? 'none' : type;
    const isInitialConnection =
      previousType === undefined && isConnected !== false;
    const hasChanged = currentType !== previousType;
    previousType = currentType;
    if (hasChanged && !isInitialConnection) listener(isConnected !== false);
  });
}
