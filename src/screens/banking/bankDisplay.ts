import Big from 'big.js';
import type {
  BankAccountKind,
  BankLine,
  MatchKind,
  MatchReason,
  MatchSuggestion,
} from '../../api/generated/api.schemas';
import type { IconName } from '../../components';
import { formatDate } from '../../utils/dates';
import { formatMoney, isNegative } from '../../utils/money';
import { joinFacts } from '../../utils/text';

export const ACCOUNT_ICONS: Record<BankAccountKind, IconName> = {
  bank: 'bank-outline',
  credit_card: 'credit-card-outline',
};

/** `acceptLabel` says what accepting a match of the kind does. */
export const MATCH_KINDS: Record<MatchKind, { icon: IconName; acceptLabel: string; successMessage: string }> = {
  ledger: { icon: 'link-variant', acceptLabel: 'Match', successMessage: 'Matched.' },
  document: { icon: 'file-document-outline', acceptLabel: 'Record payment', successMessage: 'Payment recorded.' },
  reimbursement: { icon: 'cash-refund', acceptLabel: 'Record payment', successMessage: 'Reimbursement paid.' },
  expense: { icon: 'receipt-text-outline', acceptLabel: 'Link expense', successMessage: 'Linked to the expense.' },
  rule: { icon: 'lightbulb-on-outline', acceptLabel: 'Apply rule', successMessage: 'Categorized.' },
};

const REASON_TEXTS: Record<MatchReason, string> = {
  amount: 'same amount',
  sum: 'amounts add up',
  other_amount: 'different amount',
  reference: 'reference quoted',
  name: 'name matches',
  same_date: 'same date',
  near_date: 'close date',
  rule: 'follows your rule',
};

/** "same amount, name matches, close date" */
export function formatReasons({ reasons }: MatchSuggestion): string {
  return reasons.map(reason => REASON_TEXTS[reason]).join(', ');
}

/** A card's negative balance reads as an amount owed, as its statement prints it. */
export function formatBalance(balance: string, currency: string, kind: BankAccountKind): string {
  return kind === 'credit_card' && isNegative(balance)
    ? `${formatMoney(Big(balance).abs(), currency)} owed`
    : formatMoney(balance, currency);
}

export function getLineTitle({ description }: Pick<BankLine, 'description'>): string {
  return description || 'No description';
}

/** Names the line that a sheet acts on. */
export function formatLineSummary(line: BankLine): string {
  return joinFacts([formatMoney(line.amount, line.currency), formatDate(line.date), line.description]);
}
