import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type PersistOptions } from 'zustand/middleware';

type StoreLoader = () => Promise<void> | void;

const storeLoaders: StoreLoader[] = [];

type StorageOptions<State> = Pick<
  PersistOptions<State, Partial<State>>,
  'name' | 'partialize' | 'migrate'
> & {
  /** Increment, and add `migrate`, when the stored shape changes. */
  version: number;
};

/** Creates a store that is saved to AsyncStorage and loaded by `loadPersistedStores`. */
export function createPersistedStore<State>(
  initialState: State,
  options: StorageOptions<State>,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initialState, {
      ...options,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
  registerStoreLoader(store.persist.rehydrate);
  return store;
}

export function registerStoreLoader(loadStore: StoreLoader): void {
  storeLoaders.push(loadStore);
}

/** A store whose entry cannot be read keeps its initial state. */
export async function loadPersistedStores(): Promise<void> {
  await Promise.allSettled(storeLoaders.map((loadStore) => loadStore()));
}
