import { type ReactElement, useState } from 'react';
import { XStack, YStack } from 'tamagui';

import { size } from '../../theme/tokens';
import { FieldLabel } from '../ui/FieldLabel';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { type Home, HomeSheet, NO_HOME } from './HomeSheet';

interface HomePickerProps {
  value: Home;
  /** Receives all three fields, each `undefined` when the home is cleared. */
  onChange: (home: Home) => void;
}

/** A form field that shows the athlete's home and opens HomeSheet. */
export function HomePicker({ value, onChange }: HomePickerProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { homeCity } = value;
  const text = homeCity ?? 'Use my location or type a city';
  return (
    <YStack gap="xs">
      <FieldLabel>Home</FieldLabel>
      <XStack
        alignItems="center"
        borderRadius="md"
        borderWidth={1}
        borderColor="input-border"
        backgroundColor="surface"
      >
        <Touchable aria-label={`Home, ${text}`} onPress={() => setIsSheetOpen(true)} style={{ flex: 1 }}>
          <XStack minHeight={size.control - 2} paddingHorizontal="lg" paddingVertical="sm" gap="sm" alignItems="center">
            <Icon name="map-pin" color="accent" size={18} />
            <Text color={homeCity ? 'text' : 'text-secondary'} flex={1}>
              {text}
            </Text>
          </XStack>
        </Touchable>
        {homeCity !== undefined && (
          <IconButton icon="x" label="Clear home" color="text-secondary" onPress={() => onChange(NO_HOME)} />
        )}
      </XStack>
      <HomeSheet isOpen={isSheetOpen} value={value} onChange={onChange} onClose={() => setIsSheetOpen(false)} />
    </YStack>
  );
}
