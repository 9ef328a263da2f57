import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { YStack } from 'tamagui';

import { showSuccess } from '../../actions/feedback';
import type { DisputeTargetType } from '../../api/schema.generated';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import type { DisputeSubject } from '../../lib/disputes/raceSubjects';
import { MAX_NOTE_LENGTH } from '../../lib/forms/textFields';
import { formatCount } from '../../lib/units/decimal';
import { queueDispute } from '../../store/disputeStore';
import { syncNow } from '../../sync/scheduler';
import { Banner } from '../ui/Banner';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { SheetContent } from '../ui/SheetContent';
import { Text } from '../ui/Text';
import { DisputedValues } from './DisputedValues';

const LOW_REMAINING_CHARACTER_COUNT = 200;

const PLACEHOLDERS: Record<DisputeTargetType, string> = {
  prediction: 'I ran this course much faster last year…',
  number: 'This isn’t the figure I entered…',
  race: 'The organiser lists a different date…',
};

interface DisputeSheetProps {
  /** The sheet is open while this is defined. */
  subject: DisputeSubject | undefined;
  onClose: () => void;
}

export function DisputeSheet({ subject, onClose }: DisputeSheetProps): ReactElement {
  return (
    <BottomSheet isOpen={subject !== undefined} onClose={onClose} label="Dispute">
      {subject && <DisputeForm subject={subject} onClose={onClose} />}
    </BottomSheet>
  );
}

function DisputeForm({ subject, onClose }: { subject: DisputeSubject; onClose: () => void }): ReactElement {
  const isOnline = useIsOnline();
  const { control, handleSubmit } = useForm({ defaultValues: { note: '' } });
  const typedNote = useWatch({ control, name: 'note' });
  const remainingCount = MAX_NOTE_LENGTH - typedNote.length;

  const submit = handleSubmit(({ note }) => {
    queueDispute({ ...subject, note: note.trim() });
    void syncNow('changes');
    onClose();
    showSuccess(isOnline ? 'Thanks. We’ll look into it' : 'Saved. It sends when you’re back online', {
      label: 'View',
      onPress: () => router.navigate('/disputes'),
    });
  });

  return (
    <SheetContent
      title={`Dispute this ${subject.targetType}`}
      description={subject.targetLabel}
      hasUnsavedChanges={typedNote.trim() !== ''}
      footer={<Button label="Send dispute" flex={1} onPress={() => void submit()} />}
    >
      {!isOnline && (
        <Banner icon="wifi-off" tone="warning" message="You’re offline. We’ll keep this and send it for you later." />
      )}
      <FormTextField
        control={control}
        name="note"
        rules={{ validate: (note) => note.trim() !== '' || 'Tell us what looks wrong' }}
        label="What looks wrong?"
        placeholder={PLACEHOLDERS[subject.targetType]}
        hint={
          remainingCount <= LOW_REMAINING_CHARACTER_COUNT
            ? `${formatCount(remainingCount, 'character')} left`
            : 'Our reply will appear in Profile, under Disputes.'
        }
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
      {subject.values.length > 0 && (
        <YStack gap="xs">
          <Text variant="captionStrong">Sent with your note</Text>
          <DisputedValues values={subject.values} />
        </YStack>
      )}
    </SheetContent>
  );
}
