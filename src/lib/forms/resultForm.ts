import type { ResultData } from '../../api/schema.generated';
import { FINISH_TIME_FIELD } from './timeFields';

export type ResultInput = Pick<ResultData, 'didFinish' | 'finishSec' | 'effort' | 'note'>;

export interface ResultFormValues {
  outcome: 'finished' | 'didNotFinish';
  finishTime: string;
  effort: number | null;
  note: string;
}

export function buildResultFormValues(result: ResultData | undefined): ResultFormValues {
  return {
    outcome: result?.didFinish === false ? 'didNotFinish' : 'finished',
    finishTime: result?.finishSec === undefined ? '' : FINISH_TIME_FIELD.format(result.finishSec),
    effort: result?.effort ?? null,
    note: result?.note ?? '',
  };
}

export function buildResultInput({ outcome, finishTime, effort, note }: ResultFormValues): ResultInput {
  const didFinish = outcome === 'finished';
  return {
    didFinish,
    finishSec: didFinish ? FINISH_TIME_FIELD.parse(finishTime).value : undefined,
    effort: effort ?? undefined,
    note: note.trim() || undefined,
  };
}
