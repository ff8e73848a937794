import { screen, waitFor } from '@testing-library/react-native';
import { createFixedAsset, registerFixedAssetHandlers } from '../../../dev/server/handlers/fixedAssets';
import { Refusal, type InMemoryServer } from '../../../dev/server/InMemoryServer';
import { enterText, pressButton } from '../../../dev/testing/actions';
import { renderScreen } from '../../../dev/testing/renderApp';

const withHandlers = { setUp: (server: InMemoryServer) => registerFixedAssetHandlers(server) };

it('offers to create the first asset', async () => {
  await renderScreen('FixedAssets', undefined, { setUp: server => registerFixedAssetHandlers(server, []) });
  expect(await screen.findByRole('button', { name: 'Create first asset' })).toBeOnTheScreen();
});

it('says that depreciation is due', async () => {
  await renderScreen('FixedAssets', undefined, withHandlers);
  expect(await screen.findByText('Depreciation is due on 1 asset.')).toBeOnTheScreen();
});

it('asks for the account that paid for a new asset', async () => {
  await renderScreen('NewFixedAsset', undefined, withHandlers);
  await screen.findByLabelText('Name');
  enterText('Name', 'Van');
  enterText('Cost', '1200');
  enterText('Life in months', '12');
  pressButton('Save');
  expect(await screen.findByText('Choose the account that paid.')).toBeOnTheScreen();
});

it('shows the loss before a disposal is posted', async () => {
  await renderScreen('FixedAsset', { id: 'asset-1' }, withHandlers);
  await screen.findByText('Schedule');
  pressButton('Dispose');
  expect(await screen.findByText('Loss on disposal')).toBeOnTheScreen();
});

it('offers no changes without allowed actions', async () => {
  const assets = [createFixedAsset({ allowedActions: [] })];
  await renderScreen('FixedAsset', { id: 'asset-1' }, { setUp: server => registerFixedAssetHandlers(server, assets) });
  await screen.findByText('Schedule');
  expect(screen.queryByRole('button', { name: /Dispose|Edit/ })).not.toBeOnTheScreen();
});

it('shows why a depreciation run was refused', async () => {
  const { server } = await renderScreen('RunDepreciation', undefined, withHandlers);
  await screen.findByText('1 journal entry');
  server.refuse(
    'POST /orgs/:orgId/depreciation-runs',
    new Refusal(409, { code: 'period_closed', message: 'August is closed.' }),
  );
  pressButton('Post depreciation');
  await waitFor(() => expect(screen.getByText('August is closed.')).toBeOnTheScreen());
});
