import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { AlertUsage } from '../../api/schema.generated';
import { useAlerts } from '../../hooks/alerts/useAlerts';
import { Badge } from '../ui/Badge';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

const TITLE = 'Race alerts';

function describeUsage(usage: AlertUsage | undefined): string {
  if (usage === undefined) return 'Hear about new races that suit you';
  const { sentCount, monthlyLimit } = usage;
  if (monthlyLimit === undefined) return `${sentCount} this month · no limit`;
  return `${Math.min(sentCount, monthlyLimit)} of ${monthlyLimit} used this month`;
}

export function AlertUsageRow(): ReactElement {
  const { usage, pausedMatches } = useAlerts();
  const caption = describeUsage(usage);
  const pausedLabel = pausedMatches.length > 0 ? `${pausedMatches.length} paused` : undefined;
  return (
    <ListRow
      title={TITLE}
      caption={caption}
      leading={<IconTile icon="bell" />}
      trailing={pausedLabel && <Badge label={pausedLabel} tone="warning" />}
      actionIcon="chevron-right"
      accessibilityLabel={[TITLE, caption, pausedLabel].filter(Boolean).join(', ')}
      onPress={() => router.navigate('/alerts')}
    />
  );
}
