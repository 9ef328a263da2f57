import { buildResult } from '../../../test/support/builders';
import { getResultOutcome, judgeResult, RESULT_BADGE_LABELS } from './judgeResult';
import { buildTrackRecord, describeTendency, formatHitRate } from './trackRecord';

const RANGE = { lowSec: 2880, midSec: 3000, highSec: 3120 };
const DID_NOT_FINISH = buildResult({ didFinish: false, finishSec: undefined, insideRange: undefined });
const UNSCORED = buildResult({ range: undefined, insideRange: undefined });

function buildFinish(finishSec) {
  return buildResult({ finishSec, ...judgeResult(finishSec, RANGE) });
}

it('scores 50:30 against 48:00–52:00 as Inside and 100% (1/1) (acceptance check 5)', () => {
  const result = buildFinish(3030);

  expect(RESULT_BADGE_LABELS[getResultOutcome(result)]).toBe('Inside');
  expect(formatHitRate(buildTrackRecord([result]))).toBe('100% (1/1)');
});

it('includes both ends of the range', () => {
  const verdicts = [2879, 2880, 3120, 3121].map((finishSec) => judgeResult(finishSec, RANGE).insideRange);

  expect(verdicts).toEqual([false, true, true, false]);
});

it('leaves a result without a prediction unscored', () => {
  expect(judgeResult(3030, undefined)).toEqual({});
});

it('counts unfinished and unscored races beside the hit rate', () => {
  const trackRecord = buildTrackRecord([buildFinish(3030), buildFinish(3300), DID_NOT_FINISH, UNSCORED]);

  expect(trackRecord).toMatchObject({ insideCount: 1, scoredCount: 2, didNotFinishCount: 1, unscoredCount: 1 });
});

it('has no hit rate without a scored finish', () => {
  expect(formatHitRate(buildTrackRecord([DID_NOT_FINISH]))).toBeUndefined();
});

it.each([
  [[3060, 3120], 'You tend to finish 3% slower than predicted'],
  [[2850], 'You finished 5% faster than predicted'],
  [[2950, 3060], 'On average you finish right on your prediction'],
  [[], undefined],
])('describes the finishes %j as: %s', (finishesSec, expected) => {
  expect(describeTendency(buildTrackRecord(finishesSec.map(buildFinish)))).toBe(expected);
});
