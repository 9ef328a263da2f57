import { createEmail } from '../../test/support/seedAccount';
import { enterCode, openEmailScreen, submitEmail } from '../support/account';
import { captureScreen } from '../support/captureScreen';
import { pressButton } from '../support/controls';
import { failRequests } from '../support/network';
import { expect, test } from '../support/test';

test('Welcome', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Sign in with email' })).toBeVisible();
  await captureScreen(page, 'welcome');
});

test('email and code', async ({ page }) => {
  await openEmailScreen(page);
  await captureScreen(page, 'sign-in');

  await submitEmail(page, 'amy@example');
  await captureScreen(page, 'sign-in-invalid');

  const email = createEmail();
  const acceptRequests = await failRequests(page, '/auth/code', 503, 'mail_unavailable');
  await submitEmail(page, email);
  await expect(page.getByText('We couldn’t send the email')).toBeVisible();
  await captureScreen(page, 'sign-in-mail-down');

  await acceptRequests();
  await pressButton(page, 'Send code');
  await enterCode(page, '482');
  await captureScreen(page, 'code');

  await failRequests(page, '/auth/verify', 400, 'code_expired');
  await enterCode(page, '482913');
  await expect(page.getByText('That code has expired')).toBeVisible();
  await captureScreen(page, 'code-expired');
});
