import type { ReactElement } from 'react';
import { styled, Theme, YStack, type YStackProps } from 'tamagui';

export const Card = styled(YStack, {
  padding: 'lg',
  gap: 'md',
  borderRadius: 'lg',
  borderWidth: 1,
  borderColor: 'divider',
  backgroundColor: 'surface',
});

/** The one navy card of a screen. Inside it `text` is white, and `accent` and `primary` are lime. */
export function SummaryCard(props: YStackProps): ReactElement {
  return (
    <Theme name="summary">
      <YStack padding="gutter" gap="md" borderRadius="lg" backgroundColor="surface" {...props} />
    </Theme>
  );
}
