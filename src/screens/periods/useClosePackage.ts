import { showErrorToast, type Action } from '../../components';
import { useFileDownload } from '../../hooks/useFileDownload';
import { useOrganization } from '../../hooks/useOrganization';

/** The action that exports a month's close package. It is false for a member who may not export statements. */
export function useClosePackage(entityParam: string, month: string) {
  const { orgId, permissions } = useOrganization();
  const download = useFileDownload();
  const request = { url: `/orgs/${orgId}/periods/${month}/package`, params: { entity: entityParam } };
  const action = {
    label: 'Export package',
    icon: 'file-pdf-box',
    needsConnection: true,
    isBusy: download.isPending,
    onPress: () => download.mutate(request, { onError: error => showErrorToast(error) }),
  } as const satisfies Action;
  return permissions.includes('reports.view') && permissions.includes('reports.export') && action;
}
