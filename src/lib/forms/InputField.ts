import type { TimeMask } from './timeMasks';

/** A metric value, or the message that the athlete reads beside the field. */
export type ParsedInput<Value = number> = { value: Value; error?: undefined } | { value?: undefined; error: string };

export interface InputField {
  /** Shown after the text, such as "kg" or "/mi". Empty for a time. */
  unit: string;
  keyboardType: 'number-pad' | 'decimal-pad';
  mask?: TimeMask;
  /** Empty text is an error: a form skips its empty optional fields. */
  parse(text: string): ParsedInput;
  /** The text that prefills the field for a stored metric value. */
  format(metricValue: number): string;
}

export interface Limits {
  min: number;
  max: number;
}

export function isWithinLimits(value: number, { min, max }: Limits): boolean {
  return value >= min && value <= max;
}
