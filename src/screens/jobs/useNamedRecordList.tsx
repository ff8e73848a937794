import { useState } from 'react';
import { SegmentedTabs, type EmptyStateProps } from '../../components';
import { useChooseEntity } from '../../hooks/useChooseEntity';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useHasPermission } from '../../hooks/useOrganization';
import { useSearch } from '../../hooks/useSearch';
import { NamedRecordSheet, type NamedRecordTarget } from './NamedRecordSheet';

const TABS = [
  { value: 'active', label: 'Active' },
  { value: 'archived', label: 'Archived' },
];

interface NamedRecordListOptions {
  kind: 'project' | 'class' | 'warehouse';
  view: string | undefined;
  onViewChange: (view: string) => void;
  empty: Pick<EmptyStateProps, 'icon' | 'title' | 'message'>;
}

/** What the lists of projects, classes and warehouses share: the filters, the ListScreen props and the edit sheet. */
export function useNamedRecordList({ kind, view, onViewChange, empty }: NamedRecordListOptions) {
  const { orgId, entityParam } = useEntityScope();
  const chooseEntity = useChooseEntity();
  const search = useSearch();
  const [target, setTarget] = useState<NamedRecordTarget>();
  const isArchive = view === 'archived';
  const createAction = useHasPermission(kind === 'warehouse' ? 'inventory.manage' : 'jobs.create') && {
    needsConnection: true,
    onPress: () => chooseEntity(entity => setTarget({ entityId: entity.id })),
  };
  const listProps = {
    search,
    searchPlaceholder: 'Search name or code',
    actions: [createAction && ({ ...createAction, label: `New ${kind}`, icon: 'plus', isPrimary: true } as const)],
    header: <SegmentedTabs tabs={TABS} value={isArchive ? 'archived' : 'active'} onChange={onViewChange} />,
    getKey: (record: { id: string }) => record.id,
    empty: isArchive
      ? ({ icon: 'archive-outline', tone: 'neutral', title: 'Nothing is archived' } as const)
      : { ...empty, action: createAction && { ...createAction, label: `Create first ${kind}` } },
  };
  return {
    orgId,
    params: { entity: entityParam, search: search.term, active: !isArchive },
    listProps,
    editRecord: setTarget,
    sheet: target && <NamedRecordSheet kind={kind} target={target} onClose={() => setTarget(undefined)} />,
  };
}
