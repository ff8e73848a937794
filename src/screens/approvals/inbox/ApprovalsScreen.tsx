import { View } from 'react-native';
import type { SpendRequest } from '../../../api/generated/api.schemas';
import { Banner, getListItems, ListScreen, SegmentedTabs, tw } from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useIsWide } from '../../../hooks/useIsWide';
import { useOrganization } from '../../../hooks/useOrganization';
import { useSelection } from '../../../hooks/useSelection';
import type { RouteProps } from '../../../navigation/types';
import { useDecisions } from '../decisions/useDecisions';
import { DelegationBanner } from '../delegations/DelegationBanner';
import { SpendRequestDetail } from '../SpendRequestDetail';
import { ApprovalCard, getRequestLabel } from './ApprovalCard';
import { countFilters, InboxFilterSheet, NO_FILTERS } from './InboxFilterSheet';
import { InboxFooter } from './InboxFooter';
import { INBOX_TABS, OWN_TAB, TO_APPROVE_TAB } from './inboxTabs';
import { useInbox } from './useInbox';
import { useInboxColumns } from './useInboxColumns';

function MissingLimitBanner() {
  const { role, permissions, approvalLimit } = useOrganization();
  const isLimitMissing = role !== 'admin' && permissions.includes('spend.approve') && !approvalLimit;
  return isLimitMissing && <Banner tone="warning" message="You have no approval limit yet. Ask an Admin to set one." />;
}

export default function ApprovalsScreen({ route, navigation }: RouteProps<'Approvals'>) {
  const { tab, filters, query, summary, decisionCounts, scopeName, isNarrowed, listProps } = useInbox(route.params);
  const { createDecisionAction, listDecisionActions, decisionSheets } = useDecisions();
  const filterSheet = useDisclosure();
  const selection = useSelection();
  const isInbox = tab === TO_APPROVE_TAB;
  const filterCount = countFilters(filters);
  const openKey = route.params?.open;
  const hasOpenPane = useIsWide() && openKey !== undefined;
  const openInPane = (open: string | undefined) => navigation.setParams({ open });
  const selectTab = (value: string) => navigation.setParams({ tab: value, open: undefined });
  const tabs = INBOX_TABS.map(({ value, label, getCount }) => ({
    value,
    label,
    count: getCount({ ...summary, ...decisionCounts }),
  }));
  const ownRequestsAction = isInbox &&
    Boolean(summary?.ownSubmittedCount) && {
      label: 'See your own requests',
      variant: 'secondary' as const,
      onPress: () => selectTab(OWN_TAB.value),
    };
  return (
    <ListScreen<SpendRequest>
      {...listProps}
      title="Approvals"
      subtitle={scopeName}
      actions={[
        { label: 'Filter', icon: 'filter-variant', count: filterCount, onPress: filterSheet.open },
        { label: 'Out of office', icon: 'account-clock-outline', onPress: () => navigation.navigate('Delegations') },
      ]}
      header={
        <>
          <SegmentedTabs tabs={tabs} value={tab.value} onChange={selectTab} />
          <MissingLimitBanner />
          <DelegationBanner />
        </>
      }
      footer={
        isInbox && (
          <InboxFooter
            requests={getListItems(query.data)}
            {...{ selection, summary, isNarrowed, createDecisionAction }}
          />
        )
      }
      query={query}
      columns={useInboxColumns()}
      getKey={request => request.id}
      getItemLabel={getRequestLabel}
      getItemActions={isInbox ? request => listDecisionActions(request).reverse() : undefined}
      selection={isInbox ? selection : undefined}
      renderItem={(request, state) => (
        <View style={tw`px-4 pt-3`}>
          <ApprovalCard
            {...state}
            request={request}
            selection={isInbox ? selection : undefined}
            actions={hasOpenPane ? [] : listDecisionActions(request, ['reject', 'approve'])}
          />
        </View>
      )}
      searchPlaceholder="Search requests, vendors, people"
      onClearFilters={filterCount > 0 && (() => navigation.setParams(NO_FILTERS))}
      onPressItem={({ id }) => navigation.navigate('SpendRequest', { id })}
      recordPane={{
        openKey,
        onChange: openInPane,
        render: id => <SpendRequestDetail id={id} onDeleted={() => openInPane(undefined)} />,
      }}
      empty={{ ...tab.empty, action: ownRequestsAction }}
    >
      <InboxFilterSheet value={filters} onChange={changes => navigation.setParams(changes)} {...filterSheet.props} />
      {decisionSheets}
    </ListScreen>
  );
}
