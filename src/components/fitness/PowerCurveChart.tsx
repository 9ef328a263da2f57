import type { ReactElement } from 'react';

import { listPowerPoints, POWER_DURATIONS, type PowerByKind } from '../../lib/fitness/powerCurve';
import { formatDecimal } from '../../lib/units/decimal';
import { formatPower } from '../../lib/units/quantity';
import { LineChart } from '../ui/LineChart';

export function PowerCurveChart({ powerByKind, height }: { powerByKind: PowerByKind; height?: number }): ReactElement {
  const points = listPowerPoints(powerByKind);
  const maxPowerW = Math.max(1, ...points.map(({ powerW }) => powerW));
  const spokenPoints = points.map(({ label, powerW }) => `${label} ${formatPower(powerW)}`).join(', ');
  return (
    <LineChart
      points={points.map(({ kind, powerW }) => ({
        x: POWER_DURATIONS.findIndex((duration) => duration.kind === kind),
        y: powerW,
        label: formatDecimal(powerW),
      }))}
      xDomain={[0, POWER_DURATIONS.length - 1]}
      yDomain={[0, maxPowerW * 1.05]}
      xTicks={POWER_DURATIONS.map(({ label }, index) => ({ value: index, label }))}
      yTicks={[0, maxPowerW].map((value) => ({ value }))}
      maxSolidGap={1}
      height={height}
      summary={`Power curve: ${spokenPoints || 'no values yet'}`}
    />
  );
}
