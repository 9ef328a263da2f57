import type { LocalDispute } from '../../store/disputeStore';
import type { BadgeProps } from '../ui/Badge';

export const STATUS_BADGES: Record<LocalDispute['status'], BadgeProps> = {
  queued: { label: 'Waiting to send', tone: 'warning', icon: 'clock' },
  open: { label: 'Open', tone: 'accent', icon: 'inbox' },
  resolved: { label: 'Resolved', tone: 'success', icon: 'check' },
};

/** "1 open · 2 resolved", or the empty string without disputes. */
export function summarizeDisputes(disputes: LocalDispute[]): string {
  return Object.entries(STATUS_BADGES)
    .map(([status, { label }]) => ({ label, count: disputes.filter((dispute) => dispute.status === status).length }))
    .filter(({ count }) => count > 0)
    .map(({ label, count }) => `${count} ${label.toLowerCase()}`)
    .join(' · ');
}
