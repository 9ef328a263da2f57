import { type ReactElement, useState } from 'react';
import { Text, View } from 'react-native';

import { fontFamilies, textStyles } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

/** The mean width of a character of a time in Oswald, as a fraction of the font size, rounded up. */
const CHARACTER_WIDTH_RATIO = 0.44;

/** The largest figure of a card, such as a range. It shrinks to fit one line instead of following the text size. */
export function FittedFigure({ children }: { children: string }): ReactElement {
  const [width, setWidth] = useState(Infinity);
  const palette = usePalette();
  const { fontSize, lineHeight } = textStyles.title;
  const fittedSize = Math.min(fontSize, Math.floor(width / (children.length * CHARACTER_WIDTH_RATIO)));
  return (
    // A screen behind the visible one reports a width of 0.
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || Infinity)}>
      <Text
        testID="fitted-figure"
        allowFontScaling={false}
        style={{ color: palette.text, fontFamily: fontFamilies.heading, fontSize: fittedSize, lineHeight }}
      >
        {children}
      </Text>
    </View>
  );
}
