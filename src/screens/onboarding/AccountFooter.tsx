import { useContext } from 'react';
import { View } from 'react-native';
import { Button, Text, tw } from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useOrganization, useProfile } from '../../hooks/useOrganization';
import { selectOrganization } from '../../store/sessionActions';
import { MembershipContext } from '../../store/SessionContext';
import { formatDate } from '../../utils/dates';
import { DeleteAccountSheet } from '../dataManagement/DeleteAccountSheet';
import { useOrganizationDeletion } from '../dataManagement/useOrganizationDeletion';
import { useSignOut } from '../drafts/useSignOut';
import { InvitationCard } from '../workspace/InvitationCard';

/** Settings opens only once the organization has an entity, so its Admin deletes it here. */
function OrganizationDeletionRow() {
  const { organizationName, deletionDate } = useOrganization();
  const { deletionAction, confirmationSheet } = useOrganizationDeletion('Delete organization');
  return (
    <View style={tw`flex-row items-center justify-end gap-2`}>
      {deletionDate && (
        <Text variant="secondary" color="danger" style={tw`flex-1`}>
          {organizationName} will be deleted on {formatDate(deletionDate)}.
        </Text>
      )}
      <Button {...deletionAction} variant="text" size="small" />
      {confirmationSheet}
    </View>
  );
}

/** The ways out of an onboarding step: an invitation, another organization, signing out or a deletion. */
export function AccountFooter() {
  const { email, memberships, invitations } = useProfile();
  const current = useContext(MembershipContext);
  const deletionSheet = useDisclosure();
  const { requestSignOut, signOutDialog } = useSignOut();
  return (
    <View style={tw`gap-2`}>
      {current && invitations.map(invitation => <InvitationCard key={invitation.id} invitation={invitation} />)}
      {memberships
        .filter(({ orgId }) => orgId !== current?.orgId)
        .map(({ orgId, organizationName }) => (
          <Button
            key={orgId}
            label={`Switch to ${organizationName}`}
            variant="text"
            onPress={() => selectOrganization(orgId)}
          />
        ))}
      <View style={tw`flex-row items-center justify-between gap-2 border-t border-border pt-2`}>
        <Text variant="secondary" numberOfLines={1} style={tw`shrink`}>
          Signed in as {email}
        </Text>
        <Button label="Sign out" variant="text" size="small" onPress={requestSignOut} />
      </View>
      {current?.role === 'admin' && <OrganizationDeletionRow />}
      {!current && (
        <Button label="Delete account" variant="text" size="small" style={tw`self-end`} onPress={deletionSheet.open} />
      )}
      {signOutDialog}
      {deletionSheet.isOpen && <DeleteAccountSheet onClose={deletionSheet.close} />}
    </View>
  );
}
