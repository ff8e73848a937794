import { useContext, useState } from 'react';
import { useProfile } from '../../hooks/useOrganization';
import { MembershipContext } from '../../store/SessionContext';
import { EntityStep, InvitationsStep, NameStep, NoEntitiesStep, OrganizationStep } from './steps';

/** Shows the first step that the profile still lacks, so that a reload or a second device resumes at it. */
export default function OnboardingScreen() {
  const { name, invitations } = useProfile();
  const membership = useContext(MembershipContext);
  const [showsInvitations, setShowsInvitations] = useState(true);

  if (!membership) {
    return showsInvitations && invitations.length > 0 ? (
      <InvitationsStep onCreateOrganization={() => setShowsInvitations(false)} />
    ) : (
      <OrganizationStep onShowInvitations={() => setShowsInvitations(true)} />
    );
  }
  if (!name) {
    return <NameStep />;
  }
  const canCreateEntity = membership.permissions.includes('organization.manage') && !membership.hasPartialScope;
  return canCreateEntity ? <EntityStep /> : <NoEntitiesStep />;
}
