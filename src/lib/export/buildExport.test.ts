import {
  buildAthlete,
  buildRace,
  buildResult,
  buildRunFitness,
  buildTimestamp,
  buildTrackedRace,
  TODAY,
} from '../../../test/support/builders';
import { freezePrediction } from '../tracking/frozenPrediction';
import { buildTrackedRaceView } from '../tracking/trackedRaceView';
import { buildExport } from './buildExport';
import { buildCsvFile, buildJsonFile } from './exportFiles';

function buildData(overrides = {}) {
  return buildExport({
    exportedAt: buildTimestamp(TODAY, '23:30'),
    athlete: { ...buildAthlete(), email: 'amy@example.com', tier: 'free' },
    fitnessNumbers: [],
    trackedRaces: [],
    readinessPoints: [],
    results: [],
    alerts: [],
    disputes: [],
    chatMessages: [],
    cachedRaces: [],
    activeViews: [],
    frozenPredictions: [],
    alertMatches: [],
    planBlocks: [],
    ...overrides,
  });
}

function buildView(overrides = {}) {
  const inputs = { trackedRace: buildTrackedRace(), catalogRace: buildRace(), fitness: buildRunFitness() };
  return buildTrackedRaceView({ ...inputs, isReadOnly: false, today: TODAY, ...overrides });
}

const sentMatch = { id: 'm1', alertId: 'a1', race: buildRace(), status: 'sent', sentAt: '2027-01-05T09:00:00.000Z' };

describe('buildExport', () => {
  it('includes the live prediction of an active race, with its inputs', () => {
    expect(buildData({ activeViews: [buildView()] }).predictions).toMatchObject([
      {
        raceId: 'r_100',
        midSec: 2967,
        limiter: 'distance',
        isFrozen: false,
        inputsSnapshot: { fitness: { thresholdPaceSecPerKm: 300 }, course: { distanceKm: 10 } },
      },
    ]);
  });

  it('has no prediction for a race without numbers', () => {
    expect(buildData({ activeViews: [buildView({ fitness: undefined })] }).predictions).toEqual([]);
  });

  it('lists the frozen prediction of a race that awaits its result once', () => {
    const frozenPrediction = { id: 'r_100', ...freezePrediction(buildRace(), buildRunFitness(), buildTimestamp()) };
    const data = buildData({ activeViews: [buildView({ frozenPrediction })], frozenPredictions: [frozenPrediction] });

    expect(data.predictions).toMatchObject([{ id: 'r_100', isFrozen: true }]);
  });

  it('lists sent matches as alert sends, and no paused one', () => {
    const pausedMatch = { id: 'm2', race: buildRace({ id: 'r_200' }), status: 'paused' };

    expect(buildData({ alertMatches: [sentMatch, pausedMatch] }).alertSends).toEqual([
      { id: 'm1', alertId: 'a1', raceId: 'r_100', sentAt: '2027-01-05T09:00:00.000Z' },
    ]);
  });

  it('lists a race that is both tracked and matched once, with its course', () => {
    const cachedRaces = [buildRace({ coursePath: [{ lat: 1, lon: 2 }] })];

    expect(buildData({ cachedRaces, alertMatches: [sentMatch] }).races).toMatchObject([
      { id: 'r_100', coursePath: [{ lat: 1, lon: 2 }] },
    ]);
  });
});

describe('export files', () => {
  it('names the JSON file for the local day', () => {
    expect(buildJsonFile(buildData()).fileName).toBe('startworthy-2027-01-11.json');
  });

  it('names a CSV file for its entity type', () => {
    expect(buildCsvFile(buildData(), 'athlete').fileName).toBe('startworthy-profile-2027-01-11.csv');
  });

  it('starts a result’s row with the name of its race', () => {
    const data = buildData({ results: [buildResult()], cachedRaces: [buildRace()] });

    expect(buildCsvFile(data, 'results').contents).toContain('\r\nRiverside 10K,r_100,');
  });
});
