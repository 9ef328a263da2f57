import fc from 'fast-check';

import predictionCases from '../../../test/fixtures/predictionCases.json';
import { buildRace, buildRideFitness, buildRunFitness, TODAY } from '../../../test/support/builders';
import { PROPERTY_OPTIONS, raceWithFitnessArbitrary } from '../../../test/support/arbitraries';
import { formatDuration, formatDurationRange } from '../units/duration';
import { predictRace } from './predictRace';

describe('predictRace', () => {
  it.each(predictionCases)('matches the reference case: $name', ({ race, fitness, today, expected }) => {
    expect(predictRace(race, fitness, today)).toMatchObject(expected);
  });

  it('predicts 49:27 ± 3% for a flat 10 km at a 5:00 threshold pace (acceptance check 2)', () => {
    const prediction = predictRace(buildRace(), buildRunFitness(), TODAY);

    expect(formatDuration(prediction.midSec)).toBe('49:27');
    expect(formatDurationRange(prediction)).toBe('47:58 – 50:56');
    expect(prediction.limiter).toBe('distance');
  });

  it('adds 6:00 and names climbing for 600 m of gain (acceptance check 3)', () => {
    const prediction = predictRace(buildRace({ gainM: 600 }), buildRunFitness(), TODAY);

    expect(formatDuration(prediction.midSec)).toBe('55:27');
    expect(prediction.limiter).toBe('climbing');
  });

  it('resolves a tie between surface and endurance to surface', () => {
    const race = buildRace({ surface: { road: 0.5, gravel: 0, trail: 0.5 } });

    expect(predictRace(race, buildRunFitness({ longestKm: 2 }), TODAY).limiter).toBe('surface');
  });

  it('prefers 60 min power to 20 min power', () => {
    const race = buildRace({ sport: 'ride', distanceKm: 150, gainM: 900 });

    expect(predictRace(race, buildRideFitness({ power20mW: 400 }), TODAY).midSec).toBe(16462);
  });

  it('puts the cutoff at risk without a penalty when only the conservative time exceeds it', () => {
    const { breakdown } = predictRace(buildRace({ cutoffMin: 52 }), buildRunFitness(), TODAY);

    expect(breakdown).toMatchObject({ isCutoffAtRisk: true, cutoffPenalty: 0 });
  });

  it('rejects fitness of another sport', () => {
    expect(() => predictRace(buildRace(), buildRideFitness(), TODAY)).toThrow(
      'Invalid race.sport: expected "ride", received "run"',
    );
  });

  it('orders the times low, mid, high, conservative', () => {
    const property = fc.property(raceWithFitnessArbitrary, ({ race, fitness }) => {
      const { lowSec, midSec, highSec, conservativeSec } = predictRace(race, fitness, TODAY);

      expect(lowSec).toBeLessThanOrEqual(midSec);
      expect(midSec).toBeLessThanOrEqual(highSec);
      expect(highSec).toBeLessThanOrEqual(conservativeSec);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('never predicts a faster time for more gain', () => {
    const property = fc.property(raceWithFitnessArbitrary, fc.nat(3000), ({ race, fitness }, extraGainM) => {
      const original = predictRace(race, fitness, TODAY);
      const steeper = predictRace({ ...race, gainM: race.gainM + extraGainM }, fitness, TODAY);

      for (const field of ['lowSec', 'midSec', 'highSec', 'conservativeSec'] as const) {
        expect(steeper[field]).toBeGreaterThanOrEqual(original[field]);
      }
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('keeps 0 ≤ fitScore ≤ readiness ≤ 100', () => {
    const property = fc.property(raceWithFitnessArbitrary, ({ race, fitness }) => {
      const { readiness, fitScore } = predictRace(race, fitness, TODAY);

      expect(fitScore).toBeGreaterThanOrEqual(0);
      expect(fitScore).toBeLessThanOrEqual(readiness);
      expect(readiness).toBeLessThanOrEqual(100);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
