import { type ReactElement, useState } from 'react';

import { AlertList, type AlertSegment } from '../components/alerts/AlertList';
import { AlertSheet } from '../components/alerts/AlertSheet';
import { AlertsPlaceholder } from '../components/alerts/AlertsPlaceholder';
import { BackBar } from '../components/ui/BackBar';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { useAthlete } from '../hooks/account/useAthlete';
import { useAlerts } from '../hooks/alerts/useAlerts';
import { useRefresh } from '../hooks/core/useRefresh';
import { type AlertDraft, buildSearchAlertDraft } from '../lib/alerts/alertDraft';
import { getHomePoint } from '../lib/search/coordinates';
import { refreshAlerts } from '../sync/alerts';

export default function AlertsRoute(): ReactElement {
  const athlete = useAthlete();
  const { alerts, sentMatches, pausedMatches, usage } = useAlerts();
  const refresh = useRefresh(['alerts'], refreshAlerts);
  const [draft, setDraft] = useState<AlertDraft>();
  const [segment, setSegment] = useState<AlertSegment>();

  const hasList = usage !== undefined && alerts.length + sentMatches.length + pausedMatches.length > 0;
  const header = <ScreenHeader overline="New races for you" title="Alerts" isBelowBackBar />;
  const openNewAlert = (): void =>
    setDraft(buildSearchAlertDraft({ sport: athlete.sport, query: '' }, getHomePoint(athlete)));

  return (
    <>
      <Screen
        isScrollable={!hasList}
        header={<BackBar actions={<IconButton icon="plus" label="New alert" onPress={openNewAlert} />} />}
      >
        {hasList ? (
          <AlertList
            header={header}
            usage={usage}
            refresh={refresh}
            chosenSegment={segment}
            onChooseSegment={setSegment}
            onCreate={openNewAlert}
            onEdit={setDraft}
          />
        ) : (
          <>
            {header}
            <AlertsPlaceholder isLoaded={usage !== undefined} refresh={refresh} onCreate={openNewAlert} />
          </>
        )}
      </Screen>
      <AlertSheet draft={draft} onClose={() => setDraft(undefined)} onCreated={() => setSegment('alerts')} />
    </>
  );
}
