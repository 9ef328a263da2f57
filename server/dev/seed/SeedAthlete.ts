import type { Dispute } from '../../src/disputes/contract.js';
import type { Race, Sport } from '../../src/races/raceSchemas.js';
import type { SyncRecord } from '../../src/sync/contract.js';

export type RecordData<Type extends SyncRecord['type']> = NonNullable<Extract<SyncRecord, { type: Type }>['data']>;
export type SingleValueKind = Exclude<RecordData<'fitnessNumber'>['kind'], 'weeklyKm'>;

/** Numbers are entered, and past races are held, on Sundays. `weeksAgo` 1 is the last completed week. */
export interface SeedTraining {
  sport: Sport;
  /** Oldest first, ending with the last completed week. */
  weeklyKm: number[];
  /** The entries of each other kind, oldest first. */
  history: Partial<Record<SingleValueKind, [weeksAgo: number, value: number][]>>;
}

/** The next edition of a series in the starter catalog. */
export type SeedUpcomingRace = { seriesId: string } & Pick<RecordData<'trackedRace'>, 'status'> &
  Partial<Pick<RecordData<'trackedRace'>, 'isGoal' | 'role' | 'targetSec' | 'splitStrategy'>>;

/** An invented race, since the starter catalog has no past editions. */
export interface SeedPastRace {
  weeksAgo: number;
  race: Pick<Race, 'name' | 'city' | 'lat' | 'lon' | 'distanceKm' | 'gainM' | 'surface' | 'sport'>;
  /** Absent while the race awaits its result. */
  completion?: {
    /** What the app's `predictRace` returns for the athlete's numbers on race day. */
    prediction: Pick<
      RecordData<'prediction'>,
      'lowSec' | 'midSec' | 'highSec' | 'conservativeSec' | 'limiter' | 'readiness' | 'fitScore'
    >;
    result: Pick<RecordData<'result'>, 'finishSec' | 'effort' | 'note'>;
  };
}

/** A confirmed request and its answer. `seriesId` refers to an upcoming race of the athlete. */
export interface SeedChatExchange {
  weeksAgo: number;
  request: string;
  answer: string;
  action: Omit<NonNullable<RecordData<'chatMessage'>['proposedAction']>, 'raceId'> & { seriesId?: string };
}

/** A dispute of a race, or of its prediction. `seriesId` refers to an upcoming race of the athlete. */
export type SeedDispute = { weeksAgo: number; seriesId: string } & Pick<
  Dispute,
  'targetType' | 'note' | 'values' | 'reply'
>;

export interface SeedAthlete {
  profile: Pick<RecordData<'athlete'>, 'sport' | 'unitSystem' | 'homeLat' | 'homeLon' | 'homeCity'> & {
    massKg: number;
  };
  training: SeedTraining[];
  upcomingRaces: SeedUpcomingRace[];
  pastRaces: SeedPastRace[];
  chat?: SeedChatExchange[];
  disputes?: SeedDispute[];
  hasSeason?: true;
  hasAlerts?: true;
}
