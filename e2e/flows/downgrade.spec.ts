import { getVisibleText, openAppWith, openRace, openTab } from '../support/app';
import { expireSeason, THREE_RACES, TWO_RACES } from '../support/season';
import { getButton } from '../support/controls';
import { expect, test } from '../support/test';

const SKYLINE = 'Valley Skyline Trail Half';

function getCheckbox(page, name) {
  return page.getByRole('checkbox', { name });
}

test('the end of Season asks which 2 races stay active, and Profile changes the choice', async ({ page }) => {
  await openAppWith(page, { tier: 'season', trackedRaces: THREE_RACES });
  await expireSeason(page);

  await getButton(page, 'Choose races').click();
  await getCheckbox(page, SKYLINE).click();
  await expect(getButton(page, 'Untick 1 to continue')).toBeDisabled();
  await getCheckbox(page, 'Canal Flat 10K').click();
  await getButton(page, 'Keep these active').click();
  await expect(getButton(page, /^Canal Flat 10K,.*Read-only/)).toBeVisible();
  await expect(getButton(page, 'Choose races')).toHaveCount(0);

  await openTab(page, 'Profile');
  await expect(getButton(page, /^Subscription, Free plan, Season ended on/)).toBeVisible();
  await getButton(page, /^Choose active races/).click();
  await getCheckbox(page, SKYLINE).click();
  await getCheckbox(page, 'Canal Flat 10K').click();
  await getButton(page, 'Keep these active').click();
  await openTab(page, 'Home');
  await expect(getButton(page, new RegExp(`^${SKYLINE},.*Read-only`))).toBeVisible();
});

test('a read-only race can be dropped', async ({ page }) => {
  await openAppWith(page, { trackedRaces: THREE_RACES });
  await openRace(page, SKYLINE);

  await getButton(page, 'More actions').click();
  await getButton(page, /^Drop/).click();

  await expect(getVisibleText(page, 'Race dropped')).toBeVisible();
});

test('the target of a read-only race is kept, and Season unlocks it again', async ({ page }) => {
  await openAppWith(page, { trackedRaces: [...TWO_RACES, { name: SKYLINE, targetSec: 7500 }] });
  await openRace(page, SKYLINE);
  await getButton(page, /^Race-day target/).click();
  await expect(getVisibleText(page, 'read-only on the free plan. Your target of 2:05:00 is saved')).toBeVisible();

  await getButton(page, 'Unlock with Season').click();
  await getButton(page, /^Subscribe for/).click();

  await expect(getButton(page, 'Edit target')).toBeVisible();
});
