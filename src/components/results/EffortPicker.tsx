import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import { describeEffort } from '../../lib/results/describeResult';
import { FieldLabel } from '../ui/FieldLabel';
import { Text } from '../ui/Text';
import { FieldMessage } from '../ui/TextField';
import { Touchable } from '../ui/Touchable';

/** Two rows, because ten thumb-sized targets do not fit across a phone. */
const EFFORT_ROWS = [
  [1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10],
];

interface EffortPickerProps {
  label: string;
  value: number | null;
  onChange: (effort: number) => void;
  error?: string;
}

export function EffortPicker({ label, value, onChange, error }: EffortPickerProps): ReactElement {
  return (
    <YStack gap="xs">
      <FieldLabel>{label}</FieldLabel>
      <YStack role="radiogroup" aria-label={label} gap="sm">
        {EFFORT_ROWS.map((efforts, rowIndex) => (
          <XStack key={rowIndex} gap="sm">
            {efforts.map((effort) => (
              <Touchable
                key={effort}
                role="radio"
                aria-label={`Effort ${effort}, ${describeEffort(effort)}`}
                aria-checked={effort === value}
                onPress={() => onChange(effort)}
                style={{ flex: 1 }}
              >
                <YStack
                  flexGrow={1}
                  alignItems="center"
                  justifyContent="center"
                  borderRadius="md"
                  backgroundColor={effort === value ? 'primary' : 'inset'}
                >
                  <Text variant="heading" color={effort === value ? 'on-primary' : 'text'}>
                    {effort}
                  </Text>
                </YStack>
              </Touchable>
            ))}
          </XStack>
        ))}
      </YStack>
      <FieldMessage error={error} hint={value === null ? '1 is easy, 10 is all out' : describeEffort(value)} />
    </YStack>
  );
}
