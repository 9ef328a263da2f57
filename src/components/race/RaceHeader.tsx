import type { ReactElement } from 'react';

import type { RaceDetail } from '../../api/schema.generated';
import { useUnitSystem } from '../../hooks/account/useAthlete';
import { useToday } from '../../hooks/core/useToday';
import { formatRaceDate } from '../../lib/dates/formatDate';
import { formatMinutesAndSeconds } from '../../lib/units/duration';
import { formatQuantityParts } from '../../lib/units/quantity';
import { ScreenHeader } from '../ui/ScreenHeader';
import { StatStrip } from '../ui/StatStrip';

export function RaceHeader({ race }: { race: RaceDetail }): ReactElement {
  const unitSystem = useUnitSystem();
  const today = useToday();
  // Hours and minutes divide like minutes and seconds: 210 gives "3:30".
  const cutoff =
    race.cutoffMin === undefined
      ? { value: '–', unit: 'unknown' }
      : { value: formatMinutesAndSeconds(race.cutoffMin), unit: 'h' };
  return (
    <>
      <ScreenHeader
        isBelowBackBar
        overline={[formatRaceDate(race, today), race.city].filter(Boolean).join(' · ')}
        title={race.name}
      />
      <StatStrip
        stats={[
          { label: 'Distance', ...formatQuantityParts(race.distanceKm, 'distance', unitSystem) },
          { label: 'Gain', ...formatQuantityParts(race.gainM, 'elevation', unitSystem) },
          { label: 'Cutoff', ...cutoff },
        ]}
      />
    </>
  );
}
