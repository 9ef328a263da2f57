export interface ReadableStore<State> {
  getState: () => State;
  /** `listener` can be called without a change of state. Returns the function that removes it. */
  subscribe: (listener: () => void) => () => void;
}

/** Returns a store that calls `compute` on the first read after the state of a source has changed. */
export function deriveStore<const States extends unknown[], State>(
  sources: { [Index in keyof States]: ReadableStore<States[Index]> },
  compute: (...states: States) => State,
  isEqual: (previous: State, next: State) => boolean = Object.is,
): ReadableStore<State> {
  let cache: { states: States; state: State } | undefined;

  return {
    getState() {
      const states = sources.map((source) => source.getState()) as States;
      if (cache?.states.every((state, index) => state === states[index])) return cache.state;

      const state = compute(...states);
      cache = { states, state: cache !== undefined && isEqual(cache.state, state) ? cache.state : state };
      return cache.state;
    },
    subscribe(listener) {
      const unsubscribers = sources.map((source) => source.subscribe(listener));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}

/** Like `deriveStore`, and the list keeps its identity while its items do. */
export function deriveList<const States extends unknown[], Item>(
  sources: { [Index in keyof States]: ReadableStore<States[Index]> },
  compute: (...states: States) => Item[],
): ReadableStore<Item[]> {
  return deriveStore<States, Item[]>(
    sources,
    compute,
    (previous, next) => previous.length === next.length && previous.every((item, index) => item === next[index]),
  );
}

/** Compares by value. Both sides must have their keys in the same order, as two outputs of one schema do. */
export function hasSameJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}
