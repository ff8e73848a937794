import { useMutation } from '@tanstack/react-query';
import { downloadFile, type DownloadRequest } from '../api/fileTransfer';
import { useServices } from '../services/ServicesContext';

/** A mutation that downloads an authorized file, then opens the share sheet on a phone or saves it in the browser. */
export function useFileDownload() {
  const { fileExporter } = useServices();
  return useMutation({
    mutationFn: async (request: DownloadRequest) => fileExporter.exportFile(await downloadFile(request)),
  });
}
