import type {
  Attention,
  CloseHealth,
  Insight,
  InsightDetail,
  InsightPage,
  Kpi,
  KpiList,
  Preferences,
  SearchResult,
} from '../../../src/api/generated/api.schemas';
import { US_ENTITY } from '../fixtures';
import type { InMemoryServer } from '../InMemoryServer';

export const RENT_ACCOUNT = { entityId: US_ENTITY.id, accountId: '00000000-0000-4000-8000-000000006110' };

const PERIOD = {
  month: '2026-03',
  basis: 'prior_period',
  range: { from: '2026-03-01', to: '2026-03-31' },
  priorRange: { from: '2026-02-01', to: '2026-02-28' },
} as const;

export const RENT_INSIGHT: Insight = {
  line: 'operating-expenses:6110',
  accountCode: '6110',
  accountName: 'Rent',
  headline: 'Rent rose 60%',
  sentence: 'Driven by Kestrel Properties (up $3,000).',
  amount: '8000.00',
  baseAmount: '5000.00',
  change: '3000.00',
  changePercent: '60.0',
  isFavorable: false,
  trend: [
    { month: '2026-02', amount: '5000.00' },
    { month: '2026-03', amount: '8000.00' },
  ],
  explanations: [],
};

export function registerInsightHandlers(server: InMemoryServer, overrides: Partial<InsightPage> = {}): void {
  const page: InsightPage = {
    items: [],
    nextCursor: null,
    currency: 'USD',
    period: PERIOD,
    minimumAmount: '500.00',
    hasBase: true,
    favorable: { count: 0, effect: '0.00' },
    unfavorable: { count: 0, effect: '0.00' },
    notes: [],
    ...overrides,
  };
  const detail: InsightDetail = {
    currency: 'USD',
    period: PERIOD,
    insight: RENT_INSIGHT,
    isIncome: false,
    accounts: [RENT_ACCOUNT],
    contributors: [{ kind: 'vendor', label: 'Kestrel Properties', change: '3000.00', facts: [] }],
    transactions: [{ kind: 'other', label: 'Other', change: '3000.00', facts: [] }],
    notes: [],
  };
  server.on('GET /orgs/:orgId/insights', () => page);
  server.on('GET /orgs/:orgId/insights/detail', () => detail);
  server.on('POST /orgs/:orgId/insight-explanations', () => ({}));
}

export function registerKpiHandlers(server: InMemoryServer, items: Kpi[] = []): void {
  server.on('GET /orgs/:orgId/kpis', (): KpiList => ({ currency: 'USD', items }));
  server.on('PATCH /orgs/:orgId/kpis', () => undefined);
}

export function registerAttentionHandler(server: InMemoryServer, overrides: Partial<Attention> = {}): void {
  server.on('GET /orgs/:orgId/attention', (): Attention => ({ currency: 'USD', ...overrides }));
}

export function registerPreferenceHandlers(server: InMemoryServer, overrides: Partial<Preferences> = {}): void {
  const preferences: Preferences = { favoriteReports: [], isSetupHidden: false, ...overrides };
  server.on('GET /orgs/:orgId/preferences', () => preferences);
  server.on<Partial<Preferences>>('PATCH /orgs/:orgId/preferences', ({ body }) => Object.assign(preferences, body));
}

export function registerSearchHandler(server: InMemoryServer, items: SearchResult[] = []): void {
  server.on('GET /orgs/:orgId/search', () => ({ items }));
}

/** What the home screens request besides the key figures. */
export function registerHomeHandlers(server: InMemoryServer): void {
  const health: CloseHealth = {
    month: '2026-02',
    percent: 75,
    passedCount: 3,
    failedCount: 1,
    isReady: false,
    isClosed: false,
  };
  server.on('GET /orgs/:orgId/close-health', () => health);
  server.on('GET /orgs/:orgId/custom-reports', () => ({ items: [], nextCursor: null }));
  registerInsightHandlers(server);
  registerKpiHandlers(server);
  registerAttentionHandler(server);
  registerPreferenceHandlers(server);
}
