import { MANCHESTER_HOME, ROAD } from './commonValues.js';
import type { SeedAthlete } from './SeedAthlete.js';

export const runner: SeedAthlete = {
  profile: { sport: 'run', unitSystem: 'metric', massKg: 68, ...MANCHESTER_HOME },
  training: [
    {
      sport: 'run',
      weeklyKm: [24, 27, 30, 22, 32, 35, 37, 28, 39, 31, 42, 45, 36, 48, 50, 52],
      history: {
        thresholdPace: [
          [16, 312],
          [11, 307],
          [5, 303],
          [1, 298],
        ],
        longestKm: [
          [16, 12],
          [12, 14],
          [9, 16],
          [5, 18],
          [3, 21],
          [1, 23],
        ],
      },
    },
  ],
  upcomingRaces: [
    { seriesId: 'manchester-marathon', status: 'interested', isGoal: true },
    { seriesId: 'trafford-10k', status: 'registered' },
  ],
  pastRaces: [
    {
      weeksAgo: 7,
      race: {
        name: 'Heaton Park 10K',
        city: 'Manchester',
        lat: 53.534,
        lon: -2.254,
        distanceKm: 10,
        gainM: 95,
        surface: ROAD,
        sport: 'run',
      },
      completion: {
        prediction: {
          lowSec: 3005,
          midSec: 3098,
          highSec: 3191,
          conservativeSec: 3615,
          limiter: 'climbing',
          readiness: 95,
          fitScore: 95,
        },
        result: { finishSec: 3071, effort: 8, note: 'Steady first lap, pushed the hill on the second.' },
      },
    },
  ],
};
