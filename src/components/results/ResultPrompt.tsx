import type { ReactElement } from 'react';
import { XStack } from 'tamagui';

import { useToday } from '../../hooks/core/useToday';
import { countDaysBetween } from '../../lib/dates/calendarDate';
import { formatDaysAgo } from '../../lib/dates/formatDate';
import type { TrackedRaceView } from '../../lib/tracking/trackedRaceView';
import { formatDurationRange } from '../../lib/units/duration';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { joinUnbroken } from '../ui/joinUnbroken';
import { RowText } from '../ui/RowText';

interface ResultPromptProps {
  view: TrackedRaceView;
  title: string;
  onLogResult: (view: TrackedRaceView) => void;
}

export function ResultPrompt({ view, title, onLogResult }: ResultPromptProps): ReactElement {
  const { race, prediction } = view;
  const dayCount = countDaysBetween(race.date, useToday());
  const timing = dayCount === 0 ? 'It’s race day' : `Race day was ${formatDaysAgo(dayCount)}`;
  return (
    <Card>
      <XStack gap="md">
        <IconTile icon="flag" tone="success" />
        <RowText
          title={title}
          caption={
            prediction
              ? `${timing}. We predicted ${joinUnbroken([formatDurationRange(prediction)], '')}.`
              : `${timing}.`
          }
        />
      </XStack>
      <LogResultButton view={view} onLogResult={onLogResult} />
    </Card>
  );
}

export function LogResultButton({ view, onLogResult }: Omit<ResultPromptProps, 'title'>): ReactElement {
  return (
    <Button
      label="Log result"
      accessibilityLabel={`Log result for ${view.race.name}`}
      variant="soft"
      onPress={() => onLogResult(view)}
    />
  );
}
