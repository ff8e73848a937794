import { useState } from 'react';
import type { RecurringSchedule } from '../../../api/generated/api.schemas';
import { deleteSchedule, updateSchedule, useListSchedules } from '../../../api/generated/recurring';
import { Amount, Badge, ListScreen, type ColumnList } from '../../../components';
import { useEntityColumn } from '../../../components/records';
import { EditScheduleSheet, formatNextDate, FREQUENCY_LABELS, getScheduleBadge } from '../../../components/schedules';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useHasPermission } from '../../../hooks/useOrganization';
import { useSearch } from '../../../hooks/useSearch';
import type { RouteProps } from '../../../navigation/types';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { matchesSearch } from '../../../utils/text';
import { DOCUMENT_SIDES, getRouteSide } from '../documentSides';

function useColumns(partyLabel: string): ColumnList<RecurringSchedule> {
  return [
    { key: 'party', title: partyLabel, slot: 'title', render: ({ partyName }) => partyName },
    { key: 'frequency', title: 'Repeats', render: ({ frequency }) => FREQUENCY_LABELS[frequency] },
    { key: 'nextDate', title: 'Next draft', render: formatNextDate },
    { key: 'template', title: 'Copy of', slot: 'hidden', render: ({ templateNumber }) => templateNumber ?? 'A draft' },
    useEntityColumn(),
    { key: 'status', title: 'Status', slot: 'badge', render: schedule => <Badge {...getScheduleBadge(schedule)} /> },
    {
      key: 'total',
      title: 'Total',
      slot: 'amount',
      render: ({ total, currency }) => <Amount value={total} currency={currency} showsSymbol />,
    },
  ];
}

export default function SchedulesScreen({ route }: Pick<RouteProps<'RecurringInvoices' | 'RecurringBills'>, 'route'>) {
  const side = getRouteSide(route.name);
  const { title, partyKind, partyLabel, routes, permissions } = DOCUMENT_SIDES[side];
  const navigation = useAppNavigation();
  const { orgId, entityParam } = useEntityScope();
  const canEdit = useHasPermission(permissions.create);
  const search = useSearch();
  const query = useListSchedules(orgId, { side, entity: entityParam });
  const [editedSchedule, setEditedSchedule] = useState<RecurringSchedule>();
  const openTemplate = ({ templateId }: RecurringSchedule) => navigation.push(routes.detail, { id: templateId });
  const plural = title.toLowerCase();
  return (
    <ListScreen
      title={`Recurring ${plural}`}
      query={query}
      items={query.data?.items.filter(({ partyName }) => matchesSearch(partyName, search.term ?? ''))}
      columns={useColumns(partyLabel)}
      getKey={schedule => schedule.id}
      search={search}
      searchPlaceholder={`Search ${partyKind}`}
      onPressItem={openTemplate}
      getItemActions={schedule => [
        canEdit && {
          label: 'Pause, end or delete',
          icon: 'pencil-outline',
          onPress: () => setEditedSchedule(schedule),
        },
      ]}
      empty={{
        icon: 'repeat',
        title: `No recurring ${plural} yet`,
        message: `Choose Repeat in the menu of one of your ${plural}, and a draft copy is made on schedule.`,
        action: { label: `Open ${plural}`, variant: 'secondary', onPress: () => navigation.navigate(routes.list) },
      }}
    >
      {editedSchedule && (
        <EditScheduleSheet
          title={editedSchedule.partyName}
          schedule={editedSchedule}
          history={{ type: side === 'sales' ? 'recurring_invoice' : 'recurring_bill', id: editedSchedule.id }}
          onSave={changes => updateSchedule(orgId, editedSchedule.id, changes)}
          onDelete={() => deleteSchedule(orgId, editedSchedule.id)}
          onClose={() => setEditedSchedule(undefined)}
        />
      )}
    </ListScreen>
  );
}
