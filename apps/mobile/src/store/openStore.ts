import { combineReducers, configureStore } from "@reduxjs/toolkit";
import { type PersistConfig, type Persistor, persistReducer, persistStore } from "redux-persist";
import type { Services } from "../platform/services";
import { clockSlice, refreshClock } from "./clockSlice";
import { createSerialQueue } from "./createSerialQueue";
import { publishData, publishedDataReducer, stagedDataReducer } from "./data/dataReducers";
import type { DataState } from "./data/dataState";
import type { DataStorage } from "./persistence/createDataStorage";
import { STORAGE_VERSION } from "./persistence/migrations";
import { permissionSlice } from "./reminders/permissionSlice";
import type { AppStore, ThunkDependencies } from "./storeTypes";

/**
 * Loads the stored data and creates the store. The data is read before redux-persist starts,
 * because redux-persist answers a failed read by overwriting storage with the initial state.
 */
export async function openStore(
  dataStorage: DataStorage,
  { clock, generateId }: Pick<Services, "clock" | "generateId">,
): Promise<AppStore> {
  const { data, writeData } = await dataStorage.loadData();

  // `persistor.flush()` resolves after a failed write, so the write's own promise is kept.
  let lastWrite = Promise.resolve();
  let persistor: Persistor;

  const persistConfig: PersistConfig<DataState> & { deserialize: boolean } = {
    key: "data",
    version: STORAGE_VERSION,
    serialize: false,
    deserialize: false,
    timeout: 0,
    storage: {
      getItem: async () => data,
      setItem: (_key: string, stagedData: DataState) => {
        // redux-persist mutates `stagedData` between calls.
        lastWrite = writeData({ ...stagedData });
        return Promise.allSettled([lastWrite]);
      },
      removeItem: dataStorage.eraseData,
    },
  };

  const extraArgument: ThunkDependencies = {
    clock,
    generateId,
    enqueueCommit: createSerialQueue(),
    flushStorage: () => persistor.flush().then(() => lastWrite),
  };

  const store = configureStore({
    reducer: combineReducers({
      staged: persistReducer(persistConfig, stagedDataReducer),
      data: publishedDataReducer,
      clock: clockSlice.reducer,
      notificationPermission: permissionSlice.reducer,
    }),
    // Both development checks would traverse the whole history on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  await new Promise<void>((resolve) => {
    persistor = persistStore(store, null, resolve);
  });
  // Writes a new or migrated store. On failure the app still opens, and the next save retries.
  await Promise.allSettled([extraArgument.flushStorage()]);
  store.dispatch(publishData(data));
  store.dispatch(refreshClock());
  return store;
}
