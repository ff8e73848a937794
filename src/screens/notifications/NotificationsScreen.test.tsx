import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createInboxRequest } from '../../../dev/server/approvalFixtures';
import { registerApprovalHandlers } from '../../../dev/server/handlers/approvals';
import { registerNotificationHandlers } from '../../../dev/server/handlers/notifications';
import type { InMemoryServer } from '../../../dev/server/InMemoryServer';
import { pressButton } from '../../../dev/testing/actions';
import { renderScreen } from '../../../dev/testing/renderApp';
import type { MemberNotification } from '../../api/generated/api.schemas';

const SETTINGS_ROUTE = 'PATCH /me/notification-settings';

const NOTIFICATION: MemberNotification = {
  id: 'notification-1',
  category: 'approvals',
  title: 'Expense SR-0001 waits for your approval',
  body: 'Client dinner, USD 300.00, from Tom Becker.',
  path: '/spend/request-1',
  createdAt: '2026-03-14T20:00:00Z',
  isRead: false,
};

function setUp(server: InMemoryServer) {
  registerApprovalHandlers(server, { requests: [createInboxRequest()] });
  registerNotificationHandlers(server, [NOTIFICATION]);
}

async function openNotifications() {
  const app = await renderScreen('Notifications', undefined, { setUp });
  await screen.findByText(NOTIFICATION.title);
  return app;
}

it("counts unread notifications on the Command center's bell", async () => {
  await renderScreen('CommandCenter', undefined, { setUp });
  expect(await screen.findByRole('button', { name: 'Notifications (1)' })).toBeOnTheScreen();
});

it('opens the record that a notification is about', async () => {
  await openNotifications();
  fireEvent.press(screen.getByText(NOTIFICATION.title));
  expect(await screen.findByRole('heading', { name: 'Expense SR-0001' })).toBeOnTheScreen();
});

it('marks all notifications as read', async () => {
  await openNotifications();
  expect(screen.getByLabelText('Unread')).toBeOnTheScreen();
  pressButton('Mark all as read');
  await waitFor(() => expect(screen.queryByLabelText('Unread')).not.toBeOnTheScreen());
});

it('mutes e-mail for one category', async () => {
  const { server } = await openNotifications();
  pressButton('E-mail choices');
  fireEvent(await screen.findByLabelText('Comments'), 'valueChange', false);
  await waitFor(() =>
    expect(server.getRequests(SETTINGS_ROUTE)[0]?.body).toEqual({ mutedMailCategories: ['comments'] }),
  );
});
