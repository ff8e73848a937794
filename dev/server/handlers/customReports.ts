import type { CustomReport, CustomReportResult } from '../../../src/api/generated/api.schemas';
import type { InMemoryServer } from '../InMemoryServer';
import { getPage } from '../pagination';
import { createReport } from './reports';

export const BOARD_REPORT: CustomReport = {
  id: 'board',
  name: 'Board pack',
  owner: { userId: 'priya', name: 'Priya Nair' },
  isShared: true,
  isPinned: false,
  updatedAt: '2026-03-31T12:00:00Z',
  version: 3,
  allowedActions: ['edit', 'share', 'delete'],
  definition: {
    rows: [
      { key: 'revenue', kind: 'accounts', label: 'Revenue', subtypes: ['revenue'] },
      { key: 'margin', kind: 'formula', label: 'Margin', formula: '400 / [revenue]', format: 'percent' },
    ],
    columns: [{ key: 'actual', kind: 'actual' }],
  },
};

const BOARD_RESULT: CustomReportResult = {
  ...createReport({
    title: BOARD_REPORT.name,
    columns: [{ key: 'actual', label: 'Mar 2026', type: 'amount' }],
    rows: [
      { key: 'revenue', kind: 'detail', label: 'Revenue', level: 0, values: { actual: '1000.00' } },
      { key: 'margin', kind: 'detail', label: 'Margin', level: 0, values: { actual: '40.0' }, valueType: 'percent' },
    ],
  }),
  range: { from: '2026-03-01', to: '2026-03-31' },
  filters: [],
};

export function registerCustomReportHandlers(server: InMemoryServer, reports = [BOARD_REPORT]): void {
  server.on('GET /orgs/:orgId/custom-reports', request => getPage(reports, request));
  server.on('GET /orgs/:orgId/custom-reports/:id', () => reports[0]);
  server.on('PATCH /orgs/:orgId/custom-reports/:id', () => reports[0]);
  server.on('POST /orgs/:orgId/custom-reports/:id/pin', () => undefined);
  server.on('POST /orgs/:orgId/custom-reports/preview', () => BOARD_RESULT);
  server.on('GET /orgs/:orgId/custom-report-accounts', request => getPage([], request));
  server.on('GET /orgs/:orgId/reports/custom/:id', () => BOARD_RESULT);
}
