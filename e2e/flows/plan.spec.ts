import { getDateInDays } from '../../test/support/seedAccount';
import { getVisibleText, openApp, openAppWith, openRace, setOffline } from '../support/app';
import { openPlan, PEAK_MARATHON, saveTarget, TWO_RACES } from '../support/season';
import { getButton } from '../support/controls';
import { expect, test } from '../support/test';

const FOCUS_10K = { name: 'Canal Flat 10K', role: 'focus' };

function getTimeline(page) {
  return page.getByRole('img', { name: /^Timeline/ });
}

test('acceptance check 10: a peak marathon on 1 October tapers 17–30 September and recovers 2–6 October', async ({
  page,
}) => {
  const { races } = await openAppWith(page, { tier: 'season', trackedRaces: [{ name: 'Autumn Peak Marathon' }] });
  await page.clock.setSystemTime(`${races[0].date.slice(0, 4)}-01-01T12:00:00Z`);
  await page.reload();
  await openPlan(page);

  await page.getByRole('radio', { name: /^Autumn Peak Marathon/ }).click();

  await expect(getVisibleText(page, /^17 – 30 Sep ·/).locator('..')).toContainText('Taper');
  await expect(getVisibleText(page, /^2 – 6 Oct · after/).locator('..')).toContainText('Recovery');
});

test('Home shows the current block', async ({ page }) => {
  await openAppWith(page, { tier: 'season', trackedRaces: [PEAK_MARATHON] });

  await expect(getButton(page, /^Season plan, Build · 46 days left, Next: taper from/)).toBeVisible();
});

test('the plan warns when recovery cuts into the taper', async ({ page }) => {
  const focusRace = { ...FOCUS_10K, dateOverride: getDateInDays(44) };
  await openAppWith(page, { tier: 'season', trackedRaces: [PEAK_MARATHON, focusRace] });

  await openPlan(page);

  await expect(getVisibleText(page, 'Recovering from Canal Flat 10K takes 2 days of your taper')).toBeVisible();
});

test('the plan follows a corrected race date', async ({ page }) => {
  await openAppWith(page, {
    tier: 'season',
    trackedRaces: [{ ...FOCUS_10K, role: 'peak', dateOverride: getDateInDays(20) }],
  });
  await openRace(page, 'Canal Flat 10K');
  await getButton(page, 'More actions').click();
  await getButton(page, /^Correct the date/).click();
  await getButton(page, 'Go back to the listed date').click();
  await getButton(page, /^Back$/).click();

  await openPlan(page);

  await expect(getTimeline(page)).toHaveAccessibleName(/^Timeline: Build 3[4-6] days, Taper 7 days, Peak race/);
});

test('the plan asks for a new peak race when the peak race is cancelled', async ({ page }) => {
  const updatedAt = new Date().toISOString();
  const raceId = 'dev-cancelled';
  const data = {
    raceId,
    status: 'registered',
    isGoal: false,
    role: 'peak',
    catalogDate: getDateInDays(56),
    addedAt: updatedAt,
  };
  await openAppWith(page, {
    tier: 'season',
    trackedRaces: TWO_RACES,
    records: [{ type: 'trackedRace', id: raceId, updatedAt, data }],
  });

  await openPlan(page);

  await expect(getVisibleText(page, 'Harbour Night 10K is no longer going ahead')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Choose your next peak race' })).toBeVisible();
});

test('the plan asks for a peak race after the peak race is dropped', async ({ page }) => {
  await openAppWith(page, { tier: 'season', trackedRaces: [PEAK_MARATHON, FOCUS_10K] });
  await openRace(page, 'Autumn Peak Marathon');
  await getButton(page, 'More actions').click();
  await getButton(page, /^Drop/).click();
  await getButton(page, /^Back$/).click();

  await openPlan(page);

  await expect(page.getByRole('heading', { name: 'Choose your peak race' })).toBeVisible();
});

test('a plan without races leads to Search', async ({ page }) => {
  await openAppWith(page, { tier: 'season' });
  await page.goto('/plan');

  await getButton(page, 'Find a race').click();

  await expect(page.getByRole('searchbox')).toBeVisible();
});

test('the locked plan previews the athlete’s own races', async ({ page }) => {
  await openAppWith(page, { trackedRaces: TWO_RACES });

  await openPlan(page);

  await expect(getVisibleText(page, 'This is your season with Spring Half as its peak')).toBeVisible();
});

test('roles and a target set offline survive a cold start and reach a second phone', async ({ page, browser }) => {
  const trackedRaces = [
    { ...PEAK_MARATHON, role: 'none' },
    { name: 'Canal Flat 10K', dateOverride: getDateInDays(20) },
  ];
  const { email } = await openAppWith(page, { tier: 'season', trackedRaces });
  await setOffline(page, true);
  await openPlan(page);
  await page.getByRole('radio', { name: /^Autumn Peak Marathon/ }).click();
  await getButton(page, 'Choose a focus race').click();
  await page.getByRole('radio', { name: /^Canal Flat 10K/ }).click();
  await getButton(page, /^Peak race target/).click();
  await page.getByRole('radio', { name: 'Negative splits' }).click();
  await saveTarget(page, '40000');
  await expect(getVisibleText(page, '1:21:12 at 5:46 /km')).toBeVisible();

  await page.goto('/plan');
  await expect(getButton(page, /^Peak race target, 4:00:00/)).toBeVisible();
  const syncResponse = page.waitForResponse((response) => response.url().endsWith('/sync') && response.ok());
  await setOffline(page, false);
  await syncResponse;

  const secondPhone = await browser.newPage();
  await openApp(secondPhone, email);
  await openPlan(secondPhone);
  await expect(getTimeline(secondPhone)).toHaveAccessibleName(
    'Timeline: Build 20 days, Focus race, Recovery 3 days, Build 22 days, Taper 14 days, Peak race, Recovery 5 days',
  );
  await expect(getButton(secondPhone, /^Peak race target, 4:00:00/)).toContainText('1:21:12');
  await secondPhone.close();
});
