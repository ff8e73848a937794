import { format, subMonths } from 'date-fns';
import type { ApiClient } from '../../dev/api/ApiClient';
import type { Member } from '../../src/api/generated/api.schemas';

/** Imported through a variable, so that the type check of the scripts does not follow it into every screen. */
const ROUTES_MODULE = '../../src/navigation/routes';

const LAST_MONTH = format(subMonths(new Date(), 1), 'yyyy-MM');

/** The query string of each route that needs one. The first pattern that matches applies. */
const QUERY_STRINGS: [RegExp, string][] = [
  [/^reports\/aging$/, 'side=sales'],
  [/^insights\/account$/, 'line=:line&month=:month'],
  [/^reports\/entity-breakdown$/, 'line=:line&from=:month-01&to=:month-28'],
  [/^reports\/spend\/requests$/, 'groupBy=member&group=:employeeId'],
  [/^payments\/new$/, 'side=sales&entityId=:entityId'],
  [/^inventory\/activity\/new$/, 'kind=transfer&entityId=:entityId'],
  [/\/(new|count|run|pay-bills|invoice-details)$|^imports\/|^spend\/settings$/, 'entityId=:entityId'],
];

/** For each route with an ID, the API list whose first record it shows. The first pattern that matches applies. */
const RECORD_LISTS: [RegExp, string][] = [
  [/^members\//, '/members'],
  [/^roles\//, '/roles'],
  [/^books\/accounts\//, '/accounts?search=1010'],
  [/^books\/journals\/:id\/edit/, '/journals?status=draft'],
  [/^books\/journals\//, '/journals'],
  [/^spend\/:id\/edit/, '/spend?view=mine&status=draft'],
  [/^spend\/:id/, '/spend?view=inbox'],
  [/^approval-policies\//, '/approval-policies'],
  [/^banking\/accounts\//, '/bank-accounts'],
  [/^banking\/lines\//, '/bank-accounts/:bankAccountId/lines?status=unmatched'],
  [/^banking\/reconciliations\//, '/bank-accounts/:bankAccountId/reconciliations'],
  [/^reports\/custom\//, '/custom-reports'],
  [/^reports\/overhead-pools\//, '/overhead-pools'],
  [/^fixed-assets\//, '/fixed-assets'],
  [/^jobs\//, '/jobs'],
  [/^projects\//, '/projects'],
  [/^reimbursements\//, '/reimbursement-batches'],
  [/^time\/entries\//, '/time'],
  [/^contacts\//, '/parties'],
  [/^inventory\/products\//, '/products'],
  [/^inventory\/activity\//, '/stock-operations?kind=receipt'],
  [/^inventory\/orders\/:id\/edit/, '/purchase-orders?stage=draft'],
  [/^inventory\/orders\//, '/purchase-orders?stage=to_receive'],
  [/^consolidation\/adjustments\//, '/consolidation-adjustments'],
  [/^payments\//, '/payments?side=sales'],
  [/^intercompany\//, '/intercompany/transactions'],
  [/^sales\/invoices\/:id\/edit/, '/invoices?status=draft'],
  [/^sales\/invoices\//, '/invoices?status=overdue'],
  [/^purchases\/bills\/:id\/edit/, '/bills?status=draft&search=MI-'],
  [/^purchases\/bills\//, '/bills?status=open'],
];

type PathParameters = Record<string, string | undefined>;

/** Leaves a parameter without a value as it is. */
function fillParameters(pattern: string, parameters: PathParameters, fallback?: string): string {
  return pattern.replace(/:(\w+)/g, (parameter, name: string) => {
    const value = parameters[name] ?? fallback;
    return value === undefined ? parameter : encodeURIComponent(value);
  });
}

function findMatch(table: [RegExp, string][], routePath: string): string | undefined {
  return table.find(([pattern]) => pattern.test(routePath))?.[1];
}

async function findFirstId(api: ApiClient, listPath: string | undefined): Promise<string | undefined> {
  if (!listPath || listPath.includes(':')) {
    return undefined;
  }
  const { items } = await api.get<{ items: { id?: string; userId?: string; line?: string }[] }>(listPath);
  return items[0]?.id ?? items[0]?.userId ?? items[0]?.line;
}

async function readSampleParameters(api: ApiClient): Promise<PathParameters> {
  const members = await api.listAll<Member>('/members');
  const findUserId = (role: string) => members.find(member => member.role === role)?.userId;
  return {
    base: 'EUR',
    quote: 'USD',
    kind: 'journals',
    week: '2',
    year: format(new Date(), 'yyyy'),
    month: LAST_MONTH,
    // Unsent drafts exist only on a device, so their editors show the state of a draft that was sent.
    draftId: 'sent',
    approverId: findUserId('approver'),
    employeeId: findUserId('employee'),
    entityId: await findFirstId(api, '/entities'),
    bankAccountId: await findFirstId(api, '/bank-accounts'),
    line: await findFirstId(api, `/insights?month=${LAST_MONTH}`),
  };
}

/** An address for every route. It names, and leaves out, those for which `api` has no record. */
export async function listRoutePaths(api: ApiClient): Promise<string[]> {
  const { ROUTES } = (await import(ROUTES_MODULE)) as { ROUTES: Record<string, { path: string }> };
  const parameters = await readSampleParameters(api);
  const paths: string[] = [];
  for (const { path } of Object.values(ROUTES)) {
    const listPath = path.includes(':') ? findMatch(RECORD_LISTS, path) : undefined;
    const recordId = await findFirstId(api, listPath && fillParameters(listPath, parameters));
    const queryString = findMatch(QUERY_STRINGS, path);
    const urlPath = fillParameters(queryString ? `${path}?${queryString}` : path, parameters, recordId);
    if (urlPath.includes(':')) {
      console.error(`No record for /${path}`);
    } else {
      paths.push(`/${urlPath.replace('*', 'not-found')}`);
    }
  }
  return paths;
}
