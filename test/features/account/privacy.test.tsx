import { APPLE_REFRESH_TOKEN, EMAIL_CODE } from '../../fakes/FakeAccountServer';
import {
  confirmDeletion,
  openSignIn,
  pasteCode,
  submitEmail,
} from '../../support/account';
import {
  buildAlarm,
  buildCodeSet,
  buildEntitlement,
  buildPhoto,
  buildSession,
  FIRST_OCCURRENCE,
} from '../../support/builders';
import type { DeviceSetup } from '../../support/prepareDevice';
import { renderApp } from '../../support/renderApp';

const LOCAL_DATA: DeviceSetup = {
  alarms: [
    buildAlarm({ label: 'Work' }),
    buildAlarm({
      id: 'alarm-2',
      time: '08:00',
      taskType: 'photo',
      photoId: 'photo-1',
    }),
    buildAlarm({
      id: 'alarm-3',
      time: '09:00',
      taskType: 'code',
      codeSetId: 'code-set-1',
    }),
  ],
  photos: [buildPhoto()],
  codeSets: [buildCodeSet()],
  history: [buildSession()],
  entitlement: buildEntitlement(),
};

const TOKEN_REQUEST = {
  grant_type: 'authorization_code',
  code: 'authorization-code',
  code_verifier: 'code-verifier',
  redirect_uri: 'com.jumpwake.alarm:/oauth/callback',
};

/** Every call of the app, with its whole body. */
const BODIES_BY_ROUTE: Record<string, object> = {
  'POST /auth/email/request': { email: 'sleeper@example.com' },
  'POST /auth/email/verify': { email: 'sleeper@example.com', code: EMAIL_CODE },
  'POST /auth/apple/nonce': {},
  'POST /auth/apple/token': TOKEN_REQUEST,
  'POST /auth/apple': { idToken: 'id-token' },
  'POST /auth/apple/revoke': { token: APPLE_REFRESH_TOKEN },
  'POST /auth/google/nonce': {},
  'POST /auth/google/token': TOKEN_REQUEST,
  'POST /auth/google': { idToken: 'id-token' },
  'GET /me': {},
  'DELETE /me': {},
};

/** Uses every account feature on a phone that holds LOCAL_DATA, then lets an alarm ring. */
async function recordTraffic() {
  const app = await openSignIn(LOCAL_DATA);
  await submitEmail(app);
  await pasteCode(EMAIL_CODE);
  for (const providerName of ['Apple', 'Google']) {
    await app.press(/Signed in with/);
    await confirmDeletion(app);
    await app.press(/^Sign in/);
    await app.press(`Continue with ${providerName}`);
  }
  await app.setClock(FIRST_OCCURRENCE);
  return app.device.network;
}

it('sends no alarm, photo, code or session data in a URL or body', async () => {
  const { requests } = await recordTraffic();

  expect(new Set(requests.map(({ route }) => route))).toEqual(
    new Set(Object.keys(BODIES_BY_ROUTE)),
  );
  for (const { route, body } of requests) {
    expect(body).toEqual(BODIES_BY_ROUTE[route]);
  }
});

it('sends only the standard headers', async () => {
  const { requests } = await recordTraffic();

  expect(
    new Set(requests.flatMap(({ headers }) => Object.keys(headers))),
  ).toEqual(new Set(['Accept', 'Authorization', 'Content-Type']));
});

it('sends only the token over the WebSocket', async () => {
  const { sockets } = await recordTraffic();

  const messages = sockets.flatMap(socket => socket.sentMessages);
  expect(messages.map(message => JSON.parse(message))).toEqual(
    Array(3).fill({ type: 'authenticate', token: expect.any(String) }),
  );
});

it('makes no request for a guest', async () => {
  const app = await renderApp(LOCAL_DATA);

  await app.press('Settings');
  await app.setClock(FIRST_OCCURRENCE);

  expect(app.device.network.requests).toEqual([]);
  expect(app.device.network.sockets).toEqual([]);
});
