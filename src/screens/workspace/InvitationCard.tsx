import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import type { ReceivedInvitation } from '../../api/generated/api.schemas';
import { acceptInvitation } from '../../api/generated/members';
import { Avatar, Button, Card, showErrorToast, Text, tw } from '../../components';
import { formatShortDate } from '../../utils/dates';
import { joinFacts } from '../../utils/text';
import { openOrganization } from './openOrganization';

export function InvitationCard({ invitation }: { invitation: ReceivedInvitation }) {
  const { id, orgId, organizationName, invitedByName, roleName, expiresAt } = invitation;
  const acceptance = useMutation({
    mutationFn: () => acceptInvitation(id),
    onSuccess: () => openOrganization(orgId),
    onError: showErrorToast,
  });
  return (
    <Card style={tw`flex-row items-center gap-3`}>
      <Avatar name={organizationName} size={40} />
      <View style={tw`flex-1`}>
        <Text variant="subtitle">{organizationName}</Text>
        <Text variant="secondary">{joinFacts([roleName, `From ${invitedByName}`])}</Text>
        <Text variant="secondary">Open until {formatShortDate(expiresAt)}</Text>
      </View>
      <Button
        label="Accept"
        accessibilityLabel={`Accept the invitation to ${organizationName}`}
        onPress={() => acceptance.mutate()}
        isBusy={acceptance.isPending}
        needsConnection
      />
    </Card>
  );
}
