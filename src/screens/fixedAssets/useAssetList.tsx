import Big from 'big.js';
import type { FixedAsset } from '../../api/generated/api.schemas';
import { Amount, Badge, ListRow, ProgressBar, Text, type Column, type ColumnList } from '../../components';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useOrganization } from '../../hooks/useOrganization';
import { formatDate } from '../../utils/dates';
import { formatAmount } from '../../utils/money';
import { joinFacts } from '../../utils/text';
import { formatLife, getAssetBadge, getDepreciatedPercent, METHOD_LABELS } from './assetDisplay';

/** The table's columns and the phone's row of the register. */
export function useAssetList() {
  const { entities } = useOrganization();
  const showsEntity = useEntityScope().isConsolidated && entities.length > 1;
  const listFacts = (asset: FixedAsset) => [
    asset.number,
    showsEntity ? entities.find(({ id }) => id === asset.entityId)?.name : asset.assetAccount.name,
  ];
  const renderAmount = (asset: FixedAsset, value: string) => (
    <Amount value={value} currency={asset.currency} showsSymbol={showsEntity} />
  );
  const createAmountColumn = (key: 'cost' | 'accumulated' | 'bookValue', title: string): Column<FixedAsset> => ({
    key,
    title,
    width: 116,
    align: 'right',
    getSortValue: asset => Big(asset[key]),
    render: asset => renderAmount(asset, asset[key]),
  });
  const columns: ColumnList<FixedAsset> = [
    {
      key: 'name',
      title: 'Asset',
      flex: 3,
      isBlock: true,
      getSortValue: asset => asset.name,
      render: asset => (
        <>
          <Text weight="medium" color="primary">
            {asset.name}
          </Text>
          <Text variant="secondary">{joinFacts(listFacts(asset))}</Text>
        </>
      ),
    },
    {
      key: 'inServiceDate',
      title: 'In service',
      width: 180,
      isBlock: true,
      getSortValue: asset => asset.inServiceDate,
      render: asset => (
        <>
          <Text>{formatDate(asset.inServiceDate)}</Text>
          <Text variant="secondary">{`${METHOD_LABELS[asset.method]}, ${formatLife(asset.lifeMonths)}`}</Text>
        </>
      ),
    },
    { key: 'status', title: 'Status', slot: 'badge', width: 108, render: asset => <Badge {...getAssetBadge(asset)} /> },
    createAmountColumn('cost', 'Cost'),
    createAmountColumn('accumulated', 'Depreciation'),
    createAmountColumn('bookValue', 'Book value'),
  ];
  const renderItem = (asset: FixedAsset, { onPress }: { onPress: (() => void) | undefined }) => (
    <ListRow
      title={asset.name}
      amount={renderAmount(asset, asset.bookValue)}
      facts={[...listFacts(asset), asset.disposalDate && formatDate(asset.disposalDate)]}
      secondaryAmount={`of ${formatAmount(asset.cost, asset.currency)}`}
      onPress={onPress}
    >
      {asset.status === 'active' && <ProgressBar label="Depreciated" percent={getDepreciatedPercent(asset)} />}
    </ListRow>
  );
  return { columns, renderItem };
}
