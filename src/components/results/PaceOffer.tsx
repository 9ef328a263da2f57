import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import { showSuccess } from '../../hooks/feedback';
import { useUnitSystem } from '../../hooks/useAthlete';
import { useAffectedRace, useEditedProfile } from '../../hooks/useEditPreview';
import { useFitnessProfile } from '../../hooks/useFitness';
import { useToday } from '../../hooks/useToday';
import type { NumberEdit } from '../../lib/forms/numberForm';
import { predictRace } from '../../lib/prediction/predictRace';
import type { PaceSuggestion } from '../../lib/results/paceSuggestion';
import { formatPace, formatPaceWithUnit, getPaceUnit } from '../../lib/units/pace';
import { saveNumberEdits } from '../../store/numberEdits';
import { EffectPreview } from '../fitness/EffectPreview';
import { EquivalentTimesCard } from '../fitness/EquivalentTimesCard';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { SheetContent } from '../ui/SheetContent';
import { Text } from '../ui/Text';

interface PaceOfferProps {
  suggestion: PaceSuggestion;
  onClose: () => void;
}

/** Offers the threshold pace that a result implies, with its effect on the goal race. */
export function PaceOffer({ suggestion, onClose }: PaceOfferProps): ReactElement {
  const today = useToday();
  const unitSystem = useUnitSystem();
  const edit: NumberEdit = { kind: 'thresholdPace', sport: 'run', value: suggestion.secPerKm, isChanged: true };
  const { summary, entryByKind } = useFitnessProfile('run');
  const editedSummary = useEditedProfile('run', [edit]).summary;
  const goalRace = useAffectedRace('run', undefined);

  function acceptPace(): void {
    const undo = saveNumberEdits([edit]);
    onClose();
    const message = `Threshold pace set to ${formatPaceWithUnit(suggestion.secPerKm, unitSystem)}`;
    if (undo) showSuccess(message, { label: 'Undo', onPress: undo });
  }

  return (
    <SheetContent
      title="Update your pace?"
      description={`Result saved. ${suggestion.reason}`}
      footer={
        <>
          <Button label="Keep mine" variant="soft" flex={1} onPress={onClose} />
          <Button label="Update pace" flex={1} onPress={acceptPace} />
        </>
      }
    >
      <XStack padding="lg" gap="md" alignItems="center" borderRadius="lg" backgroundColor="inset">
        <PaceFigure label="Yours now" secPerKm={entryByKind.thresholdPace?.value} color="text" />
        <Icon name="arrow-right" color="text-secondary" />
        <PaceFigure label="Suggested" secPerKm={suggestion.secPerKm} color="accent" />
      </XStack>
      {goalRace && editedSummary ? (
        <EffectPreview
          raceName={goalRace.name}
          before={summary && predictRace(goalRace, summary, today)}
          after={predictRace(goalRace, editedSummary, today)}
        />
      ) : (
        <EquivalentTimesCard paceSecPerKm={suggestion.secPerKm} />
      )}
    </SheetContent>
  );
}

interface PaceFigureProps {
  label: string;
  secPerKm: number | undefined;
  color: 'text' | 'accent';
}

function PaceFigure({ label, secPerKm, color }: PaceFigureProps): ReactElement {
  const unitSystem = useUnitSystem();
  return (
    <YStack flex={1} alignItems="center">
      <Text variant="label" color="text-secondary">
        {label}
      </Text>
      <XStack alignItems="baseline" gap="xs">
        <Text variant="numeral" color={color}>
          {secPerKm === undefined ? '–' : formatPace(secPerKm, unitSystem)}
        </Text>
        <Text variant="caption" color="text-secondary">
          {getPaceUnit(unitSystem)}
        </Text>
      </XStack>
    </YStack>
  );
}
