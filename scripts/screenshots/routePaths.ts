import { format, subMonths } from 'date-fns';
import type { ApiClient } from '../../dev/api/ApiClient';

/** Imported through a variable, so that the type check of the scripts does not follow it into every screen. */
const ROUTES_MODULE = '../../src/navigation/routes';

/** For each route with an ID, the API list whose first record it shows. The first pattern that matches applies. */
const RECORD_LISTS: [RegExp, string][] = [
  [/^members\//, '/members'],
  [/^roles\//, '/roles'],
  [/^books\/accounts\//, '/accounts'],
  [/^books\/journals\/:id\/edit/, '/journals?status=draft'],
  [/^books\/journals\//, '/journals'],
  [/^spend\/:id\/edit/, '/spend?status=draft'],
  [/^spend\/:id/, '/spend'],
  [/^approval-policies\//, '/approval-policies'],
  [/^banking\/accounts\//, '/bank-accounts'],
  [/^reports\/custom\//, '/custom-reports'],
  [/^reports\/overhead-pools\//, '/overhead-pools'],
  [/^fixed-assets\//, '/fixed-assets'],
  [/^jobs\//, '/jobs'],
  [/^projects\//, '/projects'],
  [/^reimbursements\//, '/reimbursement-batches'],
  [/^time\/entries\//, '/time'],
  [/^(entities|close|budgets)\//, '/entities'],
  [/^contacts\//, '/parties'],
  [/^inventory\/products\//, '/products'],
  [/^inventory\/activity\//, '/stock-operations'],
  [/^inventory\/orders\//, '/purchase-orders'],
  [/^consolidation\/adjustments\//, '/consolidation-adjustments'],
  [/^payments\//, '/payments?side=sales'],
  [/^intercompany\//, '/intercompany/transactions'],
  [/^sales\/invoices\//, '/invoices'],
  [/^purchases\/bills\//, '/bills'],
];

const SAMPLE_PARAMETERS: Record<string, string> = {
  base: 'EUR',
  quote: 'USD',
  kind: 'journals',
  year: format(new Date(), 'yyyy'),
  month: format(subMonths(new Date(), 1), 'yyyy-MM'),
};

async function findRecordId(api: ApiClient, routePath: string): Promise<string | undefined> {
  const listPath = RECORD_LISTS.find(([pattern]) => pattern.test(routePath))?.[1];
  if (!listPath) {
    return undefined;
  }
  const { items } = await api.get<{ items: { id?: string; userId?: string }[] }>(listPath);
  return items[0]?.id ?? items[0]?.userId;
}

/** An address for every route. It names, and leaves out, those for which `api` has no record. */
export async function listRoutePaths(api: ApiClient): Promise<string[]> {
  const { ROUTES } = (await import(ROUTES_MODULE)) as { ROUTES: Record<string, { path: string }> };
  const paths: string[] = [];
  for (const { path } of Object.values(ROUTES)) {
    const recordId = path.includes(':') ? await findRecordId(api, path) : undefined;
    const urlPath = path.replace(
      /:(\w+)/g,
      (parameter, name: string) => SAMPLE_PARAMETERS[name] ?? recordId ?? parameter,
    );
    if (urlPath.includes(':')) {
      console.error(`No record for /${path}`);
    } else {
      paths.push(`/${urlPath}`);
    }
  }
  return paths;
}
