import type { ReactNode } from 'react';
import { useFreshRecord } from '../../hooks/useFreshRecord';
import { PendingForm } from '../frames/PendingForm';
import type { QueryState } from '../frames/QueryBoundary';

export interface FreshRecordGateProps<TRecord> {
  title: string;
  query: QueryState<TRecord> & { isFetchedAfterMount: boolean };
  children: (record: TRecord) => ReactNode;
}

/** Opens a form once the record that it starts from has loaded, and holds that record constant. */
export function FreshRecordGate<TRecord>({ title, query, children }: FreshRecordGateProps<TRecord>) {
  const record = useFreshRecord(query);
  return record ? children(record) : <PendingForm title={title} queries={[{ ...query, data: undefined }]} />;
}
