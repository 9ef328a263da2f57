import type { ReactElement } from 'react';

import { isWithinDoubleTap } from '../../store/core/doubleTap';
import type { ColorRole } from '../../theme/palettes';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { RowText } from '../ui/RowText';
import { Touchable } from '../ui/Touchable';

const OUTCOME_ICONS = {
  confirmed: { name: 'check-circle', color: 'success' },
  declined: { name: 'slash', color: 'text-secondary' },
  outdated: { name: 'clock', color: 'text-secondary' },
} satisfies Record<string, { name: IconName; color: ColorRole }>;

interface SettledCardProps {
  outcome: keyof typeof OUTCOME_ICONS;
  title: string;
  status: string;
  /** Opens what the card is about. `settledAt` is the ISO timestamp of the card's last change. */
  link?: { open: () => void; settledAt: string };
}

/** The record of a card that can no longer be confirmed. */
export function SettledCard({ outcome, title, status, link }: SettledCardProps): ReactElement {
  const isConfirmed = outcome === 'confirmed';
  const card = (
    <Card
      flexDirection="row"
      alignItems="center"
      paddingVertical="md"
      backgroundColor={isConfirmed ? 'surface' : 'background'}
    >
      <Icon {...OUTCOME_ICONS[outcome]} />
      <RowText title={title} titleColor={isConfirmed ? 'text' : 'text-secondary'} caption={status} />
      {link && <Icon name="chevron-right" color="text-secondary" size={18} />}
    </Card>
  );
  if (!link) return card;

  // The card replaces Confirm under the finger, so the second tap of a double tap lands on it.
  return (
    <Touchable aria-label={`${title}, ${status}`} onPress={() => !isWithinDoubleTap(link.settledAt) && link.open()}>
      {card}
    </Touchable>
  );
}
