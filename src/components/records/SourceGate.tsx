import type { ReactNode } from 'react';
import type { Entity } from '../../api/generated/api.schemas';
import { EntityGate } from './EntityGate';
import { FreshRecordGate, type FreshRecordGateProps } from './FreshRecordGate';

interface SourceGateProps<TRecord> extends Omit<FreshRecordGateProps<TRecord>, 'children'> {
  children: (record: TRecord, entity: Entity) => ReactNode;
}

/** Loads the record that a new document or payment starts from, and fixes the form to its entity. */
export function SourceGate<TRecord extends { entityId: string }>({ title, query, children }: SourceGateProps<TRecord>) {
  return (
    <FreshRecordGate title={title} query={query}>
      {record => (
        <EntityGate title={title} entityId={record.entityId}>
          {entity => children(record, entity)}
        </EntityGate>
      )}
    </FreshRecordGate>
  );
}
