import { getVisibleText, openAppWith, openRace, openTab, setOffline } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { expireSeason, openPaywall, setBillingMode, THREE_RACES, TWO_RACES } from '../support/season';
import { getButton } from '../support/controls';
import { expect, test } from '../support/test';

test('paywall at the race limit', async ({ page }) => {
  await openAppWith(page, { trackedRaces: TWO_RACES });
  await openRace(page, 'Pennine Hill 10K');
  await getButton(page, /^Track$/).click();
  await expect(getButton(page, /^Subscribe for/)).toBeVisible();
  await captureScreen(page, 'paywall');

  await setBillingMode(page, 'refused');
  await getButton(page, /^Subscribe for/).click();
  await captureScreen(page, 'paywall-refused');

  await setBillingMode(page, 'normal');
  await setOffline(page, true);
  await getButton(page, /^Subscribe for/).click();
  await expect(getButton(page, 'Check again')).toBeVisible();
  await captureScreen(page, 'paywall-queued');
});

test('paywall without a store', async ({ page }) => {
  await openAppWith(page);
  await setBillingMode(page, 'unavailable');
  await openPaywall(page);
  await expect(getButton(page, 'Carry on with Free')).toBeVisible();
  await captureScreen(page, 'paywall-unavailable');
});

test('paywall without a price', async ({ page }) => {
  await openAppWith(page);
  await setBillingMode(page, 'noOffer');
  await openPaywall(page);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'paywall-loading');

  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'paywall-price-failed');
});

test('Season and its end', async ({ page }) => {
  await openAppWith(page, { tier: 'season', trackedRaces: THREE_RACES });
  await openPaywall(page);
  await captureScreen(page, 'paywall-subscribed');

  await getButton(page, 'Done').click();
  await openTab(page, 'Home');
  await expireSeason(page);
  await expect(getVisibleText(page, 'Which 2 races stay active?')).toBeVisible();
  await captureScreen(page, 'downgrade-prompt');

  await getButton(page, 'Choose races').click();
  await captureScreen(page, 'downgrade-sheet');
});
