import { buildRace, buildTimestamp } from '../support/builders';
import { createOfflinePhone } from '../support/createOfflinePhone';
import { createSeededPhone, createSignedInPhone, setNow } from '../support/simulatedPhone';

const race = buildRace({ date: '2027-01-17' });
const FINISH = { didFinish: true, finishSec: 3030, effort: 7 };

let phone, app, resumeAt;
beforeEach(async () => ({ phone, app, resumeAt } = await createOfflinePhone()));

const getView = () => app.getTrackedRaceView(race.id);
const addNumber = (kind, value) => app.addFitnessNumbers([{ kind, sport: 'run', value }]);

async function getReadinessByDate() {
  await app.flushWrites();
  const points = app.readinessPointCollection.records.getState();
  return Object.fromEntries(points.map(({ date, readiness }) => [date, readiness]));
}

describe('fitness numbers', () => {
  it('change a prediction at once', () => {
    app.trackRace(race);

    addNumber('thresholdPace', 240);

    expect(getView().prediction.midSec).toBe(2342);
  });

  it('return to the previous entry when one is deleted', () => {
    app.trackRace(race);
    const [id] = addNumber('thresholdPace', 240);

    app.deleteFitnessNumber(id);

    expect(getView().prediction.midSec).toBe(2967);
  });

  it('get one entry on a double tap', () => {
    addNumber('thresholdPace', 240);

    expect(addNumber('thresholdPace', 240)).toEqual([]);
  });

  it('take the new entry as current after the clock was set back', async () => {
    await resumeAt('2027-01-09');

    addNumber('thresholdPace', 240);

    expect(app.fitnessSummaryStores.run.getState().thresholdPaceSecPerKm).toBe(240);
  });
});

describe('readiness history', () => {
  const goal = buildRace({ distanceKm: 21.1 });

  it('replaces today’s point when a number changes (acceptance check 4)', async () => {
    addNumber('longestKm', 8);
    app.setGoalRace(goal);
    expect(await getReadinessByDate()).toEqual({ '2027-01-11': 85 });

    addNumber('longestKm', 16);

    expect(await getReadinessByDate()).toEqual({ '2027-01-11': 100 });
  });

  it('gets a point for the local day on which the app is opened, and none for the days between', async () => {
    app.setGoalRace(goal);
    await app.flushWrites();

    await resumeAt('2027-02-24', '20:00');

    expect(await getReadinessByDate()).toEqual({ '2027-01-11': 100, '2027-02-24': 80 });
  });

  it('gets no point after race day', async () => {
    app.setGoalRace(race);
    await app.flushWrites();

    await resumeAt('2027-01-18');

    expect(await getReadinessByDate()).toEqual({ '2027-01-11': 100 });
  });
});

it('updates the date, readiness and result prompt when left open past midnight', async () => {
  app.trackRace(race);
  app.setGoalRace(buildRace({ id: 'goal' }));
  await app.flushWrites();
  jest.useFakeTimers({ now: new Date(buildTimestamp('2027-01-17', '23:59:30')), doNotFake: ['nextTick'] });
  await phone.restart();
  app = phone.app;
  expect(getView().needsResult).toBe(false);

  await jest.advanceTimersByTimeAsync(30_000);

  expect(getView().needsResult).toBe(true);
  expect(await getReadinessByDate()).toMatchObject({ '2027-01-18': 95 });
});

describe('from race day on, a prediction', () => {
  beforeEach(() => app.trackRace(race));

  it('ignores later numbers', async () => {
    await resumeAt('2027-01-17', '00:00');

    addNumber('thresholdPace', 240);

    expect(getView().prediction).toMatchObject({ lowSec: 2878, midSec: 2967, highSec: 3056 });
  });

  it('is as of race day when the app is next opened weeks later', async () => {
    await resumeAt('2027-03-01');

    expect(getView().frozenPrediction).toMatchObject({ highSec: 3056, readiness: 96, raceDate: '2027-01-17' });
  });

  it('is discarded when the race moves to a future date', async () => {
    await resumeAt('2027-01-18');

    app.setRaceDate(race.id, '2027-04-04');
    await app.flushWrites();

    expect(getView().frozenPrediction).toBeUndefined();
  });

  it('is kept on a phone where race day has not begun', async () => {
    await resumeAt('2027-01-17');

    await resumeAt('2027-01-16');

    expect(getView().frozenPrediction.midSec).toBe(2967);
  });
});

it('keeps the prediction of the phone that had the newest numbers', async () => {
  // The server limits `updatedAt` to its own time, so the entries must be made at the real time.
  jest.useRealTimers();
  const { phone: first, email } = await createSeededPhone({ trackedRaces: [{ name: 'Canal Flat 10K' }] });
  const second = await createSignedInPhone(email);
  for (const each of [first, second]) each.setOnline(false);
  first.app.addFitnessNumbers([{ kind: 'thresholdPace', sport: 'run', value: 240 }]);
  const raceDate = first.app.getTrackedRaceView('dev-flat-10k').race.date;

  for (const [each, time] of [
    [first, '08:00'],
    [second, '09:00'],
    [first, '10:00'],
  ]) {
    setNow(buildTimestamp(raceDate, time));
    await each.restart();
    each.setOnline(true);
    await each.app.syncNow();
  }

  const midSecs = [first, second].map((each) => each.app.getTrackedRaceView('dev-flat-10k').frozenPrediction.midSec);
  expect(midSecs).toEqual([2342, 2342]);
});

describe('a result', () => {
  beforeEach(() => app.trackRace(race));

  it('cannot be logged before race day', () => {
    expect(app.saveResult(race.id, FINISH)).toBe(false);
  });

  it('keeps its badge when numbers are edited and the result is saved again', async () => {
    await resumeAt('2027-01-17');
    app.saveResult(race.id, FINISH);

    addNumber('thresholdPace', 200);
    await resumeAt('2027-01-20');
    app.saveResult(race.id, { ...FINISH, note: 'Windy' });

    expect(getView().result).toMatchObject({ insideRange: true, range: { lowSec: 2878, midSec: 2967, highSec: 3056 } });
  });

  it('stays unscored when numbers are added after it', async () => {
    app.deleteFitnessNumber(app.fitnessProfileStores.run.getState().entryByKind.thresholdPace.id);
    await resumeAt('2027-01-17');
    app.saveResult(race.id, FINISH);

    addNumber('thresholdPace', 300);
    await resumeAt('2027-01-18');
    app.saveResult(race.id, FINISH);

    expect(getView().result.insideRange).toBeUndefined();
  });

  it('completes the race without a time when the athlete did not finish', async () => {
    await resumeAt('2027-01-17');

    app.saveResult(race.id, { ...FINISH, didFinish: false });

    expect(getView().trackedRace.status).toBe('completed');
    expect(getView().result.finishSec).toBeUndefined();
  });

  it('drops its race when deleted', async () => {
    await resumeAt('2027-01-17');
    app.saveResult(race.id, FINISH);

    app.deleteResult(race.id);

    expect(getView()).toMatchObject({ trackedRace: { status: 'dropped' }, result: undefined });
  });
});

it('keeps the identity of the views that an edit does not affect', () => {
  app.trackRace(race);
  app.trackRace(buildRace({ id: 'other' }));
  const view = getView();

  app.setRaceTarget('other', { targetSec: 3000 });
  app.addFitnessNumbers([{ kind: 'power60m', sport: 'ride', value: 250 }]);

  expect(getView()).toBe(view);
});
