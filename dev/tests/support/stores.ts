import type * as Zustand from 'zustand';

const stores: Zustand.StoreApi<unknown>[] = [];

/** Returns zustand with a `create` that registers each store for `resetStores`. */
export function createResettableZustand() {
  const zustand = jest.requireActual<typeof Zustand>('zustand');
  function createStore(initializer: Zustand.StateCreator<unknown>) {
    const store = zustand.create(initializer);
    stores.push(store);
    return store;
  }
  return {
    ...zustand,
    create: (initializer?: Zustand.StateCreator<unknown>) =>
      initializer ? createStore(initializer) : createStore,
  };
}

/** Empties the app's memory, as the end of its process does. */
export function resetStores() {
  for (const store of stores) store.setState(store.getInitialState(), true);
}
