import type { ReactNode } from 'react';
import { QueryBoundary, Screen, ScrollBody, type QueryState } from '../../components';
import { useFreshRecord } from '../../hooks/useFreshRecord';

export interface FreshRecordGateProps<TRecord> {
  title: string;
  query: QueryState<TRecord> & { isFetchedAfterMount: boolean };
  children: (record: TRecord) => ReactNode;
}

/** Opens a form once the record that it starts from has loaded, and holds that record constant. */
export function FreshRecordGate<TRecord>({ title, query, children }: FreshRecordGateProps<TRecord>) {
  const record = useFreshRecord(query);
  return record ? (
    children(record)
  ) : (
    <Screen title={title} leading="close">
      <ScrollBody isNarrow>
        <QueryBoundary query={{ ...query, data: undefined }}>{() => null}</QueryBoundary>
      </ScrollBody>
    </Screen>
  );
}
