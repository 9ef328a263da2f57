import type { TrackedRaceStatus } from '../../api/schema.generated';
import { compareStrings } from '../dates/calendarDate';
import type { TrackedRace } from '../records';

function resolveStatus({ status }: TrackedRace, hasResult: boolean): TrackedRaceStatus {
  if (hasResult) return 'completed';
  return status === 'completed' ? 'dropped' : status;
}

function findNewestChoice(candidates: TrackedRace[], field: 'goalChosenAt' | 'roleChosenAt'): TrackedRace | undefined {
  return [...candidates].sort(
    (first, second) => compareStrings(second[field] ?? '', first[field] ?? '') || compareStrings(first.id, second.id),
  )[0];
}

/**
 * Records sync one by one, so two phones can leave them in conflict. In the returned records a race is completed
 * exactly when it has a result, and only the newest choice of goal, focus and peak stands. Others keep their identity.
 */
export function resolveTrackedRaces(records: TrackedRace[], hasResult: (raceId: string) => boolean): TrackedRace[] {
  const candidates = records.filter((record) => resolveStatus(record, hasResult(record.raceId)) !== 'dropped');
  const goal = findNewestChoice(
    candidates.filter(({ isGoal }) => isGoal),
    'goalChosenAt',
  );
  const roleRecords = ['focus', 'peak'].map((role) =>
    findNewestChoice(
      candidates.filter((record) => record.role === role),
      'roleChosenAt',
    ),
  );

  return records.map((record) => {
    const status = resolveStatus(record, hasResult(record.raceId));
    const isGoal = record === goal;
    const role = roleRecords.includes(record) ? record.role : 'none';
    const isUnchanged = status === record.status && isGoal === record.isGoal && role === record.role;
    return isUnchanged ? record : { ...record, status, isGoal, role };
  });
}
