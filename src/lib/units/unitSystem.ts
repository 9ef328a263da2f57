import type { UnitSystem } from '../../api/schema.generated';

const IMPERIAL_REGION_CODES = ['US', 'LR', 'MM'];

interface DeviceLocale {
  measurementSystem?: string | null;
  regionCode?: string | null;
}

/** The device's measurement setting decides, or else its region. The UK's mixed system counts as metric. */
export function getDefaultUnitSystem({ measurementSystem, regionCode }: DeviceLocale): UnitSystem {
  const isImperial = measurementSystem ? measurementSystem === 'us' : IMPERIAL_REGION_CODES.includes(regionCode ?? '');
  return isImperial ? 'imperial' : 'metric';
}
