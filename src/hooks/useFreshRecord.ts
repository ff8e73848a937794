import { useState } from 'react';

interface RecordQuery<TRecord> {
  data: TRecord | undefined;
  error: unknown;
  isFetchedAfterMount: boolean;
}

/** The first result fetched after mounting, held constant so that a form saves against the `version` that it shows. */
export function useFreshRecord<TRecord>(query: RecordQuery<TRecord>): TRecord | undefined {
  const [record, setRecord] = useState<TRecord>();
  if (!record && query.data && query.isFetchedAfterMount && !query.error) {
    setRecord(query.data);
  }
  return record;
}
