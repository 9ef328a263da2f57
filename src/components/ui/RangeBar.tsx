import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import type { ColorRole } from '../../theme/palettes';

const MARGIN_FRACTION = 0.12;

interface RangeBarProps {
  lowSec: number;
  midSec: number;
  highSec: number;
  /** Extends the bar with a paler tail. */
  conservativeSec?: number;
  /** A finish or target time, drawn as a dot. */
  marker?: { seconds: number; color: ColorRole };
  /** Says in words what the bar shows, for screen readers. */
  summary: string;
}

/** A predicted range on a time axis, faster to the left. */
export function RangeBar({ lowSec, midSec, highSec, conservativeSec, marker, summary }: RangeBarProps): ReactElement {
  const firstSec = Math.min(lowSec, marker?.seconds ?? lowSec);
  const lastSec = Math.max(conservativeSec ?? highSec, marker?.seconds ?? highSec);
  const spanSec = Math.max(1, lastSec - firstSec);
  const getPercent = (seconds: number): number =>
    100 * (MARGIN_FRACTION + ((seconds - firstSec) / spanSec) * (1 - 2 * MARGIN_FRACTION));
  const getPosition = (seconds: number) => ({ position: 'absolute', left: `${getPercent(seconds)}%` }) as const;
  const getSpan = (startSec: number, endSec: number) =>
    ({ ...getPosition(startSec), width: `${getPercent(endSec) - getPercent(startSec)}%` }) as const;

  return (
    <YStack accessible role="img" aria-label={summary} height={24} justifyContent="center">
      <YStack height={8} borderRadius="full" backgroundColor="divider" />
      {conservativeSec !== undefined && (
        <>
          <YStack {...getSpan(midSec, conservativeSec)} height={8} backgroundColor="accent" opacity={0.4} />
          <YStack
            {...getPosition(conservativeSec)}
            width={2}
            height={18}
            borderRadius="full"
            backgroundColor="accent"
          />
        </>
      )}
      <YStack {...getSpan(lowSec, highSec)} height={14} borderRadius="full" backgroundColor="accent" />
      <YStack
        {...getPosition(midSec)}
        marginLeft={-1.5}
        width={3}
        height={24}
        borderRadius="full"
        backgroundColor="text"
      />
      {marker && (
        <YStack
          {...getPosition(marker.seconds)}
          marginLeft={-10}
          width={20}
          height={20}
          borderRadius="full"
          borderWidth={3}
          borderColor="background"
          backgroundColor={marker.color}
        />
      )}
    </YStack>
  );
}
