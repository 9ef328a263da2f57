import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import { useUnitSystem } from '../../../hooks/useAthlete';
import { getNumberLabel } from '../../../lib/fitness/numberLabels';
import {
  formatWattsPerKg,
  getPowerByKind,
  getPredictingPowerKind,
  listPowerPoints,
  POWER_DURATIONS,
  type PowerKind,
} from '../../../lib/fitness/powerCurve';
import { formatMass } from '../../../lib/units/quantity';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { PowerCurveChart } from '../PowerCurveChart';
import { PowerCurveWarning } from '../PowerCurveWarning';
import { NumberRow, type SectionProps } from './NumberRow';
import { UpdatedBadge } from './UpdatedBadge';

export function PowerSection(props: SectionProps): ReactElement {
  const { profile, onEdit } = props;
  const { massKg } = profile;
  const unitSystem = useUnitSystem();
  const powerByKind = getPowerByKind(profile);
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
      {listPowerPoints(powerByKind).length > 0 && (
        <YStack paddingHorizontal="gutter" paddingBottom="md" gap="md">
          <PowerCurveChart powerByKind={powerByKind} height={148} />
          <PowerCurveWarning powerByKind={powerByKind} />
        </YStack>
      )}
      {POWER_DURATIONS.map(({ kind }) => renderRow(kind)).reverse()}
      <ListRow
        title={getNumberLabel('mass', 'ride')}
        caption={massKg === undefined ? 'Not added yet' : 'For your power to weight'}
        value={massKg === undefined ? undefined : formatMass(massKg, unitSystem)}
        actionIcon={massKg === undefined ? 'plus-circle' : 'edit-2'}
        onPress={() => onEdit({ kind: 'mass', sport: 'ride' })}
      />
    </>
  );
}
