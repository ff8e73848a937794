import type { BankAccountOverview } from '../../../src/api/generated/api.schemas';
import { BANK_ACCOUNT, BANK_LINE, OPEN_INVOICE, OPEN_RECONCILIATION } from '../bankingFixtures';
import type { InMemoryServer } from '../InMemoryServer';
import { getPage } from '../pagination';

export const MATCH_ROUTE = 'POST /orgs/:orgId/bank-lines/:id/match';
export const START_ROUTE = 'POST /orgs/:orgId/reconciliations';

export function registerBankingHandlers(server: InMemoryServer, account: BankAccountOverview = BANK_ACCOUNT): void {
  server.on('GET /orgs/:orgId/bank-accounts/:id', () => account);
  server.on('GET /orgs/:orgId/bank-accounts/:id/lines', request => ({
    ...getPage([BANK_LINE], request),
    unambiguousCount: 1,
  }));
  server.on('GET /orgs/:orgId/bank-lines/:id/candidates', request => getPage([OPEN_INVOICE], request));
  server.on(MATCH_ROUTE, () => BANK_LINE);
  server.on(START_ROUTE, () => OPEN_RECONCILIATION);
  server.on('GET /orgs/:orgId/reconciliations/:id', () => OPEN_RECONCILIATION);
}
