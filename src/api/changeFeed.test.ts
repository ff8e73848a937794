import { Refusal } from '../../dev/server/InMemoryServer';
import { createTestBackend } from '../../dev/testing/createTestBackend';
import { ChangeFeed } from './changeFeed';
import { configureTokens, storeTokens } from './tokens';

async function connectFeed() {
  const { server, services, auth } = createTestBackend();
  const tokens = auth.issueTokens();
  configureTokens({ tokenStore: services.tokenStore, onSessionExpired: jest.fn() });
  await storeTokens(tokens);
  const onChange = jest.fn();
  const feed = new ChangeFeed(services.socketConnector, 'org-1', onChange);
  await feed.connect();
  const { sockets } = services.socketConnector;
  sockets[0].onOpen();
  return { server, feed, sockets, onChange, accessToken: tokens.accessToken };
}

beforeEach(() => {
  jest.useFakeTimers();
  // The longest retry delay of each attempt.
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('sends the access token as the second subprotocol', async () => {
  const { sockets, accessToken } = await connectFeed();
  expect(sockets[0]).toMatchObject({ url: '/orgs/org-1/live', protocols: ['ledgerspan', accessToken] });
});

it('does not report a heartbeat as a change', async () => {
  const { sockets, onChange } = await connectFeed();
  sockets[0].onMessage('{"type":"heartbeat"}');
  expect(onChange).not.toHaveBeenCalled();
});

it('reports a change after reconnecting', async () => {
  const { sockets, onChange } = await connectFeed();
  sockets[0].onClose();
  await jest.advanceTimersByTimeAsync(1000);
  sockets[1].onOpen();
  expect(onChange).toHaveBeenCalledTimes(1);
});

it('doubles the delay after each failure', async () => {
  const { sockets } = await connectFeed();
  sockets[0].onClose();
  await jest.advanceTimersByTimeAsync(1000);
  sockets[1].onClose();
  await jest.advanceTimersByTimeAsync(1999);
  expect(sockets).toHaveLength(2);
  await jest.advanceTimersByTimeAsync(1);
  expect(sockets).toHaveLength(3);
});

it('reconnects with a new token when the old one has expired', async () => {
  const { server, sockets, accessToken } = await connectFeed();
  server.refuse('GET /me', new Refusal(401, { code: 'unauthorized', message: 'Sign in again.' }));
  sockets[0].onClose();
  await jest.advanceTimersByTimeAsync(1000);
  expect(sockets[1].protocols[1]).not.toBe(accessToken);
});

it('replaces a socket whose heartbeats have stopped', async () => {
  const { sockets } = await connectFeed();
  await jest.advanceTimersByTimeAsync(76_000);
  expect(sockets.map(socket => socket.isClosed)).toEqual([true, false]);
});

it('opens no socket when it is disconnected while waiting for the token', async () => {
  const { feed, sockets } = await connectFeed();
  feed.disconnect();
  const connection = feed.connect();
  feed.disconnect();
  await connection;
  expect(sockets).toHaveLength(1);
});
