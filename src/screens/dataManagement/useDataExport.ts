import { useEffect, useRef } from 'react';
import { v4 as createUuid } from 'uuid';
import { useFileDownload } from '../../hooks/useFileDownload';
import { useOrganization } from '../../hooks/useOrganization';
import { REQUEST_ID_HEADER, useRequestProgress } from '../../hooks/useRequestProgress';

/** Downloads the organization's archive. Leaving the screen stops the download. */
export function useDataExport() {
  const { orgId } = useOrganization();
  const download = useFileDownload();
  const abortController = useRef<AbortController>(undefined);
  const progress = useRequestProgress(download.isPending ? download.variables.headers?.[REQUEST_ID_HEADER] : undefined);
  useEffect(() => () => abortController.current?.abort(), []);

  function startExport() {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    download.mutate({ url: `/orgs/${orgId}/export`, headers: { [REQUEST_ID_HEADER]: createUuid() }, signal });
  }

  function stopExport() {
    abortController.current?.abort();
    download.reset();
  }

  return { status: download.status, error: download.error, progress, startExport, stopExport };
}
