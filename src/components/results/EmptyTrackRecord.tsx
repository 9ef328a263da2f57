import type { ReactElement } from 'react';

import { goBack } from '../../actions/navigation';
import type { TrackRecord } from '../../lib/results/trackRecord';
import { formatCount } from '../../lib/units/decimal';
import { EmptyState } from '../ui/EmptyState';

export function EmptyTrackRecord({ trackRecord }: { trackRecord: TrackRecord }): ReactElement {
  const { didNotFinishCount, unscoredCount } = trackRecord;
  const sentences = [
    'Finish a race that has a prediction, and see how often you land inside your range.',
    didNotFinishCount > 0 && `Not finished: ${formatCount(didNotFinishCount, 'race')}.`,
    unscoredCount > 0 && `Without a prediction: ${formatCount(unscoredCount, 'race')}.`,
  ];
  return (
    <EmptyState
      icon="crosshair"
      title="No hit rate yet"
      message={sentences.filter(Boolean).join(' ')}
      action={{ label: 'Back to your races', onPress: goBack }}
    />
  );
}
