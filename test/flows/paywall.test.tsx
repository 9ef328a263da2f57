import { act, fireEvent, screen } from '@testing-library/react-native';

import { unavailableBilling } from '../../src/services/production/unavailableServices';
import { buildSeasonReceipt } from '../support/createFakeServices';
import { openAppWith, openRace, press } from '../support/renderApp';

const SUBSCRIBE = 'Subscribe for £29.99 a year';
const TWO_RACES = [{ name: 'Canal Flat 10K' }, { name: 'Spring Half' }];

async function openPaywall() {
  await press('Profile', 'tab');
  await press(/^Subscription,/);
}

afterEach(() => jest.useRealTimers());

it('tracks the third race after a purchase', async () => {
  await openAppWith({ trackedRaces: TWO_RACES });
  await openRace('Pennine Hill 10K');
  await press('Track');

  await press(SUBSCRIBE);

  expect(await screen.findByText('Added to your races')).toBeOnTheScreen();
});

it('buys once on a double tap', async () => {
  const { services } = await openAppWith();
  await openPaywall();
  const button = await screen.findByRole('button', { name: SUBSCRIBE });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await screen.findByRole('button', { name: /^Subscription, Season/ });
  expect(services.billing.purchase).toHaveBeenCalledTimes(1);
});

it('submits a receipt that arrives after the timeout', async () => {
  const { services } = await openAppWith();
  let resolvePurchase;
  services.billing.purchase.mockReturnValue(new Promise((resolve) => (resolvePurchase = resolve)));
  await openPaywall();
  await screen.findByRole('button', { name: SUBSCRIBE });
  jest.useFakeTimers();
  await press(SUBSCRIBE);
  await act(async () => jest.advanceTimersByTime(20_000));
  jest.useRealTimers();
  await screen.findByText(/^The store hasn’t answered/);

  await act(async () => resolvePurchase({ status: 'purchased', receipt: buildSeasonReceipt() }));

  expect(await screen.findByRole('button', { name: /^Subscription, Season/ })).toBeOnTheScreen();
});

it('shows a skeleton until the store names its price', async () => {
  const { services } = await openAppWith();
  let resolveOffer;
  services.billing.getOffer.mockReturnValue(new Promise((resolve) => (resolveOffer = resolve)));
  await openPaywall();
  await screen.findByRole('progressbar', { name: 'Loading the price' });

  await act(async () => resolveOffer({ status: 'available', offer: { priceText: '€3,99', billingPeriod: 'month' } }));

  expect(await screen.findByRole('button', { name: 'Subscribe for €3,99 a month' })).toBeOnTheScreen();
});

it('loads the price again after the store failed', async () => {
  const { services } = await openAppWith();
  services.billing.getOffer.mockRejectedValueOnce(new Error('Store connection failed'));
  await openPaywall();

  await press('Try again');

  expect(await screen.findByRole('button', { name: SUBSCRIBE })).toBeOnTheScreen();
});

it('says that Season is not on sale when no store is bound', async () => {
  await openAppWith({}, { billing: unavailableBilling });

  await openPaywall();

  expect(await screen.findByText(/^Season isn’t on sale/)).toBeOnTheScreen();
});

it('saves which races stay active on the free tier', async () => {
  await openAppWith({ trackedRaces: [...TWO_RACES, { name: 'Autumn Peak Marathon' }] });
  await press('Choose races');

  await press('Keep these active');

  expect(await screen.findByText(/^Active races saved/)).toBeOnTheScreen();
});
