import { listNumberHistory } from '../lib/fitness/currentNumbers';
import type { NumberEdit } from '../lib/forms/numberForm';
import type { FitnessNumber } from '../lib/records';
import { athleteStore, updateAthlete } from './athleteStore';
import { addFitnessNumbers, deleteFitnessNumber, fitnessNumberCollection } from './fitnessStore';

type Undo = () => void;

/** Returns undefined when `undos` is empty, as after the second tap of a double tap. */
function combineUndos(undos: Undo[]): Undo | undefined {
  return undos.length === 0 ? undefined : () => undos.forEach((undo) => undo());
}

/** Returns the function that restores the entries with their dates, or undefined if none was stored. */
export function deleteEntries(entries: FitnessNumber[]): Undo | undefined {
  const storedEntries = entries.filter(({ id }) => fitnessNumberCollection.getState().get(id));
  storedEntries.forEach(({ id }) => deleteFitnessNumber(id));
  return combineUndos(storedEntries.map((entry) => () => fitnessNumberCollection.saveRecord(entry.id, entry)));
}

/** Saving an unchanged mass confirms it as of now. */
function saveMass(massKg: number | undefined): Undo {
  const previous = athleteStore.getState();
  updateAthlete({ massKg, massUpdatedAt: massKg === undefined ? undefined : new Date().toISOString() });
  return () => updateAthlete({ massKg: previous.massKg, massUpdatedAt: previous.massUpdatedAt });
}

function saveEdit({ kind, sport, weekStart, value }: Omit<NumberEdit, 'isChanged'>): Undo | undefined {
  if (kind === 'mass') return saveMass(value);
  if (value === undefined) {
    return deleteEntries(listNumberHistory(fitnessNumberCollection.records.getState(), { kind, sport, weekStart }));
  }
  const addedIds = addFitnessNumbers([{ kind, sport, weekStart, value }]);
  return combineUndos(addedIds.map((id) => () => deleteFitnessNumber(id)));
}

/**
 * Appends an entry for each edit, and deletes every entry of a number whose edit has no value.
 * Returns the function that reverts all of it, or undefined if nothing changed.
 */
export function saveNumberEdits(edits: Omit<NumberEdit, 'isChanged'>[]): Undo | undefined {
  return combineUndos(edits.map(saveEdit).filter((undo) => undo !== undefined));
}

/** Saves the changed edits in place of the earlier entries, so that a correction during onboarding leaves no history. */
export function replaceNumbers(edits: NumberEdit[]): void {
  saveNumberEdits(edits.filter((edit) => edit.isChanged).flatMap((edit) => [{ ...edit, value: undefined }, edit]));
}
