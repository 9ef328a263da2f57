import type { FitnessProfile } from './summarizeFitness';

/** Shortest first. */
export const POWER_DURATIONS = [
  { kind: 'power5s', label: '5 s' },
  { kind: 'power1m', label: '1 min' },
  { kind: 'power5m', label: '5 min' },
  { kind: 'power20m', label: '20 min' },
  { kind: 'power60m', label: '60 min' },
] as const;

export type PowerKind = (typeof POWER_DURATIONS)[number]['kind'];
export type PowerByKind = Partial<Record<PowerKind, number>>;

interface PowerPoint {
  kind: PowerKind;
  label: string;
  powerW: number;
}

export function getPowerByKind({ entryByKind }: FitnessProfile): PowerByKind {
  return Object.fromEntries(POWER_DURATIONS.map(({ kind }) => [kind, entryByKind[kind]?.value]));
}

/** The durations that have a value, shortest first. */
export function listPowerPoints(powerByKind: PowerByKind): PowerPoint[] {
  return POWER_DURATIONS.flatMap(({ kind, label }) => {
    const powerW = powerByKind[kind];
    return powerW === undefined ? [] : [{ kind, label, powerW }];
  });
}

/** The duration that predictions use. */
export function getPredictingPowerKind(powerByKind: PowerByKind): PowerKind | undefined {
  return (['power60m', 'power20m'] as const).find((kind) => powerByKind[kind] !== undefined);
}

/** "3.33", without the unit W/kg. */
export function formatWattsPerKg(powerW: number, massKg: number): string {
  return (powerW / massKg).toFixed(2);
}

/** A warning, which does not block saving, for the first duration with more power than the one before it. */
export function getPowerCurveWarning(powerByKind: PowerByKind): string | undefined {
  const points = listPowerPoints(powerByKind);
  for (const [index, point] of points.entries()) {
    const shorterPoint = points[index - 1];
    if (shorterPoint && point.powerW > shorterPoint.powerW) {
      return `Your ${point.label} power is higher than your ${shorterPoint.label} power. Power usually drops as an effort gets longer, so check both.`;
    }
  }
  return undefined;
}
