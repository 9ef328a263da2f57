import { TEST_API_URL } from '../support/createFakeServices';
import { createEmail, seedAccount } from '../support/seedAccount';
import { createPhone, createSeededPhone, createSignedInPhone, waitForState } from '../support/simulatedPhone';

const PACE = { kind: 'thresholdPace', sport: 'run', value: 280 };
const UNAUTHORIZED = { status: 401, data: { code: 'unauthorized', message: 'Invalid token' } };

const getPace = (phone) => phone.app.fitnessProfileStores.run.getState().entryByKind.thresholdPace?.value;

async function expireSessionWithUnsentPace(phone) {
  phone.network.interceptNext('/sync', async () => UNAUTHORIZED);
  phone.app.addFitnessNumbers([PACE]);
  await phone.app.syncNow('changes');
}

describe('sign-in', () => {
  it('sends a new athlete to onboarding', async () => {
    const phone = await createSignedInPhone(createEmail());

    expect(phone.getStatus()).toBe('onboarding');
  });

  it('takes the default units from the locale', async () => {
    const phone = await createPhone();
    phone.locale = { regionCode: 'US', measurementSystem: 'us' };

    await phone.signIn(createEmail());

    expect(phone.app.athleteStore.getState().unitSystem).toBe('imperial');
  });

  it('rejects a wrong code and stays signed out', async () => {
    const phone = await createPhone();
    const email = createEmail();
    await phone.app.requestSignInCode(email);

    await expect(phone.app.signIn(email, '123456')).rejects.toMatchObject({ code: 'code_invalid' });
    expect(phone.getStatus()).toBe('signedOut');
  });

  it('takes a returning athlete from restoring to ready, never through onboarding', async () => {
    const { email } = await seedAccount(TEST_API_URL);
    const phone = await createPhone();
    const statuses = new Set();
    phone.app.sessionStatusStore.subscribe(() => statuses.add(phone.getStatus()));

    await phone.signIn(email);

    expect([...statuses]).toEqual(['signedOut', 'restoring', 'ready']);
  });

  it('does not replace the athlete record with defaults while the first sync fails', async () => {
    const { email } = await seedAccount(TEST_API_URL, { athlete: { sport: 'ride', massKg: 61 } });
    const phone = await createPhone();
    await phone.app.requestSignInCode(email);
    phone.network.interceptNext('/sync', async () => undefined);
    await phone.app.signIn(email, '000000');
    await waitForState(phone.app.syncActivityStore, ({ hasFailed }) => hasFailed);

    phone.app.completeOnboardingStep(1);
    await phone.app.syncNow();

    expect(phone.app.athleteStore.getState()).toMatchObject({ sport: 'ride', massKg: 61, isOnboarded: true });
  });
});

describe('cold start', () => {
  it('opens the account and its tracked races without a network', async () => {
    const { phone } = await createSeededPhone({ trackedRaces: [{ name: 'Canal Flat 10K' }] });
    phone.setOnline(false);

    await phone.restart();

    expect(phone.getStatus()).toBe('ready');
    expect(phone.app.getTrackedRaceView('dev-flat-10k').prediction.midSec).toBe(2967);
  });

  it('keeps the completed steps when the app is killed during onboarding', async () => {
    const phone = await createSignedInPhone(createEmail());
    phone.setOnline(false);
    phone.app.updateAthlete({ sport: 'ride' });
    phone.app.completeOnboardingStep(1);

    await phone.restart();

    expect(phone.getStatus()).toBe('onboarding');
    expect(phone.app.athleteStore.getState()).toMatchObject({ sport: 'ride', completedOnboardingStepCount: 1 });
  });

  it('deletes a token that outlived an uninstall', async () => {
    const { phone } = await createSeededPhone();
    await phone.kill();
    phone.storage.clear();

    await phone.launch();

    expect(phone.getStatus()).toBe('signedOut');
    expect(await phone.services.tokenStore.getToken()).toBeNull();
  });

  it('offers a retry when the token cannot be read', async () => {
    const { phone } = await createSeededPhone();
    phone.services.tokenStore.getToken.mockRejectedValueOnce(new Error('Keychain locked'));
    await phone.restart();
    expect(phone.getStatus()).toBe('storageError');

    await phone.app.loadSession();

    expect(phone.getStatus()).toBe('ready');
  });
});

describe('a 401', () => {
  it('ends the session once when several requests get it together', async () => {
    const { phone } = await createSeededPhone();
    const handleChange = jest.fn();
    phone.app.sessionStore.subscribe(handleChange);
    for (let index = 0; index < 3; index += 1) phone.network.interceptNext('/races/r_102', async () => UNAUTHORIZED);

    await Promise.allSettled([1, 2, 3].map(() => phone.app.fetchRace('r_102')));

    expect(handleChange.mock.calls.map(([state]) => state)).toEqual([{ phase: 'signedOut', signOutReason: 'expired' }]);
  });

  it('keeps unsent changes and sends them after the next sign-in', async () => {
    const { phone, email } = await createSeededPhone();
    await expireSessionWithUnsentPace(phone);

    await phone.restart();
    await phone.signIn(email);

    expect(getPace(await createSignedInPhone(email))).toBe(280);
  });

  it('shows and sends none of the kept data to a second account', async () => {
    const { phone } = await createSeededPhone({ trackedRaces: [{ name: 'Spring Half' }], tier: 'season' });
    await expireSessionWithUnsentPace(phone);
    const secondEmail = createEmail();

    await phone.signIn(secondEmail);

    expect(phone.app.fitnessNumberCollection.records.getState()).toEqual([]);
    expect(phone.app.trackedRaceViewStore.getState()).toEqual([]);
    expect(phone.app.tierStore.getState()).toBe('free');
    expect(getPace(await createSignedInPhone(secondEmail))).toBeUndefined();
  });

  it('keeps the first account’s unsent changes through the sign-out of a second account', async () => {
    const { phone, email } = await createSeededPhone();
    await expireSessionWithUnsentPace(phone);
    await phone.signIn(createEmail());
    await phone.app.signOut();

    await phone.signIn(email);

    expect(getPace(phone)).toBe(280);
  });
});

describe('sign-out', () => {
  it('sends pending changes, then removes the local data', async () => {
    const { phone, email } = await createSeededPhone();
    phone.app.addFitnessNumbers([PACE]);

    await phone.app.signOut();

    expect(phone.app.sessionStore.getState()).toEqual({ phase: 'signedOut' });
    expect([...phone.storage.keys()]).toEqual([]);
    expect(getPace(await createSignedInPhone(email))).toBe(280);
  });

  it('revokes the token', async () => {
    const { phone, api } = await createSeededPhone();
    const headers = { Authorization: `Bearer ${await phone.services.tokenStore.getToken()}` };

    await phone.app.signOut();

    await expect(api.get('/entitlement', { headers })).rejects.toMatchObject({ status: 401 });
  });

  it('keeps changes that could not be sent for the next sign-in', async () => {
    const { phone, email } = await createSeededPhone();
    phone.setOnline(false);
    phone.app.addFitnessNumbers([PACE]);
    await phone.app.signOut();
    expect(phone.app.sessionStore.getState()).toEqual({ phase: 'signedOut', signOutReason: 'unsentChanges' });

    phone.setOnline(true);
    await phone.signIn(email);

    expect(getPace(phone)).toBe(280);
  });

  it('ignores a sync response that arrives after another account has signed in', async () => {
    const { phone, email } = await createSeededPhone();
    const otherPhone = await createSignedInPhone(email);
    otherPhone.app.addFitnessNumbers([PACE]);
    await otherPhone.app.syncNow();
    phone.network.interceptNext('/sync', async (forward) => {
      const response = await forward();
      await phone.app.signOut();
      await phone.signIn(createEmail());
      return response;
    });

    await phone.app.syncNow('changes');

    expect(phone.getStatus()).toBe('onboarding');
    expect(getPace(phone)).toBeUndefined();
  });
});

describe('account deletion', () => {
  it('removes the token and every stored value', async () => {
    const { phone } = await createSeededPhone({ trackedRaces: [{ name: 'Spring Half' }] });

    await phone.app.deleteAccount();

    expect([...phone.storage.keys()]).toEqual([]);
    expect(await phone.services.tokenStore.getToken()).toBeNull();
  });

  it('removes nothing when the server cannot be reached', async () => {
    const { phone } = await createSeededPhone();
    phone.setOnline(false);

    await expect(phone.app.deleteAccount()).rejects.toMatchObject({ code: 'offline' });
    expect(getPace(phone)).toBe(300);
  });

  it('clears a second phone, whose unsent changes never come back', async () => {
    const { phone, email } = await createSeededPhone();
    const secondPhone = await createSignedInPhone(email);
    secondPhone.setOnline(false);
    secondPhone.app.addFitnessNumbers([PACE]);
    await phone.app.deleteAccount();

    secondPhone.setOnline(true);
    await secondPhone.app.syncNow();
    expect(secondPhone.app.sessionStore.getState().signOutReason).toBe('accountDeleted');
    await secondPhone.signIn(email);

    expect(getPace(secondPhone)).toBeUndefined();
    expect([...secondPhone.storage.values()].join()).not.toContain('thresholdPace');
  });
});
