import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { AuditEvent } from '../../api/generated/api.schemas';
import { tones } from '../../constants/theme';
import { localizeText } from '../../utils/localizeText';
import { joinFacts, type Fact } from '../../utils/text';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { tw } from '../tw';
import { getEventIcon } from './eventFacts';

interface EventSummaryProps {
  event: AuditEvent;
  /** The gray line under the sentence. */
  facts: readonly Fact[];
}

/** An event as its icon and sentence. Children, usually a ChangeList, go under the facts. */
export function EventSummary({ event, facts, children }: PropsWithChildren<EventSummaryProps>) {
  const { foreground, background } = tones[event.action === 'refuse' ? 'danger' : 'info'];
  const factsText = joinFacts(facts);
  return (
    <View style={tw`flex-row items-start gap-3 self-stretch`}>
      <View style={tw`h-8 w-8 items-center justify-center rounded-full bg-${background}`}>
        <Icon name={getEventIcon(event)} size={17} color={foreground} />
      </View>
      <View style={tw`min-h-8 flex-1 justify-center gap-1.5`}>
        <View>
          <Text>
            <Text weight="medium">{event.actorName}</Text> {event.predicate}
            {event.recordName ? (
              <Text weight="medium" color="primary">
                {` ${localizeText(event.recordName)}`}
              </Text>
            ) : null}
          </Text>
          {factsText ? <Text variant="secondary">{factsText}</Text> : null}
        </View>
        {children}
      </View>
    </View>
  );
}

/** The member's reason in quotes, or the server's own words for a refusal or a failed verification. */
export function formatReason({ action, reason }: AuditEvent): Fact {
  return reason && (action === 'refuse' || action === 'verify' ? localizeText(reason) : `“${reason}”`);
}
