import { type AccountExport, buildExport } from '../lib/export/buildExport';
import { buildSeasonPlan } from '../lib/plan/buildSeasonPlan';
import { buildChosenSchedule } from '../lib/plan/seasonSchedule';
import { alertListStore, alertMatchListStore } from './alertStore';
import { athleteStore } from './athleteStore';
import { chatMessageListStore } from './chatStore';
import { todayStore } from './clockStore';
import { disputeListStore } from './disputeStore';
import { tierStore } from './entitlementStore';
import { fitnessNumberCollection } from './fitnessStore';
import { raceCollection } from './raceStore';
import { sessionStore } from './sessionStore';
import {
  activeRaceViewStore,
  predictionCollection,
  readinessPointCollection,
  resultCollection,
  trackedRaceCollection,
  trackedRaceViewStore,
} from './trackingStore';

/** Everything that the phone holds for the open account. It needs no connection. */
export function readAccountExport(): AccountExport {
  const today = todayStore.getState();
  const schedule = buildChosenSchedule(trackedRaceViewStore.getState(), today);
  const email = sessionStore.getState().session?.email ?? '';
  return buildExport({
    exportedAt: new Date().toISOString(),
    athlete: { ...athleteStore.getState(), email, tier: tierStore.getState() },
    fitnessNumbers: fitnessNumberCollection.records.getState(),
    trackedRaces: trackedRaceCollection.records.getState(),
    readinessPoints: readinessPointCollection.records.getState(),
    results: resultCollection.records.getState(),
    alerts: alertListStore.getState(),
    disputes: disputeListStore.getState(),
    chatMessages: chatMessageListStore.getState(),
    cachedRaces: raceCollection.getState().toArray(),
    activeViews: activeRaceViewStore.getState(),
    frozenPredictions: predictionCollection.records.getState(),
    alertMatches: alertMatchListStore.getState(),
    planBlocks: buildSeasonPlan({ today, peakRace: schedule?.peakRace, focusRace: schedule?.focusRace }),
  });
}
