import type { Entity } from '../../api/generated/api.schemas';
import { useListEntities } from '../../api/generated/organizations';
import { Avatar, Badge, getListItems, ListScreen, TotalBar, type Column } from '../../components';
import { useOrganization } from '../../hooks/useOrganization';
import { useSearch } from '../../hooks/useSearch';
import type { RouteProps } from '../../navigation/types';
import { formatMonth } from '../../utils/dates';
import { formatCount, matchesSearch } from '../../utils/text';
import { getCountryName, getTimeZoneLabel } from './entityForm';
import { describeFiscalYear } from './fiscalYear';

const COLUMNS: Column<Entity>[] = [
  { key: 'avatar', title: '', slot: 'leading', render: () => <Avatar icon="office-building-outline" /> },
  { key: 'name', title: 'Entity', slot: 'title', render: ({ name }) => name, getSortValue: ({ name }) => name },
  {
    key: 'currency',
    title: 'Currency',
    width: 90,
    render: ({ baseCurrency }) => baseCurrency,
    getSortValue: ({ baseCurrency }) => baseCurrency,
  },
  {
    key: 'country',
    title: 'Country',
    flex: 1.5,
    render: ({ country }) => getCountryName(country),
    getSortValue: ({ country }) => getCountryName(country),
  },
  {
    key: 'year',
    title: 'Fiscal year',
    slot: 'hidden',
    flex: 1.5,
    render: entity => describeFiscalYear(entity.fiscalStartMonth),
  },
  { key: 'timeZone', title: 'Time zone', slot: 'hidden', render: ({ timeZone }) => getTimeZoneLabel(timeZone) },
  {
    key: 'closedThrough',
    title: 'Closed through',
    slot: 'hidden',
    render: ({ closedThrough }) => (closedThrough ? formatMonth(closedThrough) : 'Not closed yet'),
  },
  {
    key: 'status',
    title: 'Status',
    slot: 'badge',
    width: 90,
    render: ({ archivedOn }) =>
      archivedOn ? <Badge label="Archived" tone="neutral" /> : <Badge label="Active" tone="success" />,
  },
];

export default function EntitiesScreen({ navigation }: RouteProps<'Entities'>) {
  const { orgId, organizationName, groupCurrency, hasPartialScope } = useOrganization();
  const query = useListEntities(orgId);
  const search = useSearch();
  const entities = getListItems(query.data);
  const addAction = !hasPartialScope && {
    label: 'Add entity',
    icon: 'plus' as const,
    needsConnection: true,
    onPress: () => navigation.navigate('NewEntity'),
  };
  return (
    <ListScreen
      title="Entities"
      subtitle={organizationName}
      actions={[
        !hasPartialScope && {
          label: 'Group settings',
          icon: 'cog-outline',
          onPress: () => navigation.navigate('GroupSettings'),
        },
        addAction && { ...addAction, isPrimary: true },
      ]}
      query={query}
      items={entities.filter(({ name, baseCurrency }) => matchesSearch(`${name} ${baseCurrency}`, search.text))}
      search={search}
      searchPlaceholder="Search entities"
      columns={COLUMNS}
      getKey={entity => entity.id}
      onPressItem={entity => navigation.navigate('EditEntity', { entityId: entity.id })}
      empty={{ icon: 'domain', title: 'No entities yet', action: addAction }}
      footer={
        <TotalBar
          label={formatCount(entities.length, 'entity', 'entities')}
          value={`Consolidated in ${groupCurrency}`}
        />
      }
    />
  );
}
