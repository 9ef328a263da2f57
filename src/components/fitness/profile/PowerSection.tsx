import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import {
  formatWattsPerKg,
  getPowerByKind,
  getPredictingPowerKind,
  listPowerPoints,
  POWER_DURATIONS,
  type PowerKind,
} from '../../../lib/fitness/powerCurve';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { MassRow } from '../MassRow';
import { PowerCurveChart } from '../PowerCurveChart';
import { PowerCurveWarning } from '../PowerCurveWarning';
import { NumberRow, type SectionProps } from './NumberRow';
import { UpdatedBadge } from './UpdatedBadge';

export function PowerSection(props: SectionProps): ReactElement {
  const { profile, onEdit } = props;
  const { massKg } = profile;
  const powerByKind = getPowerByKind(profile);
  const pointCount = listPowerPoints(powerByKind).length;
  const predictingKind = getPredictingPowerKind(powerByKind);

  function renderRow(kind: PowerKind): ReactElement {
    const powerW = powerByKind[kind];
    const ratio = powerW && massKg ? `${formatWattsPerKg(powerW, massKg)} W/kg` : undefined;
    const note = kind === predictingKind ? 'Drives your predictions' : undefined;
    return <NumberRow key={kind} {...props} kind={kind} note={note} valueNote={ratio} />;
  }

  return (
    <>
      <SectionHeader title="Power curve">
        <UpdatedBadge entry={predictingKind && profile.entryByKind[predictingKind]} />
      </SectionHeader>
      {pointCount > 1 && (
        <YStack paddingHorizontal="gutter" paddingBottom="md" gap="md">
          <PowerCurveChart powerByKind={powerByKind} height={148} />
          <PowerCurveWarning powerByKind={powerByKind} />
        </YStack>
      )}
      {pointCount === 1 && (
        <Text color="text-secondary" paddingHorizontal="gutter" paddingBottom="md">
          Add a second duration to see your curve.
        </Text>
      )}
      {POWER_DURATIONS.map(({ kind }) => renderRow(kind)).reverse()}
      <MassRow onEdit={() => onEdit({ kind: 'mass', sport: 'ride' })} />
    </>
  );
}
