import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg, { Text as SvgText, type TextProps as SvgTextProps } from 'react-native-svg';

import type { ColorRole } from '../../theme/palettes';
import { fontFamilies, textStyles } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

interface ChartCanvasProps {
  height: number;
  /** Says in words what the chart shows, for screen readers. */
  summary: string;
  children: (width: number) => ReactNode;
}

/** An SVG that fills the available width, and draws once that width is known. */
export function ChartCanvas({ height, summary, children }: ChartCanvasProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {children(width)}
        </Svg>
      )}
    </View>
  );
}

interface ChartLabelProps extends Pick<SvgTextProps, 'x' | 'y' | 'textAnchor' | 'children'> {
  variant?: 'small' | 'smallStrong' | 'caption' | 'captionStrong';
  color?: ColorRole;
}

export function ChartLabel({ variant = 'small', color = 'text-secondary', ...props }: ChartLabelProps): ReactElement {
  const palette = usePalette();
  const { font, fontSize } = textStyles[variant];
  return <SvgText fill={palette[color]} fontFamily={fontFamilies[font]} fontSize={fontSize} {...props} />;
}
