import type { ReactElement } from 'react';
import { Text as TamaguiText, type TextProps as TamaguiTextProps } from 'tamagui';

import type { ColorRole } from '../../theme/palettes';
import { MAX_HEADING_FONT_SCALE, textStyles, type TextVariant } from '../../theme/tokens';

interface TextProps extends Omit<TamaguiTextProps, 'color' | 'fontSize' | 'fontFamily' | 'lineHeight'> {
  variant?: TextVariant;
  color?: ColorRole;
}

export function Text({ variant = 'body', color = 'text', ...props }: TextProps): ReactElement {
  const { font, lineHeight, ...textStyle } = textStyles[variant];
  return (
    <TamaguiText
      fontFamily={font}
      lineHeight={`${lineHeight}px`}
      color={color}
      textAlign="left"
      maxFontSizeMultiplier={font === 'heading' ? MAX_HEADING_FONT_SCALE : undefined}
      {...textStyle}
      {...props}
    />
  );
}
