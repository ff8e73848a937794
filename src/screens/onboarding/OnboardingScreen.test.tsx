import { screen } from '@testing-library/react-native';
import { enterText, pressButton } from '../../../dev/testing/actions';
import { renderApp } from '../../../dev/testing/renderApp';
import type { ReceivedInvitation } from '../../api/generated/api.schemas';
import { ROUTES } from '../../navigation/routes';
import { loadScreen } from '../../navigation/screenLoader';

const INVITATION: ReceivedInvitation = {
  id: 'invitation',
  orgId: 'harbor',
  organizationName: 'Harbor Foods',
  invitedByName: 'Lena Fischer',
  role: 'accountant',
  roleName: 'Accountant',
  expiresAt: '2099-01-01T00:00:00Z',
};

it('leads a new user from the organization to its first entity', async () => {
  await renderApp({ profile: { name: null, memberships: [] } });
  enterText('Your name', 'Maya Okafor');
  enterText('Organization name', 'Harbor Foods');
  pressButton('Create organization');
  expect(await screen.findByLabelText('Legal name')).toHaveDisplayValue('Harbor Foods');
});

it("requires the organization's name", async () => {
  await renderApp({ profile: { memberships: [] } });
  pressButton('Create organization');
  expect(await screen.findByText("Enter the organization's name.")).toBeOnTheScreen();
});

it('opens the books once the first entity exists', async () => {
  await loadScreen(ROUTES.CommandCenter.load);
  await renderApp({ membership: { entities: [] } });
  pressButton('Create entity');
  expect(await screen.findByRole('heading', { name: 'Command center' })).toBeOnTheScreen();
});

it('asks an invited user for their name after they accept', async () => {
  await renderApp({ profile: { name: null, memberships: [], invitations: [INVITATION] } });
  pressButton('Accept the invitation to Harbor Foods');
  expect(await screen.findByText("What's your name?")).toBeOnTheScreen();
});

it('lets an invited user create an organization instead', async () => {
  await renderApp({ profile: { memberships: [], invitations: [INVITATION] } });
  pressButton('Create my own organization');
  expect(screen.getByText('Create your organization')).toBeOnTheScreen();
});

it('tells a member without entities to ask an Admin', async () => {
  await renderApp({ membership: { entities: [], permissions: [] } });
  expect(screen.getByText(/Ask an Admin for access/)).toBeOnTheScreen();
});
