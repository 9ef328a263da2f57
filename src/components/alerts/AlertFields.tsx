import type { ReactElement } from 'react';

import type { AlertFilter, Sport } from '../../api/schema.generated';
import type { AlertDraft } from '../../lib/alerts/alertDraft';
import { SportControl } from '../fitness/SportControl';
import { DistanceBandField, SurfaceField, TravelLimitField } from '../search/CourseFilterFields';
import { Text } from '../ui/Text';
import { MonthsField } from './MonthsField';

interface AlertFieldsProps {
  value: AlertDraft;
  hasHome: boolean;
  onChange: (draft: AlertDraft) => void;
}

export function AlertFields({ value: { sport, filter }, hasHome, onChange }: AlertFieldsProps): ReactElement {
  function changeFilter(changes: Partial<AlertFilter>): void {
    onChange({ sport, filter: { ...filter, ...changes } });
  }

  function changeSport(newSport: Sport): void {
    if (newSport !== sport) onChange({ sport: newSport, filter: { ...filter, distanceBand: undefined } });
  }

  return (
    <>
      <SportControl value={sport} onChange={changeSport} />
      <DistanceBandField
        sport={sport}
        value={filter.distanceBand}
        onChange={(distanceBand) => changeFilter({ distanceBand })}
      />
      <SurfaceField value={filter.surface} onChange={(surface) => changeFilter({ surface })} />
      {hasHome ? (
        <TravelLimitField value={filter.maxTravelKm} onChange={(maxTravelKm) => changeFilter({ maxTravelKm })} />
      ) : (
        <Text variant="caption" color="text-secondary">
          This alert covers races everywhere. Add your home in Settings to limit how far you travel.
        </Text>
      )}
      <MonthsField value={filter.months} onChange={(months) => changeFilter({ months })} />
    </>
  );
}
