import { randomUUID } from 'node:crypto';

const DEFAULT_TIMESTAMP = '2027-01-10T08:00:00.000Z';

export function buildNumberRecord({ id = randomUUID(), updatedAt = DEFAULT_TIMESTAMP, value = 300 } = {}) {
  const data = { kind: 'thresholdPace', sport: 'run', value, enteredAt: DEFAULT_TIMESTAMP, source: 'typed' };
  return { type: 'fitnessNumber', id, updatedAt, data };
}

export function buildNumberRecords(recordCount) {
  return Array.from({ length: recordCount }, () => buildNumberRecord());
}

export function buildResultRecord(note, id = randomUUID()) {
  const data = { trackedRaceId: id, didFinish: false, note, loggedAt: DEFAULT_TIMESTAMP };
  return { type: 'result', id, updatedAt: DEFAULT_TIMESTAMP, data };
}

export function buildAthleteRecord(accountId, overrides = {}) {
  const data = {
    sport: 'run',
    unitSystem: 'metric',
    completedOnboardingStepCount: 3,
    isOnboarded: true,
    createdAt: DEFAULT_TIMESTAMP,
    ...overrides,
  };
  return { type: 'athlete', id: accountId, updatedAt: DEFAULT_TIMESTAMP, data };
}

export async function postSync(request, records, cursor) {
  return (await request.post('/sync').send({ cursor, records }).expect(200)).body;
}

/** Every record of the account, as a new phone receives them. */
export async function pullAllRecords(request) {
  const records = [];
  let batch = { hasMore: true };
  while (batch.hasMore) {
    batch = await postSync(request, [], batch.cursor);
    records.push(...batch.records);
  }
  return records;
}
