import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { createMigrate, FLUSH, getStoredState, PERSIST, persistReducer, persistStore } from 'redux-persist';

import { draftsReducer } from '@/store/drafts-slice';
import { lockReducer } from '@/store/lock-slice';
import { STATE_VERSION, stateMigrations } from '@/store/migrations';
import { outboxReducer } from '@/store/outbox-slice';
import { recoveryCodesReducer } from '@/store/recovery-codes-slice';

const rootReducer = combineReducers({
  drafts: draftsReducer,
  lock: lockReducer,
  outbox: outboxReducer,
  recoveryCodes: recoveryCodesReducer,
});

/** Resolves to one account's rehydrated store. Rejects, and leaves `storage` as it is, if the state cannot be loaded. */
export async function openStore(storage) {
  const persistConfig = { key: 'root', storage, version: STATE_VERSION, blacklist: ['lock'], timeout: 0 };
  // redux-persist answers a failed read or migration by saving the default state, which would erase the outbox.
  const storedState = await createMigrate(stateMigrations)(await getStoredState(persistConfig), STATE_VERSION);

  const store = configureStore({
    reducer: persistReducer({ ...persistConfig, getStoredState: async () => storedState }, rootReducer),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ serializableCheck: { ignoredActions: [FLUSH, PERSIST] } }),
    devTools: false,
  });

  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () => resolve({ store, persistor }));
  });
}
