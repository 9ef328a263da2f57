import type { Page } from '@playwright/test';

import { buildRunNumbers } from '../../test/support/seedAccount';
import { openAppWith, openTab } from '../support/app';
import { expect, test } from '../support/test';

// At `timeOnOtherUtcDate` the date in UTC differs from the local one. `clockChange` spans 14 days.
const ZONES = [
  {
    timezoneId: 'America/New_York',
    winterOffset: '-05:00',
    timeOnOtherUtcDate: '20:00',
    clockChange: { today: '2027-03-07', raceDate: '2027-03-21' },
  },
  {
    timezoneId: 'Europe/Paris',
    winterOffset: '+01:00',
    timeOnOtherUtcDate: '00:30',
    clockChange: { today: '2027-03-21', raceDate: '2027-04-04' },
  },
];

for (const { timezoneId, winterOffset, timeOnOtherUtcDate, clockChange } of ZONES) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    /** Opens Home at the local time `now`, with numbers entered at that time and a goal on `raceDate`. */
    async function openHomeAt(page: Page, now: string, raceDate: string) {
      const time = new Date(`${now}${winterOffset}`);
      await page.clock.install({ time });
      await openAppWith(page, {
        numbers: buildRunNumbers().map((entry) => ({ ...entry, enteredAt: time.toISOString() })),
        trackedRaces: [{ name: 'Spring Half', isGoal: true, dateOverride: raceDate }],
      });
    }

    test('a race on 1 October is shown on that date', async ({ page }) => {
      await openHomeAt(page, `2027-02-24T${timeOnOtherUtcDate}`, '2027-10-01');
      await expect(page.getByRole('button', { name: /^Goal race: Spring Half, Fri 1 Oct/ })).toBeVisible();

      await openTab(page, 'Races');
      await expect(page.getByRole('button', { name: /^Spring Half, Fri 1 Oct/ })).toContainText('1Oct');
    });

    test('the readiness point is for the local date', async ({ page }) => {
      await openHomeAt(page, `2027-02-24T${timeOnOtherUtcDate}`, '2027-10-01');
      await expect(page.getByText('Wednesday 24 February')).toBeVisible();

      await expect(page.getByRole('img', { name: /1 day recorded\. 100 today$/ })).toBeVisible();
    });

    test('a clock change does not alter the countdown', async ({ page }) => {
      await openHomeAt(page, `${clockChange.today}T12:00`, clockChange.raceDate);

      await expect(page.getByRole('heading', { name: '14 days to go' })).toBeVisible();
    });

    test('countdown and readiness update at midnight', async ({ page }) => {
      await openHomeAt(page, '2027-02-24T23:50', '2027-02-27');
      await expect(page.getByRole('heading', { name: '3 days to go' })).toBeVisible();

      await page.clock.fastForward('11:00');

      await expect(page.getByRole('heading', { name: '2 days to go' })).toBeVisible();
      await expect(page.getByRole('img', { name: /2 days recorded\. 99 today\. Down 1 since 24 Feb$/ })).toBeVisible();
    });

    test('the prompt for a result appears at midnight after race day', async ({ page }) => {
      await openHomeAt(page, '2027-02-24T23:50', '2027-02-24');
      await expect(page.getByRole('heading', { name: 'Race day' })).toBeVisible();

      await page.clock.fastForward('11:00');

      await expect(page.getByRole('heading', { name: 'How did it go?' })).toBeVisible();
      await openTab(page, 'Races');
      await expect(page.getByRole('button', { name: /^Spring Half,.*Awaiting result/ })).toBeVisible();
    });
  });
}
