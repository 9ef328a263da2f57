import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps, ReactElement } from 'react';

import type { ColorRole } from '../../theme/palettes';
import { usePalette } from '../../theme/usePalette';

export type IconName = ComponentProps<typeof Feather>['name'];

interface IconProps {
  name: IconName;
  color?: ColorRole;
  size?: number;
}

/** A decorative glyph. The control or text beside it carries the meaning for screen readers. */
export function Icon({ name, color = 'text', size = 20 }: IconProps): ReactElement {
  const palette = usePalette();
  return <Feather name={name} color={palette[color]} size={size} aria-hidden />;
}
