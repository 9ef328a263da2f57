import { type ComponentProps, type ReactElement, useEffect } from 'react';
import { Keyboard } from 'react-native';

import { ApiRequestError, type RequestErrorCode } from '../../api/ApiRequestError';
import { type Action, Banner } from '../ui/Banner';

type Notice = Pick<ComponentProps<typeof Banner>, 'icon' | 'title' | 'message'>;

const NOTICES: Partial<Record<RequestErrorCode, Notice>> = {
  offline: { icon: 'wifi-off', title: 'No connection', message: 'Check your connection, then try again.' },
  timeout: { icon: 'clock', title: 'That took too long', message: 'Check your signal, then try again.' },
  rate_limited: {
    icon: 'clock',
    title: 'Too many tries',
    message: 'To keep your account safe, sign-in is paused for a while. Try again later.',
  },
  mail_unavailable: {
    icon: 'mail',
    title: 'We couldn’t send the email',
    message: 'Check the address, or try again in a few minutes.',
  },
};

const DEFAULT_NOTICE: Notice = {
  icon: 'alert-circle',
  title: 'Something went wrong on our side',
  message: 'Try again in a moment.',
};

export function RequestErrorBanner({ error, actions }: { error: Error; actions?: Action[] }): ReactElement {
  // On a small phone the keyboard would cover the banner.
  useEffect(() => Keyboard.dismiss(), [error]);

  const notice = error instanceof ApiRequestError ? NOTICES[error.code] : undefined;
  return <Banner tone="danger" {...(notice ?? DEFAULT_NOTICE)} actions={actions} />;
}
