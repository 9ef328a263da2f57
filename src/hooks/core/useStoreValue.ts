import { useSyncExternalStore } from 'react';

import type { ReadableStore } from '../../store/core/derivedStore';

export function useStoreValue<State>(store: ReadableStore<State>): State {
  return useSyncExternalStore(store.subscribe, store.getState);
}

/** Renders again only when the selected value changes. `select` must not create an object. */
export function useStoreSelection<State, Value>(store: ReadableStore<State>, select: (state: State) => Value): Value {
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}
