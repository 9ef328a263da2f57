import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { enterText, openAppWith, press } from '../support/renderApp';

function findAncestor({ parent }, isMatch) {
  return typeof parent.type === 'string' && isMatch(parent) ? parent : findAncestor(parent, isMatch);
}

function getScrollView() {
  return findAncestor(screen.getByLabelText('Longest run'), ({ type }) => type === 'RCTScrollView');
}

/** Reports the layouts that the sheet needs before it can move: 400 points high on an 800-point screen. */
async function layOutSheet() {
  const frame = findAncestor(getScrollView(), ({ props }) => props.onLayout !== undefined);
  const portal = findAncestor(frame, () => true);
  const [screenProbe] = portal.findAll(({ type, props }) => type === 'View' && props.onLayout !== undefined);
  await act(async () => {
    screenProbe.props.onLayout({ nativeEvent: { layout: { height: 800 } } });
    frame.props.onLayout({ nativeEvent: { layout: { height: 400 } } });
  });
}

async function dragContentDown() {
  const { onTouchStart, onResponderMove, onResponderRelease } = getScrollView().props;
  await act(async () => {
    onTouchStart({ nativeEvent: { pageY: 450 } });
    [470, 600, 790].forEach((pageY) => onResponderMove({ nativeEvent: { pageY } }));
    onResponderRelease();
  });
}

beforeEach(async () => {
  await openAppWith();
  await press('Profile', 'tab');
  await press(/^Edit Longest run/);
});

it('stays open when content with unsaved text is dragged down', async () => {
  await layOutSheet();
  await enterText('Longest run', '21');

  await dragContentDown();

  expect(screen.queryByRole('tab', { name: 'Profile' })).toBeNull();
});

it('asks before VoiceOver’s escape gesture discards unsaved text', async () => {
  await enterText('Longest run', '21');

  fireEvent(screen.getByLabelText('Longest run'), 'accessibilityEscape');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('dismisses the keyboard when it closes', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await press('Close');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
