import { isAllocated, sumAllocations, toAllocationInputs, type AllocationRow } from '../allocation';

export const MAX_RUN_PAYMENT_COUNT = 200;

/** Groups `rows` by vendor and currency, in the order of each group's first row. */
export function groupRows(rows: readonly AllocationRow[]): AllocationRow[][] {
  const groups = new Map<string, AllocationRow[]>();
  for (const row of rows) {
    const key = `${row.document.partyId}:${row.document.currency}`;
    groups.set(key, [...(groups.get(key) ?? []), row]);
  }
  return [...groups.values()];
}

/** One payment per vendor and currency that has an allocated row. */
export function planRunPayments(rows: readonly AllocationRow[]) {
  return groupRows(rows.filter(isAllocated)).map(group => ({
    currency: group[0].document.currency,
    amount: sumAllocations(group),
    allocations: toAllocationInputs(group),
  }));
}
