import { createEmail } from '../../test/support/seedAccount';
import { getVisibleText, openRace, openTab, signIn } from '../support/app';
import { fillWeeks, getWeekFields, openHistory } from '../support/numbers';
import { getField, pressButton } from '../support/controls';
import { expect, test } from '../support/test';

async function expectStep(page, stepNumber) {
  await expect(page.getByRole('progressbar', { name: `Step ${stepNumber} of 3` })).toBeVisible();
}

async function expectFitOrder(page) {
  await openTab(page, 'Search');
  await expect(getVisibleText(page, /races, best fit for your numbers first/)).toBeVisible();
  const rows = page.getByRole('button', { name: /, fit \d+,/ });
  await expect(rows.nth(3)).toBeVisible();
  const scores = await rows.evaluateAll((elements) =>
    elements
      .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
      .map((element) => Number(/, fit (\d+),/.exec(element.ariaLabel)[1])),
  );
  expect(scores).toEqual([...scores].sort((first, second) => second - first));
}

test.describe('with a US locale', () => {
  test.use({ locale: 'en-US' });

  test('a new runner in miles goes from Welcome to a fit-sorted list and an explained prediction', async ({ page }) => {
    await signIn(page, createEmail());
    await expect(page.getByRole('radio', { name: 'Miles' })).toBeChecked();
    await pressButton(page, /^Home,/);
    await getField(page, 'City').fill('manchester');
    await pressButton(page, /^Manchester, England/);
    await pressButton(page, 'Continue');

    await pressButton(page, 'Work it out from a recent race');
    await getField(page, 'Finish time').pressSequentially('5000');
    await expect(page.getByText('That’s a threshold pace of 8:08 /mi.')).toBeVisible();
    await pressButton(page, 'Continue');

    await fillWeeks(page, ['25', '25', '25', '25']);
    await getField(page, 'Longest run').fill('10');
    await pressButton(page, 'Continue');

    await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
    await expectFitOrder(page);
    await openRace(page, 'Canal Flat 10K');
    await expect(page.getByRole('heading', { name: 'How we got 50:00' })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Flat time.*8:08 \/mi/ })).toBeVisible();
  });
});

test('a new rider in km goes from Welcome to a fit-sorted list and an explained prediction', async ({ page }) => {
  await signIn(page, createEmail());
  await page.getByRole('radio', { name: 'Ride' }).click();
  await getField(page, 'Body mass').fill('75');
  await pressButton(page, 'Continue');

  await getField(page, '60 min power (FTP)').fill('250');
  await pressButton(page, 'Continue');

  await fillWeeks(page, ['215', '195', '120', '150']);
  await getField(page, 'Longest ride').fill('95');
  await pressButton(page, 'Continue');

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  await expectFitOrder(page);
  await openRace(page, 'Surrey Lanes Sportive');
  await expect(page.getByRole('heading', { name: 'How we got 3:41:55' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Climbing' })).toBeVisible();
});

test.describe('as a new athlete', () => {
  test.beforeEach(({ page }) => signIn(page, createEmail()));

  test('skipping every step ends on Home with the missing numbers', async ({ page }) => {
    for (const stepNumber of [1, 2, 3]) {
      await expectStep(page, stepNumber);
      await pressButton(page, 'Skip');
    }

    await expect(page.getByRole('heading', { name: 'Add numbers to predict' })).toBeVisible();
  });

  test('a double tap on Skip skips one step', async ({ page }) => {
    await page.getByRole('button', { name: 'Skip' }).dblclick();

    await expect(page.getByRole('button', { name: 'Skip' })).toBeEnabled();
    await expectStep(page, 2);
  });

  test('Skip asks before it discards typed text', async ({ page }) => {
    await getField(page, 'Body mass').fill('70');
    await pressButton(page, 'Skip');
    await pressButton(page, 'Cancel');

    await expect(getField(page, 'Body mass')).toHaveValue('70');
  });

  test('switching units converts the typed mass, and switching back restores it', async ({ page }) => {
    await page.getByRole('radio', { name: 'Miles' }).click();
    await getField(page, 'Body mass').fill('143');

    await page.getByRole('radio', { name: 'Kilometres' }).click();
    await expect(getField(page, 'Body mass')).toHaveValue('64.9');
    await page.getByRole('radio', { name: 'Miles' }).click();
    await expect(getField(page, 'Body mass')).toHaveValue('143');
  });

  test('completed steps are kept after a restart', async ({ page }) => {
    await pressButton(page, 'Continue');
    await getField(page, 'Threshold pace').fill('5:00');
    await pressButton(page, 'Continue');
    await expectStep(page, 3);

    await page.reload();

    await expectStep(page, 3);
    await pressButton(page, 'Back');
    await expect(getField(page, 'Threshold pace')).toHaveValue('5:00');
  });

  test('going back keeps typed text and leaves one entry for a corrected number', async ({ page }) => {
    await pressButton(page, 'Continue');
    await getField(page, 'Threshold pace').fill('5:00');
    await pressButton(page, 'Continue');
    await fillWeeks(page, ['40']);
    await pressButton(page, 'Back');
    await getField(page, 'Threshold pace').fill('5:10');
    await pressButton(page, 'Continue');
    await expect(getWeekFields(page).first()).toHaveValue('40');
    await pressButton(page, 'Continue');

    await openTab(page, 'Profile');
    await openHistory(page, 'Threshold pace');
    await expect(page.getByRole('button', { name: /, Typed/ })).toHaveText([/5:10 \/km/]);
  });

  test('a rising power curve warns without blocking, and an impossible power blocks', async ({ page }) => {
    await page.getByRole('radio', { name: 'Ride' }).click();
    await pressButton(page, 'Continue');
    await getField(page, '60 min power (FTP)').fill('250');
    await getField(page, '20 min power').fill('240');
    await getField(page, '5 s power').fill('2500');
    await pressButton(page, 'Continue');

    await expect(page.getByText('Power must be between 30 and 2,000 W')).toBeVisible();
    await getField(page, '5 s power').fill('900');
    await expect(page.getByText(/60 min power is higher than your 20 min power/)).toBeVisible();
    await pressButton(page, 'Continue');
    await expectStep(page, 3);
  });
});
