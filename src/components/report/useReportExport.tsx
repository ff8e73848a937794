import { useEffect } from 'react';
import { v4 as createUuid } from 'uuid';
import type { RequestProgress } from '../../api/generated/api.schemas';
import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFileDownload } from '../../hooks/useFileDownload';
import { useHasPermission } from '../../hooks/useOrganization';
import { REQUEST_ID_HEADER, useRequestProgress } from '../../hooks/useRequestProgress';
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

/** Counts in tenths, because a screen reader announces every new message. */
function formatProgress(progress: RequestProgress | null): string {
  if (!progress) {
    return 'Preparing your file…';
  }
  const { stage, completedCount, totalCount } = progress;
  return totalCount > 0 ? `${stage}… ${10 * Math.floor((10 * completedCount) / totalCount)}%` : `${stage}…`;
}

/** A toast rather than a sheet, which would keep iOS from presenting the share sheet. */
function useProgressToast(requestId: string | undefined) {
  const isSlow = useDelayedFlag(requestId !== undefined);
  const message = formatProgress(useRequestProgress(requestId));
  useEffect(() => {
    if (isSlow) {
      showToast(message, 'info');
    }
  }, [isSlow, message]);
}

/** The Export action, which is false for a member who may not export, and the sheet to render beside it. */
export function useReportExport({ url, params }: ExportRequest) {
  const canExport = useHasPermission('reports.export');
  const sheet = useDisclosure();
  const download = useFileDownload();
  useProgressToast(download.isPending ? download.variables.headers?.[REQUEST_ID_HEADER] : undefined);

  const exportAction: AppBarAction | false = canExport && {
    label: 'Export',
    icon: 'share-variant-outline',
    onPress: sheet.open,
    isBusy: download.isPending,
    needsConnection: true,
  };
  const formatActions = FORMATS.map(({ format, ...action }) => ({
    ...action,
    onPress: () =>
      download.mutate(
        { url, params: { ...params, format }, headers: { [REQUEST_ID_HEADER]: createUuid() } },
        { onError: error => showErrorToast(error) },
      ),
  }));
  return {
    exportAction,
    exportSheet: <ActionMenu title="Export" actions={formatActions} {...sheet.props} />,
  };
}
