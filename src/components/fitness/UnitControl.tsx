import type { ReactElement } from 'react';

import type { UnitSystem } from '../../api/schema.generated';
import { SegmentedControl } from '../ui/SegmentedControl';

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Kilometres' },
  { value: 'imperial', label: 'Miles' },
] as const;

export function UnitControl(props: { value: UnitSystem; onChange: (unitSystem: UnitSystem) => void }): ReactElement {
  return <SegmentedControl label="Units" options={UNIT_OPTIONS} {...props} />;
}
