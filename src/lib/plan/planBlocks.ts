import { countDaysBetween } from '../dates/calendarDate';
import type { PlanBlock, PlanBlockKind } from './buildSeasonPlan';

type DateSpan = Pick<PlanBlock, 'start' | 'end'>;

export const PLAN_BLOCK_LABELS: Record<PlanBlockKind, string> = {
  build: 'Build',
  taper: 'Taper',
  recovery: 'Recovery',
};

export function countBlockDays({ start, end }: DateSpan): number {
  return countDaysBetween(start, end) + 1;
}

export function findBlockOnDate<Block extends DateSpan>(blocks: readonly Block[], date: string): Block | undefined {
  return blocks.find((block) => block.start <= date && date <= block.end);
}
