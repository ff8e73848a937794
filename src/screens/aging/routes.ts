import type { AreaRoutes } from '../../navigation/types';

export type AgingParams = {
  ReceivablesAging: { to?: string } | undefined;
  PayablesAging: { to?: string } | undefined;
  /** `side` is `sales` or `purchases`. With `partyId`, the rows are that party's documents. */
  Aging: { side: string; partyId?: string; to?: string };
};

const load = () => import('./AgingScreen');

// prettier-ignore
export const agingRoutes: AreaRoutes<AgingParams> = {
  ReceivablesAging: { path: 'sales/aging', title: 'Receivables aging', permissions: ['invoices.view'], load },
  PayablesAging: { path: 'purchases/aging', title: 'Payables aging', permissions: ['bills.view'], load },
  Aging: { path: 'reports/aging', title: 'Aging', parent: 'ReportsHome', permissions: ['invoices.view', 'bills.view'], load },
};
