import type { ReactElement, ReactNode } from 'react';
import { YStack } from 'tamagui';

import type { Alert, AlertMatch, AlertUsage } from '../../api/schema.generated';
import { useAlerts } from '../../hooks/alerts/useAlerts';
import type { Refresh } from '../../hooks/core/useRefresh';
import { useToday } from '../../hooks/core/useToday';
import { getResetDate } from '../../lib/alerts/getResetDate';
import { formatShortDate } from '../../lib/dates/formatDate';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { RefreshNotice } from '../ui/RefreshNotice';
import { SectionHeader } from '../ui/SectionHeader';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { AlertRow } from './AlertRow';
import { AlertUsageCard } from './AlertUsageCard';
import { MatchRow } from './MatchRow';
import { PushNotice } from './PushNotice';
import { RecyclingList } from '../ui/RecyclingList';

const PAUSED_CAPTION =
  'These came after your free alerts ran out. We send them next month, soonest race first, or now with Season.';

export type AlertSegment = 'matches' | 'alerts';

type Row = { id: string } & (
  | { type: 'alert'; alert: Alert }
  | { type: 'match'; match: AlertMatch }
  | { type: 'section'; title: string; caption?: string }
);

function buildSection(matches: AlertMatch[], title: string, caption?: string): Row[] {
  const matchRows = matches.map((match): Row => ({ type: 'match', id: match.id, match }));
  return matches.length === 0 ? [] : [{ type: 'section', id: title, title, caption }, ...matchRows];
}

function SectionTitle({ title, caption }: { title: string; caption?: string }): ReactElement {
  return (
    <YStack>
      <SectionHeader title={title} />
      {caption !== undefined && (
        <Text
          variant="caption"
          color="text-secondary"
          paddingHorizontal="gutter"
          paddingBottom="md"
          marginTop={-space.sm}
        >
          {caption}
        </Text>
      )}
    </YStack>
  );
}

interface AlertListProps {
  /** Scrolls with the list. */
  header: ReactNode;
  usage: AlertUsage;
  refresh: Refresh;
  /** Until the athlete chooses, the list shows matches if there are any. */
  chosenSegment: AlertSegment | undefined;
  onChooseSegment: (segment: AlertSegment) => void;
  onCreate: () => void;
  onEdit: (alert: Alert) => void;
}

export function AlertList(props: AlertListProps): ReactElement {
  const { header, usage, refresh, chosenSegment, onChooseSegment, onCreate, onEdit } = props;
  const { alerts, sentMatches, pausedMatches } = useAlerts();
  const today = useToday();
  const matchCount = sentMatches.length + pausedMatches.length;
  const segment = chosenSegment ?? (matchCount > 0 ? 'matches' : 'alerts');

  const resetDate = formatShortDate(getResetDate(today), today);
  const rows =
    segment === 'alerts'
      ? alerts.map((alert): Row => ({ type: 'alert', id: alert.id, alert }))
      : [
          ...buildSection(pausedMatches, `Paused until ${resetDate}`, PAUSED_CAPTION),
          ...buildSection(sentMatches, 'Sent to you'),
        ];

  function renderRow({ item: row }: { item: Row }): ReactElement {
    if (row.type === 'section') return <SectionTitle title={row.title} caption={row.caption} />;
    if (row.type === 'match') return <MatchRow match={row.match} />;
    // The key keeps a recycled row from showing the pending switch of another alert.
    return <AlertRow key={row.id} alert={row.alert} onEdit={() => onEdit(row.alert)} />;
  }

  return (
    <RecyclingList
      data={rows}
      keyExtractor={(row) => row.id}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      contentContainerStyle={{ paddingBottom: space.xl }}
      {...refresh.pullToRefresh}
      ListHeaderComponent={
        <>
          {header}
          <YStack paddingHorizontal="gutter" paddingTop="lg" paddingBottom={segment === 'alerts' ? 'lg' : 0} gap="md">
            <RefreshNotice refresh={refresh} offlineMessage="New matches will appear when you’re back online." />
            <AlertUsageCard usage={usage} />
            <PushNotice />
            <SegmentedControl<AlertSegment>
              label="Show"
              options={[
                { value: 'matches', label: `Matches (${matchCount})` },
                { value: 'alerts', label: `Your alerts (${alerts.length})` },
              ]}
              value={segment}
              onChange={onChooseSegment}
            />
          </YStack>
        </>
      }
      ListEmptyComponent={
        segment === 'matches' ? (
          <EmptyState
            icon="inbox"
            title="No matches yet"
            message="When a new race matches an alert, it appears here with its fit score."
          />
        ) : null
      }
      ListFooterComponent={
        segment === 'alerts' ? (
          <YStack paddingHorizontal="gutter" paddingTop="md">
            <Button label="Add an alert" icon="plus" variant="soft" onPress={onCreate} />
          </YStack>
        ) : null
      }
    />
  );
}
