import { View } from 'react-native';
import type { AuditEvent } from '../../api/generated/api.schemas';
import { tw, type ColumnList } from '../../components';
import { ChangeList } from '../../components/history/ChangeList';
import { CLIENT_NAMES, isComparison } from '../../components/history/eventFacts';
import { EventSummary, formatReason } from '../../components/history/EventSummary';
import { RowFrame } from '../../components/lists/RowFrame';
import { formatTime } from '../../utils/dates';

const MAX_LISTED_CHANGE_COUNT = 3;

function ListedChanges({ event }: { event: AuditEvent }) {
  return isComparison(event) ? <ChangeList event={event} maxCount={MAX_LISTED_CHANGE_COUNT} /> : null;
}

interface EventRowProps {
  event: AuditEvent;
  showsEntity: boolean;
  onPress: (() => void) | undefined;
}

export function EventRow({ event, showsEntity, onPress }: EventRowProps) {
  const facts = [
    formatTime(event.at),
    showsEntity && event.entityName,
    event.formattedAmount,
    formatReason(event),
    CLIENT_NAMES[event.client],
  ];
  return (
    <RowFrame onPress={onPress} contentStyle={tw`py-2.5`}>
      <EventSummary event={event} facts={facts}>
        <ListedChanges event={event} />
      </EventSummary>
    </RowFrame>
  );
}

export function listEventColumns(showsEntity: boolean): ColumnList<AuditEvent> {
  return [
    { key: 'time', title: 'Time', width: 64, render: event => formatTime(event.at) },
    {
      key: 'event',
      title: 'Event',
      flex: 4,
      isBlock: true,
      render: event => (
        <View style={tw`self-stretch`}>
          <EventSummary event={event} facts={[event.formattedAmount, formatReason(event)]}>
            {isComparison(event) && event.changes.length > 0 && (
              <View style={tw`max-w-120`}>
                <ListedChanges event={event} />
              </View>
            )}
          </EventSummary>
        </View>
      ),
    },
    showsEntity && {
      key: 'entity',
      title: 'Entity',
      width: 180,
      render: event => event.entityName ?? 'Whole organization',
    },
    { key: 'client', title: 'Made from', width: 90, render: event => CLIENT_NAMES[event.client] },
    { key: 'address', title: 'Address', width: 120, render: event => event.clientAddress },
  ];
}
