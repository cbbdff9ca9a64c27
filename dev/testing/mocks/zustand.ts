import type * as Zustand from 'zustand';

const zustand = jest.requireActual<typeof Zustand>('zustand');
const resetFunctions: (() => void)[] = [];

function createTrackedStore<State>(
  stateCreator: Zustand.StateCreator<State>,
): Zustand.UseBoundStore<Zustand.StoreApi<State>> {
  const store = zustand.create(stateCreator);
  resetFunctions.push(() => store.setState(store.getInitialState(), true));
  return store;
}

export const { createStore, useStore } = zustand;

export function create<State>(stateCreator?: Zustand.StateCreator<State>): unknown {
  return stateCreator ? createTrackedStore(stateCreator) : createTrackedStore;
}

/** Returns every module-level store to its initial state, as a new process would. */
export function resetStores(): void {
  for (const resetStore of resetFunctions) resetStore();
}
