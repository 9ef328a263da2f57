import type { ReactElement, ReactNode } from 'react';
import { YStack } from 'tamagui';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

const INDICATOR_SIZE = 24;

interface ChoiceRowProps {
  role: 'radio' | 'checkbox';
  title: string;
  caption: string;
  trailing?: ReactNode;
  isChecked: boolean;
  onPress: () => void;
}

/** A ListRow that is one of a set of choices. */
export function ChoiceRow({ role, title, caption, trailing, isChecked, onPress }: ChoiceRowProps): ReactElement {
  const indicator = (
    <YStack
      width={INDICATOR_SIZE}
      height={INDICATOR_SIZE}
      alignItems="center"
      justifyContent="center"
      borderRadius={role === 'radio' ? 'full' : 'sm'}
      borderWidth={2}
      borderColor={isChecked ? 'primary' : 'input-border'}
      backgroundColor={isChecked ? 'primary' : 'transparent'}
    >
      {isChecked && <Icon name="check" color="on-primary" size={16} />}
    </YStack>
  );
  return (
    <Touchable role={role} aria-label={`${title}, ${caption}`} aria-checked={isChecked} onPress={() => onPress()}>
      <ListRow title={title} titleVariant="heading" caption={caption} leading={indicator} trailing={trailing} />
    </Touchable>
  );
}
