import type { CustomReport } from '../../api/generated/api.schemas';
import { usePinCustomReport } from '../../api/generated/custom-reports';
import { showErrorToast, type AppBarAction } from '../../components';
import { useOrganization } from '../../hooks/useOrganization';

export function usePinAction(): (report: CustomReport) => AppBarAction {
  const { orgId } = useOrganization();
  const pinReport = usePinCustomReport({ mutation: { onError: error => showErrorToast(error) } });
  return ({ id, isPinned }) => ({
    label: isPinned ? 'Unpin' : 'Pin',
    icon: isPinned ? 'pin' : 'pin-outline',
    needsConnection: true,
    onPress: () => pinReport.mutate({ orgId, id, data: { isPinned: !isPinned } }),
  });
}
