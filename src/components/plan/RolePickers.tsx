import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import { SCHEDULE_ENTRY_LABELS } from '../../lib/plan/describeSchedule';
import type { KeyRole, SeasonSchedule } from '../../lib/plan/seasonSchedule';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface RolePickersProps {
  schedule: SeasonSchedule;
  onEdit: (role: KeyRole) => void;
}

/** The peak and focus race side by side, each a button that changes it. */
export function RolePickers({ schedule, onEdit }: RolePickersProps): ReactElement {
  return (
    <XStack borderBottomWidth={2} borderColor="divider">
      <RolePicker role="peak" raceName={schedule.peakRace.name} onEdit={onEdit} />
      <YStack width={1} backgroundColor="divider" />
      <RolePicker role="focus" raceName={schedule.focusRace?.name} onEdit={onEdit} />
    </XStack>
  );
}

interface RolePickerProps extends Pick<RolePickersProps, 'onEdit'> {
  role: KeyRole;
  raceName: string | undefined;
}

function RolePicker({ role, raceName, onEdit }: RolePickerProps): ReactElement {
  return (
    <Touchable
      aria-label={raceName ? `Change ${role} race, ${raceName}` : `Choose a ${role} race`}
      onPress={() => onEdit(role)}
      style={{ flex: 1, justifyContent: 'flex-start' }}
    >
      <YStack paddingHorizontal="gutter" paddingVertical="md" gap="xxs">
        <XStack alignItems="center" justifyContent="space-between">
          <Text variant="label" color="text-secondary" flexShrink={1}>
            {SCHEDULE_ENTRY_LABELS[role]}
          </Text>
          <Icon name={raceName ? 'edit-2' : 'plus-circle'} color="accent" size={15} />
        </XStack>
        <Text variant="heading" color={raceName ? 'text' : 'accent'} numberOfLines={2}>
          {raceName ?? 'Choose one'}
        </Text>
      </YStack>
    </Touchable>
  );
}
