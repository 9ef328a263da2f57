import { type ReactElement, useState } from 'react';

import type { Race, Sport } from '../../api/schema.generated';
import { useToday } from '../../hooks/core/useToday';
import { useFitnessProfile } from '../../hooks/fitness/useFitness';
import { formatShortDate } from '../../lib/dates/formatDate';
import { getWeekEnd } from '../../lib/dates/weeks';
import { areWeeksStale } from '../../lib/fitness/trainingPrompts';
import type { NumberTarget } from '../../lib/forms/numberForm';
import { Banner } from '../ui/Banner';
import { NumberSheet } from './NumberSheet';
import { StillCorrectBanner } from './StillCorrectBanner';

/** Asks for recent weeks, or else offers "Still correct". Renders nothing when all is fresh. */
export function FreshnessPrompt({ sport, previewRace }: { sport: Sport; previewRace?: Race }): ReactElement {
  const profile = useFitnessProfile(sport);
  const today = useToday();
  const [target, setTarget] = useState<NumberTarget>();
  const newestWeek = profile.averagedWeeks.at(-1);
  const addWeeks = { label: 'Add recent weeks', onPress: () => setTarget({ kind: 'weeklyKm', sport }) };
  return (
    <>
      {newestWeek && areWeeksStale(profile, today) ? (
        <Banner
          icon="calendar"
          tone="warning"
          title="How has training gone?"
          message={`Your latest week ended on ${formatShortDate(getWeekEnd(newestWeek.weekStart), today)}, so your readiness may be out of date.`}
          actions={[addWeeks]}
        />
      ) : (
        <StillCorrectBanner profile={profile} otherActions={[addWeeks]} />
      )}
      <NumberSheet target={target} previewRace={previewRace} onClose={() => setTarget(undefined)} />
    </>
  );
}
