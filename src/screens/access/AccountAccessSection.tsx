import { leaveOrganization } from '../../api/generated/members';
import { Card, ConfirmDialog, Icon, OptionRow, Section, showToast } from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useOrganization } from '../../hooks/useOrganization';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** The part of the profile where a member ends their own access. */
export function AccountAccessSection() {
  const navigation = useAppNavigation();
  const { orgId, organizationName, isOwner } = useOrganization();
  const leaveDialog = useDisclosure();

  async function leaveCurrentOrganization() {
    await leaveOrganization(orgId);
    showToast(`You left ${organizationName}.`);
  }

  return (
    <Section title="Your access" icon="shield-key-outline">
      <Card isPadded={false}>
        <OptionRow
          icon="cellphone"
          label="Signed-in devices"
          description="See where you're signed in, and sign out from here"
          trailing={<Icon name="chevron-right" color="textSecondary" />}
          onPress={() => navigation.navigate('Devices')}
        />
        <OptionRow
          icon="account-remove-outline"
          color="danger"
          label={`Leave ${organizationName}`}
          disabledReason={isOwner ? 'Transfer ownership to another member first' : undefined}
          onPress={leaveDialog.open}
        />
      </Card>
      <ConfirmDialog
        {...leaveDialog.props}
        title={`Leave ${organizationName}?`}
        message="You lose access at once and need a new invitation to come back. What you recorded stays in the books."
        confirmLabel="Leave"
        variant="danger"
        onConfirm={leaveCurrentOrganization}
      />
    </Section>
  );
}
