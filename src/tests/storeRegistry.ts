/** Records every zustand store that a test file creates, so that all of them can be reset. */

const { create } = jest.requireActual('zustand');

const stores = [];

function registerStore(initializer) {
  const store = create(initializer);
  stores.push(store);
  return store;
}

/** Stands in for zustand's `create`, in both its direct and its curried form. */
export function createRegisteredStore(initializer) {
  return initializer ? registerStore(initializer) : registerStore;
}

export function resetStores() {
  stores.forEach((store) => store.setState(store.getInitialState(), true));
}
