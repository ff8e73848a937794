import type { InMemoryServer } from '../InMemoryServer';
import { CUSTOMER, CUSTOMER_ACCOUNT } from '../partyFixtures';

export function registerPartyHandlers(server: InMemoryServer): void {
  const customerWithBalance = { ...CUSTOMER, balance: CUSTOMER_ACCOUNT.balance };
  server.on('GET /orgs/:orgId/party-balances', () => ({ items: [customerWithBalance], nextCursor: null }));
  server.on('GET /orgs/:orgId/parties/:id', () => CUSTOMER);
  server.on('PATCH /orgs/:orgId/parties/:id', () => CUSTOMER);
  server.on('GET /orgs/:orgId/parties/:id/account', () => CUSTOMER_ACCOUNT);
  server.on('POST /orgs/:orgId/parties/:id/reveal-tax-id', () => ({ taxId: '12-3456789' }));
  server.on('GET /orgs/:orgId/reminders', () => ({ items: [], nextCursor: null }));
  server.on('POST /orgs/:orgId/parties/:id/reminders', () => ({}));
}
