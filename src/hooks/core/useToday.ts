import { todayStore } from '../../store/clockStore';
import { useStoreValue } from './useStoreValue';

/** The local calendar date. It changes at midnight and when the app returns to the foreground. */
export function useToday(): string {
  return useStoreValue(todayStore);
}
