import { getLocales } from 'expo-localization';
import { type ExpoSpeechRecognitionErrorCode, ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import type { DictationListener, SpeechRecognizer } from '../device';

/** The chat parser reads English. iOS rejects a locale that it does not list, such as en-FR. */
const ENGLISH_LOCALES = ['en-AU', 'en-CA', 'en-GB', 'en-IE', 'en-IN', 'en-NZ', 'en-ZA'];
const DEFAULT_LOCALE = 'en-US';
const SILENCE_ERROR_CODES: ExpoSpeechRecognitionErrorCode[] = ['no-speech', 'speech-timeout'];

export const systemSpeechRecognizer: SpeechRecognizer = {
  async startDictation(listener) {
    if (!ExpoSpeechRecognitionModule.isRecognitionAvailable()) return { status: 'unavailable' };

    const permission = await ExpoSpeechRecognitionModule.requestPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };

    return { status: 'listening', stop: startRecognition(listener) };
  },
};

/** Returns the function that stops this recognition. */
function startRecognition(listener: DictationListener): () => void {
  let state: 'listening' | 'stopping' | 'ended' = 'listening';
  let finalSegments = '';
  let transcript = '';

  const subscriptions = [
    // iOS 18 and later finalize a segment at each pause, and the next result holds only the text after it.
    ExpoSpeechRecognitionModule.addListener('result', ({ results: [bestResult], isFinal }) => {
      if (bestResult === undefined) return;
      transcript = finalSegments + bestResult.transcript;
      if (isFinal) finalSegments = transcript;
      listener.onTranscript(transcript);
    }),
    // iOS sends no `end` event after a failed start.
    ExpoSpeechRecognitionModule.addListener('error', ({ error }) => {
      endRecognition({ hasFailed: state === 'listening' && !SILENCE_ERROR_CODES.includes(error) });
    }),
    ExpoSpeechRecognitionModule.addListener('end', () => endRecognition({ hasFailed: false })),
  ];

  function endRecognition({ hasFailed }: { hasFailed: boolean }): void {
    state = 'ended';
    subscriptions.forEach((subscription) => subscription.remove());
    if (hasFailed) listener.onEnd('failed');
    else listener.onEnd(transcript === '' ? 'noSpeech' : 'finished');
  }

  ExpoSpeechRecognitionModule.start({ lang: getRecognitionLocale(), interimResults: true, maxAlternatives: 1 });

  return () => {
    if (state !== 'listening') return;
    state = 'stopping';
    ExpoSpeechRecognitionModule.stop();
  };
}

function getRecognitionLocale(): string {
  const regionalLocale = `en-${getLocales()[0].regionCode}`;
  return ENGLISH_LOCALES.includes(regionalLocale) ? regionalLocale : DEFAULT_LOCALE;
}
