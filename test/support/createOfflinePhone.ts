import { buildRunnerEntries, buildTimestamp, TODAY } from './builders';
import { createSeededPhone, setNow } from './simulatedPhone';

/** An offline phone at noon on `TODAY`, whose runner has the numbers of `buildRunFitness()` and no races. */
export async function createOfflinePhone() {
  setNow(buildTimestamp());
  const numbers = buildRunnerEntries().map(({ id, updatedAt, ...data }) => data);
  const { phone } = await createSeededPhone({ numbers });
  phone.setOnline(false);

  /** Returns to the foreground at a local date and time, and waits for the recalculation. */
  async function resumeAt(date = TODAY, time = '12:00') {
    setNow(buildTimestamp(date, time));
    phone.setAppState('active');
    await phone.app.flushWrites();
  }
  return { phone, app: phone.app, resumeAt };
}
