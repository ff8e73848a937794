import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { createMembership, GERMAN_ENTITY, US_ENTITY } from '../../../dev/server/fixtures';
import { Refusal } from '../../../dev/server/InMemoryServer';
import { enterText, pressButton } from '../../../dev/testing/actions';
import { renderScreen } from '../../../dev/testing/renderApp';

const TWO_ENTITIES = { entities: [US_ENTITY, GERMAN_ENTITY] };

describe('entities', () => {
  it('lists an entity after it is added', async () => {
    await renderScreen('NewEntity');
    enterText('Legal name', 'Northgate Ltd');
    pressButton('Create entity');
    expect(await screen.findByText('Northgate Ltd')).toBeOnTheScreen();
  });

  it("suggests the country's currency", async () => {
    await renderScreen('NewEntity');
    pressButton(/^Country/);
    fireEvent.changeText(screen.getByPlaceholderText('Search'), 'Japan');
    fireEvent.press(screen.getByRole('radio', { name: /Japan/ }));
    expect(within(screen.getByRole('button', { name: /^Base currency/ })).getByText('JPY')).toBeOnTheScreen();
  });

  it('marks the field that the server refuses', async () => {
    const { server } = await renderScreen('NewEntity');
    const fieldErrors = { name: 'Another entity already has this name.' };
    server.refuse('POST /orgs/:orgId/entities', new Refusal(422, { code: 'invalid', message: 'Check.', fieldErrors }));
    enterText('Legal name', 'Northgate Inc.');
    pressButton('Create entity');
    expect(await screen.findByText(fieldErrors.name)).toBeOnTheScreen();
  });

  it('saves an edit with the version that was opened', async () => {
    const { server } = await renderScreen('EditEntity', { entityId: US_ENTITY.id });
    enterText('Legal name', 'Northgate Corp.');
    pressButton('Save');
    await screen.findByText('Northgate Corp.');
    expect(server.getRequests('PATCH /orgs/:orgId/entities/:id')[0].body).toMatchObject({ version: 1 });
  });
});

describe('entity switcher', () => {
  async function openSwitcher() {
    pressButton(/^Switch entity/);
    await screen.findByRole('radio', { name: /Consolidated/ });
  }

  it('starts on Consolidated with several entities', async () => {
    await renderScreen('Profile', undefined, { membership: TWO_ENTITIES, isWide: true });
    await openSwitcher();
    expect(screen.getByRole('radio', { name: /Consolidated/ })).toBeChecked();
  });

  it('keeps the chosen entity after a restart', async () => {
    const { restartApp } = await renderScreen('Profile', undefined, { membership: TWO_ENTITIES, isWide: true });
    await openSwitcher();
    fireEvent.press(screen.getByRole('radio', { name: /Northgate GmbH/ }));
    await restartApp();
    await openSwitcher();
    expect(screen.getByRole('radio', { name: /Northgate GmbH/ })).toBeChecked();
  });

  it('says when Consolidated is not the whole group', async () => {
    await renderScreen('Profile', undefined, { membership: { ...TWO_ENTITIES, hasPartialScope: true }, isWide: true });
    await openSwitcher();
    expect(screen.getByText(/Only the 2 entities you can access/)).toBeOnTheScreen();
  });
});

describe('organizations', () => {
  it('switches to another organization', async () => {
    const memberships = [createMembership(), createMembership({ orgId: 'harbor', organizationName: 'Harbor Foods' })];
    await renderScreen('Profile', undefined, { profile: { memberships }, isWide: true });
    fireEvent.press(screen.getByRole('radio', { name: /Harbor Foods/ }));
    await waitFor(() => expect(screen.getByLabelText('Profile and organizations: Harbor Foods')).toBeOnTheScreen());
  });

  it('asks for the first entity of an added organization', async () => {
    await renderScreen('NewOrganization');
    enterText('Organization name', 'Harbor Foods');
    pressButton('Create organization');
    expect(await screen.findByText('Create your first entity')).toBeOnTheScreen();
  });
});

it('starts the Books tab with Sales for a member without the ledger', async () => {
  await renderScreen('BooksHub', undefined, { membership: { permissions: ['invoices.view', 'currencies.view'] } });
  const links = await screen.findAllByText(/^(Invoices|Currencies)$/);
  expect(links.map(link => link.props.children)).toEqual(['Invoices', 'Currencies']);
});
