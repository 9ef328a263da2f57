import fc from 'fast-check';

import { PROPERTY_OPTIONS, raceWithFitnessArbitrary } from '../../../test/support/arbitraries';
import { buildRace, buildRideFitness, buildRunFitness, TODAY } from '../../../test/support/builders';
import { listFitAdjustments, listReadinessTerms } from './explainFit';
import { explainLimiter, explainRangeMargin, listTimeTerms } from './explainTime';
import { getFitLevel, getRowWarning } from './predictionLabels';
import { predictRace } from './predictRace';

function buildInputs(raceOverrides, fitness = buildRunFitness(), unitSystem = 'metric') {
  const race = buildRace(raceOverrides);
  return { race, fitness, unitSystem, prediction: predictRace(race, fitness, TODAY) };
}

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

describe('explainLimiter', () => {
  it.each([
    [{}, 'Nothing on this course slows you much. It comes down to holding 4:57 /km for 10 km.'],
    [{ distanceKm: 21.1, gainM: 320 }, '320 m of gain adds 3:12, more than anything else on this course.'],
    [
      { surface: { road: 0.5, gravel: 0, trail: 0.5 } },
      '5 km off road adds 2:58, more than anything else on this course.',
    ],
    [
      { distanceKm: 42.195 },
      'Your weekly average is 40 km and this race calls for at least 63.3 km. Your longest run is 16 km and this race calls for at least 25.4 km. That adds 13:39, more than anything else on this course.',
    ],
  ])('explains the limiter of %j', (race, expected) => {
    expect(explainLimiter(buildInputs(race))).toBe(expected);
  });
});

describe('listTimeTerms', () => {
  it("describes each term in the athlete's units", () => {
    const terms = listTimeTerms(buildInputs({ gainM: 600 }, buildRunFitness(), 'imperial'));

    expect(terms.map(({ label, detail, valueText }) => [label, detail, valueText])).toEqual([
      ['Flat time', 'From your 8:03 /mi threshold pace', '49:27'],
      ['Climbing', '1,969 ft at 18.3 s per 100 ft', '+6:00'],
      ['Surface', '100% road', '+0:00'],
      ['Endurance', 'Your training covers this distance', '+0:00'],
    ]);
  });

  it('says when FTP is estimated', () => {
    const inputs = buildInputs({ sport: 'ride' }, buildRideFitness({ power60mW: undefined, power20mW: 200 }));

    expect(listTimeTerms(inputs)[0].detail).toBe('From your 190 W FTP at 75 kg, estimated from 20 min power');
  });

  it('sums to the middle time', () => {
    const property = fc.property(raceWithFitnessArbitrary, ({ race, fitness }) => {
      const inputs = buildInputs(race, fitness);

      expect(sumValues(listTimeTerms(inputs).map((term) => term.seconds))).toBe(inputs.prediction.midSec);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

it('names each reason for a wider range', () => {
  const { prediction } = buildInputs({ distanceKm: 42.195 }, buildRunFitness({ daysSinceLastUpdate: 15 }));

  expect(explainRangeMargin(prediction)).toEqual({
    valueText: '±7%',
    detail: '3% for race-day variation, plus 2% for numbers over 14 days old, plus 2% for endurance',
  });
});

describe('fit score terms', () => {
  it('lists both penalties and the floor', () => {
    const race = { date: '2027-01-20', distanceKm: 160, cutoffMin: 900 };
    const { prediction } = buildInputs(race, buildRunFitness({ daysSinceLastUpdate: 40 }));

    expect(listFitAdjustments(prediction).map((adjustment) => adjustment.points)).toEqual([-25, -10, 23]);
  });

  it('sums to the fit score', () => {
    const property = fc.property(raceWithFitnessArbitrary, ({ race, fitness }) => {
      const inputs = buildInputs(race, fitness);
      const terms = [...listReadinessTerms(inputs), ...listFitAdjustments(inputs.prediction)];

      expect(sumValues(terms.map((term) => term.points))).toBe(inputs.prediction.fitScore);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

it('changes the fit level at 60 and 80', () => {
  expect([59, 60, 79, 80].map(getFitLevel)).toEqual(['notYet', 'stretch', 'stretch', 'good']);
});

it.each([
  [{}, undefined],
  [{ gainM: 600 }, 'Allow 1 h 23 min'],
  [{ gainM: 600, cutoffMin: 80 }, 'Cutoff at risk'],
])('warns in the row of %j with %s', (race, expected) => {
  expect(getRowWarning(buildInputs(race).prediction)?.label).toBe(expected);
});
