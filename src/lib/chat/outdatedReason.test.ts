import { TODAY } from '../../../test/support/builders';
import { getOutdatedReason } from './outdatedReason';

const RACES = {
  current: { date: TODAY, isCancelled: false },
  past: { date: '2027-01-10', isCancelled: false },
  cancelled: { date: TODAY, isCancelled: true },
};
const VIEWS = {
  untracked: undefined,
  interested: { isActive: true, trackedRace: { status: 'interested' } },
  registered: { isActive: true, trackedRace: { status: 'registered' } },
  dropped: { isActive: false, trackedRace: { status: 'dropped' } },
  completed: { isActive: false, trackedRace: { status: 'completed' }, result: { didFinish: true } },
};

it.each([
  ['add', 'current', 'untracked', undefined],
  ['add', 'current', 'dropped', undefined],
  ['add', 'current', 'interested', 'Already on your list'],
  ['add', 'past', 'untracked', 'This race has already taken place'],
  ['add', 'current', 'completed', 'You’ve logged a result for this race'],
  ['register', 'current', 'interested', undefined],
  ['register', 'current', 'registered', 'Already marked as registered'],
  ['register', 'cancelled', 'interested', 'This race has been cancelled'],
  ['drop', 'past', 'registered', undefined],
  ['drop', 'cancelled', 'interested', undefined],
  ['drop', 'current', 'dropped', 'No longer on your list'],
])('judges %s for a %s race that is %s', (type, raceName, viewName, expectedReason) => {
  expect(getOutdatedReason(type, RACES[raceName], VIEWS[viewName], TODAY)).toBe(expectedReason);
});
