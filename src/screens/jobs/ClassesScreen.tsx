import { useState } from 'react';
import type { NamedRecord } from '../../api/generated/api.schemas';
import { getListClassesQueryKey, listClasses } from '../../api/generated/dimensions';
import { Avatar, HistorySheet, ListScreen, useListQuery, type ColumnList } from '../../components';
import { useEntityColumn } from '../../components/records';
import { useHasPermission } from '../../hooks/useOrganization';
import type { RouteProps } from '../../navigation/types';
import { useNamedRecordList } from './useNamedRecordList';

export default function ClassesScreen({ route, navigation }: RouteProps<'Classes'>) {
  const [historyRecord, setHistoryRecord] = useState<NamedRecord>();
  const { orgId, params, listProps, editRecord, sheet } = useNamedRecordList({
    kind: 'class',
    view: route.params?.view,
    onViewChange: view => navigation.setParams({ view }),
    empty: {
      icon: 'shape-outline',
      title: 'No classes yet',
      message:
        'A class is a business activity, such as retail or maintenance. Tag lines with one to see what it earns.',
    },
  });
  const query = useListQuery({
    queryKey: getListClassesQueryKey(orgId, params),
    fetchPage: (cursor, signal) => listClasses(orgId, { ...params, cursor }, undefined, signal),
  });
  const columns: ColumnList<NamedRecord> = [
    { key: 'icon', title: '', slot: 'leading', isPhoneOnly: true, render: () => <Avatar icon="shape-outline" /> },
    { key: 'name', title: 'Class', slot: 'title', render: record => record.name },
    { key: 'code', title: 'Code', render: record => record.code },
    useEntityColumn(),
  ];
  return (
    <ListScreen
      {...listProps}
      title="Classes"
      query={query}
      columns={columns}
      onPressItem={useHasPermission('jobs.edit') ? editRecord : setHistoryRecord}
      getItemActions={record => [
        record.allowedActions.includes('edit') && {
          label: 'Edit',
          icon: 'pencil-outline',
          onPress: () => editRecord(record),
        },
        { label: 'History', icon: 'history', onPress: () => setHistoryRecord(record) },
      ]}
    >
      {sheet}
      {historyRecord && (
        <HistorySheet
          isOpen
          record={{ type: 'class', id: historyRecord.id }}
          subtitle={historyRecord.name}
          onClose={() => setHistoryRecord(undefined)}
        />
      )}
    </ListScreen>
  );
}
