import type { Reminder } from '../../api/generated/api.schemas';
import { useListReminders } from '../../api/generated/collections';
import { Card, Section, Text, Timeline, type TimelineStep } from '../../components';
import { useOrganization } from '../../hooks/useOrganization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { joinFacts } from '../../utils/text';

const RECENT_REMINDER_COUNT = 3;

function toTimelineStep(reminder: Reminder): TimelineStep {
  const { isEmailed, promisedDate, note, overdueAmount, currency } = reminder;
  const action = isEmailed ? 'E-mailed' : 'Reminded';
  return {
    title: promisedDate ? `${action}, promised for ${formatDate(promisedDate)}` : action,
    status: 'done',
    icon: isEmailed ? 'email-outline' : 'phone-outline',
    description: joinFacts([
      formatDate(reminder.date),
      reminder.createdBy.name,
      `${formatMoney(overdueAmount, currency)} overdue`,
    ]),
    content: note ? <Text>{note}</Text> : undefined,
  };
}

export function RecentReminders({ partyId }: { partyId: string }) {
  const navigation = useAppNavigation();
  const page = useListReminders(useOrganization().orgId, { partyId, limit: RECENT_REMINDER_COUNT }).data;
  if (!page?.items.length) {
    return null;
  }
  const openHistory = () => navigation.push('Reminders', { partyId });
  return (
    <Section
      title="Reminders"
      icon="bell-ring-outline"
      action={page.nextCursor !== null && { label: 'See all', onPress: openHistory }}
    >
      <Card>
        <Timeline steps={page.items.map(toTimelineStep)} />
      </Card>
    </Section>
  );
}
