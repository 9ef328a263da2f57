import { buildTimestamp, buildTrackedRace } from '../../../test/support/builders';
import { resolveTrackedRaces } from './resolveTrackedRaces';

const hasNoResult = () => false;

it.each(['focus', 'peak'])('gives the %s role to the newer choice', (role) => {
  const records = [
    buildTrackedRace({ raceId: 'a', role, roleChosenAt: buildTimestamp('2027-01-09') }),
    buildTrackedRace({ raceId: 'b', role, roleChosenAt: buildTimestamp('2027-01-10') }),
  ];

  expect(resolveTrackedRaces(records, hasNoResult).map((record) => record.role)).toEqual(['none', role]);
});

it('breaks a tie between two goals in the same way in any order', () => {
  const records = ['a', 'b'].map((raceId) =>
    buildTrackedRace({ raceId, isGoal: true, goalChosenAt: buildTimestamp() }),
  );
  const findGoalId = (list) => resolveTrackedRaces(list, hasNoResult).find(({ isGoal }) => isGoal).id;

  expect([records, [...records].reverse()].map(findGoalId)).toEqual(['a', 'a']);
});

it('treats a completed race whose result was deleted as dropped', () => {
  expect(resolveTrackedRaces([buildTrackedRace({ status: 'completed' })], hasNoResult)[0].status).toBe('dropped');
});
