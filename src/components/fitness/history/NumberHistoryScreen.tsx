import { type ReactElement, useState } from 'react';

import { useUnitSystem } from '../../../hooks/account/useAthlete';
import { useToday } from '../../../hooks/core/useToday';
import { useFitnessNumbers } from '../../../hooks/fitness/useFitness';
import { listNumberHistory } from '../../../lib/fitness/currentNumbers';
import { describeEntry } from '../../../lib/fitness/describeEntry';
import { describeNumber } from '../../../lib/fitness/numberDescriptions';
import { type HistoryRow, type HistorySubject, listHistoryRows } from '../../../lib/fitness/numberHistory';
import { getNumberLabel, SPORT_LABELS } from '../../../lib/fitness/numberLabels';
import type { NumberTarget } from '../../../lib/forms/numberForm';
import type { FitnessNumber } from '../../../lib/records';
import { formatDecimal } from '../../../lib/units/decimal';
import { BackBar } from '../../ui/BackBar';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { NumberSheet } from '../NumberSheet';
import { EntrySheets } from './EntrySheets';
import { HistorySummary } from './HistorySummary';
import { RecyclingList } from '../../ui/RecyclingList';

function EntryRow({ row, onSelect }: { row: HistoryRow; onSelect: (entry: FitnessNumber) => void }): ReactElement {
  const { date, source, value } = describeEntry(row.entry, useUnitSystem(), useToday());
  return (
    <ListRow
      title={date}
      titleColor={row.isReplaced ? 'text-secondary' : 'text'}
      caption={row.isReplaced ? `${source} · Replaced` : source}
      value={value}
      actionIcon="more-horizontal"
      onPress={() => onSelect(row.entry)}
    />
  );
}

export function NumberHistoryScreen({ kind, sport }: HistorySubject): ReactElement {
  const rows = listHistoryRows(listNumberHistory(useFitnessNumbers(), { kind, sport }));
  const [newestRow] = rows;
  const [target, setTarget] = useState<NumberTarget>();
  const [selectedEntry, setSelectedEntry] = useState<FitnessNumber>();
  const edit = (): void => setTarget({ kind, sport });
  const title = (
    <ScreenHeader overline={`${SPORT_LABELS[sport]} history`} title={getNumberLabel(kind, sport)} isBelowBackBar />
  );

  return (
    <>
      <Screen
        isScrollable={!newestRow}
        header={<BackBar />}
        footer={newestRow && <Button label="Update" icon="edit-2" onPress={edit} />}
      >
        {newestRow ? (
          <RecyclingList
            data={rows}
            keyExtractor={(row) => row.entry.id}
            renderItem={({ item }) => <EntryRow row={item} onSelect={setSelectedEntry} />}
            // A new entry is inserted at the top, where it should be seen instead of scrolled past.
            ListHeaderComponent={
              <>
                {title}
                <HistorySummary kind={kind} rows={rows} newestRow={newestRow} />
                <SectionHeader title="Entries">
                  <Text variant="caption" color="text-secondary">
                    {formatDecimal(rows.length)} in all
                  </Text>
                </SectionHeader>
              </>
            }
          />
        ) : (
          <>
            {title}
            <EmptyState
              icon="trending-up"
              title="No entries yet"
              message={describeNumber({ kind, sport })}
              action={{ label: 'Add an entry', onPress: edit }}
            />
          </>
        )}
      </Screen>
      <EntrySheets entry={selectedEntry} onCorrect={setTarget} onClose={() => setSelectedEntry(undefined)} />
      <NumberSheet target={target} onClose={() => setTarget(undefined)} />
    </>
  );
}
