import { useDebouncedValue } from './useDebouncedValue';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Whether `value` changed so recently that a tap now may be the second half of the double tap that changed it. */
export function useHasJustChanged(value: unknown): boolean {
  return useDebouncedValue(value, DOUBLE_TAP_INTERVAL_MS) !== value;
}
