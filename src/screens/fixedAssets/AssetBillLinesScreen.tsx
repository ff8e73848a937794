import type { AssetBillLine } from '../../api/generated/api.schemas';
import { useListAssetBillLines } from '../../api/generated/fixed-assets';
import { Amount, Banner, ListScreen, type ColumnList } from '../../components';
import { formatAccountName, useEntityColumn } from '../../components/records';
import { useEntityScope } from '../../hooks/useEntityScope';
import type { RouteProps } from '../../navigation/types';
import { formatDate } from '../../utils/dates';

export default function AssetBillLinesScreen({ route, navigation }: RouteProps<'AssetBillLines'>) {
  const { orgId, entityParam } = useEntityScope();
  const billId = route.params?.billId;
  const query = useListAssetBillLines(orgId, billId ? { billId } : { entity: entityParam });
  const columns: ColumnList<AssetBillLine> = [
    { key: 'description', title: 'Line', slot: 'title', flex: 2, render: line => line.description },
    { key: 'bill', title: 'Document', width: 100, render: line => line.billNumber },
    { key: 'vendor', title: 'Vendor', flex: 2, render: line => line.vendorName },
    { key: 'date', title: 'Date', width: 110, render: line => formatDate(line.date) },
    { key: 'account', title: 'Account', flex: 2, render: line => formatAccountName(line.account) },
    useEntityColumn(),
    {
      key: 'amount',
      title: 'To register',
      slot: 'amount',
      render: line => <Amount value={line.amount} currency={line.currency} showsSymbol />,
    },
  ];
  return (
    <ListScreen
      title="Create from a bill"
      query={query}
      columns={columns}
      getKey={line => line.id}
      header={Boolean(query.data?.items.length) && <Banner message="Choose the line that bought the asset." />}
      onPressItem={line =>
        navigation.replace('NewFixedAsset', {
          entityId: line.entityId,
          billId: line.billId ?? undefined,
          billLineId: line.id,
        })
      }
      empty={{
        icon: 'check-circle-outline',
        title: 'Nothing to register',
        message: billId
          ? 'No line of this bill is left to become an asset.'
          : 'Posted bill lines on fixed asset accounts appear here. For a line that was expensed, open its bill and choose Create fixed asset.',
        action: !billId && { label: 'View bills', variant: 'secondary', onPress: () => navigation.push('Bills') },
      }}
    />
  );
}
