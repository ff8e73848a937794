import Big from 'big.js';
import type { BankLine, BankLineSummary, MatchRecord } from '../../../api/generated/api.schemas';
import { formatMoney, isDecimal, sumAmounts } from '../../../utils/money';

export interface MatchSelection {
  records: MatchRecord[];
  otherLines: BankLineSummary[];
  /** The bank's charge, for documents. */
  fee: string;
}

export interface MatchAssessment {
  /** What the records leave unexplained of the bank lines. */
  difference: string;
  isForeign: boolean;
  canMatch: boolean;
  message: string;
}

/** One match holds records of one kind, so choosing another kind starts over. */
export function toggleRecord(selection: MatchSelection, record: MatchRecord): MatchSelection {
  if (selection.records[0]?.kind !== record.kind) {
    return { records: [record], otherLines: [], fee: '' };
  }
  return { ...selection, records: toggleItem(selection.records, record) };
}

export function toggleItem<TItem extends { id: string }>(items: TItem[], item: TItem): TItem[] {
  return items.some(({ id }) => id === item.id) ? items.filter(({ id }) => id !== item.id) : [...items, item];
}

export function assessMatch(line: BankLine, { records, otherLines, fee }: MatchSelection): MatchAssessment {
  const bankTotal = sumAmounts([line.amount, ...otherLines.map(other => other.amount), isDecimal(fee) ? fee : '0']);
  const difference = Big(bankTotal).minus(sumAmounts(records.map(record => record.amount)));
  const isForeign = records.some(record => record.currency !== line.currency);
  const createAssessment = (canMatch: boolean, message: string) => ({
    difference: difference.toFixed(),
    isForeign,
    canMatch,
    message,
  });
  const differenceText = formatMoney(difference.abs(), line.currency);
  if (records.length === 0) {
    return createAssessment(false, 'Select what this line stands for.');
  }
  if (isForeign) {
    return createAssessment(true, 'Any exchange difference is posted as a gain or loss.');
  }
  if (difference.eq(0)) {
    return createAssessment(true, 'The amounts agree.');
  }
  if (records[0].kind !== 'document') {
    return createAssessment(false, `The amounts differ by ${differenceText}.`);
  }
  const isOverpaid = difference.gt(0) === Big(line.amount).gt(0);
  return createAssessment(
    true,
    isOverpaid ? `${differenceText} is overpaid and becomes a credit.` : `${differenceText} stays open.`,
  );
}
