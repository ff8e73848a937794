import AsyncStorage from '@react-native-async-storage/async-storage';
import { ORG_ID, US_ENTITY } from '../../../dev/server/fixtures';
import { registerSpendHandlers } from '../../../dev/server/handlers/spend';
import { Refusal, type Route } from '../../../dev/server/InMemoryServer';
import { createPickedFile } from '../../../dev/services/inMemoryServices';
import { createTestBackend } from '../../../dev/testing/createTestBackend';
import { setHasNetwork, setServerReachable } from '../../api/connectionStatus';
import { configureTokens, discardAccessToken } from '../../api/tokens';
import { useSessionStore } from '../sessionStore';
import { lockDraft, replayDrafts, submitDraft } from './draftQueue';
import { readDraft } from './draftStore';

const CREATE = 'POST /orgs/:orgId/spend';
const UPLOAD = 'POST /orgs/:orgId/attachments';
const SUBMIT = 'POST /orgs/:orgId/spend/:id/submit';

/** A signed-in device without a network. A draft's ID is also its description. */
async function setUpOfflineDevice() {
  const { server, services, profile, auth } = createTestBackend();
  const { requests } = registerSpendHandlers(server);
  await AsyncStorage.clear();
  discardAccessToken();
  configureTokens({ tokenStore: services.tokenStore, onSessionExpired: () => {} });
  await services.tokenStore.setRefreshToken(auth.issueTokens().refreshToken);
  useSessionStore.setState({ isSignedIn: true, profile: { ...profile } });
  setHasNetwork(false);

  const userId = profile.id;
  const queueDraft = (id: string, isReplacement = false) =>
    submitDraft(
      {
        ...{ id, userId, isReplacement, kind: 'spend', orgId: ORG_ID, entityId: US_ENTITY.id },
        summary: { title: id, facts: [] },
        payload: { intent: 'submit', body: { description: id, lines: [{ amount: '10.00' }] } },
        files: [createPickedFile('Receipt.jpg', 'image/jpeg')],
      },
      services.fileStore,
    );
  const reconnect = () => {
    setHasNetwork(true);
    setServerReachable(true);
    return replayDrafts(services.fileStore);
  };
  const listSubmitted = () => requests.filter(item => item.status === 'submitted').map(item => item.description);
  return { server, services, profile, requests, queueDraft, reconnect, listSubmitted };
}

it('replays drafts in the order that they were saved', async () => {
  const { queueDraft, reconnect, listSubmitted } = await setUpOfflineDevice();
  await Promise.all(['Taxi', 'Hotel', 'Lunch'].map(id => queueDraft(id)));
  await reconnect();
  expect(listSubmitted()).toEqual(['Taxi', 'Hotel', 'Lunch']);
});

it.each<Route>([CREATE, UPLOAD, SUBMIT])('repeats %s under the same key after a lost response', async route => {
  const { server, queueDraft, reconnect } = await setUpOfflineDevice();
  await queueDraft('Taxi');
  server.fail(route, 'lostResponse');
  await reconnect();
  await reconnect();
  const keys = server.getRequests(route).map(request => request.headers['idempotency-key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

it('holds later drafts behind one that got no answer', async () => {
  const { server, requests, queueDraft, reconnect } = await setUpOfflineDevice();
  await queueDraft('Taxi');
  await queueDraft('Hotel');
  server.fail(CREATE, 'timeout');
  await reconnect();
  expect(requests).toHaveLength(0);
});

it('sends the drafts behind a refused one', async () => {
  const { server, queueDraft, reconnect, listSubmitted } = await setUpOfflineDevice();
  await queueDraft('Taxi');
  await queueDraft('Hotel');
  server.refuse(CREATE, new Refusal(422, { code: 'invalid', message: 'Choose a job.' }));
  await reconnect();
  expect(listSubmitted()).toEqual(['Hotel']);
});

it('refuses to edit a draft whose last request got no answer', async () => {
  const { server, queueDraft, reconnect } = await setUpOfflineDevice();
  await queueDraft('Taxi');
  server.fail(CREATE, 'lostResponse');
  await reconnect();
  await expect(queueDraft('Taxi', true)).rejects.toMatchObject({ code: 'draft_sent' });
});

it('skips a draft that is open in an editor', async () => {
  const { requests, queueDraft, reconnect } = await setUpOfflineDevice();
  await queueDraft('Taxi');
  const unlockDraft = lockDraft('Taxi');
  await reconnect();
  unlockDraft();
  expect(requests).toHaveLength(0);
});

it("never sends a draft in another user's session", async () => {
  const { profile, requests, queueDraft, reconnect } = await setUpOfflineDevice();
  await queueDraft('Taxi');
  profile.id = 'another-user';
  useSessionStore.setState({ profile });
  await reconnect();
  expect(requests).toHaveLength(0);
});

it('sends nothing after another tab signed in as someone else', async () => {
  const { profile, requests, queueDraft, reconnect } = await setUpOfflineDevice();
  await queueDraft('Taxi');
  profile.id = 'another-user';
  await reconnect();
  expect(requests).toHaveLength(0);
});

it('deletes the stored files of a sent draft', async () => {
  const { services, queueDraft, reconnect } = await setUpOfflineDevice();
  await queueDraft('Taxi');
  await reconnect();
  expect(services.fileStore.files.size).toBe(0);
});

it('refuses a draft whose file is gone from the device', async () => {
  const { services, queueDraft, reconnect } = await setUpOfflineDevice();
  await queueDraft('Taxi');
  services.fileStore.files.clear();
  await reconnect();
  expect((await readDraft('Taxi'))?.refusalMessage).toMatch('Receipt.jpg is no longer on this device');
});
