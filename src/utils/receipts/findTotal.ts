import { parseLabeledAmounts, type AmountRole, type LabeledAmount } from './amountRows';

const CASH_ROUNDING_CENTS = 5;
const NEIGHBOR_COUNT = 2;
const ITEM_NAME_ROLES: readonly AmountRole[] = ['cash', 'card', 'change', 'total'];

type Amounts = readonly LabeledAmount[];

function listCents(amounts: Amounts, ...roles: AmountRole[]): number[] {
  return amounts.filter(amount => roles.includes(amount.role)).map(amount => Math.abs(amount.cents));
}

function sumCents(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function isPayment({ role }: LabeledAmount): boolean {
  return role === 'cash' || role === 'card';
}

/** Payments follow the summary, so "Oil change" or "Birthday card" above it is an item. */
function reclassifyItems(amounts: Amounts): Amounts {
  const subtotalIndex = amounts.findIndex(({ role }) => role === 'subtotal');
  const totalIndex = amounts.findIndex(({ role }) => role === 'total');
  // A product's name can contain "total" too, but a real total is not less than a subtotal that follows it.
  const startsWithSubtotal =
    subtotalIndex !== -1 && (totalIndex === -1 || amounts[totalIndex].cents < amounts[subtotalIndex].cents);
  const summaryIndex = startsWithSubtotal ? subtotalIndex : totalIndex;
  return amounts.map((amount, index) =>
    index < summaryIndex && ITEM_NAME_ROLES.includes(amount.role) ? { ...amount, role: 'other' } : amount,
  );
}

/** Returns the index of the last total that is neither a remaining balance nor a part of an earlier total, or -1. */
function findStatedIndex(amounts: Amounts): number {
  const taxes = listCents(amounts, 'tax').filter(tax => tax > 0);
  let statedIndex = -1;
  amounts.forEach(({ role, cents }, index) => {
    if (role !== 'total' || cents === 0) {
      return;
    }
    const previous = amounts[statedIndex];
    if (previous) {
      const between = amounts.slice(statedIndex, index);
      const followsPayment = between.some(isPayment) && !between.some(amount => amount.role === 'tip');
      const isTaxOrNet = taxes.includes(cents) || taxes.includes(previous.cents - cents);
      const isComponent = cents * 2 < previous.cents && !between.some(amount => amount.role === 'discount');
      if (followsPayment || isTaxOrNet || isComponent) {
        return;
      }
    }
    statedIndex = index;
  });
  return statedIndex;
}

/** Returns what the payment rows imply: each payment, and their sum, less the change. */
function listPaidCents(amounts: Amounts): number[] {
  const [change] = listCents(amounts, 'change');
  // Without a change row, cash may exceed the total by any amount.
  const payments = change === undefined ? listCents(amounts, 'card') : listCents(amounts, 'cash', 'card');
  return [sumCents(payments), ...payments].map(payment => payment - (change ?? 0)).filter(paid => paid > 0);
}

/** Returns the totals that the items, or a subtotal and its adjustments, add up to. */
function listComputedCents(amounts: Amounts): number[] {
  const summaryIndex = amounts.findIndex(({ role }) => role === 'subtotal' || role === 'total');
  const items = amounts.slice(0, Math.max(summaryIndex, 0)).filter(({ role }) => role === 'other');
  const additions = sumCents(listCents(amounts, 'charge', 'tip'));
  const tax = sumCents(listCents(amounts, 'tax'));
  const discount = sumCents(listCents(amounts, 'discount'));
  const [rounding = 0] = listCents(amounts, 'rounding');
  return [sumCents(items.map(item => item.cents)), ...listCents(amounts, 'subtotal')].flatMap(base => [
    base + additions + tax,
    base + additions + tax + rounding,
    base + additions + tax - rounding,
    base + additions + tax - discount,
    base + additions - discount,
  ]);
}

/** Adds the tip and the cash rounding that are printed below the total. */
function applyAdjustments(cents: number, following: Amounts, paid: readonly number[]): number {
  const [tip = 0] = listCents(following, 'tip');
  if (tip > 0 && paid.includes(cents + tip)) {
    return cents + tip;
  }
  const [rounding] = listCents(following, 'rounding');
  if (rounding === undefined || rounding >= CASH_ROUNDING_CENTS) {
    return cents;
  }
  // Recognition often drops the minus sign, so the direction comes from the multiple that results.
  return [cents + rounding, cents - rounding].find(rounded => rounded % CASH_ROUNDING_CENTS === 0) ?? cents;
}

function differByOneDigit(first: number, second: number): boolean {
  const [firstDigits, secondDigits] = [String(first), String(second)];
  return (
    firstDigits.length === secondDigits.length &&
    [...firstDigits].filter((digit, index) => digit !== secondDigits[index]).length === 1
  );
}

function chooseTotalCents(amounts: Amounts): number | null {
  const statedIndex = findStatedIndex(amounts);
  const paid = listPaidCents(amounts);
  const computed = listComputedCents(amounts);
  const printed = listCents(amounts, 'total', 'subtotal', 'rounding', 'other');
  const confirmedPaid = paid.find(cents => printed.includes(cents) || computed.includes(cents)) ?? null;
  if (statedIndex === -1) {
    return confirmedPaid;
  }
  const stated = amounts[statedIndex].cents;
  if (stated < 0) {
    return null;
  }
  const following = amounts.slice(statedIndex + 1);
  const adjusted = applyAdjustments(stated, following, paid);
  if (paid.includes(adjusted)) {
    return adjusted;
  }
  const roundedForCash = Math.round(stated / CASH_ROUNDING_CENTS) * CASH_ROUNDING_CENTS;
  if (paid.includes(roundedForCash)) {
    return roundedForCash;
  }
  // The final total's label is unreadable, but its amount follows and the payment agrees with it.
  const laterTotal = listCents(following, 'rounding', 'other').find(cents => paid.includes(cents));
  if (laterTotal !== undefined && laterTotal > stated - CASH_ROUNDING_CENTS) {
    return laterTotal;
  }
  const isRepeated = amounts.filter(({ cents }) => cents === stated || cents === adjusted).length > 1;
  // A net amount and its tax, or a remaining balance and what was paid, add up to the total.
  const complements = [...paid, ...listCents(amounts, 'tax')];
  const isItemized = listCents(following, 'total').some(cents => complements.includes(stated - cents));
  const includesTip = listCents(amounts, 'tip').some(tip => printed.includes(stated - tip));
  if (isRepeated || isItemized || includesTip || computed.includes(stated)) {
    return adjusted;
  }
  if (paid.length > 0) {
    return confirmedPaid !== null && confirmedPaid >= Math.max(...listCents(amounts, 'subtotal'))
      ? confirmedPaid
      : null;
  }
  // Nothing confirms the total, and a nearly identical neighbor or sum suggests that one of the two was misread.
  const neighbors = amounts.slice(Math.max(statedIndex - NEIGHBOR_COUNT, 0), statedIndex + NEIGHBOR_COUNT + 1);
  const alternatives = [...listCents(neighbors, 'other', 'total'), ...computed];
  return alternatives.some(cents => differByOneDigit(cents, stated)) ? null : adjusted;
}

/** Returns the amount paid as a decimal string, or null when the receipt's figures leave it in doubt. */
export function findTotal(rows: readonly string[]): string | null {
  const cents = chooseTotalCents(reclassifyItems(parseLabeledAmounts(rows)));
  if (cents === null) {
    return null;
  }
  const digits = String(cents).padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}
