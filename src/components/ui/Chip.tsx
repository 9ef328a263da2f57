import type { ReactElement } from 'react';
import { XStack } from 'tamagui';

import { space } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  /** `checkbox` or `radio` when the chip is one of a set of choices. */
  role?: 'button' | 'checkbox' | 'radio';
  /** Adds a remove button after the label. */
  onRemove?: () => void;
}

export function Chip({ label, onPress, isSelected = false, icon, role = 'button', onRemove }: ChipProps): ReactElement {
  const color = isSelected ? 'accent' : 'text';
  const restingBorderColor = isSelected ? 'accent-tint' : 'divider';
  // Among choices, an outline marks the selection too, so that colour is not the only signal.
  const isChosen = isSelected && role !== 'button';
  return (
    <XStack>
      <XStack
        position="absolute"
        top="xs"
        bottom="xs"
        left={0}
        right={0}
        borderRadius="full"
        borderWidth={isChosen ? 2 : 1}
        borderColor={isChosen ? 'accent' : restingBorderColor}
        backgroundColor={isSelected ? 'accent-tint' : 'surface'}
      />
      <Touchable
        role={role}
        aria-label={label}
        aria-checked={role === 'button' ? undefined : isSelected}
        onPress={() => onPress()}
      >
        <XStack
          alignItems="center"
          justifyContent="center"
          gap="xs"
          paddingVertical="md"
          paddingLeft={14}
          paddingRight={onRemove ? 0 : 14}
        >
          {icon && <Icon name={icon} color={color} size={14} />}
          <Text variant="captionStrong" color={color}>
            {label}
          </Text>
        </XStack>
      </Touchable>
      {onRemove && (
        <Touchable
          aria-label={`Remove ${label}`}
          onPress={() => onRemove()}
          style={{ alignItems: 'flex-end', marginLeft: -space.md, paddingRight: space.md }}
        >
          <Icon name="x" color={color} size={14} />
        </Touchable>
      )}
    </XStack>
  );
}
