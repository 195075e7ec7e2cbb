import { millisecondsInDay } from 'date-fns/constants';

import { TOKEN_LIFETIME_DAYS } from '../../fakes/FakeAccountServer';
import {
  openAccount,
  queryAccountRow,
  sendSocketMessage,
  storeAccount,
} from '../../support/account';
import { renderApp, runAndSettle } from '../../support/renderApp';
import { renderSettings } from '../../support/settingsNavigation';

const SIGNED_IN = { configureDevice: storeAccount };

it('authenticates the WebSocket with its first message', async () => {
  const { device } = await renderApp(SIGNED_IN);

  const [token] = device.accountServer.profilesByToken.keys();
  expect(device.network.sockets).toMatchObject([
    {
      url: 'wss://api.example.com/me/events',
      sentMessages: [JSON.stringify({ type: 'authenticate', token })],
    },
  ]);
});

it.each([
  ['account_deleted', /Account deleted/],
  ['unauthorized', /You're signed out/],
])(
  'signs out and returns to Settings on the event %s',
  async (type, expectedReason) => {
    const app = await openAccount();

    await sendSocketMessage(app, JSON.stringify({ type }));

    expect(queryAccountRow(expectedReason)).toBeOnTheScreen();
    expect(app.device.keychain.secret).toBeNull();
  },
);

it.each(['{"type":"ready"}', '{"type":"renamed"}', 'null', 'not JSON'])(
  'stays signed in on the message %s',
  async message => {
    const app = await renderApp(SIGNED_IN);

    await sendSocketMessage(app, message);

    expect(app.device.keychain.secret).not.toBeNull();
  },
);

it('reconnects after the connection closes', async () => {
  const { device } = await renderApp(SIGNED_IN);

  await runAndSettle(() => device.network.sockets[0].disconnect());
  await runAndSettle(() => jest.advanceTimersByTime(1000));

  expect(device.network.sockets.map(socket => socket.isOpen)).toEqual([
    false,
    true,
  ]);
});

it('closes the WebSocket in the background and does not reconnect', async () => {
  const app = await renderApp(SIGNED_IN);

  await app.setAppState('background');
  await runAndSettle(() => jest.advanceTimersByTime(30_000));

  expect(app.device.network.openSockets).toEqual([]);
});

it('discards a WebSocket that finishes connecting in the background', async () => {
  const app = await renderApp({
    configureDevice(device) {
      storeAccount(device);
      device.network.state = 'unresponsive';
    },
  });
  await app.setAppState('background');

  await runAndSettle(() => app.device.network.sockets[0].open());

  expect(app.device.network.sockets).toMatchObject([
    { isOpen: false, sentMessages: [] },
  ]);
});

it('reopens the WebSocket at foreground', async () => {
  const app = await renderApp(SIGNED_IN);

  await app.setAppState('background');
  await app.setAppState('foreground');

  expect(app.device.network.openSockets).toHaveLength(1);
});

it('closes the WebSocket at sign-out', async () => {
  const app = await openAccount();

  await app.press('Sign out');

  expect(app.device.network.openSockets).toEqual([]);
});

it('signs out at foreground when the account was deleted in the meantime', async () => {
  const app = await renderSettings(SIGNED_IN);
  await app.setAppState('background');
  app.device.accountServer.profilesByToken.clear();

  await app.setAppState('foreground');

  expect(queryAccountRow(/You're signed out/)).toBeOnTheScreen();
});

it('signs out when the token expires', async () => {
  const app = await renderSettings(SIGNED_IN);

  await app.advanceClock(TOKEN_LIFETIME_DAYS * millisecondsInDay);

  expect(queryAccountRow(/Sign-in expired/)).toBeOnTheScreen();
  expect(app.device.keychain.secret).toBeNull();
});

it('logs a failure to remove an invalid token', async () => {
  const app = await renderApp(SIGNED_IN);
  const error = new Error('keychain unavailable');
  jest.spyOn(app.device.keychain, 'removeSecret').mockRejectedValue(error);

  await sendSocketMessage(app, '{"type":"unauthorized"}');

  expect(app.device.logger.logError).toHaveBeenCalledWith(
    expect.any(String),
    error,
  );
});
