const DOUBLE_TAP_WINDOW_MS = 1000;

/** Whether the ISO `timestamp` is so recent that the same action now is the second tap of a double tap. */
export function isWithinDoubleTap(timestamp: string): boolean {
  return Math.abs(Date.now() - Date.parse(timestamp)) < DOUBLE_TAP_WINDOW_MS;
}
