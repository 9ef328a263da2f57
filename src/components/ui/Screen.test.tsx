import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, ScrollView, TextInput } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { TamaguiProvider } from 'tamagui';

import { tamaguiConfig } from '../../theme/tamaguiConfig';
import { Screen } from './Screen';

const INSETS = { top: 20, bottom: 24, left: 0, right: 0 };
const IS_IOS = Platform.OS === 'ios';

function renderScreen() {
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <TamaguiProvider config={tamaguiConfig} defaultTheme="light">
        <Screen>{null}</Screen>
      </TamaguiProvider>
    </SafeAreaInsetsContext>,
  );
}

function emitKeyboardEvents(action, height) {
  const event = { endCoordinates: { height } };
  act(() => {
    if (IS_IOS) DeviceEventEmitter.emit(`keyboardWill${action}`, event);
    DeviceEventEmitter.emit(`keyboardDid${action}`, event);
  });
}

/** Opens a keyboard that covers 300 points. Android reports its height without the navigation bar. */
function showKeyboard() {
  emitKeyboardEvents('Show', IS_IOS ? 300 : 276);
}

/** Focuses a 48-point input at `inputTop` in a 200-point viewport. */
function focusInput(inputTop) {
  ScrollView.prototype.getNativeScrollRef.mockReturnValue({ measureInWindow: (report) => report(0, 60, 320, 200) });
  const input = { measureLayout: (_viewport, report) => report(20, inputTop, 280, 48) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
}

afterEach(() => {
  emitKeyboardEvents('Hide', 0);
  jest.clearAllMocks();
});

it('stays above the bottom inset', () => {
  renderScreen();

  expect(screen.root).toHaveStyle({ paddingBottom: 24 });
});

it('stays above a keyboard that opens', () => {
  renderScreen();

  showKeyboard();

  expect(screen.root).toHaveStyle({ paddingBottom: 300 });
});

it('stays above a keyboard that was open before it mounted', () => {
  showKeyboard();

  renderScreen();

  expect(screen.root).toHaveStyle({ paddingBottom: 300 });
});

if (IS_IOS) {
  it('scrolls to a focused input that the keyboard covers', () => {
    renderScreen();
    focusInput(400);

    showKeyboard();

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 292 });
  });

  it('does not scroll to a focused input that is visible', () => {
    renderScreen();
    focusInput(40);

    showKeyboard();

    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });
}
