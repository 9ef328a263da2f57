import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import { openLink } from '../../actions/openLink';
import type { RaceDetail, SurfaceKind } from '../../api/schema.generated';
import { useAthlete } from '../../hooks/account/useAthlete';
import { calculateDistanceKm, getHomePoint } from '../../lib/search/coordinates';
import { formatRaceLocation } from '../../lib/search/raceLocation';
import { formatSurfaceMix, listSurfaceShares, SURFACE_LABELS } from '../../lib/search/surface';
import { formatWholeDistance } from '../../lib/units/quantity';
import { useServices } from '../../services/ServicesContext';
import type { ColorRole } from '../../theme/palettes';
import { usePalette } from '../../theme/usePalette';
import { Divider } from '../ui/Divider';
import { LegendDot } from '../ui/LegendDot';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { ShareBar } from '../ui/ShareBar';
import { Text } from '../ui/Text';

const MAP_HEIGHT = 180;
const SURFACE_COLORS: Record<SurfaceKind, ColorRole> = { road: 'primary', gravel: 'warning', trail: 'success' };

export function CourseSection({ race }: { race: RaceDetail }): ReactElement {
  const { CourseMap } = useServices();
  const athlete = useAthlete();
  const palette = usePalette();
  const { lat, lon } = race;
  const shares = listSurfaceShares(race.surface);
  const home = getHomePoint(athlete);
  const travel = home && `${formatWholeDistance(calculateDistanceKm(home, race), athlete.unitSystem)} from home`;
  const location = formatRaceLocation(race) ?? `${lat.toFixed(2)}, ${lon.toFixed(2)}`;

  return (
    <>
      <Divider between="sections" />
      <SectionHeader title="The course" />
      <YStack paddingHorizontal="gutter" paddingBottom="lg" gap="md">
        <ShareBar
          shares={shares.map(({ kind, percent }) => ({ weight: percent, color: SURFACE_COLORS[kind] }))}
          summary={`Surface: ${formatSurfaceMix(race.surface)}`}
        />
        <XStack columnGap="lg" flexWrap="wrap">
          {shares.map(({ kind, percent }) => (
            <XStack key={kind} alignItems="center" gap="xs">
              <LegendDot backgroundColor={SURFACE_COLORS[kind]} />
              <Text variant="caption">{`${SURFACE_LABELS[kind]} ${percent}%`}</Text>
            </XStack>
          ))}
        </XStack>
        {CourseMap && (
          <YStack borderRadius="lg" overflow="hidden">
            <CourseMap
              raceName={race.name}
              start={{ lat, lon }}
              coursePath={race.coursePath}
              color={palette.accent}
              height={MAP_HEIGHT}
            />
          </YStack>
        )}
        {race.isEstimated && (
          <Text variant="caption" color="text-secondary">
            Course figures are approximate, and the date is expected from earlier years. Check both with the organiser.
          </Text>
        )}
      </YStack>
      <ListRow
        title={location}
        caption={[travel, 'Open in maps'].filter(Boolean).join(' · ')}
        actionIcon="map-pin"
        onPress={() => openLink(`https://www.google.com/maps/search/?api=1&query=${lat},${lon}`)}
      />
    </>
  );
}
