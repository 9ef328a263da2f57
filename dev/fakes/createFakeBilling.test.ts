import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeSettings } from '../fakeSettings';
import { createFakeBilling } from './createFakeBilling';

const RECEIPT = 'dev-season:2028-01-11T12:00:00.000Z';
const tokenStore = { getToken: jest.fn() };

function createBilling(billingMode = 'normal') {
  return createFakeBilling({ ...createFakeSettings(), billingMode }, tokenStore);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-11T12:00:00Z') });
  tokenStore.getToken.mockResolvedValue('first-session');
  await AsyncStorage.clear();
});

it('grants Season for a year', async () => {
  expect(await createBilling().purchase()).toEqual({ status: 'purchased', receipt: RECEIPT });
});

it('remembers the purchase after a restart', async () => {
  await createBilling().purchase();

  expect(await createBilling().entitlement()).toEqual({ status: 'found', receipt: RECEIPT });
});

it('withholds the entitlement from another session', async () => {
  await createBilling().purchase();
  tokenStore.getToken.mockResolvedValue('second-session');

  expect(await createBilling().entitlement()).toEqual({ status: 'none' });
});

it('restores the purchase for another session', async () => {
  await createBilling().purchase();
  tokenStore.getToken.mockResolvedValue('second-session');

  expect(await createBilling().restore()).toEqual({ status: 'found', receipt: RECEIPT });
});

it.each(['refused', 'cancelled', 'pending', 'unavailable'])('stores no receipt for a %s purchase', async (status) => {
  expect(await createBilling(status).purchase()).toEqual({ status });
  expect(await createBilling().restore()).toEqual({ status: 'none' });
});

it('completes a slow purchase after 6 s', async () => {
  const outcome = createBilling('slow').purchase();
  await jest.advanceTimersByTimeAsync(6_000);

  expect(await outcome).toEqual({ status: 'purchased', receipt: 'dev-season:2028-01-11T12:00:06.000Z' });
});

it('never settles a purchase in noAnswer mode', async () => {
  const onSettled = jest.fn();

  void createBilling('noAnswer').purchase().finally(onSettled);
  await jest.runAllTimersAsync();

  expect(onSettled).not.toHaveBeenCalled();
});

it('returns a receipt with a past expiry after expireSeason', async () => {
  await createBilling().expireSeason();

  expect(await createBilling().entitlement()).toEqual({
    status: 'found',
    receipt: 'dev-season:2027-01-11T11:59:00.000Z',
  });
});
