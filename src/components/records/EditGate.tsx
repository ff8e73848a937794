import type { ReactNode } from 'react';
import type { Entity } from '../../api/generated/api.schemas';
import { useFreshRecord } from '../../hooks/useFreshRecord';
import { useOrganization } from '../../hooks/useOrganization';
import { EmptyState } from '../feedback/EmptyState';
import { QueryBoundary, type QueryState } from '../frames/QueryBoundary';
import { Screen } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';

interface EditableRecord {
  entityId: string;
  allowedActions: readonly string[];
}

interface EditGateProps<TRecord> {
  title: string;
  query: QueryState<TRecord> & { isFetchedAfterMount: boolean };
  /** Shown when the record's `allowedActions` lack `edit`. */
  lockedMessage: string;
  children: (record: TRecord, entity: Entity) => ReactNode;
}

/**
 * Opens an "Edit …" form on a freshly loaded record. The record is then held constant, so that the form saves against
 * the `version` that its values came from.
 */
export function EditGate<TRecord extends EditableRecord>(props: EditGateProps<TRecord>) {
  const { title, query, lockedMessage, children } = props;
  const { entities } = useOrganization();
  const record = useFreshRecord(query);
  const entity = entities.find(({ id }) => id === record?.entityId);
  if (entity && record?.allowedActions.includes('edit')) {
    return children(record, entity);
  }
  return (
    <Screen title={title} leading="close">
      <ScrollBody isNarrow>
        <QueryBoundary query={{ ...query, data: record }}>
          {() => <EmptyState icon="lock-outline" tone="neutral" title="This can't be edited" message={lockedMessage} />}
        </QueryBoundary>
      </ScrollBody>
    </Screen>
  );
}
