import AsyncStorage from '@react-native-async-storage/async-storage';

/** An observable object that survives a restart. `getState` returns null until `load` resolves. */
export function createPersistedStore(storageKey, initialState) {
  const listeners = new Set();
  let state = null;

  function setState(nextState) {
    state = nextState;
    listeners.forEach((listener) => listener());
  }

  async function load() {
    if (state === null) {
      const json = await AsyncStorage.getItem(storageKey);
      // A concurrent call may have loaded and changed the state in the meantime.
      if (state === null) setState({ ...initialState, ...JSON.parse(json) });
    }
    return state;
  }

  return {
    load,
    getState: () => state,
    /** Merges `getChanges(state)` into the state, and resolves once it is stored. */
    async update(getChanges) {
      await load();
      setState({ ...state, ...getChanges(state) });
      await AsyncStorage.setItem(storageKey, JSON.stringify(state));
    },
    async reset() {
      setState(initialState);
      await AsyncStorage.removeItem(storageKey);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
