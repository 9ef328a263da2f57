import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { YStack } from 'tamagui';

import { hasErrorCode } from '../../api/ApiRequestError';
import type { DictationProblem } from '../../hooks/chat/useDictation';
import { Banner, type BannerProps } from '../ui/Banner';

const OFFLINE_TITLE = 'Chat is offline';

const DICTATION_NOTICES: Record<DictationProblem, BannerProps> = {
  denied: {
    icon: 'mic-off',
    tone: 'warning',
    title: 'The microphone is off',
    message: 'You can still type. To dictate, allow it in your phone’s settings.',
    actions: [{ label: 'Open settings', onPress: () => void Linking.openSettings() }],
  },
  unavailable: { icon: 'mic-off', tone: 'neutral', message: 'This phone can’t take dictation. You can still type.' },
  noSpeech: { icon: 'mic', tone: 'neutral', message: 'We didn’t hear anything. Try again, or type it.' },
  failed: { icon: 'mic-off', tone: 'warning', message: 'Dictation stopped. Try again, or type it.' },
};

interface NoticeCauses {
  isOnline: boolean;
  sendError: Error | undefined;
  dictationProblem: DictationProblem | undefined;
}

/** The one thing that the athlete most needs to know about the composer, if any. */
export function getComposerNotice({ isOnline, sendError, dictationProblem }: NoticeCauses): BannerProps | undefined {
  if (dictationProblem) return DICTATION_NOTICES[dictationProblem];
  if (sendError === undefined) {
    const message = 'You can still confirm cards. Send new messages when you’re back online.';
    return isOnline ? undefined : { icon: 'wifi-off', tone: 'warning', title: OFFLINE_TITLE, message };
  }
  if (hasErrorCode(sendError, 'offline')) {
    const message = 'Your message is still here. Send it when you’re back online.';
    return { icon: 'wifi-off', tone: 'danger', title: OFFLINE_TITLE, message };
  }
  const title = hasErrorCode(sendError, 'timeout') ? 'That took too long' : 'Something went wrong on our side';
  return { icon: 'alert-circle', tone: 'danger', title, message: 'Your message is still here. Try sending it again.' };
}

export function ComposerNotice({ notice }: { notice: BannerProps }): ReactElement {
  return (
    <YStack paddingHorizontal="gutter" paddingVertical="xs">
      <Banner {...notice} />
    </YStack>
  );
}
