import type { AthleteData } from '../api/schema.generated';
import { athleteStore, updateAthlete } from '../store/athleteStore';
import { showUndoableSuccess } from './feedback';

export function saveHome(home: Pick<AthleteData, 'homeLat' | 'homeLon' | 'homeCity'>): void {
  const { homeLat, homeLon, homeCity } = athleteStore.getState();
  updateAthlete(home);
  const message = home.homeCity ? `Home is now ${home.homeCity}` : 'Home removed';
  showUndoableSuccess(message, () => updateAthlete({ homeLat, homeLon, homeCity }));
}
