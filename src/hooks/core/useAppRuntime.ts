import { useEffect } from 'react';

import type { Services } from '../../services/Services';
import { startRuntime } from '../../sync/startRuntime';

/** Call once, in the root layout. */
export function useAppRuntime(services: Services): void {
  useEffect(() => startRuntime(services), [services]);
}
