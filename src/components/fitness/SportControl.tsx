import type { ReactElement } from 'react';

import type { Sport } from '../../api/schema.generated';
import { SPORT_LABELS, SPORTS } from '../../lib/fitness/numberLabels';
import { SegmentedControl } from '../ui/SegmentedControl';

const SPORT_OPTIONS = SPORTS.map((value) => ({ value, label: SPORT_LABELS[value] }));

export function SportControl(props: { value: Sport; onChange: (sport: Sport) => void }): ReactElement {
  return <SegmentedControl label="Sport" options={SPORT_OPTIONS} {...props} />;
}
