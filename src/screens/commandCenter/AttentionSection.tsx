import { View } from 'react-native';
import type { Attention } from '../../api/generated/api.schemas';
import { useGetAttention } from '../../api/generated/command-center';
import { Avatar, ListRow, ListSkeleton, QueryBoundary, SectionHeading, tw, type IconName } from '../../components';
import type { Tone } from '../../constants/theme';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatMoney } from '../../utils/money';
import { formatCount } from '../../utils/text';
import { useInboxSummary } from '../approvals/inbox/useInboxSummary';
import { useGroupCurrency } from '../approvals/useGroupCurrency';
import { RowsCard } from './RowsCard';

interface AttentionItem {
  count: number;
  /** Follows the count, in the singular and the plural. */
  nouns: [string, string];
  amount?: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

export function useAttentionQuery() {
  const { orgId, entityParam } = useEntityScope();
  return useGetAttention(orgId, { entity: entityParam });
}

function useAttentionItems(attention: Attention | undefined): AttentionItem[] {
  const navigation = useAppNavigation();
  const inbox = useInboxSummary();
  const groupCurrency = useGroupCurrency();
  const describeTotal = (total: Attention['overdueBills']) => ({
    count: total?.count ?? 0,
    amount: total && attention ? formatMoney(total.amount, attention.currency, { decimals: 0 }) : undefined,
  });
  const items: AttentionItem[] = [
    {
      count: inbox?.inboxCount ?? 0,
      nouns: ['request to approve', 'requests to approve'],
      amount: inbox && formatMoney(inbox.inboxAmount, groupCurrency, { decimals: 0 }),
      icon: 'check-decagram-outline',
      tone: 'warning',
      onPress: () => navigation.push('Approvals'),
    },
    {
      ...describeTotal(attention?.overdueInvoices),
      nouns: ['overdue invoice', 'overdue invoices'],
      icon: 'file-document-outline',
      tone: 'danger',
      onPress: () => navigation.push('Invoices', { status: 'overdue' }),
    },
    {
      ...describeTotal(attention?.overdueBills),
      nouns: ['overdue bill', 'overdue bills'],
      icon: 'clipboard-text-outline',
      tone: 'danger',
      onPress: () => navigation.push('Bills', { status: 'overdue' }),
    },
    {
      ...describeTotal(attention?.paymentsDue),
      nouns: ['payment due in 7 days', 'payments due in 7 days'],
      icon: 'calendar-clock-outline',
      tone: 'info',
      onPress: () => navigation.push('Obligations'),
    },
    {
      count: attention?.unmatchedBankLineCount ?? 0,
      nouns: ['unmatched bank line', 'unmatched bank lines'],
      icon: 'bank-outline',
      tone: 'info',
      onPress: () => navigation.push('BankAccounts'),
    },
  ];
  return items.filter(item => item.count > 0);
}

/** The open items that the member's role can see, each of which opens its list. */
export function AttentionSection({ isHiddenWhenClear }: { isHiddenWhenClear?: boolean }) {
  const query = useAttentionQuery();
  const items = useAttentionItems(query.data);
  if (isHiddenWhenClear && items.length === 0) {
    return null;
  }
  return (
    <View style={[tw`gap-2`, !isHiddenWhenClear && tw`grow`]}>
      <SectionHeading title="Needs attention" icon="bell-ring-outline" />
      <RowsCard>
        {items.map(({ count, nouns, amount, icon, tone, onPress }) => (
          <ListRow
            key={nouns[0]}
            leading={<Avatar icon={icon} tone={tone} size={32} />}
            title={formatCount(count, ...nouns)}
            amount={amount}
            onPress={onPress}
            showsChevron
            style={tw`max-h-24 grow`}
          />
        ))}
        <QueryBoundary
          query={query}
          skeleton={<ListSkeleton rowCount={2} />}
          isCompact
          isEmpty={() => items.length === 0}
          empty={{ icon: 'check', tone: 'success', title: 'All clear', message: 'Nothing is overdue or waiting.' }}
        >
          {() => null}
        </QueryBoundary>
      </RowsCard>
    </View>
  );
}
