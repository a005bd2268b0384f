import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import type { PersistConfig, Persistor } from 'redux-persist';
import { createSerialQueue } from '../services/createSerialQueue';
import type { Services } from '../services/Services';
import { PERSISTED_KEYS, pickPersistedState } from './persistedState';
import { createStorageEngine } from './persistence/createStorageEngine';
import { persistedStateReplaced, rootReducer } from './rootReducer';
import type { RootState } from './rootReducer';
import { readDeviceState } from './thunks/deviceThunks';
import type { AppStore, CommitChange } from './types';

/** Rejects, having written nothing, when the stored data cannot be read whole. */
export async function createAppStore(services: Services): Promise<AppStore> {
  const storageEngine = await createStorageEngine(services.keyValueStore);
  // redux-persist 6 supports `deserialize`, but its type declarations omit it.
  const persistConfig: PersistConfig<RootState> & { deserialize: false } = {
    key: 'root',
    storage: storageEngine,
    whitelist: PERSISTED_KEYS,
    serialize: false,
    deserialize: false,
    timeout: 0,
    stateReconciler: (storedState, _originalState, state) => ({ ...state, ...storedState }),
  };

  const enqueue = createSerialQueue();
  const commitChange: CommitChange = (createActions) => enqueue(() => applyChange(createActions));

  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { services, commitChange } },
        // Both checks walk every task on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });

  const persistor = await new Promise<Persistor>((resolve) => {
    const newPersistor = persistStore(store, null, () => resolve(newPersistor));
  });
  await persistor.flush();

  async function applyChange(createActions: Parameters<CommitChange>[0]): Promise<void> {
    const previousState = store.getState();
    try {
      for (const action of createActions(previousState)) store.dispatch(action);
      await persistor.flush();
      await storageEngine.waitForWrite();
    } catch (error) {
      store.dispatch(persistedStateReplaced(pickPersistedState(previousState)));
      await persistor.flush();
      throw error;
    }
  }

  store.dispatch(readDeviceState());
  return store;
}
