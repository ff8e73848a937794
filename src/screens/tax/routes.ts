import type { AreaRoutes } from '../../navigation/types';

export type TaxParams = {
  TaxCodes: undefined;
  TaxSummary: { from?: string; to?: string } | undefined;
};

// prettier-ignore
export const taxRoutes: AreaRoutes<TaxParams> = {
  TaxCodes: { path: 'books/tax-codes', title: 'Tax codes', permissions: ['invoices.view', 'bills.view', 'tax_codes.manage'], load: () => import('./TaxCodesScreen') },
  TaxSummary: { path: 'reports/tax-summary', title: 'Tax summary', permissions: ['reports.view'], parent: 'ReportsHome', load: () => import('./TaxSummaryScreen') },
};
