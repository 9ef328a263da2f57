import { MANCHESTER_HOME } from './commonValues.js';
import type { SeedAthlete } from './SeedAthlete.js';

export const rider: SeedAthlete = {
  profile: { sport: 'ride', unitSystem: 'metric', massKg: 74, ...MANCHESTER_HOME },
  training: [
    {
      sport: 'ride',
      weeklyKm: [95, 110, 124, 80, 132, 145, 118, 156, 164, 105, 172, 185, 168, 196],
      history: {
        power5s: [
          [14, 860],
          [8, 895],
          [2, 920],
        ],
        power1m: [
          [14, 425],
          [8, 440],
          [2, 458],
        ],
        power5m: [
          [14, 292],
          [8, 304],
          [2, 315],
        ],
        power20m: [
          [14, 244],
          [10, 250],
          [6, 258],
          [2, 266],
        ],
        power60m: [
          [14, 228],
          [10, 234],
          [6, 243],
          [2, 251],
        ],
        longestKm: [
          [14, 62],
          [10, 74],
          [6, 85],
          [3, 92],
          [1, 101],
        ],
      },
    },
  ],
  upcomingRaces: [{ seriesId: 'fred-whitton-challenge', status: 'registered', isGoal: true }],
  pastRaces: [
    {
      weeksAgo: 1,
      race: {
        name: 'Delamere Gravel 100',
        city: 'Northwich',
        lat: 53.229,
        lon: -2.668,
        distanceKm: 101,
        gainM: 980,
        surface: { road: 0.35, gravel: 0.6, trail: 0.05 },
        sport: 'ride',
      },
    },
  ],
};
