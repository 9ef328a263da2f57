import { countDaysBetween } from '../dates/calendarDate';
import type { PlanBlock, PlanBlockKind } from './buildSeasonPlan';

export const PLAN_BLOCK_LABELS: Record<PlanBlockKind, string> = {
  build: 'Build',
  taper: 'Taper',
  recovery: 'Recovery',
};

export function countBlockDays({ start, end }: Pick<PlanBlock, 'start' | 'end'>): number {
  return countDaysBetween(start, end) + 1;
}

/** Undefined on a race day and outside the plan. */
export function findBlockOnDate(blocks: readonly PlanBlock[], date: string): PlanBlock | undefined {
  return blocks.find((block) => block.start <= date && date <= block.end);
}
