import { getDayStartTimestamp } from '../dates/calendarDate';
import type { NumberEdit } from '../forms/numberForm';
import { summarizeFitness, type FitnessInputs, type FitnessProfile } from './summarizeFitness';

/** The profile that saving `edits` on `today` would give. An edit without a value removes that number. */
export function previewEdits(inputs: FitnessInputs, edits: NumberEdit[], today: string): FitnessProfile {
  const enteredAt = getDayStartTimestamp(today);
  let { entries, massKg } = inputs;
  for (const { kind, sport, weekStart, value } of edits) {
    if (kind === 'mass') {
      massKg = value;
      continue;
    }
    entries = entries.filter((entry) => entry.kind !== kind || entry.sport !== sport || entry.weekStart !== weekStart);
    if (value === undefined) continue;

    entries = [...entries, { id: '', updatedAt: enteredAt, kind, sport, weekStart, value, enteredAt, source: 'typed' }];
  }
  return summarizeFitness({ entries, sport: inputs.sport, massKg }, today);
}
