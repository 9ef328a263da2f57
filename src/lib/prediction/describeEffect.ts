import { formatDuration } from '../units/duration';
import type { Prediction } from './predictRace';

/** How an edit changes a prediction. Either one is undefined while the numbers give none. */
export function describeEffect(before: Prediction | undefined, after: Prediction | undefined): string {
  if (!after) return 'See the effect as you type';
  if (!before) return 'This gives you a prediction';

  const changeSec = after.midSec - before.midSec;
  const changePoints = after.readiness - before.readiness;
  const isNarrower = after.highSec - after.lowSec < before.highSec - before.lowSec;
  if (changeSec === 0 && changePoints === 0 && !isNarrower) return 'No change so far';

  const sameTimeText = isNarrower ? 'Narrower range' : 'Same time';
  const time =
    changeSec === 0 ? sameTimeText : `${formatDuration(Math.abs(changeSec))} ${changeSec < 0 ? 'faster' : 'slower'}`;
  const readiness =
    changePoints === 0 ? 'same readiness' : `readiness ${changePoints > 0 ? 'up' : 'down'} ${Math.abs(changePoints)}`;
  return `${time}, ${readiness}`;
}
