import { useState } from 'react';
import type { MappedAccount } from '../../api/generated/api.schemas';
import { useGetAccountMapping } from '../../api/generated/consolidation';
import { Badge, ContextSelect, ContextStrip, ListScreen, SegmentedTabs, type ColumnList } from '../../components';
import { formatAccountName } from '../../components/records';
import { toEntityOption } from '../../hooks/useActiveEntities';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useHasPermission, useOrganization } from '../../hooks/useOrganization';
import { useSearch } from '../../hooks/useSearch';
import type { RouteProps } from '../../navigation/types';
import { matchesSearch } from '../../utils/text';
import { MappingSheet } from './MappingSheet';

const FILTERS = [
  { value: 'all', label: 'All', matches: () => true },
  { value: 'mapped', label: 'Mapped', matches: (item: MappedAccount) => item.isMapped },
  { value: 'unshared', label: 'Only here', matches: (item: MappedAccount) => item.groupLine.entityCount === 1 },
];

function createColumns(hasSeveralEntities: boolean): ColumnList<MappedAccount> {
  const renderBadge = ({ isMapped, groupLine }: MappedAccount) =>
    isMapped ? (
      <Badge label="Mapped" />
    ) : (
      hasSeveralEntities && groupLine.entityCount === 1 && <Badge label="Only here" tone="warning" />
    );
  return [
    { key: 'account', title: 'Account', slot: 'title', render: ({ account }) => formatAccountName(account) },
    { key: 'section', title: 'Section', flex: 1.5, render: ({ groupLine }) => groupLine.section },
    {
      key: 'line',
      title: 'Consolidates as',
      slot: 'hidden',
      flex: 2,
      render: ({ groupLine }) => formatAccountName(groupLine),
    },
    {
      key: 'target',
      title: '',
      isPhoneOnly: true,
      render: ({ isMapped, groupLine }) => isMapped && `As ${formatAccountName(groupLine)}`,
    },
    { key: 'status', title: 'Status', slot: 'badge', width: 100, render: renderBadge },
  ];
}

export default function AccountMappingScreen({ route, navigation }: RouteProps<'AccountMapping'>) {
  const { orgId, organizationName, entities } = useOrganization();
  const canManage = useHasPermission('consolidation.manage');
  const entity = useEntityScope(route.params?.entityId).entity ?? entities[0];
  const query = useGetAccountMapping(orgId, { entity: entity.id });
  const search = useSearch();
  const [openItem, setOpenItem] = useState<MappedAccount>();
  const filter = FILTERS.find(({ value }) => value === route.params?.filter) ?? FILTERS[0];
  const accounts = query.data?.accounts ?? [];
  return (
    <ListScreen
      title="Account mapping"
      subtitle={organizationName}
      header={
        <>
          <ContextStrip>
            <ContextSelect
              icon="office-building-outline"
              title="Entity"
              options={entities.map(toEntityOption)}
              value={entity.id}
              onChange={entityId => navigation.setParams({ entityId })}
            />
          </ContextStrip>
          <SegmentedTabs
            tabs={FILTERS.map(({ value, label, matches }) => ({
              value,
              label,
              count: accounts.filter(matches).length,
            }))}
            value={filter.value}
            onChange={value => navigation.setParams({ filter: value })}
          />
        </>
      }
      query={{ ...query, data: query.data && { items: accounts } }}
      items={accounts.filter(
        item => filter.matches(item) && matchesSearch(formatAccountName(item.account), search.text),
      )}
      columns={createColumns(entities.length > 1)}
      getKey={({ account }) => account.id}
      search={search}
      searchPlaceholder="Search accounts"
      onClearFilters={filter !== FILTERS[0] && (() => navigation.setParams({ filter: undefined }))}
      onPressItem={canManage ? setOpenItem : undefined}
      empty={{ icon: 'file-tree-outline', title: 'This entity has no accounts' }}
    >
      {openItem && (
        <MappingSheet
          mapped={openItem}
          groupLines={query.data?.groupLines ?? []}
          onClose={() => setOpenItem(undefined)}
        />
      )}
    </ListScreen>
  );
}
