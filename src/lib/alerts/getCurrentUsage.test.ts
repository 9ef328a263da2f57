import { buildTimestamp } from '../../../test/support/builders';
import { getCurrentUsage } from './getCurrentUsage';

const usage = { sentCount: 1, monthlyLimit: 5 };
const matches = [{ sentAt: buildTimestamp('2027-01-31', '23:30') }];

it('keeps the fetched count during its month', () => {
  expect(getCurrentUsage(usage, matches, '2027-01-31')).toEqual({ sentCount: 1, monthlyLimit: 5 });
});

it('counts from 0 once the local month has changed', () => {
  expect(getCurrentUsage(usage, matches, '2027-02-01')).toEqual({ sentCount: 0, monthlyLimit: 5 });
});
