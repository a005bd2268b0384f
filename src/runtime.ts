import type { Services } from './services/Services';
import { createAppStore } from './store/createAppStore';
import { postArrivalAlert } from './store/thunks/alertThunks';
import type { AppStore } from './store/types';

export interface AppRuntime {
  services: Services;
  /** Resolves to the one store of this process. After a failure the next call reads again. */
  openStore(): Promise<AppStore>;
}

/** Connects the store to region entries, which can arrive in a launch with no React tree. */
export function createAppRuntime(services: Services): AppRuntime {
  let storePromise: Promise<AppStore> | null = null;

  function openStore(): Promise<AppStore> {
    storePromise ??= createAppStore(services).catch((error: unknown) => {
      storePromise = null;
      throw error;
    });
    return storePromise;
  }

  services.alertGateway.onRegionEntry(async (placeId) => {
    const store = await openStore();
    await store.dispatch(postArrivalAlert(placeId));
  });

  return { services, openStore };
}
