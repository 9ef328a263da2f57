import { buildRace } from '../support/builders';
import { createOfflinePhone } from '../support/createOfflinePhone';

const [march, april, may, june] = ['03', '04', '05', '06'].map((month) =>
  buildRace({ id: month, date: `2027-${month}-07` }),
);

let app;
beforeEach(async () => ({ app } = await createOfflinePhone()));

const getActiveIds = () => app.activeRaceViewStore.getState().map((view) => view.race.id);
const getGoalId = () => app.goalRaceViewStore.getState()?.race.id;
const getRole = (raceId) => app.getTrackedRaceView(raceId).trackedRace.role;
const proposeAction = (proposedAction, races) =>
  app.addChatMessage({ role: 'assistant', text: 'Confirm?', proposedAction }, races);

describe('with 2 races on the free tier', () => {
  beforeEach(() => [march, april].forEach(app.trackRace));

  it.each(['trackRace', 'registerRace', 'setGoalRace'])('%s refuses a third (acceptance check 1)', (action) => {
    expect(app[action](may)).toEqual({ status: 'limitReached' });
    expect(getActiveIds()).toEqual(['03', '04']);
  });

  it('Confirm refuses a third and leaves the card open', () => {
    const messageId = proposeAction({ type: 'add', raceId: '05' }, [may]);

    expect(app.confirmChatAction(messageId).status).toBe('limitReached');
    expect(app.chatMessageCollection.getState().get(messageId).confirmed).toBeUndefined();
  });

  it('Undo refuses to bring back a dropped race whose slot is taken', () => {
    const { undo } = app.dropRace('03');
    app.trackRace(may);

    expect(undo()).toEqual({ status: 'limitReached' });
  });

  it('an active race can still be registered', () => {
    expect(app.registerRace(march).status).toBe('done');
  });

  it('a second tap on Track changes nothing', () => {
    expect(app.trackRace(april)).toEqual({ status: 'unchanged' });
  });

  it('Track leaves a registered race registered', () => {
    app.registerRace(march);
    app.trackRace(march);

    expect(app.getTrackedRaceView('03').trackedRace.status).toBe('registered');
  });

  it('a new goal replaces the previous one', () => {
    app.setGoalRace(march);
    app.setGoalRace(april);

    expect(app.trackedRaceCollection.records.getState().filter(({ isGoal }) => isGoal)).toMatchObject([{ id: '04' }]);
  });

  it('Undo of a new goal restores the previous one', () => {
    app.setGoalRace(march);

    app.setGoalRace(april).undo();

    expect(getGoalId()).toBe('03');
  });

  it('Undo of a drop restores the status, goal and role', () => {
    app.registerRace(march);
    app.setGoalRace(march);
    app.setRaceRole('03', 'peak');

    app.dropRace('03').undo();

    expect(app.getTrackedRaceView('03').trackedRace).toMatchObject({
      status: 'registered',
      isGoal: true,
      role: 'peak',
    });
  });

  it('a role moves to the race that gets it', () => {
    app.setRaceRole('03', 'peak');
    app.setRaceRole('04', 'peak');

    expect(['03', '04'].map(getRole)).toEqual(['none', 'peak']);
  });

  it('a corrected date changes the order', () => {
    app.setRaceDate('03', '2027-08-01');

    expect(getActiveIds()).toEqual(['04', '03']);
  });
});

describe('after a downgrade with 3 races', () => {
  beforeEach(() => {
    app.entitlementStore.setValue({ tier: 'season' });
    [march, april].forEach(app.trackRace);
    app.setGoalRace(may);
    app.entitlementStore.setValue({ tier: 'free' });
  });

  it('the goal and the soonest race stay editable until the athlete chooses', () => {
    expect(app.raceAllowanceStore.getState()).toEqual({ needsChoice: true, readOnlyRaceIds: ['04'] });
  });

  it('the chosen races stay editable', () => {
    app.keepActiveRaces(['03', '04']);

    expect(app.raceAllowanceStore.getState()).toEqual({ needsChoice: false, readOnlyRaceIds: ['05'] });
  });

  it('a read-only race cannot be edited', () => {
    expect(app.registerRace(april)).toEqual({ status: 'readOnly' });
  });

  it('a read-only race can be dropped', () => {
    app.dropRace('04');

    expect(getActiveIds()).toEqual(['03', '05']);
  });

  it('the next downgrade asks again if races were added since', () => {
    app.keepActiveRaces(['03', '04']);
    app.entitlementStore.setValue({ tier: 'season' });
    app.trackRace(june);

    app.entitlementStore.setValue({ tier: 'free' });

    expect(app.raceAllowanceStore.getState().needsChoice).toBe(true);
  });
});

describe('a chat card', () => {
  it('drops its race only on Confirm (acceptance check 7)', () => {
    app.trackRace(march);
    const messageId = proposeAction({ type: 'drop', raceId: '03' });
    expect(getActiveIds()).toEqual(['03']);

    app.confirmChatAction(messageId);

    expect(app.getTrackedRaceView('03').trackedRace.status).toBe('dropped');
  });

  it('is outdated once its race has been dropped elsewhere', () => {
    app.trackRace(march);
    const messageId = proposeAction({ type: 'drop', raceId: '03' });
    app.dropRace('03');

    expect(app.confirmChatAction(messageId).status).toBe('outdated');
  });

  it('is outdated once its race is past', () => {
    const messageId = proposeAction({ type: 'add', raceId: 'past' }, [buildRace({ id: 'past', date: '2027-01-10' })]);

    expect(app.confirmChatAction(messageId).status).toBe('outdated');
  });

  it('adds one number with the source chat on a double tap', () => {
    const messageId = proposeAction({ type: 'setNumber', number: { kind: 'weeklyKm', sport: 'run', value: 55 } });

    app.confirmChatAction(messageId);
    app.confirmChatAction(messageId);

    const chatEntries = app.fitnessNumberCollection.records.getState().filter(({ source }) => source === 'chat');
    expect(chatEntries).toMatchObject([{ value: 55, weekStart: '2027-01-04' }]);
  });
});
