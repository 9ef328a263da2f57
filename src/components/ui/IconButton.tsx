import type { ReactElement } from 'react';

import type { ColorRole } from '../../theme/palettes';
import { radius, size } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorRole;
  /** Draws the icon on a circle of this colour. */
  fill?: ColorRole;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, fill, isDisabled }: IconButtonProps): ReactElement {
  const palette = usePalette();
  const diameter = fill ? size.control : size.touch;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={{
        width: diameter,
        height: diameter,
        alignItems: 'center',
        borderRadius: radius.full,
        backgroundColor: fill && palette[fill],
      }}
    >
      <Icon name={icon} color={color} size={21} />
    </Touchable>
  );
}
