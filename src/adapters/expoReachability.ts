import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Reachability } from '../services/Reachability';
import { expoAppHost } from './expoAppHost';

export const expoReachability: Reachability = {
  watchReachability(listener) {
    let reportedIsOnline: boolean | null = null;
    let pendingQuery: Promise<NetworkState> | null = null;

    function reportState(state: NetworkState): void {
      pendingQuery = null;
      const isOnline = state.isInternetReachable === true;
      if (isOnline === reportedIsOnline) return;
      reportedIsOnline = isOnline;
      listener(isOnline);
    }

    async function queryState(): Promise<void> {
      const query = getNetworkStateAsync();
      pendingQuery = query;
      const state = await query;
      // An event, a later query or unsubscribing makes this result stale.
      if (pendingQuery === query) reportState(state);
    }

    const subscription = addNetworkStateListener(reportState);
    // A suspended app receives no events.
    const unsubscribeFromForeground = expoAppHost.onForegroundChange((isInForeground) => {
      if (isInForeground) void queryState();
    });
    void queryState();

    return () => {
      pendingQuery = null;
      subscription.remove();
      unsubscribeFromForeground();
    };
  },
};
