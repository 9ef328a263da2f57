import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { useServices } from '../../services/ServicesContext';
import { useAsyncAction } from '../core/useAsyncAction';

export type DictationProblem = 'denied' | 'unavailable' | 'noSpeech' | 'failed';

interface Dictation {
  isListening: boolean;
  problem: DictationProblem | undefined;
  /** Appends the transcript to `existingText`. */
  start: (existingText: string) => void;
  stop: () => void;
  clearProblem: () => void;
}

/** Passes the text so far to `onText` while the athlete speaks. Leaving the screen stops the microphone. */
export function useDictation(onText: (text: string) => void): Dictation {
  const { speechRecognizer } = useServices();
  const isFocused = useIsFocused();
  const [state, setState] = useState<'idle' | 'starting' | 'listening' | DictationProblem>('idle');
  const stopRef = useRef<() => void>(undefined);
  const isListening = state === 'listening';

  const { run: start } = useAsyncAction('startDictation', async (existingText: string) => {
    setState('starting');
    const outcome = await speechRecognizer
      .startDictation({
        onTranscript: (transcript) => onText(`${existingText.trim()} ${transcript}`.trim()),
        onEnd: (reason) => setState(reason === 'finished' ? 'idle' : reason),
      })
      .catch((error: unknown) => {
        setState('failed');
        throw error;
      });
    stopRef.current = outcome.status === 'listening' ? outcome.stop : undefined;
    // `onEnd` can be called before the start resolves.
    setState((currentState) => (currentState === 'starting' ? outcome.status : currentState));
  });

  useEffect(() => {
    if (isListening && !isFocused) stopRef.current?.();
  }, [isListening, isFocused]);
  useEffect(() => () => stopRef.current?.(), []);

  const problem = state === 'idle' || state === 'starting' || isListening ? undefined : state;
  return {
    isListening,
    problem,
    start,
    stop: () => stopRef.current?.(),
    clearProblem: () => {
      if (problem) setState('idle');
    },
  };
}
