import type { UnitSystem } from './chatTypes.js';

export const KM_PER_MILE = 1.609344;

export function getKmPerUnit(unitSystem: UnitSystem): number {
  return unitSystem === 'imperial' ? KM_PER_MILE : 1;
}
