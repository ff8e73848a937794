import type { ReactNode } from 'react';
import type { ReimbursementBatch } from '../../../api/generated/api.schemas';
import { getListReimbursementBatchesQueryKey, listReimbursementBatches } from '../../../api/generated/reimbursements';
import { Amount, Badge, ListScreen, useListQuery, type ColumnList } from '../../../components';
import { useEntityColumn } from '../../../components/records';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { formatDate } from '../../../utils/dates';
import { formatCount } from '../../../utils/text';
import { BATCH_STATUS_BADGES, BatchDetail } from './BatchDetail';
import { groupByPayee } from './payees';

function describePayees({ items }: ReimbursementBatch): string {
  const transfers = groupByPayee(items);
  return transfers.length === 1 ? transfers[0].payee.name : formatCount(transfers.length, 'person', 'people');
}

function useColumns(): ColumnList<ReimbursementBatch> {
  return [
    { key: 'number', title: 'Payment', slot: 'title', width: 96, render: batch => batch.number },
    { key: 'date', title: 'Date', width: 96, render: batch => formatDate(batch.date) },
    { key: 'payees', title: 'Paid to', flex: 1.5, render: describePayees },
    { key: 'account', title: 'Paid from', slot: 'hidden', flex: 1.5, render: batch => batch.bankAccount.name },
    useEntityColumn(),
    {
      key: 'status',
      title: 'Status',
      slot: 'badge',
      width: 72,
      render: batch => <Badge {...BATCH_STATUS_BADGES[batch.status]} />,
    },
    {
      key: 'total',
      title: 'Total',
      slot: 'amount',
      render: batch => <Amount value={batch.total} currency={batch.currency} showsSymbol />,
    },
  ];
}

interface BatchListProps {
  header: ReactNode;
  openId: string | undefined;
  onOpen: (id: string | undefined) => void;
}

export function BatchList({ header, openId, onOpen }: BatchListProps) {
  const navigation = useAppNavigation();
  const { orgId, entityParam: entity } = useEntityScope();
  const query = useListQuery({
    queryKey: getListReimbursementBatchesQueryKey(orgId, { entity }),
    fetchPage: (cursor, signal) => listReimbursementBatches(orgId, { entity, cursor }, undefined, signal),
  });
  return (
    <ListScreen
      title="Reimbursements"
      header={header}
      query={query}
      columns={useColumns()}
      getKey={batch => batch.id}
      onPressItem={({ id }) => navigation.navigate('ReimbursementBatch', { id })}
      recordPane={{ openKey: openId, onChange: onOpen, render: id => <BatchDetail id={id} /> }}
      empty={{
        icon: 'bank-transfer-out',
        title: 'No payments yet',
        message: 'Select approved reimbursements and record their payment. Each payment gets a list for your bank.',
        action: { label: 'Record first payment', onPress: () => navigation.setParams({ tab: 'payable' }) },
      }}
    />
  );
}
