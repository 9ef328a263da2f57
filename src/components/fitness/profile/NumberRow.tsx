import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import { openNumberHistory } from '../../../actions/navigation';
import type { FitnessNumberKind } from '../../../api/schema.generated';
import { useUnitSystem } from '../../../hooks/account/useAthlete';
import { useToday } from '../../../hooks/core/useToday';
import { useFitnessNumbers } from '../../../hooks/fitness/useFitness';
import { formatLastUpdated } from '../../../lib/dates/formatDate';
import { listNumberHistory } from '../../../lib/fitness/currentNumbers';
import { findPreviousValue } from '../../../lib/fitness/numberHistory';
import { formatNumberValue, getNumberLabel } from '../../../lib/fitness/numberLabels';
import { calculatePreviousAverageKm, type FitnessProfile } from '../../../lib/fitness/summarizeFitness';
import type { NumberTarget } from '../../../lib/forms/numberForm';
import { space } from '../../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { joinUnbroken } from '../../ui/joinUnbroken';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

export interface SectionProps {
  profile: FitnessProfile;
  onEdit: (target: NumberTarget) => void;
}

interface NumberRowProps extends SectionProps {
  kind: FitnessNumberKind;
  /** A further line below the title. */
  note?: string;
  /** A small figure below the value. */
  valueNote?: string;
}

/** One number of the profile. Its name opens the history, and its value the sheet. */
export function NumberRow({ profile, kind, note, valueNote, onEdit }: NumberRowProps): ReactElement {
  const { sport } = profile;
  const today = useToday();
  const unitSystem = useUnitSystem();
  const history = listNumberHistory(useFitnessNumbers(), { kind, sport });
  const [newestEntry] = history;
  const label = getNumberLabel(kind, sport);
  const value = kind === 'weeklyKm' ? profile.avgWeeklyKm : newestEntry?.value;
  const edit = (): void => onEdit({ kind, sport });

  if (!newestEntry || value === undefined) {
    return (
      <ListRow
        title={label}
        caption="Not added yet"
        actionIcon="plus-circle"
        accessibilityLabel={`Add ${label}`}
        onPress={edit}
      />
    );
  }

  const valueText = formatNumberValue(kind, value, unitSystem);
  const previousValue = kind === 'weeklyKm' ? calculatePreviousAverageKm(profile) : findPreviousValue(history);
  const previousValueText = formatNumberValue(kind, previousValue ?? value, unitSystem);
  const previousText =
    previousValueText === valueText ? '' : ` · ${joinUnbroken(['was', previousValueText], '\u00a0')}`;
  const captions = [note, `${formatLastUpdated(newestEntry.enteredAt, today)}${previousText}`].filter(Boolean);
  return (
    <XStack borderTopWidth={1} borderColor="divider">
      <Touchable
        aria-label={[`${label} history`, ...captions].join(', ')}
        onPress={() => openNumberHistory(kind, sport)}
        style={{ flex: 1, paddingLeft: space.gutter, paddingVertical: space.md }}
      >
        <XStack alignItems="center" gap="xxs">
          <Text variant="bodyStrong" flexShrink={1}>
            {label}
          </Text>
          <Icon name="chevron-right" color="text-secondary" size={16} />
        </XStack>
        <YStack>
          {captions.map((caption) => (
            <Text key={caption} variant="caption" color="text-secondary">
              {caption}
            </Text>
          ))}
        </YStack>
      </Touchable>
      <Touchable aria-label={[`Edit ${label}`, valueText, valueNote].filter(Boolean).join(', ')} onPress={edit}>
        <XStack paddingLeft="sm" paddingRight="gutter" gap="md" alignItems="center">
          <YStack alignItems="flex-end">
            <Text variant="heading">{valueText}</Text>
            {valueNote !== undefined && (
              <Text variant="small" color="text-secondary">
                {valueNote}
              </Text>
            )}
          </YStack>
          <Icon name="edit-2" color="accent" size={18} />
        </XStack>
      </Touchable>
    </XStack>
  );
}
