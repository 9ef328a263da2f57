import type { ReactElement } from 'react';

import type { Action } from '../../actions/feedback';
import { type EmptySearchRemedy, type RaceSearch, useEmptySearchRemedy } from '../../hooks/search/useRaceSearch';
import { removeFilter } from '../../lib/search/activeFilters';
import { changeSearchSport, type SearchFilters } from '../../lib/search/searchFilters';
import { RaceRowsSkeleton } from '../race/RaceRowsSkeleton';
import { EmptyState } from '../ui/EmptyState';

interface SearchPlaceholderProps {
  search: RaceSearch;
  filters: SearchFilters;
  onChangeFilters: (filters: SearchFilters) => void;
  onCreateAlert: () => void;
}

/** Stands in the list while it has no rows. */
export function SearchPlaceholder({ search, ...props }: SearchPlaceholderProps): ReactElement {
  const retryAction = { label: 'Try again', onPress: search.retry };
  switch (search.status) {
    case 'loading':
    case 'updating':
      return <RaceRowsSkeleton label="Searching" />;
    case 'offline':
      return (
        <EmptyState
          icon="wifi-off"
          tone="warning"
          title="Search needs a connection"
          message="Your numbers and tracked races still work without one."
          action={retryAction}
        />
      );
    case 'failed':
      return (
        <EmptyState
          icon="alert-triangle"
          tone="danger"
          title="Search isn’t working"
          message="Something went wrong on our side. Try again in a moment."
          action={retryAction}
        />
      );
    case 'ready':
      return <NoMatches {...props} />;
  }
}

function NoMatches({ filters, onChangeFilters, onCreateAlert }: Omit<SearchPlaceholderProps, 'search'>): ReactElement {
  const remedy = useEmptySearchRemedy(filters);
  const alertAction = { label: 'Alert me to new races', onPress: onCreateAlert };

  function buildRemedyAction(found: EmptySearchRemedy): Action {
    if (found.kind === 'otherSport') {
      return {
        label: `Search ${found.sport}s instead`,
        onPress: () => onChangeFilters(changeSearchSport(filters, found.sport)),
      };
    }
    const { name, label } = found.filter;
    return {
      label: name === 'travelLimit' ? 'Search everywhere' : `Search without ${label}`,
      onPress: () => onChangeFilters(removeFilter(filters, name)),
    };
  }

  return (
    <EmptyState
      icon="search"
      title="No races match"
      message="Widen the search, or we can tell you when a new race turns up."
      action={remedy ? buildRemedyAction(remedy) : alertAction}
      secondaryAction={remedy && alertAction}
    />
  );
}
