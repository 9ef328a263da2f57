import { type ReactElement, useState } from 'react';
import { XStack } from 'tamagui';

import { shouldPromptForResult, type TrackedRaceView } from '../../lib/tracking/trackedRaceView';
import { space } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { ResultPrompt } from './ResultPrompt';
import { ResultSheet } from './ResultSheet';
import { ResultSummary } from './ResultSummary';

/** The result of a race or, from race day on, the prompt to log it. Renders nothing before that. */
export function ResultCard({ view }: { view: TrackedRaceView }): ReactElement {
  const { race, result } = view;
  const [editedView, setEditedView] = useState<TrackedRaceView>();
  return (
    <>
      {result && (
        <Card paddingTop="xs" gap={0}>
          <XStack alignItems="center" justifyContent="space-between" marginRight={-space.md}>
            <Text variant="overline" color="accent" role="heading" aria-level={2}>
              Your result
            </Text>
            <IconButton icon="edit-2" color="accent" label="Edit result" onPress={() => setEditedView(view)} />
          </XStack>
          <ResultSummary race={race} result={result} />
        </Card>
      )}
      {shouldPromptForResult(view) && <ResultPrompt view={view} title="How did it go?" onLogResult={setEditedView} />}
      <ResultSheet view={editedView} onClose={() => setEditedView(undefined)} />
    </>
  );
}
