import { getVisibleText, openAppWith, openRace, setOffline } from '../support/app';
import { API_URL } from '../support/addresses';
import { expireSeason, openPaywall, setBillingMode, TWO_RACES } from '../support/season';
import { getButton } from '../support/controls';
import { expect, test } from '../support/test';

const SUBSCRIBE = 'Subscribe for £29.99 a year';
const SEASON_ROW = /^Subscription, Season, Active until/;

async function getServerTier(api) {
  return (await api.get('/entitlement')).data.tier;
}

async function trackThirdRace(page) {
  await openRace(page, 'Pennine Hill 10K');
  await getButton(page, /^Track$/).click();
  await expect(getVisibleText(page, 'The free plan tracks 2 races at a time')).toBeVisible();
}

test('a purchase that does not complete leaves the tier free and the Paywall open', async ({ page }) => {
  const { api } = await openAppWith(page);
  await openPaywall(page);

  for (const [mode, message] of [
    ['refused', 'The store refused the payment'],
    ['cancelled', 'Purchase cancelled'],
    ['pending', 'waiting for approval'],
    ['unavailable', 'The store isn’t available right now'],
  ]) {
    await expect(getButton(page, SUBSCRIBE)).toBeVisible();
    await setBillingMode(page, mode);
    await getButton(page, SUBSCRIBE).click();
    await expect(getVisibleText(page, message)).toBeVisible();
  }
  expect(await getServerTier(api)).toBe('free');
});

test('a store that never answers times out and allows another attempt', async ({ page }) => {
  await page.clock.install();
  await openAppWith(page);
  await openPaywall(page);
  await setBillingMode(page, 'noAnswer');
  await getButton(page, SUBSCRIBE).click();
  await expect(getVisibleText(page, 'This is taking longer than usual')).toBeVisible();

  await page.clock.fastForward(20_000);
  await expect(getVisibleText(page, 'The store hasn’t answered')).toBeVisible();

  await setBillingMode(page, 'normal');
  await getButton(page, SUBSCRIBE).click();
  await expect(getButton(page, SEASON_ROW)).toBeVisible();
});

test('a Paywall that is closed forgets the action that opened it', async ({ page }) => {
  await openAppWith(page, { trackedRaces: TWO_RACES });
  await trackThirdRace(page);
  await setBillingMode(page, 'slow');
  await getButton(page, SUBSCRIBE).click();
  const receiptResponse = page.waitForResponse((response) => response.url().endsWith('/entitlement/receipts'));
  await getButton(page, /^Back$/).click();
  await receiptResponse;

  await getButton(page, /^Track$/).click();

  await expect(getVisibleText(page, 'Added to your races')).toBeVisible();
});

test('a receipt that the server rejects leaves the Paywall open', async ({ page }) => {
  const { api } = await openAppWith(page);
  await page.route(`${API_URL}/entitlement/receipts`, (route) => route.continue({ postData: { receipt: 'invalid' } }));
  await openPaywall(page);

  await getButton(page, SUBSCRIBE).click();

  await expect(getVisibleText(page, 'We couldn’t verify that purchase')).toBeVisible();
  expect(await getServerTier(api)).toBe('free');
});

test('a purchase made offline completes its action when the phone reconnects', async ({ page }) => {
  await openAppWith(page, { trackedRaces: TWO_RACES });
  await trackThirdRace(page);
  await setOffline(page, true);
  await getButton(page, SUBSCRIBE).click();
  await expect(getVisibleText(page, 'Your purchase is saved')).toBeVisible();

  await setOffline(page, false);

  await expect(getVisibleText(page, 'Added to your races')).toBeVisible();
});

test('Profile shows a purchase that awaits verification after a cold start', async ({ page }) => {
  await openAppWith(page);
  await openPaywall(page);
  await setOffline(page, true);
  await getButton(page, SUBSCRIBE).click();
  await expect(getButton(page, 'Check again')).toBeVisible();
  await getButton(page, /^Back$/).click();
  await expect(page).toHaveURL(/profile/);

  await page.reload();

  await expect(getButton(page, /^Subscription, Confirming your purchase/)).toBeVisible();
});

test('Restore says when there is nothing to restore', async ({ page }) => {
  await openAppWith(page);
  await openPaywall(page);

  await getButton(page, 'Restore purchase').click();

  await expect(getVisibleText(page, 'Nothing to restore')).toBeVisible();
});

test('Restore starts a Season that the store holds', async ({ page }) => {
  await openAppWith(page);
  await openPaywall(page);
  await page.evaluate(() => window.startworthyDev.approvePurchase());

  await getButton(page, 'Restore purchase').click();

  await expect(getButton(page, SEASON_ROW)).toBeVisible();
});

test('Restore of an ended Season keeps the free tier', async ({ page }) => {
  await openAppWith(page, { tier: 'season' });
  await expireSeason(page);
  await openPaywall(page);

  await getButton(page, 'Restore purchase').click();

  await expect(getVisibleText(page, 'Your earlier Season has ended')).toBeVisible();
});

test('a Season athlete sees the subscription in place of the offer', async ({ page }) => {
  await openAppWith(page, { tier: 'season' });

  await openPaywall(page);

  await expect(page.getByRole('heading', { name: 'You have Season' })).toBeVisible();
  await expect(getButton(page, SUBSCRIBE)).toHaveCount(0);
});
