import type { PredictedRange } from '../../api/schema.generated';

export const SECONDS_PER_MINUTE = 60;
export const SECONDS_PER_HOUR = 3600;
const MINUTES_PER_HOUR = 60;

// Athletes also write "5.30" for 5:30. Separators cannot be mixed, because "49:27.30" ends in a fraction of a second.
const FIELD_SEPARATOR_PATTERN = /[:.,]/;
const DURATION_PATTERN = /^\d{1,3}([:.,])[0-5]\d(\1[0-5]\d)?$/;

function padField(value: number): string {
  return String(value).padStart(2, '0');
}

/** "65:00": the minutes are not carried into hours. */
export function formatMinutesAndSeconds(seconds: number): string {
  const totalSec = Math.round(seconds);
  return `${Math.floor(totalSec / SECONDS_PER_MINUTE)}:${padField(totalSec % SECONDS_PER_MINUTE)}`;
}

/** "49:27" or "28:29:28", rounded to the second. */
export function formatDuration(seconds: number): string {
  const totalSec = Math.round(seconds);
  if (totalSec < SECONDS_PER_HOUR) return formatMinutesAndSeconds(totalSec);

  const hours = Math.floor(totalSec / SECONDS_PER_HOUR);
  return `${hours}:${formatMinutesAndSeconds(totalSec % SECONDS_PER_HOUR).padStart(5, '0')}`;
}

/** Reads "m:ss" or "h:mm:ss" as seconds. */
export function parseDuration(text: string): number | null {
  const trimmedText = text.trim();
  if (!DURATION_PATTERN.test(trimmedText)) return null;
  return trimmedText.split(FIELD_SEPARATOR_PATTERN).reduce((total, field) => total * 60 + Number(field), 0);
}

/** "+3:12" or "−0:45". */
export function formatSignedDuration(seconds: number): string {
  return `${Math.round(seconds) < 0 ? '−' : '+'}${formatDuration(Math.abs(seconds))}`;
}

/** "47:58 – 50:56". */
export function formatDurationRange(range: Pick<PredictedRange, 'lowSec' | 'highSec'>): string {
  return `${formatDuration(range.lowSec)} – ${formatDuration(range.highSec)}`;
}

/** "4 h 33 min", "4 h" or "55 min", rounded up to the minute. */
export function formatHoursAndMinutes(seconds: number): string {
  const totalMinutes = Math.ceil(seconds / SECONDS_PER_MINUTE);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
