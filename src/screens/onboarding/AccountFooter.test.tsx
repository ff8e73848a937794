import { act, screen } from '@testing-library/react-native';
import { pressButton } from '../../../dev/testing/actions';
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
