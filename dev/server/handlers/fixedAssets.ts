import type { DepreciationPreview, FixedAsset, FixedAssetSchedule } from '../../../src/api/generated/api.schemas';
import { US_ENTITY } from '../fixtures';
import type { InMemoryServer } from '../InMemoryServer';

/** 1,200 over 12 months, with 700 charged. */
export function createFixedAsset(overrides?: Partial<FixedAsset>): FixedAsset {
  return {
    id: 'asset-1',
    entityId: US_ENTITY.id,
    number: 'FA-0001',
    name: 'Laser cutter',
    status: 'active',
    currency: 'USD',
    cost: '1200.00',
    salvage: '0.00',
    accumulated: '700.00',
    bookValue: '500.00',
    acquisitionDate: '2026-01-15',
    inServiceDate: '2026-01-15',
    lifeMonths: 12,
    method: 'straight',
    depreciatedThrough: '2026-07',
    nextChargeMonth: '2026-08',
    assetAccount: { id: 'account-1500', code: '1500', name: 'Equipment' },
    accumulatedAccount: { id: 'account-1590', code: '1590', name: 'Accumulated depreciation' },
    expenseAccount: { id: 'account-6900', code: '6900', name: 'Depreciation' },
    version: 1,
    allowedActions: ['edit', 'dispose', 'void'],
    ...overrides,
  };
}

const SCHEDULE: FixedAssetSchedule = {
  openingAccumulated: '600.00',
  months: [
    { month: '2026-07', charge: '100.00', accumulated: '700.00', bookValue: '500.00', entryId: 'entry-1' },
    { month: '2026-08', charge: '100.00', accumulated: '800.00', bookValue: '400.00' },
  ],
};

const PREVIEW: DepreciationPreview = {
  currency: 'USD',
  total: '100.00',
  entries: [{ date: '2026-08-31', amount: '100.00', includesEarlierMonths: false }],
  assets: [
    {
      id: 'asset-1',
      number: 'FA-0001',
      name: 'Laser cutter',
      firstMonth: '2026-08',
      lastMonth: '2026-08',
      amount: '100.00',
      bookValue: '400.00',
    },
  ],
};

export function registerFixedAssetHandlers(server: InMemoryServer, assets = [createFixedAsset()]): void {
  const counts = {
    activeCount: assets.length,
    disposedCount: 0,
    voidCount: 0,
    overdueCount: assets.length,
    unregisteredLineCount: 0,
  };
  const totals = { bookValue: '500.00', cost: '1200.00', accumulated: '700.00', ledgerDifference: '0.00' };
  server.on('GET /orgs/:orgId/fixed-assets', () => ({ items: assets, nextCursor: null }));
  server.on('GET /orgs/:orgId/fixed-asset-counts', () => counts);
  server.on('GET /orgs/:orgId/reports/fixed-asset-roll-forward', () => ({ currency: 'USD', totals }));
  server.on('POST /orgs/:orgId/fixed-assets', () => createFixedAsset());
  server.on('GET /orgs/:orgId/fixed-assets/:id', () => assets[0]);
  server.on('GET /orgs/:orgId/fixed-assets/:id/schedule', () => SCHEDULE);
  server.on('POST /orgs/:orgId/fixed-assets/:id/dispose/preview', () => ({
    catchUp: '0.00',
    accumulated: '700.00',
    bookValue: '500.00',
    proceeds: '0.00',
    gain: '-500.00',
  }));
  server.on('POST /orgs/:orgId/depreciation-runs/preview', () => PREVIEW);
}
