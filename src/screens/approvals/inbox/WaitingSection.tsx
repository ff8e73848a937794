import { useListSpendRequests } from '../../../api/generated/spend';
import { Avatar, Card, ListRow, Section, TotalBar } from '../../../components';
import { SPEND_TYPES } from '../../../components/spend';
import { useOrganization } from '../../../hooks/useOrganization';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { CONSOLIDATED } from '../../../store/sessionStore';
import { formatRelativeDay } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { formatCount } from '../../../utils/text';
import { useGroupCurrency } from '../useGroupCurrency';
import { useInboxSummary } from './useInboxSummary';

const PARAMS = { entity: CONSOLIDATED, view: 'inbox', sort: 'oldest', limit: 3 } as const;

/** The oldest requests of the inbox, for the Command center. Renders nothing when none waits. */
export function WaitingSection() {
  const navigation = useAppNavigation();
  const currency = useGroupCurrency();
  const summary = useInboxSummary();
  const enabled = Boolean(summary?.inboxCount);
  const requests = useListSpendRequests(useOrganization().orgId, PARAMS, { query: { enabled } }).data?.items;
  if (!summary?.inboxCount || !requests) {
    return null;
  }
  return (
    <Section
      title="Waiting for you"
      icon="check-decagram-outline"
      action={{ label: 'See all', onPress: () => navigation.navigate('Approvals') }}
    >
      <Card isPadded={false}>
        {requests.map(request => (
          <ListRow
            key={request.id}
            leading={<Avatar icon={SPEND_TYPES[request.type].icon} />}
            title={request.description}
            amount={formatMoney(request.amount, request.currency)}
            facts={[request.requester.name, SPEND_TYPES[request.type].label, formatRelativeDay(request.date)]}
            onPress={() => navigation.navigate('SpendRequest', { id: request.id })}
          />
        ))}
        <TotalBar
          label={formatCount(summary.inboxCount, 'request')}
          value={formatMoney(summary.inboxAmount, currency)}
        />
      </Card>
    </Section>
  );
}
