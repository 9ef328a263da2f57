import { act, renderHook, waitFor } from '@testing-library/react-native';

import { createFakeServices, TEST_API_URL } from '../../../test/support/createFakeServices';
import { seedAccount } from '../../../test/support/seedAccount';
import { requestSignInCode } from '../../api/endpoints';
import { addFitnessNumbers } from '../../store/fitnessStore';
import { setRaceTarget } from '../../store/trackingActions';
import { syncNow } from '../../sync/scheduler';
import { signIn } from '../../sync/session';
import { useSessionStatus } from '../account/useSession';
import { useAppRuntime } from '../core/useAppRuntime';
import { useTrackedRace } from './useTrackedRaces';

beforeEach(async () => {
  const { email } = await seedAccount(TEST_API_URL, {
    trackedRaces: [{ name: 'Canal Flat 10K' }, { name: 'Spring Half' }],
  });
  const services = createFakeServices();
  renderHook(() => useAppRuntime(services));
  await requestSignInCode(email);
  await signIn(email, '000000');
  const { result } = renderHook(useSessionStatus);
  await waitFor(() => expect(result.current).toBe('ready'), { timeout: 10_000 });
});

it('returns the new prediction when a number changes', () => {
  const { result } = renderHook(() => useTrackedRace('dev-flat-10k'));

  act(() => void addFitnessNumbers([{ kind: 'thresholdPace', sport: 'run', value: 240 }]));

  expect(result.current.prediction.midSec).toBe(2342);
});

it('does not render again when another race is edited and synced', async () => {
  const useRace = jest.fn(useTrackedRace);
  renderHook(() => useRace('dev-flat-10k'));

  await act(async () => {
    setRaceTarget('r_102', { targetSec: 6600 });
    await syncNow();
  });

  expect(useRace).toHaveBeenCalledTimes(1);
});
