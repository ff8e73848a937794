import type { CommandCenter, KeyFigure, Report, ReportRow } from '../../../src/api/generated/api.schemas';
import { US_ENTITY } from '../fixtures';
import { FileResponse, type InMemoryServer } from '../InMemoryServer';

export const SALES_ACCOUNT_ID = '00000000-0000-4000-8000-000000004010';

const MARCH = { from: '2026-03-01', to: '2026-03-31' };

function createRow(kind: ReportRow['kind'], label: string, amount?: string): ReportRow {
  return { key: label, label, kind, level: kind === 'detail' ? 1 : 0, values: amount ? { amount } : {} };
}

/** Profit & Loss of March 2026, with a net income of 749.50. */
export function createReport(overrides: Partial<Report> = {}): Report {
  const drillDown = { type: 'ledger', entityId: US_ENTITY.id, accountId: SALES_ACCOUNT_ID } as const;
  return {
    title: 'Profit & Loss',
    scope: US_ENTITY.name,
    subtitle: '1–31 Mar 2026',
    currency: 'USD',
    labelHeading: 'Account',
    columns: [{ key: 'amount', label: 'Mar 2026', type: 'amount', range: MARCH }],
    rows: [
      createRow('section', 'Revenue'),
      { ...createRow('detail', '4010 Product sales', '1000.00'), drillDown },
      createRow('subtotal', 'Total revenue', '1000.00'),
      createRow('section', 'Operating expenses'),
      createRow('detail', '6110 Rent', '250.50'),
      createRow('subtotal', 'Total operating expenses', '250.50'),
      createRow('total', 'Net income', '749.50'),
    ],
    totals: { netIncome: '749.50', income: '1000.00' },
    summary: [
      { key: 'netIncome', label: 'Net income', amount: '749.50' },
      { key: 'income', label: 'Income', amount: '1000.00' },
    ],
    notes: [],
    ...overrides,
  };
}

/** Books without entries, on 10 March 2026. */
export function createCommandCenter(overrides: Partial<CommandCenter> = {}): CommandCenter {
  const range = { from: '2026-03-01', to: '2026-03-10' };
  const zero: KeyFigure = { value: '0.00', change: '0.00', changePercent: null, trend: ['0.00'] };
  return {
    currency: 'USD',
    hasEntries: false,
    setup: { hasBankAccount: false, hasJournal: false, hasInvoice: false, hasBill: false, hasTeam: false },
    range,
    priorRange: { from: '2026-02-01', to: '2026-02-10' },
    priorDate: '2026-02-28',
    cash: zero,
    receivables: zero,
    payables: zero,
    netIncome: zero,
    grossMargin: { value: null, change: null, changePercent: null, trend: [] },
    months: [{ range, revenue: '0.00', netIncome: '0.00', grossMargin: null }],
    notes: [],
    ...overrides,
  };
}

/** Answers every report with `report`, and every export with a small file. */
export function registerReportHandlers(server: InMemoryServer, report = createReport()): void {
  server.on('GET /orgs/:orgId/reports/:name', ({ params, query }) =>
    query.format ? new FileResponse(`${params.name}.${query.format}`, new Blob([report.title])) : report,
  );
}

export function registerCommandCenterHandler(server: InMemoryServer, figures = createCommandCenter()): void {
  server.on('GET /orgs/:orgId/command-center', () => figures);
}
