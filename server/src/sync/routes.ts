import { saveTimeZone } from '../account/accounts.js';
import { runWithAccountLock } from '../account/lockAccount.js';
import type { Dependencies } from '../Dependencies.js';
import { ApiError } from '../http/ApiError.js';
import { createRoute, type Route } from '../http/createRoute.js';
import { syncEndpoints, type SyncRecord } from './contract.js';
import { readChanges } from './readRecords.js';
import { getVersionBound, storeRecords } from './storeRecords.js';

function assertOwnAthlete(records: SyncRecord[], accountId: string): void {
  const index = records.findIndex((record) => record.type === 'athlete' && record.id !== accountId);
  if (index >= 0) throw new ApiError('invalid_request', `body.records.${index}.id: Expected the id of the account`);
}

export function createSyncRoutes({ database, getNow }: Dependencies): Route[] {
  return [
    createRoute(syncEndpoints.syncRecords, async ({ session: { accountId }, body }) => {
      assertOwnAthlete(body.records, accountId);
      await saveTimeZone(database, accountId, body.timeZone);
      return runWithAccountLock(database, accountId, async (transaction, account) => {
        const now = getNow();
        await storeRecords(transaction, account, body.records, now);

        // A cursor above the bound was not issued by this database, and would hide new changes.
        const cursorVersion = Number(body.cursor ?? 0);
        return readChanges(transaction, accountId, cursorVersion <= getVersionBound(account, now) ? cursorVersion : 0);
      });
    }),
  ];
}
