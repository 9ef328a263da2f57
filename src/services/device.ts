import type { Coordinates } from '../api/schema.generated';
import type { ExportFile } from '../lib/export/exportFiles';

export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface CrashReporter {
  /** Reports the type and stack of `error`, never its message. `operation` is a constant such as "sync". */
  recordError(error: unknown, operation: string): void;
}

export type LocationOutcome = { status: 'located'; coordinates: Coordinates } | { status: 'denied' | 'unavailable' };

export interface LocationService {
  /** Asks for permission if needed, then reads an approximate position. */
  getCurrentLocation(): Promise<LocationOutcome>;
}

export interface DictationListener {
  /** Receives the whole transcript so far. */
  onTranscript(transcript: string): void;
  /** Called once, whether dictation was stopped, finished or failed. */
  onEnd(reason: 'finished' | 'noSpeech' | 'failed'): void;
}

export type DictationStart = { status: 'listening'; stop: () => void } | { status: 'denied' | 'unavailable' };

export interface SpeechRecognizer {
  /** Asks for permission if needed, then listens. */
  startDictation(listener: DictationListener): Promise<DictationStart>;
}

export interface FileSharer {
  /** Offers `file` to the share sheet, and leaves no temporary file behind. */
  shareFile(file: ExportFile): Promise<void>;
}

export interface CourseMapProps {
  raceName: string;
  start: Coordinates;
  /** The surveyed route. Without it the map shows a marker at `start`. */
  coursePath?: Coordinates[];
  /** Colour of the route and the marker. */
  color: string;
  height: number;
}
