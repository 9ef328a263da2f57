import { createEmail } from '../../test/support/seedAccount';
import { signIn } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { fillWeeks } from '../support/numbers';
import { getField, pressButton } from '../support/controls';
import { expect, test } from '../support/test';

test('onboarding of a runner', async ({ page }) => {
  await signIn(page, createEmail());
  await expect(page.getByRole('button', { name: 'Continue' })).toBeEnabled();
  await captureScreen(page, 'onboarding-basics');

  await pressButton(page, 'Continue');
  await getField(page, 'Threshold pace').fill('1:10');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'onboarding-pace-invalid');

  await pressButton(page, 'Work it out from a recent race');
  await getField(page, 'Finish time').fill('50:00');
  await captureScreen(page, 'onboarding-recent-race');

  await pressButton(page, 'Continue');
  await fillWeeks(page, ['48', '42.5', '', '36']);
  await getField(page, 'Longest run').fill('18');
  await captureScreen(page, 'onboarding-training');
});

test('onboarding of a rider', async ({ page }) => {
  await signIn(page, createEmail());
  await page.getByRole('radio', { name: 'Ride' }).click();
  await pressButton(page, 'Continue');
  await getField(page, '60 min power (FTP)').fill('250');
  await getField(page, '20 min power').fill('240');
  await getField(page, '5 min power').fill('315');
  await getField(page, '5 s power').fill('920');
  await captureScreen(page, 'onboarding-power');
});
