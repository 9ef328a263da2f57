import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import { DisputeItem } from '../components/disputes/DisputeItem';
import { DisputesPlaceholder } from '../components/disputes/DisputesPlaceholder';
import { BackBar } from '../components/ui/BackBar';
import { RefreshNotice } from '../components/ui/RefreshNotice';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { useIsOnline } from '../hooks/core/useIsOnline';
import { useDisputeRefresh, useDisputes } from '../hooks/disputes/useDisputes';
import { RecyclingList } from '../components/ui/RecyclingList';

export default function DisputesRoute(): ReactElement {
  const disputes = useDisputes();
  const refresh = useDisputeRefresh();
  const isStale = !useIsOnline() || refresh.error !== null;

  const header = (
    <>
      <ScreenHeader overline="Questions and replies" title="Disputes" isBelowBackBar />
      {isStale && (
        <YStack paddingHorizontal="gutter" paddingTop="lg">
          <RefreshNotice refresh={refresh} offlineMessage="New replies will appear when you’re back online." />
        </YStack>
      )}
    </>
  );

  if (disputes.length === 0) {
    return (
      <Screen header={<BackBar />}>
        {header}
        <DisputesPlaceholder isLoading={refresh.isFetching} />
      </Screen>
    );
  }
  return (
    <Screen header={<BackBar />} isScrollable={false}>
      <RecyclingList
        data={disputes}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <DisputeItem dispute={item} />}
        ListHeaderComponent={header}
        tabIndex={0}
        {...refresh.pullToRefresh}
      />
    </Screen>
  );
}
