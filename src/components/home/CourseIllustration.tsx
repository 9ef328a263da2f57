import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { usePalette } from '../../theme/usePalette';

const WIDTH = 310;
const HEIGHT = 72;
const ROUTE = 'M6 60C40 60 52 38 84 38S124 56 156 52 200 22 232 26 262 38 286 36';
const FAR_HILLS = 'M0 72V46C28 30 48 14 78 18S126 42 160 30 214 2 250 14 292 44 310 48V72Z';

/** A decorative route from a start dot to a finish flag. */
export function CourseIllustration(): ReactElement {
  const { accent, inset, text, surface } = usePalette();
  const stroke = { fill: 'none', strokeWidth: 2.5, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return (
    <View aria-hidden style={{ aspectRatio: WIDTH / HEIGHT }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path d={FAR_HILLS} fill={inset} opacity={0.6} />
        <Path d={ROUTE} {...stroke} stroke={accent} strokeDasharray="1 7" />
        <Circle cx={8} cy={60} r={5} fill={surface} stroke={accent} strokeWidth={2.5} />
        <Path d="M287 6l20 7-20 7Z" fill={accent} />
        <Path d="M286 36V5" {...stroke} stroke={text} />
      </Svg>
    </View>
  );
}
