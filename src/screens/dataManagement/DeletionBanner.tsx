import { useRoute } from '@react-navigation/native';
import { Banner } from '../../components';
import { useOrganization } from '../../hooks/useOrganization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatDate } from '../../utils/dates';
import { useIsAdmin } from './useIsAdmin';

/** Tells every member, on every screen, when the organization will be deleted. */
export function DeletionBanner() {
  const { deletionDate } = useOrganization();
  return deletionDate ? <ScheduledDeletionBanner deletionDate={deletionDate} /> : null;
}

function ScheduledDeletionBanner({ deletionDate }: { deletionDate: string }) {
  const navigation = useAppNavigation();
  const { organizationName } = useOrganization();
  const isAdmin = useIsAdmin();
  if (useRoute().name === 'DeleteOrganization' && isAdmin) {
    return null;
  }
  const notice = `${organizationName} will be deleted on ${formatDate(deletionDate)}.`;
  return (
    <Banner
      tone="danger"
      icon="delete-outline"
      message={isAdmin ? notice : `${notice} An Admin can cancel this.`}
      action={isAdmin ? { label: 'Review', onPress: () => navigation.navigate('DeleteOrganization') } : undefined}
    />
  );
}
