import type { ResultData } from '../../api/schema.generated';
import { getResultOutcome, RESULT_BADGE_LABELS, type ResultOutcome } from '../../lib/results/judgeResult';
import type { BadgeProps } from '../ui/Badge';

const OUTCOME_STYLES: Record<ResultOutcome, Omit<BadgeProps, 'label'>> = {
  inside: { tone: 'success', icon: 'check' },
  faster: { tone: 'warning', icon: 'chevrons-left' },
  slower: { tone: 'warning', icon: 'chevrons-right' },
  unscored: { tone: 'neutral' },
  didNotFinish: { tone: 'neutral' },
};

export function getResultBadge(result: ResultData): BadgeProps {
  const outcome = getResultOutcome(result);
  return { label: RESULT_BADGE_LABELS[outcome], ...OUTCOME_STYLES[outcome] };
}
