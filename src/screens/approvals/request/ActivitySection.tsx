import { View } from 'react-native';
import type { SpendActivity, SpendActivityKind } from '../../../api/generated/api.schemas';
import { Avatar, Card, Section, Text, tw, type Action } from '../../../components';
import { formatDateTime } from '../../../utils/dates';

/** Each follows the member's name, except for the two that no member causes. */
const ACTIVITY_TEXTS: Record<SpendActivityKind, string> = {
  submitted: 'submitted it',
  restarted: 'changed it, so approval started again',
  withdrawn: 'withdrew it',
  signed_off: 'signed off',
  approved: 'approved it',
  rejected: 'rejected it',
  changes_requested: 'asked for changes',
  commented: 'commented',
  reminded: 'The approvers were reminded',
  escalated: 'It became overdue and was opened to Admins',
  paid: 'paid it',
  payment_voided: 'voided its payment',
  cancelled: 'cancelled it',
  closed: 'closed it',
};

function ActivityRow({ item: { kind, member, onBehalfOf, comment, at } }: { item: SpendActivity }) {
  return (
    <View role="listitem" style={tw`flex-row gap-3`}>
      {member ? (
        <Avatar name={member.name} size={30} />
      ) : (
        <Avatar icon="clock-alert-outline" tone="warning" size={30} />
      )}
      <View style={tw`flex-1 items-start gap-0.5`}>
        <Text>
          {member && <Text weight="medium">{member.name} </Text>}
          {ACTIVITY_TEXTS[kind]}
          {onBehalfOf && ` for ${onBehalfOf.name}`}
        </Text>
        <Text variant="secondary">{formatDateTime(at)}</Text>
        {comment ? (
          <Text selectable style={tw`mt-1 max-w-full rounded-card bg-primaryTint px-3 py-2`}>
            {comment}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

interface ActivitySectionProps {
  activity: readonly SpendActivity[];
  commentAction: Action | false;
}

export function ActivitySection({ activity, commentAction }: ActivitySectionProps) {
  if (activity.length === 0 && !commentAction) {
    return null;
  }
  return (
    <Section title="Activity" icon="comment-outline" action={commentAction}>
      <Card>
        <View role="list" style={tw`gap-3`}>
          {activity.map(item => (
            <ActivityRow key={item.id} item={item} />
          ))}
        </View>
      </Card>
    </Section>
  );
}
