import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import { useUnitSystem } from '../../hooks/account/useAthlete';
import { useToday } from '../../hooks/core/useToday';
import { useOpenRace } from '../../hooks/race/useRaceDetail';
import { formatWeekdayDate } from '../../lib/dates/formatDate';
import type { TrackedRaceView } from '../../lib/tracking/trackedRaceView';
import { formatDuration, formatDurationRange } from '../../lib/units/duration';
import { formatDistance } from '../../lib/units/quantity';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ResultSummary } from './ResultSummary';
import { getResultBadge } from './getResultBadge';

interface CompletedRaceRowProps {
  view: TrackedRaceView;
  onEditResult: (view: TrackedRaceView) => void;
}

export function CompletedRaceRow({ view, onEditResult }: CompletedRaceRowProps): ReactElement | null {
  const { race, result } = view;
  const today = useToday();
  const unitSystem = useUnitSystem();
  const openRace = useOpenRace();
  if (!result) return null;

  const date = formatWeekdayDate(race.date, today);
  const spokenFacts = [
    race.name,
    date,
    result.finishSec && formatDuration(result.finishSec),
    getResultBadge(result).label,
    result.range && `predicted ${formatDurationRange(result.range)}`,
    result.effort && `effort ${result.effort}`,
  ];
  return (
    <YStack borderTopWidth={1} borderColor="divider">
      <Touchable aria-label={spokenFacts.filter(Boolean).join(', ')} onPress={() => openRace(view.catalogRace)}>
        <YStack paddingHorizontal="gutter" paddingVertical="lg" gap="sm">
          <YStack paddingRight="xxl">
            <Text variant="heading" numberOfLines={2}>
              {race.name}
            </Text>
            <Text variant="caption" color="text-secondary">
              {date} · {formatDistance(race.distanceKm, unitSystem)}
            </Text>
          </YStack>
          <ResultSummary race={race} result={result} maxNoteLineCount={2} />
        </YStack>
      </Touchable>
      <YStack position="absolute" top="sm" right="sm">
        <IconButton
          icon="edit-2"
          color="accent"
          label={`Edit result for ${race.name}`}
          onPress={() => onEditResult(view)}
        />
      </YStack>
    </YStack>
  );
}
