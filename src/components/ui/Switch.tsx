import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import { space } from '../../theme/tokens';
import { Touchable } from './Touchable';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;

interface SwitchProps {
  /** Names the switch for screen readers. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, isOn, onChange }: SwitchProps): ReactElement {
  return (
    <Touchable role="switch" aria-label={label} aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <XStack
        width={THUMB_SIZE + THUMB_TRAVEL + 2 * space.xxs}
        padding="xxs"
        borderRadius="full"
        backgroundColor={isOn ? 'accent' : 'input-border'}
      >
        <YStack
          width={THUMB_SIZE}
          height={THUMB_SIZE}
          x={isOn ? THUMB_TRAVEL : 0}
          transition="quick"
          borderRadius="full"
          backgroundColor="on-primary"
        />
      </XStack>
    </Touchable>
  );
}
