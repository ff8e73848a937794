import { View } from 'react-native';
import type { CollectionPriority, Collections, OverdueCustomer } from '../../api/generated/api.schemas';
import { useGetCollections } from '../../api/generated/collections';
import {
  Amount,
  Badge,
  CardGrid,
  KpiTile,
  ListScreen,
  mergeClasses,
  type BadgeProps,
  type ColumnList,
} from '../../components';
import { useEntityColumn } from '../../components/records';
import { ReportWarnings } from '../../components/report';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useIsWide } from '../../hooks/useIsWide';
import type { RouteProps } from '../../navigation/types';
import { useAppNavigation, useCanOpenRoute } from '../../navigation/useAppNavigation';
import { formatShortDate } from '../../utils/dates';
import { formatMoney, NO_VALUE } from '../../utils/money';
import { formatCount } from '../../utils/text';
import { PartyDetail } from '../parties/PartyDetail';

const PRIORITY_BADGES: Record<CollectionPriority, BadgeProps> = {
  broken_promise: { label: 'Broken promise', tone: 'danger' },
  high: { label: 'High priority', tone: 'danger' },
  medium: { label: 'Medium priority', tone: 'warning' },
  low: { label: 'Low priority', tone: 'neutral' },
  promised: { label: 'Promised', tone: 'success' },
};

function describeFollowUp({ promisedDate, lastReminderDate }: OverdueCustomer): string {
  if (promisedDate) {
    return `Promised for ${formatShortDate(promisedDate)}`;
  }
  return lastReminderDate ? `Reminded ${formatShortDate(lastReminderDate)}` : 'Not reminded';
}

function useColumns(currency: string): ColumnList<OverdueCustomer> {
  // prettier-ignore
  return [
    { key: 'name', title: 'Customer', slot: 'title', render: customer => customer.name },
    { key: 'priority', title: 'Priority', slot: 'badge', width: 140, render: ({ priority }) => <Badge {...PRIORITY_BADGES[priority]} /> },
    useEntityColumn(),
    { key: 'days', title: 'Oldest', width: 110, render: customer => `${formatCount(customer.daysOverdue, 'day')} late` },
    { key: 'invoices', title: 'Invoices', slot: 'hidden', width: 90, render: customer => formatCount(customer.invoiceCount, 'invoice') },
    { key: 'followUp', title: 'Follow-up', flex: 1.5, render: describeFollowUp },
    { key: 'overdue', title: 'Overdue', slot: 'amount', render: customer => <Amount value={customer.overdue} currency={currency} /> },
  ];
}

function SummaryTiles({ collections }: { collections: Collections }) {
  const navigation = useAppNavigation();
  const { currency, overdue, promised, receivables, daysSalesOutstanding, customers } = collections;
  const openAging = () => navigation.push('Aging', { side: 'sales' });
  return (
    <View style={mergeClasses(useIsWide() ? 'px-6 pt-5' : 'px-4 py-3')}>
      <CardGrid minItemWidth={150}>
        <KpiTile
          label="Overdue"
          value={formatMoney(overdue, currency)}
          caption={formatCount(customers.length, 'customer')}
          color="purple"
          onPress={openAging}
        />
        <KpiTile
          label="Promised"
          value={formatMoney(promised, currency)}
          caption="Of the overdue amount"
          color="green"
        />
        <KpiTile
          label="Receivables"
          value={formatMoney(receivables, currency)}
          caption="After credits"
          onPress={openAging}
        />
        <KpiTile
          label="Days sales outstanding"
          value={daysSalesOutstanding ?? NO_VALUE}
          caption="On invoices of the last 90 days"
        />
      </CardGrid>
    </View>
  );
}

export default function CollectionsScreen({ route, navigation }: RouteProps<'Collections'>) {
  const { orgId, entityParam, currency } = useEntityScope();
  const query = useGetCollections(orgId, { entity: entityParam });
  const collections = query.data;
  const canOpenParty = useCanOpenRoute()('Party');
  const tiles = collections && <SummaryTiles collections={collections} />;
  const scrollsWithRows = !useIsWide() && Boolean(collections?.customers.length);
  const recordPane = {
    openKey: route.params?.open,
    onChange: (open: string | undefined) => navigation.setParams({ open }),
    render: (id: string) => <PartyDetail key={id} id={id} />,
  };
  return (
    <ListScreen
      title="Collections"
      actions={[{ label: 'Reminder history', icon: 'history', onPress: () => navigation.push('Reminders') }]}
      header={
        <>
          {collections && <ReportWarnings notes={collections.notes} />}
          {!scrollsWithRows && !recordPane.openKey && tiles}
        </>
      }
      listHeader={scrollsWithRows && tiles}
      query={{ ...query, data: collections?.customers }}
      columns={useColumns(collections?.currency ?? currency)}
      getKey={customer => customer.partyId}
      onPressItem={canOpenParty ? ({ partyId }) => navigation.push('Party', { id: partyId }) : undefined}
      recordPane={canOpenParty ? recordPane : undefined}
      empty={{
        icon: 'check-circle-outline',
        tone: 'success',
        title: 'Nothing is overdue',
        message: 'A customer appears here the day after an invoice falls due.',
      }}
    />
  );
}
