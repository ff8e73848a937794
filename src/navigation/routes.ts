import { accessRoutes, type AccessParams } from '../screens/access/routes';
import { accountRoutes, type AccountParams } from '../screens/accounts/routes';
import { approvalRoutes, type ApprovalParams } from '../screens/approvals/routes';
import { bankingRoutes, type BankingParams } from '../screens/banking/routes';
import { notificationRoutes, type NotificationParams } from '../screens/notifications/routes';
import { cashOutlookRoutes, type CashOutlookParams } from '../screens/cashOutlook/routes';
import { collectionRoutes, type CollectionParams } from '../screens/collections/routes';
import { form1099Routes, type Form1099Params } from '../screens/form1099/routes';
import { partyRoutes, type PartyParams } from '../screens/parties/routes';
import { currencyRoutes, type CurrencyParams } from '../screens/currencies/routes';
import { revaluationRoutes, type RevaluationParams } from '../screens/revaluation/routes';
import { intercompanyRoutes, type IntercompanyParams } from '../screens/intercompany/routes';
import { consolidationRoutes, type ConsolidationParams } from '../screens/consolidation/routes';
import { documentRoutes, type DocumentParams } from '../screens/documents/routes';
import { inventoryRoutes, type InventoryParams } from '../screens/inventory/routes';
import { jobRoutes, type JobParams } from '../screens/jobs/routes';
import { timeRoutes, type TimeParams } from '../screens/time/routes';
import { journalRoutes, type JournalParams } from '../screens/journals/routes';
import { periodRoutes, type PeriodParams } from '../screens/periods/routes';
import { importRoutes, type ImportParams } from '../screens/imports/routes';
import { profitabilityRoutes, type ProfitabilityParams } from '../screens/profitability/routes';
import { insightRoutes, type InsightParams } from '../screens/insights/routes';
import { customReportRoutes, type CustomReportParams } from '../screens/customReports/routes';
import { dataManagementRoutes, type DataManagementParams } from '../screens/dataManagement/routes';
import { reportRoutes, type ReportParams } from '../screens/reports/routes';
import { auditRoutes, type AuditParams } from '../screens/audit/routes';
import { draftRoutes, type DraftParams } from '../screens/drafts/routes';
import { spendRoutes, type SpendParams } from '../screens/spend/routes';
import { agingRoutes, type AgingParams } from '../screens/aging/routes';
import { paymentRoutes, type PaymentParams } from '../screens/payments/routes';
import { taxRoutes, type TaxParams } from '../screens/tax/routes';
import { spendReportRoutes, type SpendReportParams } from '../screens/spend/reports/routes';
import { budgetRoutes, type BudgetParams } from '../screens/budgets/routes';
import { fixedAssetRoutes, type FixedAssetParams } from '../screens/fixedAssets/routes';
import { settingsRoutes, type SettingsParams } from '../screens/settings/routes';
import { workspaceRoutes, type WorkspaceParams } from '../screens/workspace/routes';
import type { RouteDefinition, RouteName } from './types';

// One area a line.
// prettier-ignore
export type RouteParams =
  & AccountParams
  & ApprovalParams
  & BankingParams
  & NotificationParams
  & CashOutlookParams
  & CollectionParams
  & Form1099Params
  & PartyParams
  & CurrencyParams
  & RevaluationParams
  & IntercompanyParams
  & ConsolidationParams
  & DocumentParams
  & InventoryParams
  & JobParams
  & TimeParams
  & JournalParams
  & PeriodParams
  & ImportParams
  & ReportParams
  & InsightParams
  & ProfitabilityParams
  & CustomReportParams
  & DataManagementParams
  & AuditParams
  & DraftParams
  & SpendParams
  & AgingParams
  & PaymentParams
  & TaxParams
  & SpendReportParams
  & BudgetParams
  & FixedAssetParams
  & SettingsParams
  & WorkspaceParams
  & AccessParams
  ;

export const ROUTES: Record<RouteName, RouteDefinition> = {
  ...accountRoutes,
  ...approvalRoutes,
  ...bankingRoutes,
  ...notificationRoutes,
  ...cashOutlookRoutes,
  ...collectionRoutes,
  ...form1099Routes,
  ...partyRoutes,
  ...currencyRoutes,
  ...revaluationRoutes,
  ...intercompanyRoutes,
  ...consolidationRoutes,
  ...documentRoutes,
  ...inventoryRoutes,
  ...jobRoutes,
  ...timeRoutes,
  ...journalRoutes,
  ...periodRoutes,
  ...importRoutes,
  ...reportRoutes,
  ...insightRoutes,
  ...profitabilityRoutes,
  ...customReportRoutes,
  ...dataManagementRoutes,
  ...auditRoutes,
  ...draftRoutes,
  ...spendRoutes,
  ...agingRoutes,
  ...paymentRoutes,
  ...taxRoutes,
  ...spendReportRoutes,
  ...budgetRoutes,
  ...fixedAssetRoutes,
  ...settingsRoutes,
  ...workspaceRoutes,
  ...accessRoutes,
};

export const ROUTE_NAMES = Object.keys(ROUTES) as RouteName[];
