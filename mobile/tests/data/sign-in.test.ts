import { createTestFarm } from '../../../dev/mobile/in-memory-server/test-farm';
import { DAY_MILLISECONDS } from '../../domain/dates';
import { signIn, signOut } from '../../store/auth-thunks';
import { HeadlessPhone, setUpPhone } from '../support/headless-phone';

function attemptSignIn(farm, changes = {}) {
  const { store } = new HeadlessPhone(farm);
  return store.dispatch(signIn({ ...farm.credentials, ...changes })).unwrap();
}

async function restartAfterDays(phone, days) {
  phone.services.system.shiftClock(days * DAY_MILLISECONDS);
  await phone.restart();
}

test('an unknown supervisor is not authorised and downloads nothing', async () => {
  const farm = createTestFarm();

  await expect(attemptSignIn(farm, { username: 'nobody' })).rejects.toEqual({
    code: 'not_authorised',
  });
  expect(farm.server.requests.map(({ url }) => url)).toEqual(['/auth/login']);
});

test.each([
  ['too_many_attempts', { status: 429, data: { code: 'too_many_attempts', message: 'Wait' } }],
  ['server_error', { status: 502, data: 'Bad Gateway' }],
  ['unreachable', { status: 200, data: '<html>Wi-Fi</html>' }],
  ['unreachable', { status: 403, data: '<html>Wi-Fi</html>' }],
])('sign-in fails with %s when the answer is %j', async (code, refusal) => {
  const farm = createTestFarm();
  farm.server.refusal = refusal;

  await expect(attemptSignIn(farm)).rejects.toEqual({ code });
});

test('sign-in times out after 10 seconds', async () => {
  const farm = createTestFarm();
  farm.server.delayMilliseconds = 11_000;

  const outcome = attemptSignIn(farm).catch((error) => error);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await outcome).toEqual({ code: 'unreachable' });
});

test('neither the password nor the token is in plain storage', async () => {
  const { phone, credentials } = await setUpPhone();
  const { storage, secureStorage } = phone.services;

  const account = await storage.getItem('account');

  expect(account).not.toContain(credentials.password);
  expect(account).not.toContain(await secureStorage.getItem('token'));
});

test('a stored sign-in opens the app without the server', async () => {
  const { phone, server } = await setUpPhone();
  server.isOffline = true;

  await phone.restart();

  expect(phone.state.auth).toMatchObject({
    status: 'signedIn',
    supervisor: { name: 'Elena Soto' },
  });
});

test('a token that survived a reinstall is ignored', async () => {
  const { phone } = await setUpPhone();
  await phone.services.storage.removeItem('account');

  await phone.restart();

  expect(phone.state.auth.status).toBe('signedOut');
});

test('an unreadable stored sign-in opens the app signed out', async () => {
  const { phone } = await setUpPhone();
  await phone.services.storage.setItem('account', '{');

  await phone.restart();

  expect(phone.state.auth.status).toBe('signedOut');
});

test('capture is blocked after 7 days without a sync', async () => {
  const { phone } = await setUpPhone();

  phone.services.system.shiftClock(7 * DAY_MILLISECONDS);

  await expect(phone.record()).rejects.toMatchObject({ code: 'sign_in_expired' });
});

test('expiry hides no entry', async () => {
  const { phone } = await setUpPhone();
  const entry = await phone.record();

  await restartAfterDays(phone, 8);

  expect(await phone.call('getEntry', entry.id)).toEqual(entry);
});

test('turning the clock back and restarting does not extend the 7 days', async () => {
  const { phone } = await setUpPhone();

  await restartAfterDays(phone, 6);
  await restartAfterDays(phone, -6);
  await restartAfterDays(phone, 1);

  expect(phone.state.auth.validity).toBe('expired');
});

test('a sync starts the 7 days again', async () => {
  const { phone } = await setUpPhone();
  await restartAfterDays(phone, 6);

  await phone.sync();
  await restartAfterDays(phone, 5);

  expect(phone.state.auth.validity).toBe('valid');
});

test('a revoked token sends the supervisor back to sign-in', async () => {
  const { phone, server } = await setUpPhone();
  server.revokeTokens();

  await phone.sync();

  expect(phone.state.auth).toMatchObject({ status: 'signedOut', signOutReason: 'token_rejected' });
});

test('a deactivated supervisor is signed out as not authorised', async () => {
  const { phone, office, supervisor } = await setUpPhone();
  office.update('supervisors', supervisor.id, { active: false });

  await phone.sync();

  expect(phone.state.auth).toMatchObject({ status: 'signedOut', signOutReason: 'not_authorised' });
});

test("a captive portal's 401 does not sign the supervisor out", async () => {
  const { phone, server } = await setUpPhone();
  server.refusal = { status: 401, data: '<html>Wi-Fi</html>' };

  await phone.sync();

  expect(phone.state).toMatchObject({
    auth: { status: 'signedIn' },
    sync: { errorCode: 'invalid_response' },
  });
});

test("another company's sign-in neither sees nor uploads the first company's entries", async () => {
  const { phone } = await setUpPhone();
  await phone.record();
  await phone.store.dispatch(signOut());
  const otherFarm = createTestFarm();
  phone.services.http = otherFarm.server.createHttp();

  await phone.signIn(otherFarm.credentials);

  expect(await phone.call('getSyncCounts')).toMatchObject({ pendingCount: 0 });
  expect(otherFarm.server.state.entries).toEqual({});
});
