import { CommonActions } from '@react-navigation/native';
import type { AuditEvent } from '../../api/generated/api.schemas';
import { ActionRow, FactList, Sheet, Text } from '../../components';
import { ChangeList } from '../../components/history/ChangeList';
import { CLIENT_NAMES, isComparison } from '../../components/history/eventFacts';
import { EventSummary } from '../../components/history/EventSummary';
import { useAppNavigation, useCanOpenRoute } from '../../navigation/useAppNavigation';
import { formatDate, formatTime } from '../../utils/dates';
import { findRecordLink } from './recordLinks';

const DIALOG_WIDTH = 600;

/** Everything that one event recorded. */
export function EventSheet({ event, onClose }: { event: AuditEvent; onClose: () => void }) {
  const navigation = useAppNavigation();
  const canOpenRoute = useCanOpenRoute();
  const link = findRecordLink(event);
  const openRecord = () => {
    onClose();
    if (link) {
      navigation.dispatch(CommonActions.navigate(link.name, link.params));
    }
  };
  const footer = link && canOpenRoute(link.name) && (
    <ActionRow actions={[{ label: 'Open record', icon: 'open-in-new', onPress: openRecord }]} />
  );
  return (
    <Sheet title="Event" isOpen onClose={onClose} width={DIALOG_WIDTH} footer={footer || undefined}>
      <EventSummary event={event} facts={[event.formattedAmount]} />
      <FactList
        facts={[
          { label: 'Time', value: `${formatDate(event.at)}, ${formatTime(event.at)}` },
          { label: 'Entity', value: event.entityName ?? 'Whole organization' },
          { label: 'Made from', value: CLIENT_NAMES[event.client] },
          { label: 'Network address', value: event.clientAddress },
          { label: 'Reason', value: event.reason },
        ]}
      />
      {event.changes.length > 0 && (
        <>
          <Text role="heading" aria-level={3} variant="overline">
            {isComparison(event) ? 'Changes' : 'Values'}
          </Text>
          <ChangeList event={event} />
        </>
      )}
    </Sheet>
  );
}
