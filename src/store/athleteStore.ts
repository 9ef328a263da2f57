import { getLocales } from 'expo-localization';

import type { AthleteData } from '../api/schema.generated';
import type { Athlete } from '../lib/records';
import { getDefaultUnitSystem } from '../lib/units/unitSystem';
import { athleteSchema } from '../storage/recordSchemas';
import { deriveStore } from './core/derivedStore';
import { createSyncedCollection } from './core/syncedCollection';
import { sessionStore } from './sessionStore';
import { syncStateStore } from './syncStateStore';

export const ONBOARDING_STEP_COUNT = 3;

export const athleteCollection = createSyncedCollection('athlete', athleteSchema);

function createDefaultAthlete(accountId: string): Athlete {
  const now = new Date().toISOString();
  return {
    id: accountId,
    updatedAt: now,
    sport: 'run',
    unitSystem: getDefaultUnitSystem(getLocales()[0]),
    completedOnboardingStepCount: 0,
    isOnboarded: false,
    createdAt: now,
  };
}

/** The athlete's record, or defaults that are neither stored nor synced until the athlete changes something. */
export const athleteStore = deriveStore([athleteCollection, sessionStore], (athletes, { session }) => {
  const accountId = session?.accountId ?? '';
  return athletes.get(accountId) ?? createDefaultAthlete(accountId);
});

/** A field that is set to `undefined` is removed. */
export function updateAthlete(changes: Partial<Omit<AthleteData, 'createdAt'>>): void {
  // Before the first sync, the defaults would replace the account's record.
  if (!syncStateStore.getState().isRestored) return;

  const athlete = athleteStore.getState();
  athleteCollection.saveRecord(athlete.id, { ...athlete, ...changes });
}

/** Records that the step `stepNumber` (1 to 3) was completed or skipped. The last step ends onboarding. */
export function completeOnboardingStep(stepNumber: number): void {
  if (stepNumber <= athleteStore.getState().completedOnboardingStepCount) return;
  updateAthlete({ completedOnboardingStepCount: stepNumber, isOnboarded: stepNumber >= ONBOARDING_STEP_COUNT });
}
