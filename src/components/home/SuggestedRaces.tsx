import type { ReactElement } from 'react';

import { useAthlete } from '../../hooks/account/useAthlete';
import { useSuggestedRaces } from '../../hooks/search/useSuggestedRaces';
import { RaceRow } from '../race/RaceRow';
import { RaceRowsSkeleton } from '../race/RaceRowsSkeleton';
import { Divider } from '../ui/Divider';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

const STEPS: { icon: IconName; title: string; caption: string }[] = [
  { icon: 'search', title: 'Find a race that fits', caption: 'Sorted by your fitness, not just the date' },
  { icon: 'target', title: 'Make it your goal', caption: 'Watch your readiness rise as you train' },
  { icon: 'flag', title: 'Race it and log the result', caption: 'See where you land in your range' },
];

/** A few races to start from or, when none can be fetched, how the app works. */
export function SuggestedRaces(): ReactElement {
  const { sport, homeCity } = useAthlete();
  const { rows, isLoading } = useSuggestedRaces(sport);
  if (isLoading) return <RaceRowsSkeleton label="Finding races for you" />;

  if (rows.length === 0) {
    return (
      <>
        <SectionHeader title="How it works" />
        {STEPS.map(({ icon, ...step }) => (
          <ListRow key={icon} leading={<IconTile icon={icon} />} {...step} />
        ))}
      </>
    );
  }

  const title = rows.some((row) => row.prediction) ? 'Best fit for you' : 'Coming up';
  return (
    <>
      <SectionHeader title={homeCity ? `${title} near ${homeCity}` : title} />
      {rows.map((row) => (
        <RaceRow key={row.race.id} {...row} />
      ))}
      <Divider />
    </>
  );
}
