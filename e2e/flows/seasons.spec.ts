import { createEmail, getDateInDays } from '../../test/support/seedAccount';
import { openSettings, readSharedFile } from '../support/account';
import { getVisibleText, openApp, openRace, openTab, setOffline, signIn } from '../support/app';
import { sendMessage } from '../support/chat';
import { getButton, getField, openSheet, pressButton, pressSheetButton } from '../support/controls';
import { openDisputes, openDisputeSheet, sendDispute } from '../support/disputes';
import { enterTraining, fetchRaceDate, restartOnDay, returnToTab, saveNumber, saveWeeks } from '../support/journey';
import { fillResult, logResult, showCompletedRaces } from '../support/results';
import { expireSeason, openPlan, saveTarget } from '../support/season';
import { expect, test } from '../support/test';

test.describe.configure({ timeout: 240_000 });

test('a marathoner in miles who knows no threshold pace plans, trains, races and learns one', async ({ page }) => {
  await signIn(page, createEmail());
  await page.getByRole('radio', { name: 'Miles' }).click();
  const raceDate = await fetchRaceDate(page, 'dev-peak-marathon');
  await restartOnDay(page, raceDate, -112);

  await test.step('works out a pace from a half marathon', async () => {
    await pressButton(page, 'Continue');
    await pressButton(page, 'Work it out from a recent race');
    await page.getByRole('radio', { name: 'Half' }).click();
    await getField(page, 'Finish time').fill('1:52:00');
    await expect(page.getByText('That’s a threshold pace of 8:15 /mi.')).toBeVisible();
    await pressButton(page, 'Continue');
    await enterTraining(page, ['30', '28', '', '26'], '12');
  });

  await test.step('sets a goal and subscribes for its plan and target', async () => {
    await openRace(page, 'Autumn Peak Marathon');
    await pressButton(page, 'Set as goal');
    await pressButton(page, /^Race-day target/);
    await pressButton(page, 'Unlock with Season');
    await pressButton(page, /^Subscribe for/);
    await saveTarget(page, '35900');
    await expect(getButton(page, 'Edit target')).toBeVisible();
    await pressButton(page, 'Back');
    await returnToTab(page, 'Home');
    await expect(getButton(page, /^Goal race: .*26\.2 mi, readiness 74 of 100$/)).toBeVisible();
    await openPlan(page);
    await page.getByRole('radio', { name: /^Autumn Peak Marathon/ }).click();
    await expect(getVisibleText(page, /^17 – 30 Sep/)).toBeVisible();
  });

  await test.step('trains the distances that Home asks for', async () => {
    await restartOnDay(page, raceDate, -10);
    await saveWeeks(page, 'Add recent weeks', ['39.4', '39.4', '39.4', '39.4']);
    await saveNumber(page, /^Longest run, 12 of 19\.7 mi/, 'Longest run', '19.7');
    await expect(getButton(page, /^Goal race: .*readiness 100 of 100$/)).toBeVisible();
    await expect(getButton(page, /^Predicted finish .* Limiter:\sdistance/)).toBeVisible();
    await expect(getButton(page, /^Season plan, Taper · 10 days left/)).toBeVisible();
  });

  await test.step('mistypes the finish, corrects it and accepts the pace that it implies', async () => {
    await restartOnDay(page, raceDate, 1);
    await logResult(page, '341', 9);
    await expect(page.getByRole('alert').filter({ hasText: 'For hours, type 3:41:00' })).toBeVisible();
    await fillResult(page, '34100', 9);
    await pressButton(page, 'Save result');
    await pressButton(page, 'Update pace');
    await showCompletedRaces(page);
    await expect(getButton(page, /^Autumn Peak Marathon, .*3:41:00, Outside/)).toBeVisible();
    await openTab(page, 'Profile');
    await expect(getButton(page, /^Threshold pace history, Updated today · was\s8:15\s\/mi/)).toBeVisible();
  });
});

test('a gravel rider who knows only FTP and also runs outgrows the free plan and returns to it', async ({ page }) => {
  await signIn(page, createEmail());

  await test.step('skips all but FTP, and adds the rest from Home and Search', async () => {
    await page.getByRole('radio', { name: 'Ride' }).click();
    await pressButton(page, 'Skip');
    await getField(page, '60 min power (FTP)').fill('255');
    await pressButton(page, 'Continue');
    await expect(page.getByText('Step 3 of 3')).toBeVisible();
    await pressButton(page, 'Skip');
    await saveNumber(page, 'Add Body mass', 'Body mass', '74,5');
    await saveWeeks(page, 'Add Weekly distance', ['150']);
    await saveNumber(page, 'Add Longest ride', 'Longest ride', '90');
    await openTab(page, 'Search');
    await openSheet(page, 'Near me');
    await page.getByRole('dialog').locator('input').fill('sheffield');
    await getButton(page, /^Sheffield, England/).click();
    await expect(getButton(page, /^Dark Peak Gravel 90, fit 100, .* km away, 2:48:59 – 2:59:26/)).toBeVisible();
  });

  await test.step('sets a goal and disputes its prediction offline', async () => {
    await openRace(page, 'Dark Peak Gravel 90');
    await pressButton(page, 'Set as goal');
    await setOffline(page, true);
    await openDisputeSheet(page);
    await sendDispute(page, 'Too fast for gravel');
    await setOffline(page, false);
    await returnToTab(page, 'Chat');
  });

  await test.step('adds two runs in Chat, and subscribes at the second', async () => {
    await sendMessage(page, 'signed up for the canal flat 10k');
    await pressButton(page, 'Confirm');
    await sendMessage(page, 'add spring half pls');
    await pressButton(page, 'Confirm');
    await pressButton(page, /^Subscribe for/);
    await openTab(page, 'Home');
    await expect(getButton(page, /^Spring Half, .*Add numbers to predict/)).toBeVisible();
  });

  await test.step('lets Season expire and makes the read-only race active', async () => {
    await expireSeason(page);
    await pressButton(page, /^Spring Half, .*Read-only$/);
    await openSheet(page, 'Choose active races');
    await page.getByRole('checkbox', { name: /^Canal Flat 10K/ }).click();
    await page.getByRole('checkbox', { name: /^Spring Half/ }).click();
    await pressButton(page, 'Keep these active');
    await expect(getButton(page, /^Register$/)).toBeVisible();
  });

  await test.step('finishes the goal inside its range', async () => {
    await restartOnDay(page, await fetchRaceDate(page, 'dev-gravel-ride'), 0);
    await openSheet(page, 'Log result for Dark Peak Gravel 90');
    await fillResult(page, '30000', 8);
    await pressButton(page, 'Save result');
    await showCompletedRaces(page);
    await expect(getButton(page, /^Dark Peak Gravel 90, .*3:00:00, Inside/)).toBeVisible();
    await openDisputes(page);
    await expect(page.getByText('Too fast for gravel')).toBeVisible();
  });
});

test('a trail runner changes phone, does not finish one race and exports the season', async ({ page, browser }) => {
  const email = createEmail();

  await test.step('picks two races on the old phone and signs out', async () => {
    const oldPhone = await browser.newPage();
    await signIn(oldPhone, email);
    await pressButton(oldPhone, 'Continue');
    await getField(oldPhone, 'Threshold pace').fill('5:30');
    await pressButton(oldPhone, 'Continue');
    await enterTraining(oldPhone, ['50', '45', '60', '40'], '28');
    await openRace(oldPhone, 'Pennine Hill 10K');
    await pressButton(oldPhone, 'Track');
    await pressButton(oldPhone, 'Back');
    await openRace(oldPhone, 'Valley Skyline Trail Half');
    await pressButton(oldPhone, 'Set as goal');
    await pressButton(oldPhone, 'Back');
    await openSettings(oldPhone);
    await pressButton(oldPhone, /^Sign out/);
    await pressSheetButton(oldPhone, 'Sign out');
    await expect(getButton(oldPhone, 'Sign in with email')).toBeVisible();
    await oldPhone.close();
  });

  await test.step('finds the goal and its prediction on the new phone', async () => {
    await openApp(page, email);
    await expect(getButton(page, /^Valley Skyline Trail Half, .*2:16:22 – 2:24:48, Goal$/)).toBeVisible();
  });

  await test.step('logs a finish and a race that was not finished', async () => {
    await restartOnDay(page, getDateInDays(0), 100);
    await openSheet(page, 'Log result for Valley Skyline Trail Half');
    await page.getByRole('radio', { name: 'Did not finish' }).click();
    await getField(page, 'Note (optional)').fill('Turned an ankle');
    await pressButton(page, 'Save result');
    await expect(getButton(page, 'Log result for')).toHaveCount(1);
    await logResult(page, '10200', 7);
    await showCompletedRaces(page);
    await pressButton(page, /^Track record, locked/);
    await pressButton(page, 'Unlock with Season');
    await pressButton(page, /^Subscribe for/);
    await expect(getVisibleText(page, 'Your finishes')).toBeVisible();
    await pressButton(page, 'Back');
    await expect(getButton(page, /^Track record, 100% \(1\/1\), .*1 not finished$/)).toBeVisible();
  });

  await test.step('exports both results', async () => {
    await openTab(page, 'Profile');
    const { contents } = await readSharedFile(page, /^Export everything/);
    expect(JSON.parse(contents).results).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ didFinish: true, finishSec: 3720, insideRange: true }),
        expect.objectContaining({ didFinish: false, note: 'Turned an ankle' }),
      ]),
    );
  });
});
