import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Reachability } from '../services/Reachability';

export const expoReachability: Reachability = {
  watchReachability(listener) {
    let reportedIsOnline: boolean | null = null;
    // An event or unsubscribing makes the result of the query stale.
    let isQueryStale = false;

    function reportState(state: NetworkState): void {
      isQueryStale = true;
      const isOnline = state.isInternetReachable === true;
      if (isOnline === reportedIsOnline) return;
      reportedIsOnline = isOnline;
      listener(isOnline);
    }

    const subscription = addNetworkStateListener(reportState);
    getNetworkStateAsync().then(
      (state) => isQueryStale || reportState(state),
      // The next event reports the state.
      () => undefined,
    );

    return () => {
      isQueryStale = true;
      subscription.remove();
    };
  },
};
