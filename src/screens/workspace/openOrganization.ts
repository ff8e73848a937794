import { showErrorToast } from '../../components';
import { loadProfile } from '../../store/sessionActions';

/** Switches to an organization that was just created or joined. That write succeeded, so this never rejects. */
export async function openOrganization(orgId: string): Promise<void> {
  await loadProfile({ orgId }).catch(showErrorToast);
}
