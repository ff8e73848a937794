import { waitFor } from '@testing-library/react-native';
import { FileResponse, Refusal } from '../../dev/server/InMemoryServer';
import { createPickedFile } from '../../dev/services/inMemoryServices';
import { createTestBackend, type TestBackend } from '../../dev/testing/createTestBackend';
import { getConnectionStatus, setHasNetwork } from './connectionStatus';
import { downloadFile, uploadFile } from './fileTransfer';
import { checkServerHealth, httpClient } from './httpClient';
import { clearIdempotencyKeys } from './idempotencyKeys';
import { sendRequest, subscribeToWrites, type RequestOptions } from './sendRequest';
import { configureTokens, discardAccessToken } from './tokens';

const CREATE_BILL = 'POST /orgs/:orgId/bills';

let backend: TestBackend;
let onSessionExpired: jest.Mock;
let createdBillCount: number;

const getProfile = () => sendRequest({ method: 'GET', url: '/me' });
const post = (path: string, options?: RequestOptions) =>
  sendRequest({ method: 'POST', url: `/orgs/1${path}`, data: { total: '10.00' } }, options);
const ignoreError = () => {};

beforeEach(async () => {
  backend = createTestBackend();
  const { tokenStore } = backend.services;
  onSessionExpired = jest.fn();
  configureTokens({ tokenStore, onSessionExpired });
  clearIdempotencyKeys();
  setHasNetwork(true);
  await tokenStore.setRefreshToken(backend.auth.issueTokens().refreshToken);
  createdBillCount = 0;
  backend.server.on(CREATE_BILL, () => ({ number: ++createdBillCount }));
  await getProfile();
});

describe('tokens', () => {
  it('refreshes once for concurrent requests with an expired token', async () => {
    backend.auth.accessTokens.clear();
    await Promise.all([getProfile(), getProfile(), getProfile()]);
    // The first refresh is the one at the start of the session.
    expect(backend.server.getRequests('POST /auth/refresh')).toHaveLength(2);
  });

  it('ends the session when the refresh token is refused', async () => {
    backend.auth.accessTokens.clear();
    backend.auth.refreshTokens.clear();
    await getProfile().catch(ignoreError);
    expect(onSessionExpired).toHaveBeenCalledTimes(1);
  });

  it('keeps the session when the refresh cannot reach the server', async () => {
    backend.auth.accessTokens.clear();
    backend.server.fail('POST /auth/refresh');
    await getProfile().catch(ignoreError);
    expect(onSessionExpired).not.toHaveBeenCalled();
  });

  it('does not store tokens that arrive after a sign-out', async () => {
    const { server, services, auth } = backend;
    auth.accessTokens.clear();
    const releaseRefresh = server.delay('POST /auth/refresh');
    const request = getProfile().catch(ignoreError);
    await waitFor(() => expect(server.getRequests('POST /auth/refresh')).toHaveLength(2));
    discardAccessToken();
    await services.tokenStore.clearRefreshToken();
    releaseRefresh();
    await request;
    expect(await services.tokenStore.getRefreshToken()).toBeNull();
  });
});

describe('idempotency', () => {
  it('applies a write once when it is retried after a lost response', async () => {
    backend.server.fail(CREATE_BILL, 'lostResponse');
    await post('/bills').catch(ignoreError);
    expect(await post('/bills')).toEqual({ number: 1 });
  });

  it('applies an identical write again after the first succeeded', async () => {
    await post('/bills');
    expect(await post('/bills')).toEqual({ number: 2 });
  });

  it('gives a changed write a new key', async () => {
    backend.server.fail(CREATE_BILL, 'lostResponse');
    await post('/bills').catch(ignoreError);
    expect(await post('/bills', { data: { total: '20.00' } })).toEqual({ number: 2 });
  });

  it('repeats an action that another action on the same record undid', async () => {
    const actions: string[] = [];
    backend.server.on('POST /orgs/:orgId/periods/:month/:action', ({ params }) => actions.push(params.action));
    backend.server.fail('POST /orgs/:orgId/periods/:month/close', 'lostResponse');
    await post('/periods/2026-03/close').catch(ignoreError);
    await post('/periods/2026-03/reopen');
    await post('/periods/2026-03/close');
    expect(actions).toEqual(['close', 'reopen', 'close']);
  });

  it("sends the caller's own key", async () => {
    await post('/bills', { idempotencyKey: 'draft-7' });
    expect(backend.server.getRequests(CREATE_BILL)[0].headers['idempotency-key']).toBe('draft-7');
  });
});

describe('write notifications', () => {
  it.each([
    ['a write', {}, 1],
    ['a dry run', { params: { dryRun: true } }, 0],
  ])('after %s', async (_name, options, expectedCallCount) => {
    const listener = jest.fn();
    const unsubscribe = subscribeToWrites(listener);
    await post('/bills', options);
    unsubscribe();
    expect(listener).toHaveBeenCalledTimes(expectedCallCount);
  });
});

describe('errors', () => {
  it("rejects with the server's refusal", async () => {
    const body = { code: 'invalid', message: 'Check the form.', fieldErrors: { total: 'Too high.' } };
    backend.server.refuse(CREATE_BILL, new Refusal(422, body));
    await expect(post('/bills')).rejects.toMatchObject({ status: 422, ...body });
  });

  it.each([
    [true, 'unreachable'],
    [false, 'offline'],
  ])('with hasNetwork=%s, reports a failed connection as %s', async (hasNetwork, code) => {
    setHasNetwork(hasNetwork);
    backend.server.isReachable = false;
    await expect(getProfile()).rejects.toMatchObject({ status: 0, code });
  });

  it('stays offline when an earlier request is answered after the network was lost', async () => {
    const releaseResponse = backend.server.delay('GET /me');
    const request = getProfile();
    setHasNetwork(false);
    releaseResponse();
    await request;
    expect(getConnectionStatus()).toBe('offline');
  });

  it('goes online when the server answers a health check although the device reports no network', async () => {
    setHasNetwork(false);
    await checkServerHealth();
    expect(getConnectionStatus()).toBe('online');
  });

  it('stays online after one request times out', async () => {
    backend.server.fail('GET /me', 'timeout');
    await getProfile().catch(ignoreError);
    expect(getConnectionStatus()).toBe('online');
  });

  it.each([
    ['/bills', 15_000],
    ['/audit/verify', 0],
    ['/imports/journals', 0],
  ])('gives %s a timeout of %d ms', async (path, timeout) => {
    const adapter = jest.fn(backend.server.adapter);
    httpClient.defaults.adapter = adapter;
    await post(path).catch(ignoreError);
    expect(adapter.mock.calls[0][0].timeout).toBe(timeout);
  });
});

describe('files', () => {
  it("passes a phone's file reference to the network layer unchanged", async () => {
    backend.server.on('POST /orgs/:orgId/attachments', ({ body }) => body);
    const file = createPickedFile('receipt.jpg', 'image/jpeg');
    expect(await uploadFile({ url: '/orgs/1/attachments', file })).toEqual({ uri: 'file:///cache/receipt.jpg' });
  });

  it('names a download as the server does', async () => {
    backend.server.on('GET /orgs/:orgId/export', () => new FileResponse('Bilanz März.csv', new Blob(['a,b'])));
    expect((await downloadFile({ url: '/orgs/1/export' })).name).toBe('Bilanz März.csv');
  });

  it('reads the message of a refused download', async () => {
    backend.server.refuse('GET /orgs/:orgId/export', new Refusal(403, { code: 'forbidden', message: 'No exports.' }));
    await expect(downloadFile({ url: '/orgs/1/export' })).rejects.toMatchObject({ message: 'No exports.' });
  });
});
