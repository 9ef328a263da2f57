import type { ReactElement } from 'react';

import { useToday } from '../../../hooks/core/useToday';
import { countDaysSince } from '../../../lib/dates/calendarDate';
import { formatLastUpdated } from '../../../lib/dates/formatDate';
import { MAX_FRESH_AGE_DAYS } from '../../../lib/prediction/modelParameters';
import type { FitnessNumber } from '../../../lib/records';
import { Badge } from '../../ui/Badge';

export function UpdatedBadge({ entry }: { entry: FitnessNumber | undefined }): ReactElement | null {
  const today = useToday();
  if (!entry) return null;

  const isFresh = countDaysSince(entry.enteredAt, today) <= MAX_FRESH_AGE_DAYS;
  return <Badge label={formatLastUpdated(entry.enteredAt, today)} tone={isFresh ? 'success' : 'warning'} />;
}
