import type { UnitSystem } from '../../api/schema.generated';
import { getNumberLabel } from '../fitness/numberLabels';
import type { FitnessProfile } from '../fitness/summarizeFitness';
import {
  buildNumberInput,
  buildWeekInputs,
  type NumberEdit,
  type NumberFormDefinition,
  type NumberTarget,
} from './numberForm';

/** The form that edits `target`. A rider without a predicting power can give either duration. */
export function buildSheetForm(
  { kind, sport, weekStart }: NumberTarget,
  profile: FitnessProfile,
  unitSystem: UnitSystem,
  today: string,
): NumberFormDefinition {
  if (kind === 'weeklyKm' && weekStart === undefined) {
    return { inputs: buildWeekInputs(profile, unitSystem, today), unitSystem, emptyMessage: 'Enter at least one week' };
  }
  const input = buildNumberInput(profile, unitSystem, kind, weekStart);
  if (kind === 'power60m' && profile.missingFields.includes('power60m')) {
    const inputs = [input, buildNumberInput(profile, unitSystem, 'power20m')];
    return { inputs, unitSystem, emptyMessage: 'Enter your 60 min or 20 min power' };
  }
  const label = getNumberLabel(kind, sport).replace(/^\w/, (letter) => letter.toLowerCase());
  return { inputs: [input], unitSystem, emptyMessage: `Enter your ${label}` };
}

/** Saving an unchanged number confirms it as of today. An unchanged week has nothing to confirm. */
export function selectEditsToSave(edits: NumberEdit[]): NumberEdit[] {
  return edits.filter(({ kind, value, isChanged }) => isChanged || (kind !== 'weeklyKm' && value !== undefined));
}
