import { openSettings } from '../support/account';
import { openAppWith } from '../support/app';
import { getButton, pressButton, pressSheetButton } from '../support/controls';
import { expect, test } from '../support/test';

test.beforeEach(async ({ page }) => {
  await openAppWith(page);
  await openSettings(page);
});

async function typeCity(page, text) {
  await pressButton(page, 'Home, Manchester');
  await page.getByRole('textbox', { name: 'City' }).fill(text);
}

test('keeps the sport after a restart', async ({ page }) => {
  await page.getByRole('radio', { name: 'Ride' }).click();
  await page.reload();

  await expect(page.getByRole('radio', { name: 'Ride' })).toBeChecked();
});

test('edits the mass in pounds and shows it in kilograms', async ({ page }) => {
  await page.getByRole('radio', { name: 'Miles' }).click();
  await pressButton(page, /^Body mass/);
  await page.getByRole('textbox', { name: 'Body mass' }).fill('154,3');
  await pressSheetButton(page, 'Save');
  await page.getByRole('radio', { name: 'Kilometres' }).click();

  await expect(getButton(page, /^Body mass, 70\skg/)).toBeVisible();
});

test('dates the mass when it is saved', async ({ page }) => {
  await pressButton(page, /^Body mass/);
  await pressSheetButton(page, 'Save');

  await expect(getButton(page, /^Body mass, 75\skg, Updated today/)).toBeVisible();
});

test('lists cities of one name with their region, largest first', async ({ page }) => {
  await typeCity(page, 'portland');

  await expect(getButton(page, /^Portland,/).nth(0)).toHaveAccessibleName('Portland, Oregon, United States');
  await expect(getButton(page, /^Portland,/).nth(1)).toHaveAccessibleName('Portland, Maine, United States');
});

test('sets home to a city typed without its accent', async ({ page }) => {
  await typeCity(page, 'SAO PAULO');
  await pressSheetButton(page, 'São Paulo, São Paulo, Brazil');

  await expect(getButton(page, 'Home, São Paulo')).toBeVisible();
});

test('says what to try when no city matches', async ({ page }) => {
  await typeCity(page, 'Qqqq');

  await expect(page.getByText('try the nearest larger town')).toBeVisible();
});

test('names the city nearest to the phone’s location', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 53.38, longitude: -1.47 });
  await pressButton(page, 'Home, Manchester');
  await pressSheetButton(page, /^Use my location/);

  await expect(getButton(page, 'Home, Sheffield')).toBeVisible();
});

test('asks for a city when location is denied', async ({ page }) => {
  await pressButton(page, 'Home, Manchester');
  await pressSheetButton(page, /^Use my location/);

  await expect(page.getByText('Location is switched off')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'City' })).toBeFocused();
});

test('removes the home, and Undo brings it back', async ({ page }) => {
  await pressButton(page, 'Home, Manchester');
  await pressSheetButton(page, /^Remove Manchester/);
  await expect(getButton(page, /^Home, Add it/)).toBeVisible();
  await pressButton(page, 'Undo');

  await expect(getButton(page, 'Home, Manchester')).toBeVisible();
});
