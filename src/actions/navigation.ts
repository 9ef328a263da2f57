import { router } from 'expo-router';

import type { FitnessNumberKind, Sport } from '../api/schema.generated';

/** Goes back, or to the first screen when a link opened this one. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openSearch(): void {
  router.navigate('/search');
}

export function openRaceDetail(raceId: string): void {
  router.navigate({ pathname: '/race/[raceId]', params: { raceId } });
}

export function openNumberHistory(kind: FitnessNumberKind, sport: Sport): void {
  router.navigate({ pathname: '/number/[kind]', params: { kind, sport } });
}

export function openTarget(raceId: string): void {
  router.navigate({ pathname: '/target/[raceId]', params: { raceId } });
}
