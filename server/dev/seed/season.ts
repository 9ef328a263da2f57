import { MANCHESTER_HOME } from './commonValues.js';
import { seasonPastRaces } from './seasonPastRaces.js';
import type { SeedAthlete } from './SeedAthlete.js';

export const season: SeedAthlete = {
  profile: { sport: 'run', unitSystem: 'metric', massKg: 63, ...MANCHESTER_HOME },
  hasSeason: true,
  hasAlerts: true,
  training: [
    {
      sport: 'run',
      weeklyKm: [
        38, 41, 44, 46, 35, 48, 51, 53, 55, 42, 56, 58, 60, 45, 62, 57, 40, 44, 47, 0, 26, 35, 42, 46, 44, 50, 54, 49,
        58, 61, 53, 64, 66, 68,
      ],
      history: {
        thresholdPace: [
          [34, 284],
          [27, 280],
          [19, 277],
          [12, 279],
          [5, 270],
          [1, 268],
        ],
        longestKm: [
          [34, 17],
          [27, 21],
          [21, 26],
          [18, 30],
          [14, 12],
          [12, 17],
          [8, 21],
          [4, 24],
          [2, 26],
          [1, 28],
        ],
      },
    },
    {
      sport: 'ride',
      weeklyKm: [
        90, 105, 120, 135, 128, 110, 70, 60, 45, 80, 125, 140, 115, 95, 85, 90, 75, 88, 92, 70, 84, 96, 80, 90, 102,
      ],
      history: {
        power5s: [
          [25, 690],
          [4, 715],
        ],
        power1m: [
          [25, 345],
          [4, 360],
        ],
        power5m: [
          [25, 250],
          [4, 262],
        ],
        power20m: [
          [25, 212],
          [13, 218],
          [4, 226],
        ],
        power60m: [
          [25, 198],
          [13, 205],
          [2, 214],
        ],
        longestKm: [
          [25, 70],
          [22, 88],
          [9, 76],
        ],
      },
    },
  ],
  upcomingRaces: [
    {
      seriesId: 'manchester-marathon',
      status: 'registered',
      isGoal: true,
      role: 'peak',
      targetSec: 12_720,
      splitStrategy: 'negative',
    },
    { seriesId: 'wilmslow-half-marathon', status: 'registered', role: 'focus' },
    { seriesId: 'manchester-to-blackpool-bike-ride', status: 'interested' },
    { seriesId: 'marathon-eryri', status: 'interested' },
  ],
  pastRaces: seasonPastRaces,
  chat: [
    {
      weeksAgo: 5,
      request: 'put marathon eryri on my list pls',
      answer: 'Track Marathon Eryri?',
      action: { type: 'add', seriesId: 'marathon-eryri' },
    },
    {
      weeksAgo: 2,
      request: 'ftp 214',
      answer: 'Set your FTP to 214 W?',
      action: { type: 'setNumber', number: { kind: 'power60m', value: 214, sport: 'ride' } },
    },
    {
      weeksAgo: 1,
      request: 'signed up for the wilmslow half',
      answer: 'Mark Wilmslow Half Marathon as registered?',
      action: { type: 'register', seriesId: 'wilmslow-half-marathon' },
    },
  ],
  disputes: [
    {
      weeksAgo: 4,
      seriesId: 'wilmslow-half-marathon',
      targetType: 'race',
      note: 'My watch recorded nearer 130 m of climbing here last year.',
      values: [
        { label: 'Distance', value: '21.1 km' },
        { label: 'Elevation gain', value: '90 m' },
      ],
      reply: 'Thanks for checking. Watches tend to overcount on rolling roads, so we are keeping 90 m for now.',
    },
    {
      weeksAgo: 1,
      seriesId: 'marathon-eryri',
      targetType: 'prediction',
      note: 'This looks too quick for three big climbs.',
      values: [
        { label: 'Elevation gain', value: '840 m' },
        { label: 'Limiter', value: 'Climbing' },
      ],
    },
  ],
};
