import { useState } from 'react';
import { View } from 'react-native';
import type { AuditEvent, RecordType } from '../../api/generated/api.schemas';
import { getListRecordHistoryQueryKey, listRecordHistory } from '../../api/generated/audit';
import { useOrganization } from '../../hooks/useOrganization';
import { formatDateTime } from '../../utils/dates';
import { getDeviceTimeZone } from '../../utils/timeZones';
import { ListSkeleton } from '../feedback/Skeleton';
import { QueryBoundary, RefreshErrorBanner } from '../frames/QueryBoundary';
import { getListItems, useListQuery } from '../lists/listQuery';
import { Button } from '../primitives/Button';
import { TextLink } from '../primitives/TextLink';
import { Sheet } from '../sheets/Sheet';
import type { SheetVisibility } from '../sheets/sheetTypes';
import { tw } from '../tw';
import { ChangeList } from './ChangeList';
import { CLIENT_NAMES, isComparison } from './eventFacts';
import { EventSummary, formatReason } from './EventSummary';

const DIALOG_WIDTH = 600;

export interface RecordKey {
  type: RecordType;
  id: string;
}

function HistoryItem({ event }: { event: AuditEvent }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const facts = [formatDateTime(event.at), formatReason(event), CLIENT_NAMES[event.client], event.clientAddress];
  return (
    <View style={tw`border-b border-border px-4 py-3`}>
      <EventSummary event={event} facts={facts}>
        {(isComparison(event) || isExpanded) && <ChangeList event={event} />}
        {!isComparison(event) && event.changes.length > 0 && (
          <View style={tw`flex-row`}>
            <TextLink
              variant="secondary"
              label={isExpanded ? 'Hide values' : 'Show values'}
              icon={isExpanded ? 'chevron-up' : 'chevron-down'}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          </View>
        )}
      </EventSummary>
    </View>
  );
}

function HistoryList({ record }: { record: RecordKey }) {
  const { orgId } = useOrganization();
  const params = { entityType: record.type, timeZone: getDeviceTimeZone() };
  const query = useListQuery({
    queryKey: getListRecordHistoryQueryKey(orgId, record.id, params),
    fetchPage: (cursor, signal) => listRecordHistory(orgId, record.id, { ...params, cursor }, undefined, signal),
  });
  return (
    <QueryBoundary
      query={query}
      isCompact
      skeleton={<ListSkeleton rowCount={3} />}
      isEmpty={data => getListItems(data).length === 0}
      empty={{ icon: 'history', title: 'No changes yet', message: 'Each change will show here, with who made it.' }}
    >
      {data => (
        <>
          <RefreshErrorBanner query={query} />
          {getListItems(data).map(event => (
            <HistoryItem key={event.id} event={event} />
          ))}
          {query.hasNextPage && (
            <Button
              label="Show earlier changes"
              variant="text"
              needsConnection
              isBusy={query.isFetchingNextPage}
              onPress={() => query.fetchNextPage()}
              style={tw`my-2 self-center`}
            />
          )}
        </>
      )}
    </QueryBoundary>
  );
}

/** Every event of one record, newest first. A screen gets it, with its app bar button, from the `history` prop. */
export function HistorySheet({ record, ...props }: SheetVisibility & { record: RecordKey; subtitle?: string }) {
  return (
    <Sheet title="History" isPadded={false} width={DIALOG_WIDTH} {...props}>
      <HistoryList record={record} />
    </Sheet>
  );
}
