import { useMutation } from '@tanstack/react-query';
import { cancelOrganizationDeletion, deleteOrganization } from '../../api/generated/data-management';
import { showErrorToast, showToast, Text, type Action } from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useOrganization } from '../../hooks/useOrganization';
import { TypedConfirmationSheet } from './TypedConfirmationSheet';

/** `deletionAction` schedules the organization's deletion through `confirmationSheet`, or cancels a scheduled one. */
export function useOrganizationDeletion(deleteLabel: string) {
  const { orgId, organizationName, deletionDate } = useOrganization();
  const confirmation = useDisclosure();
  const cancellation = useMutation({
    mutationFn: () => cancelOrganizationDeletion(orgId),
    onSuccess: () => showToast(`${organizationName} will not be deleted.`),
    onError: error => showErrorToast(error),
  });
  const action: Action = deletionDate
    ? { label: 'Cancel deletion', onPress: () => cancellation.mutate(), isBusy: cancellation.isPending }
    : { label: deleteLabel, variant: 'danger', onPress: confirmation.open };
  const confirmationSheet = confirmation.isOpen && (
    <TypedConfirmationSheet
      title={`Delete ${organizationName}?`}
      expectedText={organizationName}
      confirmLabel="Delete in 30 days"
      onConfirm={() => deleteOrganization(orgId, { name: organizationName })}
      onClose={confirmation.close}
    >
      <Text color="textSecondary">
        In 30 days, all books, attachments and the audit trail are removed. After that, nobody can bring them back.
      </Text>
    </TypedConfirmationSheet>
  );
  return { deletionAction: { ...action, needsConnection: true }, confirmationSheet };
}
