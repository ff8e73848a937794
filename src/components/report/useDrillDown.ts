import { useCallback } from 'react';
import type { Report, ReportColumn, ReportDrillDown, ReportRow } from '../../api/generated/api.schemas';
import type { RouteName } from '../../navigation/types';
import { useAppNavigation, useCanOpenRoute } from '../../navigation/useAppNavigation';

const TARGET_ROUTES: Partial<Record<ReportDrillDown['type'], RouteName>> = {
  payment: 'Payment',
  ledger: 'AccountLedger',
  journalEntry: 'JournalEntry',
  spendRequest: 'SpendRequest',
  fixedAsset: 'FixedAsset',
  spendGroup: 'SpendGroup',
  approverTimes: 'ApproverTimes',
  entityBreakdown: 'EntityBreakdown',
  mappedAccounts: 'EntityBreakdown',
  intercompanyMatching: 'IntercompanyMatching',
  consolidationAdjustments: 'ConsolidationAdjustments',
  profitAndLoss: 'ProfitAndLoss',
  profitRow: 'ProfitStatement',
  partyAging: 'Aging',
  revaluation: 'Revaluation',
  product: 'Product',
  productMovements: 'StockMovements',
  stockOperation: 'StockOperation',
  purchaseOrder: 'PurchaseOrder',
};

function getDocumentRoute({ isBill }: { isBill: boolean }) {
  return isBill ? 'Bill' : 'Invoice';
}

/** A row's label stands for the report's main figure, which is in the `amount` column or else the first with dates. */
function findMainColumn(columns: readonly ReportColumn[]): ReportColumn | undefined {
  return columns.find(column => column.key === 'amount') ?? columns.find(column => column.range);
}

/** Opens what makes up a figure, for the dates of its column. */
export function useDrillDown({ columns }: Report) {
  const navigation = useAppNavigation();
  const canOpenRoute = useCanOpenRoute();
  const onOpen = useCallback(
    ({ drillDown }: ReportRow, column = findMainColumn(columns)) => {
      const ownRange = drillDown && 'ranges' in drillDown && column ? drillDown.ranges[column.key] : undefined;
      const range = ownRange ?? column?.range;
      switch (drillDown?.type) {
        case 'payment':
          return navigation.push('Payment', { id: drillDown.paymentId });
        case 'ledger':
          return navigation.push('AccountLedger', {
            accountId: drillDown.accountId,
            entityId: drillDown.entityId,
            ...range,
          });
        case 'journalEntry':
          return navigation.push('JournalEntry', { id: drillDown.entryId });
        case 'document':
          return navigation.push(getDocumentRoute(drillDown), { id: drillDown.documentId });
        case 'partyAging':
          return navigation.push('Aging', {
            side: drillDown.isVendor ? 'purchases' : 'sales',
            partyId: drillDown.partyId,
            to: drillDown.asOf,
          });
        case 'revaluation':
          return navigation.push('Revaluation', { entityId: drillDown.entityId, month: drillDown.month });
        case 'product':
          return navigation.push('Product', { id: drillDown.productId });
        case 'productMovements':
          return navigation.push('StockMovements', {
            productId: drillDown.productId,
            warehouseId: drillDown.warehouseId ?? undefined,
            ...drillDown.range,
          });
        case 'stockOperation':
          return navigation.push('StockOperation', { id: drillDown.operationId });
        case 'purchaseOrder':
          return navigation.push('PurchaseOrder', { id: drillDown.orderId });
        case 'spendRequest':
          return navigation.push('SpendRequest', { id: drillDown.requestId });
        case 'fixedAsset':
          return navigation.push('FixedAsset', { id: drillDown.assetId });
        case 'spendGroup':
          return navigation.push('SpendGroup', { groupBy: drillDown.groupBy, group: drillDown.group, ...range });
        case 'profitRow':
          return navigation.push('ProfitStatement', { dimension: drillDown.dimension, row: drillDown.row, ...range });
        case 'approverTimes':
          return navigation.push('ApproverTimes', { approverId: drillDown.approverId, ...range });
        case 'mappedAccounts':
          return navigation.push('EntityBreakdown', { line: drillDown.line, accountsOf: drillDown.entityId, ...range });
        case 'intercompanyMatching':
          return navigation.push('IntercompanyMatching', { to: range?.to });
        case 'consolidationAdjustments':
          return navigation.push('ConsolidationAdjustments');
        case 'entityBreakdown':
          return navigation.push('EntityBreakdown', { line: drillDown.line, ...range });
        case 'profitAndLoss':
          return navigation.push('ProfitAndLoss', { ...range });
      }
    },
    [columns, navigation],
  );
  const canOpen = ({ drillDown }: ReportRow) => {
    const route =
      drillDown?.type === 'document' ? getDocumentRoute(drillDown) : drillDown && TARGET_ROUTES[drillDown.type];
    return route !== undefined && canOpenRoute(route);
  };
  return { canOpen, onOpen };
}
