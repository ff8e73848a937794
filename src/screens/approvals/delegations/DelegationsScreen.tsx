import { useState } from 'react';
import type { ApprovalDelegation } from '../../../api/generated/api.schemas';
import { deleteDelegation, useListDelegations } from '../../../api/generated/delegations';
import { Avatar, Badge, ConfirmDialog, ListScreen, showToast, type ColumnList } from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useOrganization, useProfile } from '../../../hooks/useOrganization';
import { formatDateRange } from '../../../utils/dates';
import { DelegationSheet } from './DelegationSheet';
import { describeDelegation } from './delegationText';

function useColumns(): ColumnList<ApprovalDelegation> {
  const { today } = useEntityScope();
  const userId = useProfile().id;
  return [
    { key: 'avatar', title: '', slot: 'leading', render: ({ delegate }) => <Avatar name={delegate.name} /> },
    { key: 'members', title: 'Delegation', slot: 'title', render: item => describeDelegation(item, userId) },
    { key: 'dates', title: 'Dates', render: item => formatDateRange({ from: item.startDate, to: item.endDate }) },
    {
      key: 'status',
      title: 'Status',
      slot: 'badge',
      width: 96,
      render: ({ startDate }) =>
        startDate <= today ? <Badge label="Now" tone="success" /> : <Badge label="Planned" />,
    },
  ];
}

export default function DelegationsScreen() {
  const { orgId, organizationName } = useOrganization();
  const query = useListDelegations(orgId);
  const creationSheet = useDisclosure();
  const [endingDelegation, setEndingDelegation] = useState<ApprovalDelegation>();
  const createAction = { label: 'Delegate approvals', needsConnection: true, onPress: creationSheet.open };
  return (
    <ListScreen
      title="Out of office"
      subtitle={organizationName}
      actions={[{ ...createAction, icon: 'plus', isPrimary: true }]}
      query={query}
      columns={useColumns()}
      getKey={delegation => delegation.id}
      getItemActions={delegation => [
        delegation.allowedActions.includes('delete') && {
          label: 'End delegation',
          icon: 'close-circle-outline',
          variant: 'danger',
          needsConnection: true,
          onPress: () => setEndingDelegation(delegation),
        },
      ]}
      empty={{
        icon: 'account-clock-outline',
        title: 'Going away?',
        message: 'Choose another approver to decide for you on those days, so that no request is held up.',
        action: createAction,
      }}
    >
      {creationSheet.isOpen && <DelegationSheet onClose={creationSheet.close} />}
      {endingDelegation && (
        <ConfirmDialog
          isOpen
          title="End this delegation?"
          message={`${endingDelegation.delegate.name} can no longer decide for ${endingDelegation.delegator.name}. Decisions already made stand.`}
          confirmLabel="End delegation"
          variant="danger"
          onConfirm={() =>
            deleteDelegation(orgId, endingDelegation.id).then(() => showToast('The delegation has ended.'))
          }
          onClose={() => setEndingDelegation(undefined)}
        />
      )}
    </ListScreen>
  );
}
