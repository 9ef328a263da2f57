import { act, screen } from '@testing-library/react-native';

import { enterText, openAppWith, press } from '../support/renderApp';

async function startDictation() {
  const stop = jest.fn();
  const speechRecognizer = { startDictation: jest.fn(async () => ({ status: 'listening', stop })) };
  await openAppWith({}, { speechRecognizer });
  await press('Chat', 'tab');
  await press('Dictate');
  await screen.findByText('Listening…');
  return { stop, listener: speechRecognizer.startDictation.mock.calls[0][0] };
}

it('marks a race as registered after Confirm', async () => {
  await openAppWith();
  await press('Chat', 'tab');

  await enterText('Message', 'signed up for the spring half');
  await press('Send');
  await press('Confirm');

  expect(await screen.findByRole('button', { name: 'Spring Half, Marked as registered' })).toBeOnTheScreen();
});

it('shows the transcript while the athlete speaks', async () => {
  const { listener } = await startDictation();

  act(() => listener.onTranscript('add the spring'));

  expect(screen.getByText('add the spring')).toBeOnTheScreen();
});

it('keeps the transcript when dictation fails', async () => {
  const { listener } = await startDictation();

  act(() => listener.onTranscript('add the spring'));
  act(() => listener.onEnd('failed'));

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('add the spring');
});

it('stops the microphone when the athlete leaves Chat', async () => {
  const { stop } = await startDictation();

  await press('Home', 'tab');

  expect(stop).toHaveBeenCalledTimes(1);
});

it('says that typing works when dictation is unavailable', async () => {
  await openAppWith({}, { speechRecognizer: { startDictation: async () => ({ status: 'unavailable' }) } });
  await press('Chat', 'tab');

  await press('Dictate');

  expect(await screen.findByText('This phone can’t take dictation. You can still type.')).toBeOnTheScreen();
});
