import { useGetSpendSummary } from '../../../api/generated/spend';
import { useHasPermission, useOrganization } from '../../../hooks/useOrganization';
import { CONSOLIDATED } from '../../../store/sessionStore';

/** The inbox spans the member's entities whatever the entity switcher shows, so that no request is overlooked. */
export function useInboxSummary(entity = CONSOLIDATED) {
  const enabled = useHasPermission('spend.approve');
  return useGetSpendSummary(useOrganization().orgId, { entity }, { query: { enabled } }).data;
}

export function useInboxCount(): number | undefined {
  return useInboxSummary()?.inboxCount;
}
