import type { UnitSystem } from '../../api/schema.generated';
import { formatDecimal, parseDecimal, roundToDecimals } from '../units/decimal';
import { convertFromMetric, convertToMetric, getUnit, type Quantity } from '../units/quantity';
import { isWithinLimits, type InputField, type Limits, type ParsedInput } from './InputField';

interface QuantityRule extends Limits {
  label: string;
  quantity: Quantity;
}

const RULES = {
  power: { label: 'Power', quantity: 'power', min: 30, max: 2000 },
  mass: { label: 'Mass', quantity: 'mass', min: 30, max: 200 },
  weeklyKm: { label: 'Weekly distance', quantity: 'distance', min: 0, max: 2000 },
  longestKm: { label: 'Longest session', quantity: 'distance', min: 0, max: 1000 },
  recentRaceKm: { label: 'Race distance', quantity: 'distance', min: 1, max: 100 },
} satisfies Record<string, QuantityRule>;

type QuantityFieldName = keyof typeof RULES;

/** "1,200" and "1.200" each mean 1200 in one locale and 1.2 in another. */
const GROUPED_THOUSANDS_PATTERN = /^([1-9])[.,](\d{3})$/;

/** Converted limits are rounded inwards, so that the numbers in the message are accepted. */
function describeLimits({ label, quantity, min, max }: QuantityRule, unitSystem: UnitSystem): string {
  const minText = formatDecimal(Math.ceil(convertFromMetric(min, quantity, unitSystem) * 10) / 10, 1);
  const maxText = formatDecimal(Math.floor(convertFromMetric(max, quantity, unitSystem) * 10) / 10, 1);
  return `${label} must be between ${minText} and ${maxText} ${getUnit(quantity, unitSystem).symbol}`;
}

function parseNumber(text: string, rule: QuantityRule): ParsedInput {
  const groupedMatch = GROUPED_THOUSANDS_PATTERN.exec(text.trim());
  if (groupedMatch) {
    const wholeValue = Number(`${groupedMatch[1]}${groupedMatch[2]}`);
    const decimalValue = wholeValue / 1000;
    if (decimalValue < rule.min) return { value: wholeValue };
    return { error: `Type ${wholeValue} or ${roundToDecimals(decimalValue, 2)}: “${text.trim()}” could mean either` };
  }

  const value = parseDecimal(text);
  return value === null ? { error: `Enter ${rule.label.toLowerCase()} as a number` } : { value };
}

export function getQuantityField(name: QuantityFieldName, unitSystem: UnitSystem): InputField {
  const rule = RULES[name];
  const { symbol, decimalCount } = getUnit(rule.quantity, unitSystem);
  return {
    unit: symbol,
    keyboardType: decimalCount === 0 ? 'number-pad' : 'decimal-pad',
    format: (metricValue) =>
      String(roundToDecimals(convertFromMetric(metricValue, rule.quantity, unitSystem), decimalCount)),
    parse: (text) => {
      const parsedNumber = parseNumber(text, rule);
      if (parsedNumber.error !== undefined) return parsedNumber;

      const value = convertToMetric(parsedNumber.value, rule.quantity, unitSystem);
      return isWithinLimits(value, rule) ? { value } : { error: describeLimits(rule, unitSystem) };
    },
  };
}
