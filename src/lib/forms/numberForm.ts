import type { FitnessNumberKind, Sport, UnitSystem } from '../../api/schema.generated';
import { listCompletedWeekStarts } from '../dates/weeks';
import { findCurrentEntry } from '../fitness/currentNumbers';
import type { FitnessProfile } from '../fitness/summarizeFitness';
import type { InputField } from './InputField';
import { getFitnessNumberField } from './fitnessNumberFields';
import { getQuantityField } from './quantityFields';
import { EMPTY_RECENT_RACE_TEXTS, readRecentRace } from './recentRace';

export interface NumberTarget {
  kind: FitnessNumberKind | 'mass';
  sport: Sport;
  /** Selects one week of `weeklyKm`. */
  weekStart?: string;
}

/** One field of a form that edits the athlete's numbers. */
export interface NumberInput extends NumberTarget {
  name: string;
  field: InputField;
  storedValue: number | undefined;
}

export interface NumberEdit extends NumberTarget {
  /** Metric. Undefined for an empty field. */
  value: number | undefined;
  isChanged: boolean;
}

export interface NumberFormDefinition {
  inputs: NumberInput[];
  unitSystem: UnitSystem;
  /** The error of the first input while every input is empty. Without it an empty form is valid. */
  emptyMessage?: string;
}

/** The text of each field, by field name. */
export type FormTexts = Record<string, string>;

interface NumberFormReading {
  /** One for each input without an error. */
  edits: NumberEdit[];
  errorByName: Record<string, string>;
}

export function buildNumberInput(
  profile: FitnessProfile,
  unitSystem: UnitSystem,
  kind: NumberTarget['kind'],
  weekStart?: string,
): NumberInput {
  return {
    kind,
    sport: profile.sport,
    weekStart,
    name: weekStart === undefined ? kind : `week-${weekStart}`,
    field: kind === 'mass' ? getQuantityField('mass', unitSystem) : getFitnessNumberField(kind, unitSystem),
    storedValue: kind === 'mass' ? profile.massKg : findCurrentEntry(profile, kind, weekStart)?.value,
  };
}

/** The last four completed weeks, newest first. */
export function buildWeekInputs(profile: FitnessProfile, unitSystem: UnitSystem, today: string): NumberInput[] {
  return listCompletedWeekStarts(today)
    .reverse()
    .map((weekStart) => buildNumberInput(profile, unitSystem, 'weeklyKm', weekStart));
}

function formatStoredValue({ field, storedValue }: NumberInput): string {
  return storedValue === undefined ? '' : field.format(storedValue);
}

export function getInitialTexts(inputs: NumberInput[]): FormTexts {
  const texts = Object.fromEntries(inputs.map((input) => [input.name, formatStoredValue(input)]));
  return { ...EMPTY_RECENT_RACE_TEXTS, ...texts };
}

/** Choosing a distance or the source of the pace does not count as typing. */
export function hasUnsavedText(inputs: NumberInput[], texts: FormTexts): boolean {
  const hasRaceText = Boolean(texts.raceDistance || texts.raceTime);
  return hasRaceText || inputs.some((input) => texts[input.name] !== formatStoredValue(input));
}

function readInput(
  input: NumberInput,
  texts: FormTexts,
  unitSystem: UnitSystem,
): { value?: number; errorByName?: Record<string, string> } {
  if (input.kind === 'thresholdPace' && texts.paceSource === 'race') return readRecentRace(texts, unitSystem);

  const text = (texts[input.name] ?? '').trim();
  // The prefilled text is rounded, so parsing it would change the stored value.
  if (text === formatStoredValue(input)) return { value: input.storedValue };
  if (text === '') return {};

  const { value, error } = input.field.parse(text);
  return error === undefined ? { value } : { errorByName: { [input.name]: error } };
}

export function readNumberForm(definition: NumberFormDefinition, texts: FormTexts): NumberFormReading {
  const { inputs, unitSystem, emptyMessage } = definition;
  const edits: NumberEdit[] = [];
  const errorByName: Record<string, string> = {};
  for (const input of inputs) {
    const { kind, sport, weekStart, storedValue } = input;
    const { value, errorByName: inputErrors } = readInput(input, texts, unitSystem);
    if (inputErrors) Object.assign(errorByName, inputErrors);
    else edits.push({ kind, sport, weekStart, value, isChanged: value !== storedValue });
  }

  const [firstInput] = inputs;
  const isEmpty = edits.length === inputs.length && edits.every((edit) => edit.value === undefined);
  if (isEmpty && firstInput && emptyMessage !== undefined) errorByName[firstInput.name] = emptyMessage;
  return { edits, errorByName };
}
