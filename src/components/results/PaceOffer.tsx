import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import { showUndoableSuccess } from '../../actions/feedback';
import { useUnitSystem } from '../../hooks/account/useAthlete';
import { useEditEffect } from '../../hooks/fitness/useEditPreview';
import { useFitnessProfile } from '../../hooks/fitness/useFitness';
import type { NumberEdit } from '../../lib/forms/numberForm';
import type { PaceSuggestion } from '../../lib/results/paceSuggestion';
import { formatPace, formatPaceWithUnit, getPaceUnit } from '../../lib/units/pace';
import { saveNumberEdits } from '../../store/numberEdits';
import { EffectPreview } from '../fitness/EffectPreview';
import { EquivalentTimesCard } from '../fitness/EquivalentTimesCard';
import { Button } from '../ui/Button';
import { Figure } from '../ui/Figure';
import { Icon } from '../ui/Icon';
import { SheetContent } from '../ui/SheetContent';
import { Text } from '../ui/Text';

interface PaceOfferProps {
  suggestion: PaceSuggestion;
  onClose: () => void;
}

/** Offers the threshold pace that a result implies, with its effect on the goal race. */
export function PaceOffer({ suggestion, onClose }: PaceOfferProps): ReactElement {
  const unitSystem = useUnitSystem();
  const edit: NumberEdit = { kind: 'thresholdPace', sport: 'run', value: suggestion.secPerKm, isChanged: true };
  const { entryByKind } = useFitnessProfile('run');
  const effect = useEditEffect('run', [edit]);

  function acceptPace(): void {
    const undo = saveNumberEdits([edit]);
    onClose();
    showUndoableSuccess(`Threshold pace set to ${formatPaceWithUnit(suggestion.secPerKm, unitSystem)}`, undo);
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
      {effect?.after ? <EffectPreview {...effect} /> : <EquivalentTimesCard paceSecPerKm={suggestion.secPerKm} />}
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
      <Figure
        value={secPerKm === undefined ? '–' : formatPace(secPerKm, unitSystem)}
        unit={getPaceUnit(unitSystem)}
        color={color}
      />
    </YStack>
  );
}
