import { act, isHiddenFromAccessibility, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { enterText, openApp, openAppWith, press, renderApp } from '../support/renderApp';
import { createEmail } from '../support/seedAccount';

const HEADING_BY_PATH = {
  '/': /to go$/,
  '/search': 'Find a race',
  '/chat': 'Just say it',
  '/races': 'Your season',
  '/profile': 'Your numbers',
  '/race/dev-skyline': 'Valley Skyline Trail Half',
  '/number/longestKm?sport=run': 'Longest run',
  '/plan': 'Season plan',
  '/track-record': 'Track record',
  '/alerts': 'Alerts',
  '/disputes': 'Disputes',
  '/settings': 'Settings',
  '/credits': /credits/i,
  '/paywall': /Season/,
};

function isControl({ type, props }) {
  return type === 'TextInput' || (type === 'View' && props.accessible && props.onClick !== undefined);
}

function hasAccessibleAncestor({ parent }) {
  if (parent === null) return false;
  return (typeof parent.type === 'string' && parent.props.accessible === true) || hasAccessibleAncestor(parent);
}

/** Lists the visible controls that a screen reader cannot describe or cannot reach. */
function listDefects() {
  const controls = screen.UNSAFE_root.findAll((node) => isControl(node) && !isHiddenFromAccessibility(node));
  expect(controls).not.toHaveLength(0);
  return controls.flatMap((control) => {
    const { props, type } = control;
    const name = props['aria-label'] ?? props.accessibilityLabel;
    if (!name && within(control).queryAllByText(/\S/).length === 0) return `A ${props.role ?? type} has no name`;
    if (type !== 'TextInput' && !props.role) return `${name} has no role`;
    return hasAccessibleAncestor(control) ? `${name} is inside an accessible view` : [];
  });
}

async function listScreenDefects(heading) {
  await screen.findAllByRole('heading', { name: heading });
  await waitFor(() => expect(screen.queryAllByLabelText(/^(Loading|Searching)/).length).toBe(0));
  return listDefects().map((defect) => `${heading}: ${defect}`);
}

it('gives each control of each screen a role and a name', async () => {
  await openApp(createEmail('season'));
  const defects = [];

  for (const [path, heading] of Object.entries(HEADING_BY_PATH)) {
    await act(async () => router.navigate(path));
    defects.push(...(await listScreenDefects(heading)));
  }
  await act(async () => router.navigate('/plan'));
  await press(/^Peak race target/);
  defects.push(...(await listScreenDefects('Race-day target')));

  expect(defects).toEqual([]);
});

it('reaches the controls inside a sheet', async () => {
  await openAppWith();
  await press('Profile', 'tab');

  await press(/^Edit Longest run/);

  expect(await listScreenDefects('Longest run')).toEqual([]);
});

it('reaches the action of a toast', async () => {
  await openAppWith();
  await act(async () => router.navigate('/race/dev-flat-10k'));

  await press('Track');

  expect(hasAccessibleAncestor(await screen.findByRole('button', { name: 'Undo' }))).toBe(false);
});

it('announces the error of a field', async () => {
  await renderApp();
  await press('Sign in with email');
  await enterText('Email', 'runner');

  await press('Send code');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Enter an email address like you@example.com',
  );
});
