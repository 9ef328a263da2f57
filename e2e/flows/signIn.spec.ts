import { createEmail, seedAccount } from '../../test/support/seedAccount';
import { enterCode, openEmailScreen, submitEmail } from '../support/account';
import { API_URL } from '../support/addresses';
import { setOffline } from '../support/app';
import { pressButton } from '../support/controls';
import { failRequests } from '../support/network';
import { expect, test } from '../support/test';

/** Opens the code screen for an athlete who has finished onboarding. */
async function openCodeScreen(page) {
  const { email } = await seedAccount(API_URL);
  await openEmailScreen(page);
  await submitEmail(page, email);
  await expect(page.getByRole('textbox', { name: 'Code' })).toBeFocused();
  return email;
}

async function enterWrongCode(page) {
  const response = page.waitForResponse(`${API_URL}/auth/verify`);
  await enterCode(page, '111111');
  await response;
  await expect(page.getByRole('alert')).toBeVisible();
}

function getHomeTab(page) {
  return page.getByRole('tab', { name: 'Home' });
}

test.describe('the email screen', () => {
  test('explains an incomplete address', async ({ page }) => {
    await openEmailScreen(page);
    await submitEmail(page, 'amy@example');

    await expect(page.getByRole('alert')).toHaveText('Enter an email address like you@example.com');
  });

  test('accepts capitals and spaces around the address', async ({ page }) => {
    const email = createEmail();
    await openEmailScreen(page);
    await submitEmail(page, ` ${email.toUpperCase()} `);

    await expect(page.getByText(`We sent a 6-digit code to ${email}`)).toBeVisible();
  });

  test('sends one code for a double tap', async ({ page }) => {
    let requestCount = 0;
    await page.route(`${API_URL}/auth/code`, async (route) => {
      requestCount += 1;
      await page.waitForTimeout(500);
      await route.continue();
    });
    await openEmailScreen(page);
    await page.getByRole('textbox', { name: 'Email' }).fill(createEmail());
    await page.getByRole('button', { name: 'Send code' }).dblclick();

    await expect(page.getByRole('textbox', { name: 'Code' })).toBeVisible();
    expect(requestCount).toBe(1);
  });

  for (const [status, code, expectedText] of [
    [429, 'rate_limited', 'Too many tries'],
    [503, 'mail_unavailable', 'We couldn’t send the email'],
    [500, 'internal_error', 'Something went wrong on our side'],
  ]) {
    test(`explains the error ${code}`, async ({ page }) => {
      await failRequests(page, '/auth/code', status, code);
      await openEmailScreen(page);
      await submitEmail(page, createEmail());

      await expect(page.getByRole('alert')).toContainText(expectedText);
    });
  }

  test('says how long a rate limit lasts', async ({ page }) => {
    const headers = { 'Retry-After': '2490', 'Access-Control-Expose-Headers': 'Retry-After' };
    const json = { code: 'rate_limited', message: 'Too many requests' };
    await page.route(`${API_URL}/auth/code`, (route) => route.fulfill({ status: 429, headers, json }));
    await openEmailScreen(page);
    await submitEmail(page, createEmail());

    await expect(page.getByRole('alert')).toContainText('try again in 42 min');
  });

  test('goes back to Welcome when a link opened it', async ({ page }) => {
    await page.goto('/sign-in');
    await pressButton(page, 'Back');

    await expect(page.getByRole('button', { name: 'Sign in with email' })).toBeVisible();
  });

  test('gives up on a server that does not answer', async ({ page }) => {
    await page.route(`${API_URL}/auth/code`, () => undefined);
    await openEmailScreen(page);
    await submitEmail(page, createEmail());

    await expect(page.getByRole('alert')).toContainText('That took too long', { timeout: 20_000 });
  });
});

test.describe('the code screen', () => {
  test('signs in with a code pasted with its text over typed digits', async ({ page }) => {
    await openCodeScreen(page);
    await page.keyboard.type('12');
    await page.keyboard.insertText('Your code is 000 000. It works for 10 minutes.');

    await expect(getHomeTab(page)).toBeVisible();
  });

  test('clears a wrong code, and accepts the right one typed after it', async ({ page }) => {
    await openCodeScreen(page);
    await enterWrongCode(page);
    await expect(page.getByRole('alert')).toContainText('That code isn’t right');
    await page.keyboard.type('000000');

    await expect(getHomeTab(page)).toBeVisible();
  });

  test('offers a new code at once after too many attempts', async ({ page }) => {
    await openCodeScreen(page);
    for (let attemptIndex = 0; attemptIndex < 6; attemptIndex += 1) await enterWrongCode(page);
    await expect(page.getByRole('alert')).toContainText('Too many wrong tries');
    await pressButton(page, 'Send a new code');
    await expect(page.getByText('New code sent')).toBeVisible();
    await enterCode(page, '000000');

    await expect(getHomeTab(page)).toBeVisible();
  });

  test('explains an expired code', async ({ page }) => {
    await openCodeScreen(page);
    await failRequests(page, '/auth/verify', 400, 'code_expired');
    await enterCode(page, '000000');

    await expect(page.getByRole('alert')).toContainText('That code has expired');
  });

  test('allows a resend after 30 seconds, and then counts down again', async ({ page }) => {
    await page.clock.install();
    await openCodeScreen(page);
    await expect(page.getByRole('button', { name: 'Send a new code' })).toBeHidden();
    await page.clock.fastForward(30_000);
    await pressButton(page, 'Send a new code');

    await expect(page.getByText(/Send a new code in 0:(30|2\d)/)).toBeVisible();
  });

  test('keeps the code for a retry when the connection is lost', async ({ page }) => {
    await openCodeScreen(page);
    await setOffline(page, true);
    await enterCode(page, '000000');
    await expect(page.getByRole('alert')).toContainText('No connection');
    await setOffline(page, false);
    await pressButton(page, 'Try again');

    await expect(getHomeTab(page)).toBeVisible();
  });

  test('returns to the typed address to change it', async ({ page }) => {
    const email = await openCodeScreen(page);
    await pressButton(page, 'Change address');

    await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(email);
  });

  test('asks for the address when a link has none', async ({ page }) => {
    await page.goto('/verify');

    await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
  });
});
