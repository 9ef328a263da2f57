import { styled, YStack } from 'tamagui';

/** Ties a row or a caption to its share of a chart. Set its `backgroundColor`. */
export const LegendDot = styled(YStack, { width: 10, height: 10, borderRadius: 'full' });
