import type { ChatContext, ChatResponse, FitnessNumberKind } from './chatTypes.js';
import { type NumberProblem, type StatedNumber, parseNumberStatement } from './parseNumberStatement.js';
import { getKmPerUnit } from './units.js';

const POWER_LIMITS = { min: 30, max: 2000 };
const LIMITS: Record<FitnessNumberKind, { min: number; max: number }> = {
  thresholdPace: { min: 150, max: 900 },
  power5s: POWER_LIMITS,
  power1m: POWER_LIMITS,
  power5m: POWER_LIMITS,
  power20m: POWER_LIMITS,
  power60m: POWER_LIMITS,
  weeklyKm: { min: 0, max: 2000 },
  longestKm: { min: 0, max: 1000 },
};

const PROBLEM_REPLIES: Record<NumberProblem, string> = {
  severalNumbers: 'One number at a time, please. Send the first and we’ll take it from there.',
  unclearValue: 'I need just your current number. Try “threshold pace 4:50”, “FTP 260” or “longest run 18 miles”.',
  otherPace: 'I only keep your threshold pace, the one you could hold for an hour. Try “threshold pace 4:50”.',
  otherPower: 'For how long? I keep power for 5 seconds and for 1, 5, 20 and 60 minutes. Try “20 min power 280”.',
  unfinishedWeek: 'I count finished weeks only. Tell me on Monday, like “ran 40 km last week”.',
};

function formatMinutesAndSeconds(totalSec: number): string {
  return `${Math.floor(totalSec / 60)}:${String(totalSec % 60).padStart(2, '0')}`;
}

function formatAmount(amount: number): string {
  return amount.toLocaleString('en', { maximumFractionDigits: 2 });
}

function describeLimits({ kind, unitSystem }: StatedNumber): string {
  const { min, max } = LIMITS[kind];
  const kmPerUnit = getKmPerUnit(unitSystem);
  const isImperial = unitSystem === 'imperial';
  if (kind === 'thresholdPace') {
    const fastest = formatMinutesAndSeconds(Math.ceil(min * kmPerUnit));
    const slowest = formatMinutesAndSeconds(Math.floor(max * kmPerUnit));
    return `Pace must be between ${fastest} and ${slowest} per ${isImperial ? 'mile' : 'km'}.`;
  }
  if (kind !== 'weeklyKm' && kind !== 'longestKm') return `Power must be between ${min} and ${formatAmount(max)} W.`;

  const subject = kind === 'weeklyKm' ? 'Weekly distance' : 'Your longest session';
  return `${subject} must be between ${min} and ${formatAmount(Math.floor(max / kmPerUnit))} ${isImperial ? 'miles' : 'km'}.`;
}

function describeChange({ kind, value, sport, unitSystem }: StatedNumber): string {
  const kmPerUnit = getKmPerUnit(unitSystem);
  const unit = unitSystem === 'imperial' ? 'mi' : 'km';
  const distance = `${formatAmount(value / kmPerUnit)} ${unit}`;
  const power = `${formatAmount(value)} W`;
  const changes: Record<FitnessNumberKind, string> = {
    thresholdPace: `your threshold pace to ${formatMinutesAndSeconds(Math.round(value * kmPerUnit))} /${unit}`,
    power5s: `your 5 second power to ${power}`,
    power1m: `your 1 minute power to ${power}`,
    power5m: `your 5 minute power to ${power}`,
    power20m: `your 20 minute power to ${power}`,
    power60m: `your FTP (60 minute power) to ${power}`,
    weeklyKm: `last week’s ${sport === 'run' ? 'running' : 'riding'} to ${distance}`,
    longestKm: `your longest ${sport} to ${distance}`,
  };
  return `Set ${changes[kind]}?`;
}

export function answerNumberStatement(statement: string, context: ChatContext): ChatResponse {
  const statedNumber = parseNumberStatement(statement, context);
  if (typeof statedNumber === 'string') return { text: PROBLEM_REPLIES[statedNumber] };

  const { kind, value, sport } = statedNumber;
  if (value < LIMITS[kind].min || value > LIMITS[kind].max)
    return { text: `${describeLimits(statedNumber)} Check it and send it again.` };
  return { text: describeChange(statedNumber), proposedAction: { type: 'setNumber', number: { kind, value, sport } } };
}
