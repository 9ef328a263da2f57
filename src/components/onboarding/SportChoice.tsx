import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { XStack, YStack } from 'tamagui';

import type { Sport } from '../../api/schema.generated';
import { SPORT_LABELS, SPORTS } from '../../lib/fitness/numberLabels';
import { usePalette } from '../../theme/usePalette';
import { Card, SummaryCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const SPORT_CAPTIONS: Record<Sport, string> = { run: 'Road and trail', ride: 'Road and gravel' };

/** Feather has no runner or bicycle, so these are drawn on its 24-point grid. */
function SportFigure({ sport }: { sport: Sport }): ReactElement {
  const palette = usePalette();
  return (
    <Svg width={44} height={44} viewBox="0 0 24 24" aria-hidden>
      <G stroke={palette.accent} strokeWidth={1.5} strokeLinecap="round" strokeLinejoin="round" fill="none">
        {sport === 'run' ? (
          <>
            <Circle cx={15.6} cy={3.8} r={1.8} />
            <Path d="M6.5 10l3-2.8 4.2.6 2.3 3.4 3.5.3M13.7 7.8l-2.9 6 4.2 2.9-1.2 5M10.8 13.8l-2 3.9-5 .5" />
          </>
        ) : (
          <>
            <Circle cx={5} cy={17.5} r={4} />
            <Circle cx={19} cy={17.5} r={4} />
            <Circle cx={16.6} cy={4.4} r={1.8} />
            <Path d="M11.6 18l.9-4.5-4-3.2 5-3.3 2.2 3.6h2.8" />
          </>
        )}
      </G>
    </Svg>
  );
}

export function SportChoice({ value, onChange }: { value: Sport; onChange: (sport: Sport) => void }): ReactElement {
  return (
    <XStack role="radiogroup" aria-label="Sport" gap="md">
      {SPORTS.map((sport) => {
        const isSelected = sport === value;
        const Frame = isSelected ? SummaryCard : Card;
        return (
          <Touchable
            key={sport}
            role="radio"
            aria-label={SPORT_LABELS[sport]}
            aria-checked={isSelected}
            onPress={() => onChange(sport)}
            style={{ flex: 1 }}
          >
            <Frame flexGrow={1} padding="lg" gap="sm" borderWidth={1} borderColor="divider">
              <XStack justifyContent="space-between">
                <SportFigure sport={sport} />
                <Icon name={isSelected ? 'check-circle' : 'circle'} color={isSelected ? 'accent' : 'input-border'} />
              </XStack>
              <YStack>
                <Text variant="subtitle">{SPORT_LABELS[sport]}</Text>
                <Text variant="caption" color="text-secondary">
                  {SPORT_CAPTIONS[sport]}
                </Text>
              </YStack>
            </Frame>
          </Touchable>
        );
      })}
    </XStack>
  );
}
