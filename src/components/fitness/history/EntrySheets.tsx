import { type ReactElement, useState } from 'react';

import { showUndoableSuccess } from '../../../actions/feedback';
import { useUnitSystem } from '../../../hooks/account/useAthlete';
import { useToday } from '../../../hooks/core/useToday';
import type { DisputeSubject } from '../../../lib/disputes/raceSubjects';
import { describeEntry } from '../../../lib/fitness/describeEntry';
import { getNumberLabel } from '../../../lib/fitness/numberLabels';
import type { NumberTarget } from '../../../lib/forms/numberForm';
import type { FitnessNumber } from '../../../lib/records';
import { deleteEntries } from '../../../store/numberEdits';
import { DisputeSheet } from '../../disputes/DisputeSheet';
import { BottomSheet } from '../../ui/BottomSheet';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { SheetContent } from '../../ui/SheetContent';

interface EntrySheetsProps {
  /** The sheet of actions is open while this is defined. */
  entry: FitnessNumber | undefined;
  onCorrect: (target: NumberTarget) => void;
  onClose: () => void;
}

/** What can be done with one entry, and the dispute that it can lead to. */
export function EntrySheets({ entry, onCorrect, onClose }: EntrySheetsProps): ReactElement {
  const [disputeSubject, setDisputeSubject] = useState<DisputeSubject>();

  return (
    <>
      <BottomSheet isOpen={entry !== undefined} onClose={onClose} label="Entry">
        {entry && <EntryActions entry={entry} onCorrect={onCorrect} onDispute={setDisputeSubject} onClose={onClose} />}
      </BottomSheet>
      <DisputeSheet subject={disputeSubject} onClose={() => setDisputeSubject(undefined)} />
    </>
  );
}

interface EntryActionsProps extends EntrySheetsProps {
  entry: FitnessNumber;
  onDispute: (subject: DisputeSubject) => void;
}

function EntryActions({ entry, onCorrect, onDispute, onClose }: EntryActionsProps): ReactElement {
  const { id, kind, sport, weekStart } = entry;
  const { date, source, value } = describeEntry(entry, useUnitSystem(), useToday());
  const label = getNumberLabel(kind, sport);

  function correctWeek(): void {
    onClose();
    onCorrect({ kind, sport, weekStart });
  }

  function disputeEntry(): void {
    const values = [
      { label, value },
      { label: 'Date', value: date },
      { label: 'Source', value: source },
    ];
    onClose();
    onDispute({ targetType: 'number', targetId: id, targetLabel: label, values });
  }

  function deleteEntry(): void {
    const undo = deleteEntries([entry]);
    onClose();
    showUndoableSuccess(`${value} deleted`, undo);
  }

  return (
    <SheetContent title={value} description={`${date} · ${source}`} isFullWidth>
      {weekStart !== undefined && (
        <ListRow leading={<IconTile icon="edit-2" />} title="Correct this week" onPress={correctWeek} />
      )}
      <ListRow
        leading={<IconTile icon="flag" tone="neutral" />}
        title="Dispute"
        caption="Tell us if this isn’t what you entered"
        onPress={disputeEntry}
      />
      <ListRow
        leading={<IconTile icon="trash-2" tone="danger" />}
        title="Delete entry"
        titleColor="danger"
        caption="For a mistake. You can undo it"
        onPress={deleteEntry}
      />
    </SheetContent>
  );
}
