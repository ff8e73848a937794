import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import type { ReceivedInvitation } from '../../api/generated/api.schemas';
import { acceptInvitation, declineInvitation } from '../../api/generated/members';
import { Avatar, Button, Card, ConfirmDialog, showErrorToast, Text, tw } from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';
import { formatShortDate } from '../../utils/dates';
import { joinFacts } from '../../utils/text';
import { openOrganization } from './openOrganization';

export function InvitationCard({ invitation }: { invitation: ReceivedInvitation }) {
  const { id, orgId, organizationName, invitedByName, roleName, endDate, expiresAt } = invitation;
  const declineDialog = useDisclosure();
  const acceptance = useMutation({
    mutationFn: () => acceptInvitation(id),
    onSuccess: () => openOrganization(orgId),
    onError: showErrorToast,
  });
  return (
    <Card style={tw`gap-3`}>
      <View style={tw`flex-row items-center gap-3`}>
        <Avatar name={organizationName} size={40} />
        <View style={tw`flex-1`}>
          <Text variant="subtitle">{organizationName}</Text>
          <Text variant="secondary">{joinFacts([roleName, `From ${invitedByName}`])}</Text>
          <Text variant="secondary">
            {joinFacts([
              `Accept by ${formatShortDate(expiresAt)}`,
              endDate && `Access until ${formatShortDate(endDate)}`,
            ])}
          </Text>
        </View>
      </View>
      <View style={tw`flex-row gap-2`}>
        <Button
          label="Decline"
          accessibilityLabel={`Decline the invitation to ${organizationName}`}
          variant="secondary"
          onPress={declineDialog.open}
          needsConnection
          style={tw`flex-1`}
        />
        <Button
          label="Accept"
          accessibilityLabel={`Accept the invitation to ${organizationName}`}
          onPress={() => acceptance.mutate()}
          isBusy={acceptance.isPending}
          needsConnection
          style={tw`flex-1`}
        />
      </View>
      <ConfirmDialog
        {...declineDialog.props}
        title={`Decline the invitation to ${organizationName}?`}
        message={`To join later, you need a new invitation from ${invitedByName}.`}
        confirmLabel="Decline"
        variant="danger"
        onConfirm={() => declineInvitation(id)}
      />
    </Card>
  );
}
