import type { EntrySource } from '../../api/generated/api.schemas';
import type { RouteParams } from '../../navigation/routes';
import type { RouteName } from '../../navigation/types';

/** A route that opens a record by its ID. */
type RecordRouteName = { [Name in RouteName]: RouteParams[Name] extends { id: string } ? Name : never }[RouteName];

interface EntrySourceDefinition<TRoute> {
  label: string;
  /** Opens the record whose ID is the entry's `sourceId`. */
  route?: TRoute;
}

const DEFINITIONS = {
  manual: { label: 'Manual' },
  import: { label: 'Import' },
  opening: { label: 'Opening balance' },
  reclassification: { label: 'Reclassification' },
  invoice: { label: 'Invoice', route: 'Invoice' },
  bill: { label: 'Bill', route: 'Bill' },
  payment: { label: 'Payment', route: 'Payment' },
  expense: { label: 'Expense', route: 'SpendRequest' },
  reimbursement: { label: 'Reimbursement payment', route: 'ReimbursementBatch' },
  time: { label: 'Time', route: 'TimeEntry' },
  bank: { label: 'Bank' },
  inventory: { label: 'Inventory', route: 'StockOperation' },
  depreciation: { label: 'Depreciation' },
  fixed_asset: { label: 'Fixed asset', route: 'FixedAsset' },
  fx: { label: 'Revaluation' },
  intercompany: { label: 'Intercompany', route: 'IntercompanyTransaction' },
} as const satisfies Record<EntrySource, EntrySourceDefinition<RecordRouteName>>;

/** Only the routes in use: TypeScript cannot match a union of more than 25 names to their parameters. */
type SourceRouteName = Extract<(typeof DEFINITIONS)[EntrySource], { route: string }>['route'];

export const ENTRY_SOURCES: Record<EntrySource, EntrySourceDefinition<SourceRouteName>> = DEFINITIONS;
