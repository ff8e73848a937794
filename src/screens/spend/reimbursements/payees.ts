import type { MemberReference } from '../../../api/generated/api.schemas';
import { sumAmounts } from '../../../utils/money';
import { compareText } from '../../../utils/text';

interface PayeeItem {
  payee: MemberReference;
  amount: string | null | undefined;
}

/** One transfer per person, by name. */
export function groupByPayee<Item extends PayeeItem>(items: readonly Item[]) {
  const payees = new Map(items.map(({ payee }) => [payee.userId, payee]));
  return [...payees.values()]
    .sort((first, second) => compareText(first.name, second.name))
    .map(payee => {
      const payeeItems = items.filter(item => item.payee.userId === payee.userId);
      return { payee, items: payeeItems, total: sumAmounts(payeeItems.map(item => item.amount)) };
    });
}
