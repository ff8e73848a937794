import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { GERMAN_ENTITY, US_ENTITY } from '../../dev/server/fixtures';
import { Refusal } from '../../dev/server/InMemoryServer';
import { renderScreen } from '../../dev/testing/renderApp';
import { loadProfile, signOut } from './sessionActions';

const LIST_ENTITIES = 'GET /orgs/:orgId/entities';
const EXPORTED_FILE = { name: 'ledger.csv', mimeType: 'text/csv', content: new Blob(['a,b']) };

async function readStoredCaches(): Promise<string> {
  const keys = (await AsyncStorage.getAllKeys()).filter(key => key.startsWith('ledgerspan.cache.'));
  return Object.values(await AsyncStorage.getMany(keys)).join();
}

async function renderCachedList() {
  const app = await renderScreen('Entities', undefined, { membership: { entities: [US_ENTITY, GERMAN_ENTITY] } });
  await waitFor(async () => expect(await readStoredCaches()).toContain('Northgate GmbH'));
  return app;
}

it('opens cached data when it starts without the server', async () => {
  const { server, restartApp } = await renderCachedList();
  server.isReachable = false;
  await restartApp();
  await screen.findByText(/Showing data from/);
  expect(screen.getByText('Northgate GmbH')).toBeOnTheScreen();
});

it('refetches when the connection returns', async () => {
  const { profile, setOnline } = await renderCachedList();
  await setOnline(false);
  profile.memberships[0].entities[1].name = 'Northgate Europe GmbH';
  await setOnline(true);
  expect(await screen.findByText('Northgate Europe GmbH')).toBeOnTheScreen();
});

it('does not store a query that is marked as not persisted', async () => {
  await renderCachedList();
  expect(await readStoredCaches()).not.toContain('maya@northgate.example');
});

it('removes cached data on sign-out', async () => {
  await renderCachedList();
  await act(signOut);
  await screen.findByText('Work e-mail');
  expect(await readStoredCaches()).toBe('');
});

it("ends the server's session on sign-out", async () => {
  const { auth } = await renderCachedList();
  await act(signOut);
  expect(auth.refreshTokens.size).toBe(0);
});

it('deletes the refresh token on a sign-out without a connection', async () => {
  const { services, setOnline } = await renderCachedList();
  await setOnline(false);
  await act(signOut);
  expect(await services.tokenStore.getRefreshToken()).toBeNull();
});

it('removes cached data when the member loses an entity', async () => {
  const { profile } = await renderCachedList();
  profile.memberships[0].entities = [US_ENTITY];
  await act(() => loadProfile());
  expect(await readStoredCaches()).not.toContain('Northgate GmbH');
});

it('deletes exported files on sign-out', async () => {
  const { services } = await renderScreen('Entities');
  await services.fileExporter.exportFile(EXPORTED_FILE);
  await act(signOut);
  expect(services.exportedFiles).toEqual([]);
});

it('deletes exported files when the member loses an entity', async () => {
  const { profile, services } = await renderCachedList();
  await services.fileExporter.exportFile(EXPORTED_FILE);
  profile.memberships[0].entities = [US_ENTITY];
  await act(() => loadProfile());
  expect(services.exportedFiles).toEqual([]);
});

it('removes a cached query that the server now refuses', async () => {
  const { server, restartApp } = await renderCachedList();
  server.refuse(LIST_ENTITIES, new Refusal(403, { code: 'forbidden', message: 'Not for your role.' }));
  await restartApp();
  await waitFor(async () => expect(await readStoredCaches()).not.toContain('Northgate GmbH'));
});

it('returns to sign-in when the server has ended the session', async () => {
  const { auth, restartApp } = await renderCachedList();
  auth.refreshTokens.clear();
  await restartApp();
  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});
