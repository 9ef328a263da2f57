import type { ReactElement } from 'react';

import { useAthlete } from '../../hooks/account/useAthlete';
import { useToday } from '../../hooks/core/useToday';
import { formatLastUpdated } from '../../lib/dates/formatDate';
import { getNumberLabel } from '../../lib/fitness/numberLabels';
import { formatMass } from '../../lib/units/quantity';
import { ListRow } from '../ui/ListRow';

export function MassRow({ onEdit }: { onEdit: () => void }): ReactElement {
  const { massKg, massUpdatedAt, unitSystem } = useAthlete();
  const today = useToday();
  return (
    <ListRow
      title={getNumberLabel('mass', 'ride')}
      caption={massUpdatedAt === undefined ? 'Ride predictions need it' : formatLastUpdated(massUpdatedAt, today)}
      value={massKg === undefined ? undefined : formatMass(massKg, unitSystem)}
      actionIcon={massKg === undefined ? 'plus-circle' : 'edit-2'}
      onPress={onEdit}
    />
  );
}
