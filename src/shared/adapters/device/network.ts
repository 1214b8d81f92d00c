import NetInfo from '@react-native-community/netinfo';

import type { AppLifecycle, NetworkStatus } from '../types';
import { ignoreRejection } from './ignore-rejection';
import { createObservableValue } from './observable-value';

export function createNetworkStatus(lifecycle: AppLifecycle): NetworkStatus {
  const isConnected = createObservableValue(true);

  // The default reachability check polls a Google host. Request outcomes show reachability instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((state) => isConnected.setValue(state.isConnected !== false));
  // iOS does not report a change that happens in the background.
  lifecycle.subscribe((isForeground) => {
    if (isForeground) ignoreRejection(NetInfo.refresh());
  });

  return { isConnected: isConnected.getValue, subscribe: isConnected.subscribe };
}
