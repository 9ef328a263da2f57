import { buildTimestamp, TODAY } from '../../../test/support/builders';
import { describeBackup } from './describeBackup';

const inputs = {
  isOnline: true,
  hasFailed: false,
  pendingCount: 0,
  lastBackupAt: buildTimestamp(TODAY, '07:05'),
  today: TODAY,
};

describe('describeBackup', () => {
  it.each([
    [{}, 'Everything is backed up'],
    [{ isOnline: false, hasFailed: true }, 'Everything is backed up'],
    [{ pendingCount: 1 }, '1 change to back up'],
    [{ pendingCount: 2, isOnline: false, hasFailed: true }, '2 changes waiting for a connection'],
    [{ pendingCount: 2, hasFailed: true }, 'Couldn’t back up 2 changes'],
  ])('describes %j as "%s"', (overrides, expectedTitle) => {
    expect(describeBackup({ ...inputs, ...overrides }).title).toBe(expectedTitle);
  });

  it.each([
    [buildTimestamp(TODAY, '00:05'), 'Last backup today at 00:05'],
    [buildTimestamp('2027-01-10', '23:30'), 'Last backup yesterday at 23:30'],
    [undefined, 'No backup yet'],
  ])('gives the local time of the last backup (%#)', (lastBackupAt, expectedCaption) => {
    expect(describeBackup({ ...inputs, lastBackupAt }).caption).toBe(expectedCaption);
  });
});
