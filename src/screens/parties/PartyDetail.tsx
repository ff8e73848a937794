import { useGetParty, useGetPartyAccount } from '../../api/generated/parties';
import { Banner, CardSkeleton, DetailScreen, QueryBoundary } from '../../components';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useHasPermission, useOrganization } from '../../hooks/useOrganization';
import { joinFacts } from '../../utils/text';
import { RecentReminders } from '../collections/RecentReminders';
import { ActivitySection, BalanceTiles, OpenDocumentsSection } from './PartyAccountSections';
import { PartyContactCard } from './PartyContactCard';
import { getPartySide, PARTY_KIND_LABELS } from './partyDisplay';
import { usePartyActions } from './usePartyActions';

/** One customer, vendor or contractor, on its own screen or beside a list. */
export function PartyDetail({ id }: { id: string }) {
  const { orgId } = useOrganization();
  const query = useGetParty(orgId, id);
  const { name: entityName } = useEntityScope(query.data?.entityId);
  const canViewAccount = useHasPermission(getPartySide(query.data).viewPermission) && query.data !== undefined;
  const accountQuery = useGetPartyAccount(orgId, id, { query: { enabled: canViewAccount } });
  const account = canViewAccount ? accountQuery.data : undefined;
  const { pinnedActions, menuActions, dialogs } = usePartyActions(query.data, account);
  const refetch = () => Promise.all([query.refetch(), canViewAccount && accountQuery.refetch()]);
  return (
    <>
      <DetailScreen
        title={query.data?.name ?? 'Contact'}
        subtitle={query.data && joinFacts([PARTY_KIND_LABELS[query.data.kind], entityName])}
        query={{ ...query, refetch }}
        history={query.data && { type: 'party', id }}
        header={query.data?.active === false && <Banner icon="archive-outline" tone="neutral" message="Archived" />}
        menuActions={menuActions}
        getPinnedActions={() => pinnedActions}
      >
        {party => (
          <>
            {canViewAccount && (
              <QueryBoundary query={accountQuery} skeleton={<CardSkeleton />}>
                {({ balance }) => <BalanceTiles party={party} balance={balance} />}
              </QueryBoundary>
            )}
            <PartyContactCard party={party} />
            {account && <OpenDocumentsSection party={party} account={account} />}
            {account && party.kind === 'customer' && <RecentReminders partyId={id} />}
            {account && <ActivitySection party={party} account={account} />}
          </>
        )}
      </DetailScreen>
      {dialogs}
    </>
  );
}
