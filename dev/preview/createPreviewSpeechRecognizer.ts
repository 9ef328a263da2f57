import type { SpeechRecognizer } from '../../src/services/device';
import type { FakeSettings } from '../fakeSettings';

const WORD_INTERVAL_MS = 350;

/** Streams `settings.nextTranscript` word by word, then ends as a phone does after a silence. */
export function createPreviewSpeechRecognizer(settings: FakeSettings): SpeechRecognizer {
  return {
    async startDictation(listener) {
      if (settings.isMicrophoneDenied) return { status: 'denied' };

      const words = settings.nextTranscript.split(/\s+/).filter((word) => word !== '');
      let spokenWordCount = 0;
      let hasEnded = false;

      const interval = setInterval(() => {
        if (spokenWordCount === words.length) return stop();
        spokenWordCount += 1;
        listener.onTranscript(words.slice(0, spokenWordCount).join(' '));
      }, WORD_INTERVAL_MS);

      function stop(): void {
        if (hasEnded) return;
        hasEnded = true;
        clearInterval(interval);
        listener.onEnd(spokenWordCount === 0 ? 'noSpeech' : 'finished');
      }

      return { status: 'listening', stop };
    },
  };
}
