import { create, type StoreApi, type UseBoundStore } from 'zustand';

const resetCallbacks: (() => void)[] = [];

/** Creates a store of in-memory UI state that `resetUiStores` returns to `initialState`. */
export function createUiStore<State extends object>(
  initialState: State,
): UseBoundStore<StoreApi<State>> {
  const useStore = create<State>(() => initialState);
  resetCallbacks.push(() => useStore.setState(initialState, true));
  return useStore;
}

export function resetUiStores(): void {
  resetCallbacks.forEach(reset => reset());
}
