import type { ReactElement } from 'react';

import { type Action, showUndoableSuccess } from '../../actions/feedback';
import { useUnitSystem } from '../../hooks/account/useAthlete';
import { formatDaysAgo } from '../../lib/dates/formatDate';
import { formatNumberValue } from '../../lib/fitness/numberLabels';
import type { FitnessProfile } from '../../lib/fitness/summarizeFitness';
import { listStillCorrectValues, shouldOfferStillCorrect } from '../../lib/fitness/trainingPrompts';
import { MAX_FRESH_AGE_DAYS } from '../../lib/prediction/modelParameters';
import { saveNumberEdits } from '../../store/numberEdits';
import { Banner } from '../ui/Banner';

interface StillCorrectBannerProps {
  profile: FitnessProfile;
  /** Offered after "Still correct". */
  otherActions?: Action[];
}

/** Offers to confirm numbers that are getting old. Renders nothing while they are fresh. */
export function StillCorrectBanner({ profile, otherActions = [] }: StillCorrectBannerProps): ReactElement | null {
  const unitSystem = useUnitSystem();
  if (!shouldOfferStillCorrect(profile)) return null;

  const { sport, daysSinceLastUpdate = 0 } = profile;
  const { thresholdPace, power60m, power20m, longestKm } = profile.entryByKind;
  const speedEntry = thresholdPace ?? power60m ?? power20m;
  const values = [
    speedEntry && formatNumberValue(speedEntry.kind, speedEntry.value, unitSystem),
    longestKm && `a longest ${sport} of ${formatNumberValue('longestKm', longestKm.value, unitSystem)}`,
  ].filter(Boolean);
  const question = values.length > 0 ? `Still ${values.join(' and ')}? ` : '';

  function confirmNumbers(): void {
    const undo = saveNumberEdits(listStillCorrectValues(profile));
    showUndoableSuccess('Numbers confirmed', undo);
  }

  return (
    <Banner
      icon="clock"
      tone={daysSinceLastUpdate > MAX_FRESH_AGE_DAYS ? 'warning' : 'accent'}
      title={`Last updated ${formatDaysAgo(daysSinceLastUpdate)}`}
      message={`${question}Older numbers lower your readiness and widen your range.`}
      actions={[{ label: 'Still correct', onPress: confirmNumbers }, ...otherActions]}
    />
  );
}
