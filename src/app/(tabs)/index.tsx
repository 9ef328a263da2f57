import { type ReactElement, useState } from 'react';
import { YStack } from 'tamagui';

import { ActiveRacePrompt } from '../../components/billing/ActiveRacePrompt';
import { FreshnessPrompt } from '../../components/fitness/FreshnessPrompt';
import { MissingNumbersCard } from '../../components/fitness/MissingNumbersCard';
import { FeaturedRaceCard } from '../../components/home/FeaturedRaceCard';
import { FindRaceCard } from '../../components/home/FindRaceCard';
import { RacePrompts } from '../../components/home/RacePrompts';
import { ReadinessTargets } from '../../components/home/ReadinessTargets';
import { SuggestedRaces } from '../../components/home/SuggestedRaces';
import { TrackedRaceSection } from '../../components/home/TrackedRaceSection';
import { PlanSummaryRow } from '../../components/plan/PlanSummaryRow';
import { ResultSheet } from '../../components/results/ResultSheet';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useToday } from '../../hooks/core/useToday';
import { useHomeSummary } from '../../hooks/tracking/useHomeSummary';
import { formatLongDate } from '../../lib/dates/formatDate';
import { isUpcoming, type TrackedRaceView } from '../../lib/tracking/trackedRaceView';

export default function HomeRoute(): ReactElement {
  const today = useToday();
  const { title, activeViews, featuredView, isFirstRace, sport } = useHomeSummary();
  const [resultView, setResultView] = useState<TrackedRaceView>();
  const isInTraining = featuredView && !featuredView.canLogResult && !featuredView.race.isCancelled;
  return (
    <Screen isTab>
      <ScreenHeader overline={formatLongDate(today)} title={title} />
      <YStack paddingHorizontal="gutter" paddingVertical="lg" gap="lg">
        <ActiveRacePrompt />
        {featuredView ? (
          <FeaturedRaceCard view={featuredView} onLogResult={setResultView} />
        ) : (
          <FindRaceCard isFirstRace={isFirstRace} />
        )}
        <RacePrompts activeViews={activeViews} featuredView={featuredView} onLogResult={setResultView} />
        <MissingNumbersCard sport={sport} />
        <FreshnessPrompt sport={sport} />
      </YStack>
      {isInTraining && featuredView.fitness && (
        <ReadinessTargets race={featuredView.race} fitness={featuredView.fitness} />
      )}
      {activeViews.length > 0 && <TrackedRaceSection views={activeViews} />}
      {activeViews.length === 0 && !isFirstRace && <PlanSummaryRow />}
      {!activeViews.some(isUpcoming) && <SuggestedRaces />}
      <ResultSheet view={resultView} onClose={() => setResultView(undefined)} />
    </Screen>
  );
}
