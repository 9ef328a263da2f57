import type { UnitSystem } from '../../../api/schema.generated';
import { formatWattsPerKg } from '../../../lib/fitness/powerCurve';
import type { FitnessProfile } from '../../../lib/fitness/summarizeFitness';
import { formatPace, getPaceUnit } from '../../../lib/units/pace';
import { formatQuantityParts, type Quantity } from '../../../lib/units/quantity';
import type { Stat } from '../../ui/StatStrip';

const NO_VALUE = { value: '–' };

/** The three figures that sum up a sport. */
export function listProfileStats(profile: FitnessProfile, unitSystem: UnitSystem): Stat[] {
  const { sport, massKg, avgWeeklyKm } = profile;
  const { thresholdPace, power60m, power20m, longestKm } = profile.entryByKind;
  const formatParts = (value: number | undefined, quantity: Quantity): Omit<Stat, 'label'> =>
    value === undefined ? NO_VALUE : formatQuantityParts(value, quantity, unitSystem);

  if (sport === 'run') {
    const pace = thresholdPace && { value: formatPace(thresholdPace.value, unitSystem), unit: getPaceUnit(unitSystem) };
    return [
      { label: 'Pace', ...(pace ?? NO_VALUE) },
      { label: 'Weekly', ...formatParts(avgWeeklyKm, 'distance') },
      { label: 'Longest', ...formatParts(longestKm?.value, 'distance') },
    ];
  }

  const power = power60m ?? power20m;
  const ratio =
    power && massKg !== undefined ? { value: formatWattsPerKg(power.value, massKg), unit: 'W/kg' } : NO_VALUE;
  return [
    { label: power?.kind === 'power20m' ? '20 min' : '60 min', ...formatParts(power?.value, 'power') },
    { label: 'Mass', ...formatParts(massKg, 'mass') },
    { label: 'Ratio', ...ratio },
  ];
}
