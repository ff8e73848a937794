import type { ReactNode } from 'react';
import type { Entity } from '../../../api/generated/api.schemas';
import { QueryBoundary, Screen, ScrollBody, type QueryState } from '../../../components';
import { EntityGate } from '../../../components/records';
import { useFreshRecord } from '../../../hooks/useFreshRecord';

interface SourceGateProps<TRecord> {
  title: string;
  query: QueryState<TRecord> & { isFetchedAfterMount: boolean };
  children: (record: TRecord, entity: Entity) => ReactNode;
}

/** Loads the record that a new document or payment starts from, and fixes the form to its entity. */
export function SourceGate<TRecord extends { entityId: string }>({ title, query, children }: SourceGateProps<TRecord>) {
  const record = useFreshRecord(query);
  return record ? (
    <EntityGate title={title} entityId={record.entityId}>
      {entity => children(record, entity)}
    </EntityGate>
  ) : (
    <Screen title={title} leading="close">
      <ScrollBody isNarrow>
        <QueryBoundary query={{ ...query, data: undefined }}>{() => null}</QueryBoundary>
      </ScrollBody>
    </Screen>
  );
}
