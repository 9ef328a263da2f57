import { type ReactElement, useState } from 'react';

import type { Race } from '../../api/schema.generated';
import { useSearchContext } from '../../hooks/search/useSearchFilters';
import { type AlertDraft, buildRaceAlertDraft } from '../../lib/alerts/alertDraft';
import { AlertSheet } from '../alerts/AlertSheet';
import { IconButton } from '../ui/IconButton';

export function SimilarRaceAlertButton({ race }: { race: Race }): ReactElement {
  const { home, unitSystem } = useSearchContext();
  const [draft, setDraft] = useState<AlertDraft>();
  return (
    <>
      <IconButton
        icon="bell"
        label="Set alert for similar races"
        onPress={() => setDraft(buildRaceAlertDraft(race, home, unitSystem))}
      />
      <AlertSheet draft={draft} onClose={() => setDraft(undefined)} />
    </>
  );
}
