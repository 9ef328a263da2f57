import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as nativeModule } from 'expo-speech-recognition';

import { systemSpeechRecognizer } from './systemSpeechRecognizer';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: Object.assign(new (require('expo').EventEmitter)(), {
    isRecognitionAvailable: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    start: jest.fn(),
    stop: jest.fn(),
  }),
}));

const listener = { onTranscript: jest.fn(), onEnd: jest.fn() };

function emitResult(transcript, isFinal = false) {
  nativeModule.emit('result', { results: [{ transcript }], isFinal });
}

beforeEach(() => {
  nativeModule.emit('end');
  jest.clearAllMocks();
  getLocales.mockReturnValue([{ regionCode: 'GB' }]);
  nativeModule.isRecognitionAvailable.mockReturnValue(true);
  nativeModule.requestPermissionsAsync.mockResolvedValue({ granted: true });
});

it('reports a phone without a recognizer as unavailable', async () => {
  nativeModule.isRecognitionAvailable.mockReturnValue(false);

  expect(await systemSpeechRecognizer.startDictation(listener)).toEqual({ status: 'unavailable' });
});

it('reports a denied permission', async () => {
  nativeModule.requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await systemSpeechRecognizer.startDictation(listener)).toEqual({ status: 'denied' });
});

it.each([
  ['GB', 'en-GB'],
  ['FR', 'en-US'],
  [null, 'en-US'],
])('recognizes speech in region %s as %s', async (regionCode, lang) => {
  getLocales.mockReturnValue([{ regionCode }]);

  await systemSpeechRecognizer.startDictation(listener);

  expect(nativeModule.start).toHaveBeenCalledWith({ lang, interimResults: true, maxAlternatives: 1 });
});

describe('while listening', () => {
  let dictation;

  beforeEach(async () => {
    dictation = await systemSpeechRecognizer.startDictation(listener);
  });

  it('replaces an interim transcript with the next one', () => {
    emitResult('ad');
    emitResult('add Berlin');

    expect(listener.onTranscript.mock.calls).toEqual([['ad'], ['add Berlin']]);
  });

  it('appends to a segment that was finalized at a pause', () => {
    emitResult('add Berlin', true);
    emitResult(' Marathon');

    expect(listener.onTranscript).toHaveBeenLastCalledWith('add Berlin Marathon');
  });

  it('ends as finished after a transcript and an empty final result', () => {
    emitResult('add Berlin');
    nativeModule.emit('result', { results: [], isFinal: true });
    nativeModule.emit('end');

    expect(listener.onEnd.mock.calls).toEqual([['finished']]);
  });

  it.each([
    ['no-speech', 'noSpeech'],
    ['speech-timeout', 'noSpeech'],
    ['network', 'failed'],
  ])('ends once after the error %s, as %s', (error, reason) => {
    nativeModule.emit('error', { error });
    nativeModule.emit('end');

    expect(listener.onEnd.mock.calls).toEqual([[reason]]);
  });

  it('ends after an error that no end event follows', () => {
    nativeModule.emit('error', { error: 'not-allowed' });

    expect(listener.onEnd.mock.calls).toEqual([['failed']]);
  });

  it('does not report an error after stop as a failure', () => {
    emitResult('add Berlin');
    dictation.stop();
    nativeModule.emit('error', { error: 'client' });

    expect(listener.onEnd.mock.calls).toEqual([['finished']]);
  });

  it('stops the recognizer once for repeated calls', () => {
    dictation.stop();
    dictation.stop();

    expect(nativeModule.stop).toHaveBeenCalledTimes(1);
  });

  it('ignores stop after the end', () => {
    nativeModule.emit('end');
    dictation.stop();

    expect(nativeModule.stop).not.toHaveBeenCalled();
  });
});
