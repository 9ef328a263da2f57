import { type ReactElement, type ReactNode, useState } from 'react';
import { YStack } from 'tamagui';

import { saveHome } from '../../actions/saveHome';
import { useAthlete } from '../../hooks/account/useAthlete';
import { updateAthlete } from '../../store/athleteStore';
import { MassRow } from '../fitness/MassRow';
import { NumberSheet } from '../fitness/NumberSheet';
import { SportControl } from '../fitness/SportControl';
import { UnitControl } from '../fitness/UnitControl';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { FieldMessage } from '../ui/TextField';
import { HomeSheet } from './HomeSheet';

const UNIT_HINTS = {
  metric: 'Climbing in metres, mass in kilograms.',
  imperial: 'Climbing in feet, mass in pounds.',
};

export function AthleteSettings(): ReactElement {
  const athlete = useAthlete();
  const { sport, unitSystem, homeCity } = athlete;
  const [openSheet, setOpenSheet] = useState<'mass' | 'home'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <>
      <YStack padding="gutter" gap="gutter">
        <Setting label="Main sport" hint="Search starts with it. Numbers for both are kept.">
          <SportControl value={sport} onChange={(value) => updateAthlete({ sport: value })} />
        </Setting>
        <Setting label="Units" hint={UNIT_HINTS[unitSystem]}>
          <UnitControl value={unitSystem} onChange={(value) => updateAthlete({ unitSystem: value })} />
        </Setting>
      </YStack>
      <MassRow onEdit={() => setOpenSheet('mass')} />
      <ListRow
        title="Home"
        caption={homeCity ?? 'Add it to see how far away races are'}
        actionIcon={homeCity === undefined ? 'plus-circle' : 'edit-2'}
        onPress={() => setOpenSheet('home')}
      />
      <NumberSheet target={openSheet === 'mass' ? { kind: 'mass', sport } : undefined} onClose={closeSheet} />
      <HomeSheet isOpen={openSheet === 'home'} value={athlete} onChange={saveHome} onClose={closeSheet} />
    </>
  );
}

function Setting({ label, hint, children }: { label: string; hint: string; children: ReactNode }): ReactElement {
  return (
    <YStack gap="sm">
      <Text variant="bodyStrong" aria-hidden>
        {label}
      </Text>
      {children}
      <FieldMessage hint={hint} />
    </YStack>
  );
}
