import type { ReactElement } from 'react';

import { useUnitSystem } from '../../hooks/account/useAthlete';
import { useToday } from '../../hooks/core/useToday';
import { formatShortRaceDate } from '../../lib/dates/formatDate';
import { SCHEDULE_ENTRY_LABELS } from '../../lib/plan/describeSchedule';
import type { TrackedRaceView } from '../../lib/tracking/trackedRaceView';
import { formatDistance } from '../../lib/units/quantity';
import { ChoiceRow } from '../ui/ChoiceRow';

interface RaceChoiceRowProps {
  role: 'radio' | 'checkbox';
  view: TrackedRaceView;
  isChecked: boolean;
  onPress: () => void;
}

export function RaceChoiceRow({ view: { race, trackedRace }, ...props }: RaceChoiceRowProps): ReactElement {
  const today = useToday();
  const unitSystem = useUnitSystem();
  const captionParts = [
    formatShortRaceDate(race, today),
    formatDistance(race.distanceKm, unitSystem),
    trackedRace.isGoal && 'Goal',
    trackedRace.role !== 'none' && SCHEDULE_ENTRY_LABELS[trackedRace.role],
    race.isCancelled && 'Cancelled',
  ];
  return <ChoiceRow {...props} title={race.name} caption={captionParts.filter(Boolean).join(' · ')} />;
}
