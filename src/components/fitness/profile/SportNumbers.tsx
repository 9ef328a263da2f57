import { type ReactElement, useState } from 'react';
import { YStack } from 'tamagui';

import type { Sport } from '../../../api/schema.generated';
import { useAthlete } from '../../../hooks/account/useAthlete';
import { useFitnessProfile } from '../../../hooks/fitness/useFitness';
import { shouldOfferStillCorrect } from '../../../lib/fitness/trainingPrompts';
import type { NumberTarget } from '../../../lib/forms/numberForm';
import { Divider } from '../../ui/Divider';
import { StatStrip } from '../../ui/StatStrip';
import { MissingNumbersCard } from '../MissingNumbersCard';
import { NumberSheet } from '../NumberSheet';
import { SportControl } from '../SportControl';
import { StillCorrectBanner } from '../StillCorrectBanner';
import { PaceSection } from './PaceSection';
import { PowerSection } from './PowerSection';
import { TrainingSection } from './TrainingSection';
import { listProfileStats } from './listProfileStats';

/** The numbers of one sport, with a switch that shows the other and leaves the athlete's main sport as it is. */
export function SportNumbers(): ReactElement {
  const athlete = useAthlete();
  const [selectedSport, setSelectedSport] = useState<Sport>();
  const [target, setTarget] = useState<NumberTarget>();
  const sport = selectedSport ?? athlete.sport;
  const profile = useFitnessProfile(sport);
  const hasPrompt = profile.missingFields.length > 0 || shouldOfferStillCorrect(profile);
  const SpeedSection = sport === 'run' ? PaceSection : PowerSection;

  return (
    <>
      <YStack paddingHorizontal="gutter" paddingVertical="md">
        <SportControl value={sport} onChange={setSelectedSport} />
      </YStack>
      <Divider />
      <StatStrip stats={listProfileStats(profile, athlete.unitSystem)} />
      <YStack paddingHorizontal="gutter" paddingTop={hasPrompt ? 'lg' : 0}>
        <MissingNumbersCard sport={sport} />
        {profile.summary && <StillCorrectBanner profile={profile} />}
      </YStack>
      {profile.lastEnteredAt === undefined ? (
        <YStack paddingTop="lg" />
      ) : (
        <>
          <SpeedSection profile={profile} onEdit={setTarget} />
          <Divider between="sections" />
          <TrainingSection profile={profile} onEdit={setTarget} />
        </>
      )}
      <NumberSheet target={target} onClose={() => setTarget(undefined)} />
    </>
  );
}
