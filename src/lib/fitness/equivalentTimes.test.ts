import { formatDuration } from '../units/duration';
import { listEquivalentTimes } from './equivalentTimes';

it('lists flat times from 5K to the marathon', () => {
  const times = listEquivalentTimes(300).map(({ flatSec }) => formatDuration(flatSec));

  expect(times).toEqual(['23:43', '49:27', '1:49:07', '3:47:30']);
});
