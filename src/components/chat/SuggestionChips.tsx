import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import type { Sport } from '../../api/schema.generated';
import { useAthlete } from '../../hooks/account/useAthlete';
import { useActiveRaces } from '../../hooks/tracking/useTrackedRaces';
import { space } from '../../theme/tokens';
import { Chip } from '../ui/Chip';

interface Suggestion {
  label: string;
  /** The start of a message, which the athlete completes. */
  prefix: string;
}

const RACE_SUGGESTIONS: Suggestion[] = [
  { label: 'Add a race', prefix: 'Add ' },
  { label: 'I registered for…', prefix: 'I registered for ' },
];
const NUMBER_SUGGESTIONS: Record<Sport, Suggestion> = {
  run: { label: 'Update my pace', prefix: 'My threshold pace is ' },
  ride: { label: 'Update my FTP', prefix: 'My FTP is ' },
};
const DROP_SUGGESTION: Suggestion = { label: 'Drop a race', prefix: 'Drop ' };

export function SuggestionChips({ onSelect }: { onSelect: (prefix: string) => void }): ReactElement {
  const { sport } = useAthlete();
  const hasActiveRaces = useActiveRaces().length > 0;
  const suggestions = [...RACE_SUGGESTIONS, NUMBER_SUGGESTIONS[sport], ...(hasActiveRaces ? [DROP_SUGGESTION] : [])];
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0 }}
      contentContainerStyle={{ paddingHorizontal: space.gutter, gap: space.sm }}
    >
      {suggestions.map(({ label, prefix }) => (
        <Chip key={label} label={label} onPress={() => onSelect(prefix)} />
      ))}
    </ScrollView>
  );
}
