export const BILLING_MODES = [
  'normal',
  'slow',
  'refused',
  'cancelled',
  'pending',
  'unavailable',
  'noAnswer',
  'noOffer',
] as const;

/** The switches that the fakes read on each call. */
export interface FakeSettings {
  billingMode: (typeof BILLING_MODES)[number];
  isPushDenied: boolean;
  /** Browser preview only. */
  isMicrophoneDenied: boolean;
  /** Browser preview only. An empty transcript ends dictation with `noSpeech`. */
  nextTranscript: string;
}

export function createFakeSettings(): FakeSettings {
  return {
    billingMode: 'normal',
    isPushDenied: false,
    isMicrophoneDenied: false,
    nextTranscript: 'add Spring Half',
  };
}
