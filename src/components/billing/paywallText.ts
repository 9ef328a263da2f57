import type { PaywallReason } from '../../actions/openPaywall';
import { FREE_TRACKED_RACE_LIMIT } from '../../lib/tracking/trackingLimit';

/** The server enforces this limit. */
export const FREE_MONTHLY_ALERT_LIMIT = 5;

export interface PaywallText {
  reason: PaywallReason;
  overline: string;
  title: string;
  message: string;
}

const UPGRADE_TEXT: PaywallText = {
  reason: 'upgrade',
  overline: 'Startworthy Season',
  title: 'Race the whole season',
  message: 'Track every race, know when to build and when to taper, and start each one with a target.',
};

const LIMIT_TEXTS: PaywallText[] = [
  {
    reason: 'raceLimit',
    overline: 'Free limit reached',
    title: 'Room for every race',
    message: `The free plan tracks ${FREE_TRACKED_RACE_LIMIT} races at a time. Get Season to track them all, or drop one to make room.`,
  },
  {
    reason: 'alertLimit',
    overline: 'Monthly alert limit',
    title: 'Hear about every race',
    message: `The free plan sends ${FREE_MONTHLY_ALERT_LIMIT} alerts a month and pauses the rest until the next. Season sends them all straight away.`,
  },
  {
    reason: 'plan',
    overline: 'Part of Season',
    title: 'Peak on the right day',
    message: 'The season plan gives you dates to build, taper and recover around the races that matter most.',
  },
  {
    reason: 'target',
    overline: 'Part of Season',
    title: 'Race to a target',
    message: 'Race-day targets turn your prediction into a time to aim for, with splits for each third of the course.',
  },
  {
    reason: 'trackRecord',
    overline: 'Part of Season',
    title: 'Know how you race',
    message: 'Your track record shows how often you finish inside your range, and whether you tend to beat it.',
  },
];

/** `reason` is a route parameter, so a link can leave it out or misspell it. */
export function getPaywallText(reason: string | undefined): PaywallText {
  return LIMIT_TEXTS.find((text) => text.reason === reason) ?? UPGRADE_TEXT;
}
