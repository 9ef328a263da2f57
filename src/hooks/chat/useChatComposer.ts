import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { postChatMessage } from '../../api/endpoints';
import { MAX_MESSAGE_LENGTH } from '../../lib/chat/chatRows';
import { getHomePoint, roundCoordinates } from '../../lib/search/coordinates';
import { addChatMessage } from '../../store/chatStore';
import { useAthlete } from '../account/useAthlete';
import { useAsyncAction } from '../core/useAsyncAction';
import { useIsOnline } from '../core/useIsOnline';
import { useToday } from '../core/useToday';
import { useActiveRaces } from '../tracking/useTrackedRaces';

export interface ChatComposer {
  text: string;
  changeText: (text: string) => void;
  /** The message that is waiting for its answer. */
  pendingText: string | undefined;
  /** Why the last message could not be sent. Its text is back in `text`. */
  error: Error | undefined;
  canSend: boolean;
  sendText: () => void;
  /** Sends `example` and leaves `text` as it is. */
  sendExample: (example: string) => void;
}

/** A message enters the history together with its answer, so the history never holds an unanswered one. */
export function useChatComposer(): ChatComposer {
  const athlete = useAthlete();
  const activeViews = useActiveRaces();
  const today = useToday();
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const [pendingText, setPendingText] = useState<string>();
  const [wasOnlineAtSend, setWasOnlineAtSend] = useState(isOnline);

  async function exchangeMessages(message: string): Promise<void> {
    const home = getHomePoint(athlete);
    const { race, candidates, ...answer } = await postChatMessage({
      text: message,
      trackedRaceIds: activeViews.map((view) => view.race.id),
      sport: athlete.sport,
      unitSystem: athlete.unitSystem,
      today,
      ...(home && roundCoordinates(home)),
    });
    setPendingText(undefined);
    addChatMessage({ role: 'user', text: message });
    addChatMessage(
      { role: 'assistant', ...answer, candidateRaceIds: candidates?.map(({ id }) => id) },
      race ? [race] : candidates,
    );
    AccessibilityInfo.announceForAccessibility(answer.text);
  }

  const { run, isPending, error, clearError } = useAsyncAction('sendChatMessage', async (message: string) => {
    setWasOnlineAtSend(isOnline);
    setPendingText(message);
    setText((currentText) => (currentText.trim() === message ? '' : currentText));
    await exchangeMessages(message).catch((failure: unknown) => {
      setPendingText(undefined);
      setText((currentText) => `${message} ${currentText}`.trim());
      throw failure;
    });
  });

  const canSend = text.trim() !== '' && text.length <= MAX_MESSAGE_LENGTH && !isPending;
  return {
    text,
    changeText: (newText) => {
      setText(newText);
      clearError();
    },
    pendingText,
    error: error && isOnline === wasOnlineAtSend ? error : undefined,
    canSend,
    sendText: () => {
      if (canSend) run(text.trim());
    },
    sendExample: run,
  };
}
