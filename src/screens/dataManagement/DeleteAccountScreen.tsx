import type { Membership } from '../../api/generated/api.schemas';
import { ActionBar, ActionRow, Card, Screen, ScrollBody, Section, Text, type ActionList } from '../../components';
import { sizes } from '../../constants/theme';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useOrganization, useProfile } from '../../hooks/useOrganization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectOrganization } from '../../store/sessionActions';
import { formatDate } from '../../utils/dates';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { Introduction, PointList, type Point } from './parts';

const EFFECTS: Point[] = [
  { icon: 'account-off-outline', text: 'Your name, e-mail address and network addresses are erased.' },
  { icon: 'logout', text: "You leave every organization, and you're signed out on every device." },
  { icon: 'book-open-outline', text: 'What you recorded stays in the books and the audit trail, as “Deleted user”.' },
  { icon: 'cloud-off-outline', text: "Drafts that this device hasn't sent are discarded." },
];

/** An organization that keeps its owner from deleting their account, with the ways to resolve that. */
function OwnedOrganizationCard({ membership }: { membership: Membership }) {
  const navigation = useAppNavigation();
  const { orgId, organizationName, deletionDate } = membership;
  const isCurrent = useOrganization().orgId === orgId;
  const actions: ActionList = isCurrent
    ? [
        { label: 'Open members', variant: 'secondary', onPress: () => navigation.navigate('Members') },
        !deletionDate && {
          label: 'Delete organization',
          variant: 'secondary',
          onPress: () => navigation.navigate('DeleteOrganization'),
        },
      ]
    : [{ label: `Switch to ${organizationName}`, variant: 'secondary', onPress: () => selectOrganization(orgId) }];
  return (
    <Card>
      <Text variant="subtitle">You own {organizationName}</Text>
      <Text color="textSecondary">
        {deletionDate
          ? `It will be deleted on ${formatDate(
              deletionDate,
            )}. Come back then, or transfer ownership to another member.`
          : 'An organization needs an owner. Open a member and transfer ownership to them, or delete the organization.'}
      </Text>
      <ActionRow actions={actions} />
    </Card>
  );
}

export default function DeleteAccountScreen() {
  const { email, memberships } = useProfile();
  const isPreviewing = Boolean(useOrganization().preview);
  const confirmation = useDisclosure();
  const ownedMemberships = memberships.filter(({ isOwner }) => isOwner);
  const ownershipReason = ownedMemberships.length > 0 ? 'Not while you own an organization' : undefined;
  const deleteAction = {
    label: 'Delete account…',
    variant: 'danger',
    onPress: confirmation.open,
    needsConnection: true,
    disabledReason: isPreviewing ? 'Exit the preview first' : ownershipReason,
  } as const;
  return (
    <Screen
      title="Delete account"
      subtitle={email}
      footer={<ActionBar actions={[deleteAction]} maxWidth={sizes.contentMaxWidth} />}
    >
      <ScrollBody isNarrow>
        <Introduction
          icon="account-remove-outline"
          tone="danger"
          title="Delete your account"
          message="This takes effect at once and can't be undone. Signing in again later starts a new, empty account."
        />
        {ownedMemberships.length > 0 && (
          <Section title="Do this first">
            {ownedMemberships.map(membership => (
              <OwnedOrganizationCard key={membership.orgId} membership={membership} />
            ))}
          </Section>
        )}
        <Section title="What happens">
          <Card>
            <PointList points={EFFECTS} />
          </Card>
        </Section>
      </ScrollBody>
      {confirmation.isOpen && <DeleteAccountSheet onClose={confirmation.close} />}
    </Screen>
  );
}
