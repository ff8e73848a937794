import type { OverheadPool } from '../../../api/generated/api.schemas';
import { useListOverheadPools } from '../../../api/generated/overhead-pools';
import { ListScreen, type ColumnList } from '../../../components';
import { useEntityColumn } from '../../../components/records';
import { useChooseEntity } from '../../../hooks/useChooseEntity';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useHasPermission } from '../../../hooks/useOrganization';
import type { RouteProps } from '../../../navigation/types';
import { describeDriver, NO_POOLS } from './poolDisplay';

export default function OverheadPoolsScreen({ navigation }: RouteProps<'OverheadPools'>) {
  const { orgId, entityParam } = useEntityScope();
  const canManage = useHasPermission('reports.manage');
  const chooseEntity = useChooseEntity();
  const openEditor = () => chooseEntity(entity => navigation.navigate('NewOverheadPool', { entityId: entity.id }));
  const columns: ColumnList<OverheadPool> = [
    { key: 'name', title: 'Pool', slot: 'title', flex: 1.2, render: pool => pool.name },
    useEntityColumn(),
    { key: 'driver', title: 'Spread by', flex: 1.5, render: describeDriver },
    {
      key: 'accounts',
      title: 'Accounts',
      flex: 2.5,
      isUntruncated: true,
      render: pool => pool.accounts.map(account => account.name).join(', '),
    },
  ];
  return (
    <ListScreen
      title="Overhead pools"
      actions={[canManage && { label: 'New pool', icon: 'plus', isPrimary: true, onPress: openEditor }]}
      query={useListOverheadPools(orgId, { entity: entityParam })}
      columns={columns}
      getKey={pool => pool.id}
      onPressItem={canManage ? pool => navigation.navigate('EditOverheadPool', { id: pool.id }) : undefined}
      empty={{ ...NO_POOLS, action: canManage && { label: 'Create first pool', onPress: openEditor } }}
    />
  );
}
