import type { ReactElement } from 'react';

import { getPowerCurveWarning, type PowerByKind } from '../../lib/fitness/powerCurve';
import { Banner } from '../ui/Banner';

export function PowerCurveWarning({ powerByKind }: { powerByKind: PowerByKind }): ReactElement | null {
  const warning = getPowerCurveWarning(powerByKind);
  return warning === undefined ? null : <Banner icon="alert-triangle" tone="warning" message={warning} />;
}
