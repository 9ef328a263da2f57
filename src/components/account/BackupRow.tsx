import type { ReactElement } from 'react';

import { showFailure, showSuccess } from '../../actions/feedback';
import { useBackupStatus } from '../../hooks/account/useBackupStatus';
import { useAsyncAction } from '../../hooks/core/useAsyncAction';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import { useToday } from '../../hooks/core/useToday';
import { type BackupState, describeBackup } from '../../lib/account/describeBackup';
import { syncNow } from '../../sync/scheduler';
import type { Tone } from '../../theme/palettes';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Spinner } from '../ui/Spinner';

const STATE_TILES: Record<BackupState, { icon: IconName; tone: Tone }> = {
  complete: { icon: 'cloud', tone: 'success' },
  pending: { icon: 'upload-cloud', tone: 'accent' },
  offline: { icon: 'cloud-off', tone: 'warning' },
  failed: { icon: 'alert-circle', tone: 'danger' },
};

async function backUpNow(): Promise<void> {
  if (await syncNow('changes')) showSuccess('Backed up');
  else showFailure('We couldn’t reach your account. We’ll keep trying.');
}

export function BackupRow(): ReactElement {
  const status = useBackupStatus();
  const { state, title, caption } = describeBackup({ ...status, isOnline: useIsOnline(), today: useToday() });
  const backup = useAsyncAction('backUp', backUpNow);
  const isBusy = status.isSyncing || backup.isPending;
  return (
    <ListRow
      title={title}
      caption={caption}
      leading={<IconTile {...STATE_TILES[state]} />}
      trailing={isBusy && <Spinner />}
      actionIcon={isBusy ? undefined : 'refresh-cw'}
      accessibilityLabel={`Back up now, ${title}, ${caption}`}
      onPress={backup.run}
    />
  );
}
