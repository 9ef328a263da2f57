import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import type { Action } from '../../actions/feedback';
import type { Tone } from '../../theme/palettes';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: Action;
  secondaryAction?: Action;
}

/** The empty, error or offline state of a screen or section. */
export function EmptyState({ icon, tone, title, message, action, secondaryAction }: EmptyStateProps): ReactElement {
  return (
    <YStack flexGrow={1} alignItems="center" justifyContent="center" padding="xxl" gap="lg">
      <IconTile icon={icon} tone={tone} size={64} />
      <YStack gap="xs" maxWidth={300}>
        <Text variant="subtitle" role="heading" aria-level={2} textAlign="center">
          {title}
        </Text>
        <Text color="text-secondary" textAlign="center">
          {message}
        </Text>
      </YStack>
      {action && (
        <YStack minWidth={180} maxWidth="100%" gap="xs">
          <Button {...action} />
          {secondaryAction && <Button variant="ghost" {...secondaryAction} />}
        </YStack>
      )}
    </YStack>
  );
}
