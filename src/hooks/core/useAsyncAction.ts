import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { reportUnexpectedError } from '../../sync/runtimeServices';

export interface AsyncAction<Input> {
  /** Ignored while a call is pending, so that a double tap has one effect. */
  run: (input: Input) => void;
  isPending: boolean;
  error: Error | null;
  clearError: () => void;
}

/** Tracks one call of `action` at a time. An unexpected failure is reported as `operation`. */
export function useAsyncAction<Input = void>(
  operation: string,
  action: (input: Input) => Promise<void>,
): AsyncAction<Input> {
  const isRunningRef = useRef(false);
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: action,
    gcTime: 0,
    onError: (failure) => reportUnexpectedError(failure, operation),
    onSettled: () => {
      isRunningRef.current = false;
    },
  });

  function run(input: Input): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutate(input);
  }

  function clearError(): void {
    if (error) reset();
  }

  return { run, isPending, error, clearError };
}
