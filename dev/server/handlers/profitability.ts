import type {
  OverheadPool,
  ProfitabilityReport,
  ProfitLine,
  ProfitView,
  ReportRow,
} from '../../../src/api/generated/api.schemas';
import { US_ENTITY } from '../fixtures';
import { FileResponse, type InMemoryServer } from '../InMemoryServer';
import { getPage } from '../pagination';
import { createReport } from './reports';

const MARCH = { from: '2026-03-01', to: '2026-03-31' };

function createRow(key: string, label: string, values: ReportRow['values'], level = 0): ReportRow {
  return { key, label, level, values, kind: ['total', 'prior', 'current'].includes(key) ? 'total' : 'detail' };
}

function createRankingRow(key: string, label: string, [revenue, costs, margin]: string[]): ReportRow {
  const costValues = { costs, costOfSales: costs, grossMargin: margin, otherCosts: '0.00', overhead: '0.00' };
  return createRow(key, label, { ...costValues, revenue, margin, priorRevenue: '0', priorMargin: '0', change: margin });
}

function createView(overrides: Partial<ProfitabilityReport>): ProfitabilityReport {
  const summary = [{ key: 'margin', label: 'Net income', amount: '3600.00' }];
  return { ...createReport({ totals: { margin: '3600.00' }, summary }), filters: [], allocations: [], ...overrides };
}

/** Alder earns 5,000, Corvo loses 400 and 1,000 of overhead is unassigned. */
export function createRanking(overrides: Partial<ProfitabilityReport> = {}): ProfitabilityReport {
  const rows = [
    createRankingRow('alder', 'Alder Clinics', ['9000.00', '4000.00', '5000.00']),
    createRankingRow('corvo', 'Corvo Logistics', ['3000.00', '3400.00', '-400.00']),
    createRankingRow('unassigned', 'Unassigned', ['0.00', '1000.00', '-1000.00']),
    createRankingRow('total', 'Total', ['12000.00', '8400.00', '3600.00']),
  ];
  return createView({ rows, reconciliation: { netIncome: '3600.00', difference: '0.00' }, ...overrides });
}

export const PREMISES_POOL: OverheadPool = {
  id: 'premises',
  entityId: US_ENTITY.id,
  entityName: US_ENTITY.name,
  name: 'Premises',
  driver: 'revenue',
  accounts: [{ id: 'rent', code: '6110', name: 'Rent' }],
  shares: [],
  version: 1,
  allowedActions: ['edit', 'delete'],
};

const SAVED_VIEW: ProfitView = {
  id: 'jobs-view',
  name: 'Jobs after overhead',
  settings: { layout: 'ranking', dimension: 'job', allocate: true },
  allowedActions: ['delete'],
};

const VIEWS: Record<string, ProfitabilityReport> = {
  pivot: createView({
    columns: [
      { key: 'panel', label: 'LED panel', type: 'amount', range: MARCH },
      { key: 'others', label: 'Others', type: 'amount', range: MARCH },
    ],
    rows: [createRow('alder', 'Alder Clinics', { panel: '5000.00', others: '40.00' })],
  }),
  bridge: createView({
    headline: 'Net income rose by USD 600.00 against Mar 2025, mainly because of volume (USD 600.00).',
    rows: [
      createRow('prior', 'Mar 2025', { amount: '3000.00' }),
      createRow('volume', 'Volume', { amount: '600.00' }),
      createRow('mix', 'Mix', { amount: '0.00' }),
      createRow('current', 'Mar 2026', { amount: '3600.00' }),
    ],
  }),
  curve: createView({
    rows: [createRow('alder', 'Alder Clinics', { margin: '5000.00', cumulative: '5000.00' })],
    totals: { profit: '5000.00', losses: '0.00', unassigned: '0.00' },
  }),
  statement: createView({
    title: 'Alder Clinics',
    rows: [
      createRow('account:revenue:4010', '4010 Product sales', { amount: '9000.00' }, 1),
      createRow('pool:premises', 'Premises', { amount: '750.00' }, 1),
    ],
    allocations: [
      {
        rowKey: 'pool:premises',
        poolId: PREMISES_POOL.id,
        poolName: PREMISES_POOL.name,
        poolAmount: '1000.00',
        driver: 'revenue',
        driverValue: '9000.00',
        driverTotal: '12000.00',
        percent: '75.0',
        amount: '750.00',
        text: '75.0% of USD 1,000.00, by revenue: USD 9,000.00 of USD 12,000.00.',
      },
    ],
  }),
};

/** An open, unassigned cost of 1,000. */
export function createProfitLine(overrides: Partial<ProfitLine> = {}): ProfitLine {
  return {
    id: 'rent-line',
    entityId: US_ENTITY.id,
    date: '2026-03-10',
    entry: { id: 'rent-entry', label: 'JE-0002' },
    source: 'manual',
    description: 'March rent',
    amount: '-1000.00',
    currency: 'USD',
    state: 'open',
    isMonthClosed: false,
    allowedActions: ['assign'],
    ...overrides,
  };
}

export interface ProfitabilityData {
  ranking?: ProfitabilityReport;
  lines?: ProfitLine[];
  pools?: OverheadPool[];
}

export function registerProfitabilityHandlers(server: InMemoryServer, data: ProfitabilityData = {}): void {
  const { ranking = createRanking(), lines = [createProfitLine()], pools = [PREMISES_POOL] } = data;
  server.on('GET /orgs/:orgId/reports/profitability', () => ranking);
  server.on('GET /orgs/:orgId/reports/profitability/:view', ({ params, query }) =>
    query.format ? new FileResponse(`${params.view}.${query.format}`, new Blob([params.view])) : VIEWS[params.view],
  );
  server.on('GET /orgs/:orgId/profitability-lines', request => getPage(lines, request));
  server.on('POST /orgs/:orgId/reclassifications', () => ({ lineCount: 1, entries: [] }));
  server.on('GET /orgs/:orgId/profitability-views', request => getPage([SAVED_VIEW], request));
  server.on('POST /orgs/:orgId/profitability-views', () => SAVED_VIEW);
  server.on('GET /orgs/:orgId/overhead-pools', request => getPage(pools, request));
  server.on('GET /orgs/:orgId/overhead-pools/:id', () => pools[0]);
  server.on('PATCH /orgs/:orgId/overhead-pools/:id', () => pools[0]);
}
