import { useListDelegations } from '../../../api/generated/delegations';
import { Banner } from '../../../components';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useProfile } from '../../../hooks/useOrganization';
import { formatShortDate } from '../../../utils/dates';
import { describeDelegation } from './delegationText';

/** The delegations from or to the member that apply today. */
export function DelegationBanner() {
  const { orgId, today } = useEntityScope();
  const userId = useProfile().id;
  const sentences = (useListDelegations(orgId).data?.items ?? [])
    .filter(({ delegator, delegate }) => [delegator.userId, delegate.userId].includes(userId))
    .filter(({ startDate, endDate }) => startDate <= today && today <= endDate)
    .map(delegation => `${describeDelegation(delegation, userId)} until ${formatShortDate(delegation.endDate)}.`);
  return sentences.length > 0 && <Banner tone="neutral" icon="account-switch-outline" message={sentences.join(' ')} />;
}
