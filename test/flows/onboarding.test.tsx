import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { getLastCompletedWeekStart } from '../../src/lib/dates/weeks';
import { formatWeekRange } from '../../src/lib/dates/formatDate';
import { enterText, openRace, press, pressAndroidBack, renderApp, signIn } from '../support/renderApp';
import { createEmail, getDateInDays } from '../support/seedAccount';

const LAST_WEEK_LABEL = formatWeekRange(getLastCompletedWeekStart(getDateInDays(0)));

async function expectFitSortedSearch() {
  await screen.findByRole('tab', { name: 'Home', selected: true });
  await press('Search', 'tab');
  expect(await screen.findByText(/races, best fit for your numbers first/)).toBeOnTheScreen();
}

beforeEach(async () => {
  await renderApp();
  await signIn(createEmail());
});

it('takes a new runner in miles from Welcome to a fit-sorted list and an explained prediction', async () => {
  await press('Miles', 'radio');
  await press('Continue');
  await press('Work it out from a recent race');
  await enterText('Finish time', '5000');
  await press('Continue');
  await enterText(LAST_WEEK_LABEL, '25');
  await enterText('Longest run', '10');
  await press('Continue');

  await expectFitSortedSearch();
  await openRace('Canal Flat 10K');

  expect(await screen.findByRole('button', { name: /^Flat time, 50:00.*8:08 \/mi/ })).toBeOnTheScreen();
});

it('takes a new rider in km from Welcome to a fit-sorted list and an explained prediction', async () => {
  await press('Ride', 'radio');
  await press('Kilometres', 'radio');
  await enterText('Body mass', '75');
  await press('Continue');
  await enterText('60 min power (FTP)', '250');
  await press('Continue');
  await enterText(LAST_WEEK_LABEL, '170');
  await enterText('Longest ride', '95');
  await press('Continue');

  await expectFitSortedSearch();
  await openRace('Surrey Lanes Sportive');

  expect(await screen.findByRole('heading', { name: 'How we got 3:41:55' })).toBeOnTheScreen();
});

it('returns to the previous step with the platform’s way back', async () => {
  await enterText('Body mass', '75');
  await press('Continue');
  await screen.findByRole('heading', { name: 'How fast do you run?' });

  await (Platform.OS === 'android' ? pressAndroidBack() : press('Back'));

  expect(await screen.findByLabelText('Body mass')).toHaveDisplayValue('75');
});
