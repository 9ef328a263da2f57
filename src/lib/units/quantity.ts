import type { UnitSystem } from '../../api/schema.generated';
import { formatDecimal, roundToDecimals } from './decimal';

export type Quantity = 'distance' | 'elevation' | 'mass' | 'speed' | 'power';

interface Unit {
  symbol: string;
  /** The size of this unit in the quantity's metric unit. */
  metricSize: number;
  decimalCount: number;
}

const KM_PER_MILE = 1.609344;
const WATT: Unit = { symbol: 'W', metricSize: 1, decimalCount: 0 };

const UNITS: Record<Quantity, Record<UnitSystem, Unit>> = {
  distance: {
    metric: { symbol: 'km', metricSize: 1, decimalCount: 1 },
    imperial: { symbol: 'mi', metricSize: KM_PER_MILE, decimalCount: 1 },
  },
  elevation: {
    metric: { symbol: 'm', metricSize: 1, decimalCount: 0 },
    imperial: { symbol: 'ft', metricSize: 0.3048, decimalCount: 0 },
  },
  mass: {
    metric: { symbol: 'kg', metricSize: 1, decimalCount: 1 },
    imperial: { symbol: 'lb', metricSize: 0.45359237, decimalCount: 1 },
  },
  speed: {
    metric: { symbol: 'km/h', metricSize: 1, decimalCount: 1 },
    imperial: { symbol: 'mph', metricSize: KM_PER_MILE, decimalCount: 1 },
  },
  power: { metric: WATT, imperial: WATT },
};

export function getUnit(quantity: Quantity, unitSystem: UnitSystem): Unit {
  return UNITS[quantity][unitSystem];
}

export function convertFromMetric(metricValue: number, quantity: Quantity, unitSystem: UnitSystem): number {
  return metricValue / getUnit(quantity, unitSystem).metricSize;
}

export function convertToMetric(value: number, quantity: Quantity, unitSystem: UnitSystem): number {
  return value * getUnit(quantity, unitSystem).metricSize;
}

/** `{ value: '1,969', unit: 'ft' }`, for layouts that style the number and its unit apart. */
export function formatQuantityParts(
  metricValue: number,
  quantity: Quantity,
  unitSystem: UnitSystem,
  decimalCount = getUnit(quantity, unitSystem).decimalCount,
): { value: string; unit: string } {
  const value = formatDecimal(convertFromMetric(metricValue, quantity, unitSystem), decimalCount);
  return { value, unit: getUnit(quantity, unitSystem).symbol };
}

function formatQuantity(...parameters: Parameters<typeof formatQuantityParts>): string {
  const { value, unit } = formatQuantityParts(...parameters);
  return `${value} ${unit}`;
}

/** "21.1 km" or "13.1 mi". */
export function formatDistance(distanceKm: number, unitSystem: UnitSystem): string {
  return formatQuantity(distanceKm, 'distance', unitSystem);
}

/** Rounded up, so that an athlete who trains the distance shown has reached `targetKm`. */
export function formatTargetDistance(targetKm: number, unitSystem: UnitSystem): string {
  // Without the inner rounding, floating-point error would raise an exact 6.3 to 6.4.
  const tenthCount = Math.ceil(roundToDecimals(10 * convertFromMetric(targetKm, 'distance', unitSystem), 6));
  return formatDistance(convertToMetric(tenthCount / 10, 'distance', unitSystem), unitSystem);
}

/** "53 km" or "33 mi", for travel distances and totals. */
export function formatWholeDistance(distanceKm: number, unitSystem: UnitSystem): string {
  return formatQuantity(distanceKm, 'distance', unitSystem, 0);
}

/** "600 m" or "1,969 ft". */
export function formatElevation(gainM: number, unitSystem: UnitSystem): string {
  return formatQuantity(gainM, 'elevation', unitSystem);
}

/** "65.5 kg" or "144.4 lb". */
export function formatMass(massKg: number, unitSystem: UnitSystem): string {
  return formatQuantity(massKg, 'mass', unitSystem);
}

/** "32.8 km/h" or "20.4 mph". */
export function formatSpeed(speedKmh: number, unitSystem: UnitSystem): string {
  return formatQuantity(speedKmh, 'speed', unitSystem);
}

/** "250 W". */
export function formatPower(powerW: number): string {
  return formatQuantity(powerW, 'power', 'metric');
}
