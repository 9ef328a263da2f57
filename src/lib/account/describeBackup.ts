import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { countDaysSince } from '../dates/calendarDate';
import { formatDaysAgo } from '../dates/formatDate';
import { formatCount } from '../units/decimal';

interface BackupInputs {
  isOnline: boolean;
  hasFailed: boolean;
  lastBackupAt: string | undefined;
  pendingCount: number;
  today: string;
}

export type BackupState = 'complete' | 'pending' | 'offline' | 'failed';

function formatBackupTime(lastBackupAt: string, today: string): string {
  const day = formatDaysAgo(countDaysSince(lastBackupAt, today));
  return `${day} at ${format(parseISO(lastBackupAt), 'HH:mm')}`;
}

export function describeBackup(inputs: BackupInputs): { state: BackupState; title: string; caption: string } {
  const { isOnline, hasFailed, lastBackupAt, pendingCount, today } = inputs;
  const caption = lastBackupAt ? `Last backup ${formatBackupTime(lastBackupAt, today)}` : 'No backup yet';
  const changes = formatCount(pendingCount, 'change');

  // A failed attempt with nothing to send leaves the backup complete.
  if (pendingCount === 0) return { state: 'complete', title: 'Everything is backed up', caption };
  if (!isOnline) return { state: 'offline', title: `${changes} waiting for a connection`, caption };
  if (hasFailed) return { state: 'failed', title: `Couldn’t back up ${changes}`, caption };
  return { state: 'pending', title: `${changes} to back up`, caption };
}
