import { useQueryClient } from '@tanstack/react-query';
import type { ComponentType } from 'react';
import type { OwedAmount } from '../../../api/generated/api.schemas';
import { useGetSpendSummary, useListSpendRequests } from '../../../api/generated/spend';
import { invalidateAllQueries } from '../../../api/queryClient';
import {
  Banner,
  Card,
  CardGrid,
  DataTable,
  EmptyState,
  KpiTile,
  ListSkeleton,
  QueryBoundary,
  RefreshErrorBanner,
  Screen,
  ScrollBody,
  Section,
  Skeleton,
  SkeletonGroup,
} from '../../../components';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { formatMoney, formatNumber } from '../../../utils/money';
import { formatCount } from '../../../utils/text';
import { AttentionSection } from '../../commandCenter/AttentionSection';
import { UnsentDraftsSection } from '../../drafts/UnsentDraftsSection';
import { useDrafts } from '../../drafts/useDrafts';
import { useNotificationsAction } from '../../notifications/NotificationBell';
import { useSearchAction } from '../../search/SearchButton';
import { WeekHoursSection } from '../../time/timesheet/WeekHoursSection';
import { useRequestColumns } from '../list/useRequestColumns';
import { SpendOptionsPrefetch } from '../spendOptions';
import { DocumentTiles } from './DocumentTiles';
import { StartTiles } from './StartTiles';

const RECENT_REQUEST_COUNT = 5;

function useSummaryQuery() {
  const { orgId, entityParam } = useEntityScope();
  return useGetSpendSummary(orgId, { entity: entityParam });
}

/** Each entity pays in its own currency, so the amounts are listed rather than added. */
function describeOwedAmounts(owed: readonly OwedAmount[], scopeCurrency: string) {
  const main = owed.find(({ currency }) => currency === scopeCurrency) ?? owed.at(0);
  if (!main) {
    return { value: formatMoney('0', scopeCurrency), caption: 'Nothing outstanding' };
  }
  const others = owed.filter(item => item !== main).map(({ amount, currency }) => `+ ${formatMoney(amount, currency)}`);
  return { value: formatMoney(main.amount, main.currency), caption: others.join(' ') || 'Approved, not paid yet' };
}

function SummaryTiles() {
  const navigation = useAppNavigation();
  const { currency } = useEntityScope();
  const openRequests = (status: string, type?: string) => navigation.navigate('Spend', { view: 'mine', status, type });
  const skeleton = (
    <SkeletonGroup>
      <Skeleton height={104} />
    </SkeletonGroup>
  );
  return (
    <QueryBoundary query={useSummaryQuery()} skeleton={skeleton} isCompact>
      {({ owedToMember, ownSubmittedCount, ownDraftCount, ownChangesRequestedCount }) => (
        <>
          {ownChangesRequestedCount > 0 && (
            <Banner
              isInset
              tone="warning"
              icon="comment-question-outline"
              message={`${formatCount(ownChangesRequestedCount, 'request')} came back for changes.`}
              action={{ label: 'Review', onPress: () => openRequests('changes_requested') }}
            />
          )}
          <CardGrid minItemWidth={140}>
            <KpiTile
              label="Owed to you"
              color="green"
              {...describeOwedAmounts(owedToMember, currency)}
              onPress={() => openRequests('approved', 'reimbursement')}
            />
            <KpiTile
              label="With approvers"
              value={formatNumber(ownSubmittedCount)}
              caption={ownDraftCount > 0 ? `${formatCount(ownDraftCount, 'draft')} to finish` : 'No drafts'}
              onPress={() => openRequests('submitted')}
            />
          </CardGrid>
        </>
      )}
    </QueryBoundary>
  );
}

function OpenItems() {
  return <AttentionSection isHiddenWhenClear />;
}

function UnsentDrafts() {
  return <UnsentDraftsSection drafts={useDrafts()} />;
}

function RecentRequests() {
  const navigation = useAppNavigation();
  const { orgId, entityParam } = useEntityScope();
  const query = useListSpendRequests(orgId, { entity: entityParam, view: 'mine', limit: RECENT_REQUEST_COUNT });
  const columns = useRequestColumns({ showsRequester: false });
  const openList = () => navigation.navigate('Spend', { view: 'mine' });
  return (
    <Section
      title="Your requests"
      icon="receipt-text-outline"
      action={Boolean(query.data?.items.length) && { label: 'See all', onPress: openList }}
    >
      <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={3} />} isCompact>
        {({ items }) =>
          items.length > 0 ? (
            <DataTable
              items={items}
              columns={columns}
              getKey={request => request.id}
              onPressItem={({ id }) => navigation.navigate('SpendRequest', { id })}
            />
          ) : (
            <Card>
              <EmptyState
                isCompact
                icon="receipt-text-outline"
                title="No requests yet"
                message="Scan a receipt to make your first one."
              />
            </Card>
          )
        }
      </QueryBoundary>
    </Section>
  );
}

/** In order. A section runs its own query, and renders nothing when it has nothing for this member. */
const SECTIONS: Record<string, ComponentType> = {
  SummaryTiles,
  OpenItems,
  UnsentDrafts,
  DocumentTiles,
  StartTiles,
  WeekHoursSection,
  RecentRequests,
};

/** The first screen of a member without the Command center. Its actions work before any query has an answer. */
export default function EmployeeHomeScreen() {
  const queryClient = useQueryClient();
  const summaryQuery = useSummaryQuery();
  return (
    <Screen
      title="Home"
      actions={[useSearchAction(), useNotificationsAction()]}
      dataUpdatedAt={summaryQuery.dataUpdatedAt}
      header={<RefreshErrorBanner query={summaryQuery} />}
    >
      <ScrollBody onRefresh={() => invalidateAllQueries(queryClient)}>
        {Object.entries(SECTIONS).map(([name, HomeSection]) => (
          <HomeSection key={name} />
        ))}
      </ScrollBody>
      <SpendOptionsPrefetch />
    </Screen>
  );
}
