import { type ReactElement, useEffect } from 'react';
import { Keyboard } from 'react-native';

import type { Action } from '../../actions/feedback';
import { ApiRequestError, type RequestErrorCode } from '../../api/ApiRequestError';
import { formatHoursAndMinutes } from '../../lib/units/duration';
import { Banner, type BannerProps } from './Banner';

type Notice = Pick<BannerProps, 'icon' | 'title' | 'message'>;

const NOTICES: Partial<Record<RequestErrorCode, Notice>> = {
  offline: { icon: 'wifi-off', title: 'No connection', message: 'Check your connection, then try again.' },
  timeout: { icon: 'clock', title: 'That took too long', message: 'Check your signal, then try again.' },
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

function describeError(error: Error): Notice {
  if (!(error instanceof ApiRequestError)) return DEFAULT_NOTICE;
  if (error.code !== 'rate_limited') return NOTICES[error.code] ?? DEFAULT_NOTICE;

  const retryTime = error.retryAfterSec === undefined ? 'later' : `in ${formatHoursAndMinutes(error.retryAfterSec)}`;
  return { icon: 'clock', title: 'Too many tries', message: `To keep your account safe, try again ${retryTime}.` };
}

export function RequestErrorBanner({ error, actions }: { error: Error; actions?: Action[] }): ReactElement {
  // On a small phone the keyboard would cover the banner.
  useEffect(() => Keyboard.dismiss(), [error]);

  return <Banner tone="danger" {...describeError(error)} actions={actions} />;
}
