import { buildRideNumbers } from '../../test/support/seedAccount';
import { openAppWith, openTab } from '../support/app';
import { editNumber } from '../support/numbers';
import { getField, openSheet, pressButton } from '../support/controls';
import { expect, test } from '../support/test';

const INPUT_METHODS = {
  typed: (page, text) => page.keyboard.type(text),
  pasted: (page, text) => page.keyboard.insertText(text),
};

/** The preview selects a focused field's text in a timer, which a script can type ahead of. */
async function clearField(page, label) {
  await getField(page, label).clear();
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
}

for (const [methodName, enterText] of Object.entries(INPUT_METHODS)) {
  async function saveText(page, label, text) {
    await clearField(page, label);
    await enterText(page, text);
    await pressButton(page, 'Save');
  }

  test(`a ${methodName} pace is read as written or refused with a message`, async ({ page }) => {
    await openAppWith(page);
    await openTab(page, 'Profile');

    for (const [text, expected] of [
      ['12:30', '12:30'],
      ['05:00', '5:00'],
      ['455', '4:55'],
      [' 5:00 ', '5:00'],
    ]) {
      await editNumber(page, 'Threshold pace');
      await saveText(page, 'Threshold pace', text);
      await expect(page.getByRole('button', { name: `Edit Threshold pace, ${expected} /km` })).toBeVisible();
    }

    await editNumber(page, 'Threshold pace');
    for (const [text, expected] of [
      ['abc', 'Enter your threshold pace'],
      ['5:75', 'Enter your pace as minutes and seconds (00 to 59), like 5:30'],
      ['', 'Enter your threshold pace'],
    ]) {
      await saveText(page, 'Threshold pace', text);
      await expect(page.getByRole('alert')).toHaveText(expected);
    }
  });

  test(`a ${methodName} mass is read as written or refused with a message`, async ({ page }) => {
    await openAppWith(page, { athlete: { sport: 'ride' }, numbers: buildRideNumbers() });
    await openTab(page, 'Profile');

    for (const text of ['65,5', '65.5', ' 65.5 ']) {
      await openSheet(page, /^Body mass, 75 kg/);
      await saveText(page, 'Body mass', text);
      await expect(page.getByRole('button', { name: /^Body mass, 65.5 kg/ })).toBeVisible();
      await pressButton(page, 'Undo');
    }

    await openSheet(page, /^Body mass, 75 kg/);
    for (const [text, expected] of [
      ['65abc', 'Enter mass as a number'],
      ['', 'Enter your body mass'],
      ['1e3', 'Enter mass as a number'],
      ['29', 'Mass must be between 30 and 200 kg'],
    ]) {
      await saveText(page, 'Body mass', text);
      await expect(page.getByRole('alert')).toHaveText(expected);
    }
  });

  test(`a ${methodName} race time keeps its fields`, async ({ page }) => {
    await openAppWith(page);
    await openTab(page, 'Profile');
    await editNumber(page, 'Threshold pace');
    await pressButton(page, 'Work it out from a recent race');

    for (const text of ['50:30', '38:15:00']) {
      await getField(page, 'Finish time').clear();
      await enterText(page, text);
      await expect(getField(page, 'Finish time')).toHaveValue(text);
    }
  });
}

test('7:59 /mi and 117 mi are the same after saving and reopening', async ({ page }) => {
  await openAppWith(page, { athlete: { unitSystem: 'imperial' } });
  await openTab(page, 'Profile');

  for (const [label, text] of [
    ['Threshold pace', '7:59'],
    ['Longest run', '117'],
  ]) {
    await editNumber(page, label);
    await getField(page, label).fill(text);
    await pressButton(page, 'Save');
    await editNumber(page, label);
    await expect(getField(page, label)).toHaveValue(text);
    await pressButton(page, 'Save');
  }
});
