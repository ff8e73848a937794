import type { BackendUrls } from '../stack/backend';
import type { DemoContext, DemoStep } from './context';
import { createDemoContext, ORGANIZATION_NAME } from './organization';
import { loadLateChanges } from './steps/auditTrail';
import { loadAccessControls, loadManagers } from './steps/access';
import { loadJobBudgets, loadTimesheets } from './steps/jobs';
import { loadReconciliations } from './steps/banking';
import { loadBudgets } from './steps/budgets';
import { loadIntercompany, loadRevaluations } from './steps/group';
import { loadCustomReports } from './steps/customReports';
import { loadFixedAssets } from './steps/fixedAssets';
import { loadInventory } from './steps/inventory';
import { loadInvoiceDetails, loadInvoicing } from './steps/invoicing';
import { loadInsights } from './steps/insights';
import { loadJournals } from './steps/journals';
import { loadContractors, loadReminders } from './steps/parties';
import { closePeriods, loadCloseWork } from './steps/periods';
import { loadProfitability } from './steps/profitability';
import { loadRates } from './steps/rates';
import { loadBankAccounts, loadDimensions, loadParties, readAccounts } from './steps/records';
import { loadApprovalPolicies, loadDelegation, loadSpend, loadSpendSettings } from './steps/spend';

/** One step per area, in order. Periods close near the end, so that any earlier step can post into any month. */
const DEMO_STEPS: Record<string, DemoStep> = {
  Managers: loadManagers,
  'Exchange rates': loadRates,
  'Chart of accounts': readAccounts,
  'Customers and vendors': loadParties,
  'Classes, products and jobs': loadDimensions,
  'Bank accounts': loadBankAccounts,
  Journals: loadJournals,
  'Invoice details': loadInvoiceDetails,
  'Invoices, bills and payments': loadInvoicing,
  'Stock and purchase orders': loadInventory,
  Contractors: loadContractors,
  'Insights and KPIs': loadInsights,
  Intercompany: loadIntercompany,
  'Fixed assets': loadFixedAssets,
  'Approval policies': loadApprovalPolicies,
  'Out of office': loadDelegation,
  'Allowances and caps': loadSpendSettings,
  Budgets: loadBudgets,
  'Spend requests': loadSpend,
  Profitability: loadProfitability,
  'Custom reports': loadCustomReports,
  'Projects and job budgets': loadJobBudgets,
  'Cost rates and timesheets': loadTimesheets,
  Reminders: loadReminders,
  'Close tasks and recurring journals': loadCloseWork,
  Revaluations: loadRevaluations,
  'Bank statements and reconciliations': loadReconciliations,
  'Period close': closePeriods,
  'Roles and access controls': loadAccessControls,
  'Changes after the close': loadLateChanges,
};

/** Loads the demo group through the public API. */
export async function loadDemo(urls: BackendUrls): Promise<DemoContext> {
  console.log(`Loading the ${ORGANIZATION_NAME} demo`);
  const context = await createDemoContext(urls);
  for (const [name, runStep] of Object.entries(DEMO_STEPS)) {
    const startTime = Date.now();
    await runStep(context);
    console.log(`  ${name} (${((Date.now() - startTime) / 1000).toFixed(1)} s)`);
  }
  return context;
}
