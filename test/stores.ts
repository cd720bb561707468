import type { StateCreator, StoreApi } from 'zustand';

const zustand = jest.requireActual<typeof import('zustand')>('zustand');
const stores: StoreApi<unknown>[] = [];

/** Zustand's `create`, in its plain and curried forms, recording each store for `resetStores`. */
export function createRecordedStore(initializer?: StateCreator<unknown>) {
  if (!initializer) {
    return createRecordedStore;
  }
  const store = zustand.create(initializer);
  stores.push(store);
  return store;
}

export function resetStores() {
  stores.forEach((store) => store.setState(store.getInitialState(), true));
}
