import { useEffect } from 'react';
import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFileDownload } from '../../hooks/useFileDownload';
import { useHasPermission } from '../../hooks/useOrganization';
import { showErrorToast, showToast } from '../feedback/toast';
import type { AppBarAction } from '../layout/AppBarActions';
import { ActionMenu } from '../sheets/ActionMenu';

const FORMATS = [
  { format: 'pdf', label: 'PDF', icon: 'file-pdf-box', description: 'Laid out to print or send' },
  { format: 'xlsx', label: 'Excel', icon: 'file-excel-outline', description: 'A workbook with figures as numbers' },
  { format: 'csv', label: 'CSV', icon: 'file-delimited-outline', description: 'Plain rows for other software' },
] as const;

/** A report's API path and parameters, without `format`. */
export interface ExportRequest {
  url: string;
  params?: object;
}

/** The Export action, which is false for a member who may not export, and the sheet to render beside it. */
export function useReportExport({ url, params }: ExportRequest) {
  const canExport = useHasPermission('reports.export');
  const sheet = useDisclosure();
  const download = useFileDownload();
  const isSlow = useDelayedFlag(download.isPending);
  useEffect(() => {
    if (isSlow) {
      showToast('Preparing your file…', 'info');
    }
  }, [isSlow]);

  const exportAction: AppBarAction | false = canExport && {
    label: 'Export',
    icon: 'share-variant-outline',
    onPress: sheet.open,
    isBusy: download.isPending,
    needsConnection: true,
  };
  const formatActions = FORMATS.map(({ format, ...action }) => ({
    ...action,
    onPress: () => download.mutate({ url, params: { ...params, format } }, { onError: error => showErrorToast(error) }),
  }));
  return { exportAction, exportSheet: <ActionMenu title="Export" actions={formatActions} {...sheet.props} /> };
}
