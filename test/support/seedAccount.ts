import { randomUUID } from 'node:crypto';
import axios from 'axios';
import { addDays, addYears, format, startOfISOWeek, subWeeks } from 'date-fns';

import type { AthleteData, FitnessNumberData, SyncRecord, TrackedRaceData } from '../../src/api/schema.generated';

const MAX_QUERY_LENGTH = 100;

export const MANCHESTER = { homeLat: 53.48, homeLon: -2.24, homeCity: 'Manchester' };

export interface AccountSeed {
  athlete?: Partial<AthleteData>;
  /** Defaults to `buildRunNumbers()`. */
  numbers?: FitnessNumberData[];
  /** Each is the next edition of the race that the server finds for `name`. */
  trackedRaces?: ({ name: string } & Partial<TrackedRaceData>)[];
  /** Any further records, such as results. */
  records?: SyncRecord[];
  tier?: 'free' | 'season';
}

/** An address for a new athlete, or for a private copy of a sample athlete with history. */
export function createEmail(athlete: 'new' | 'runner' | 'rider' | 'season' = 'new') {
  return `${athlete}+${randomUUID().slice(0, 8)}@example.com`;
}

export function getDateInDays(dayCount: number) {
  return format(addDays(new Date(), dayCount), 'yyyy-MM-dd');
}

function buildNumbers(sport, valueByKind, weeklyKm): FitnessNumberData[] {
  const entry = { sport, enteredAt: new Date().toISOString(), source: 'typed' };
  const weekStarts = [1, 2, 3, 4].map((count) => format(subWeeks(startOfISOWeek(new Date()), count), 'yyyy-MM-dd'));
  return [
    ...Object.entries(valueByKind).map(([kind, value]) => ({ ...entry, kind, value })),
    ...weekStarts.map((weekStart) => ({ ...entry, kind: 'weeklyKm', value: weeklyKm, weekStart })),
  ];
}

export function buildRunNumbers({ thresholdPace = 300, weeklyKm = 40, longestKm = 16 } = {}) {
  return buildNumbers('run', { thresholdPace, longestKm }, weeklyKm);
}

export function buildRideNumbers({ power60m = 250, weeklyKm = 170, longestKm = 95 } = {}) {
  return buildNumbers('ride', { power60m, longestKm }, weeklyKm);
}

/** Creates an athlete who has finished onboarding on the dev server. `api` calls the server as that athlete. */
export async function seedAccount(apiBaseUrl: string, seed: AccountSeed = {}) {
  const email = createEmail();
  const api = axios.create({ baseURL: apiBaseUrl });
  await api.post('/auth/code', { email });
  const { token, accountId } = (await api.post('/auth/verify', { email, code: '000000' })).data;
  api.defaults.headers.Authorization = `Bearer ${token}`;

  const updatedAt = new Date().toISOString();
  const athlete = {
    sport: 'run',
    unitSystem: 'metric',
    massKg: 75,
    ...MANCHESTER,
    completedOnboardingStepCount: 3,
    isOnboarded: true,
    createdAt: updatedAt,
    ...seed.athlete,
  };
  const records = [
    { type: 'athlete', id: accountId, updatedAt, data: athlete },
    ...(seed.numbers ?? buildRunNumbers()).map((data) => ({
      type: 'fitnessNumber',
      id: randomUUID(),
      updatedAt,
      data,
    })),
    ...(seed.records ?? []),
  ];

  const races = [];
  for (const { name, ...overrides } of seed.trackedRaces ?? []) {
    const params = { query: name.slice(0, MAX_QUERY_LENGTH), dateFrom: getDateInDays(0) };
    const race = (await api.get('/races/search', { params })).data.races.find((match) => match.name === name);
    if (!race) throw new Error(`No upcoming race has the name "${name}"`);
    races.push(race);
    const data = {
      raceId: race.id,
      status: 'interested',
      isGoal: false,
      role: 'none',
      catalogDate: race.date,
      addedAt: updatedAt,
      ...overrides,
    };
    records.push({ type: 'trackedRace', id: race.id, updatedAt, data });
  }

  await api.post('/sync', { records });
  if (seed.tier === 'season') {
    await api.post('/entitlement/receipts', { receipt: `dev-season:${addYears(new Date(), 1).toISOString()}` });
  }
  return { email, accountId, api, races };
}
