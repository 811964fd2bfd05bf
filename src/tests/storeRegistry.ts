/** Records every zustand store that a test file creates, so that all of them can be reset. */

import AsyncStorage from '@react-native-async-storage/async-storage';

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

/** Discards the state in memory and keeps what was written to AsyncStorage. */
export async function simulateRestart() {
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  resetStores();
  await AsyncStorage.multiSet(storedEntries);
}
