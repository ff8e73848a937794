import { act, screen } from '@testing-library/react-native';
import { registerDataManagementHandlers } from '../../../dev/server/handlers/dataManagement';
import { enterText, pressButton } from '../../../dev/testing/actions';
import { renderApp } from '../../../dev/testing/renderApp';
import { writeDraft } from '../../store/drafts/draftStore';
import type { Draft } from '../../store/drafts/types';

it('warns before signing out with an unsent draft', async () => {
  const { profile } = await renderApp({ membership: { entities: [] } });
  const draft = { id: 'draft-1', userId: profile.id, orgId: profile.memberships[0].orgId, queuedAtMs: 1 };
  await act(() => writeDraft(draft as Draft));
  pressButton('Sign out');
  expect(screen.getByText(/You have 1 unsent draft/)).toBeOnTheScreen();
});

it('schedules the deletion of an organization that has no entity', async () => {
  const { profile } = await renderApp({
    membership: { entities: [] },
    setUp: (server, backend) => registerDataManagementHandlers(server, backend.profile),
  });
  const { organizationName } = profile.memberships[0];
  pressButton('Delete organization');
  enterText(`Type “${organizationName}” to confirm`, organizationName);
  pressButton('Delete in 30 days');
  expect(await screen.findByText(`${organizationName} will be deleted on 9 Feb 2027.`)).toBeOnTheScreen();
});
