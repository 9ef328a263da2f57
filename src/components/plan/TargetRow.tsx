import type { ReactElement } from 'react';

import { openTarget } from '../../actions/navigation';
import { useTier } from '../../hooks/billing/useTier';
import { getRaceTarget } from '../../lib/plan/raceTarget';
import { describeRangePosition } from '../../lib/results/describeResult';
import { isUpcoming, type TrackedRaceView } from '../../lib/tracking/trackedRaceView';
import { formatDuration } from '../../lib/units/duration';
import { Badge } from '../ui/Badge';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

/** Opens the race-day target of an upcoming race, or of a completed one that had a target. Renders nothing otherwise. */
export function TargetRow({ view }: { view: TrackedRaceView }): ReactElement | null {
  const isLocked = useTier() === 'free';
  const hasCompletedTarget = view.result !== undefined && view.trackedRace.targetSec !== undefined;
  if (!isUpcoming(view) && !hasCompletedTarget) return null;

  const target = isLocked ? undefined : getRaceTarget(view);
  return (
    <ListRow
      title="Race-day target"
      caption={target?.range ? describeRangePosition(target.targetSec, target.range) : 'A time and splits to race to'}
      value={target && formatDuration(target.targetSec)}
      leading={<IconTile icon="crosshair" />}
      trailing={isLocked && <Badge label="Season" icon="lock" />}
      actionIcon="chevron-right"
      onPress={() => openTarget(view.race.id)}
    />
  );
}
