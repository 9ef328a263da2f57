import type { ReactElement, ReactNode } from 'react';
import { XStack } from 'tamagui';

import type { ColorRole } from '../../theme/palettes';
import { Icon, type IconName } from './Icon';
import { RowText } from './RowText';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleColor?: ColorRole;
  /** `heading` for the name of a race or block; the default suits a setting or a number. */
  titleVariant?: 'bodyStrong' | 'heading';
  caption?: string;
  /** A figure at the end of the row. */
  value?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shows what a press does: `edit-2` edits in place, `chevron-right` opens a screen. */
  actionIcon?: IconName;
  onPress?: () => void;
  /** Replaces the row's text for screen readers when the row can be pressed. */
  accessibilityLabel?: string;
}

/** A full-width row with a divider above it. */
export function ListRow(props: ListRowProps): ReactElement {
  const { title, titleColor, titleVariant = 'bodyStrong', caption, value, actionIcon, onPress } = props;
  const content = (
    <XStack
      minHeight={56}
      paddingHorizontal="gutter"
      paddingVertical="md"
      gap="md"
      alignItems="center"
      borderTopWidth={1}
      borderColor="divider"
    >
      {props.leading}
      <RowText title={title} titleColor={titleColor} titleVariant={titleVariant} caption={caption} />
      {value !== undefined && <Text variant="heading">{value}</Text>}
      {props.trailing}
      {onPress && actionIcon && (
        <Icon name={actionIcon} color={actionIcon === 'chevron-right' ? 'text-secondary' : 'accent'} size={18} />
      )}
    </XStack>
  );
  if (!onPress) return content;

  const spokenText = [title, value, caption].filter(Boolean).join(', ');
  return (
    <Touchable aria-label={props.accessibilityLabel ?? spokenText} onPress={() => onPress()}>
      {content}
    </Touchable>
  );
}
