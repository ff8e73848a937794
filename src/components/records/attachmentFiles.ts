import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';
import { getErrorMessage } from '../../api/ApiError';
import { downloadFile, uploadFile } from '../../api/fileTransfer';
import type { Attachment, AttachmentRecordType } from '../../api/generated/api.schemas';
import { NOT_PERSISTED } from '../../api/queryClient';
import { useOrganization } from '../../hooks/useOrganization';
import type { PickedFile } from '../../services/types';
import { formatNumber } from '../../utils/money';
import { showToast } from '../feedback/toast';

const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_ATTACHMENT_BYTE_COUNT = 15 * BYTES_PER_MEGABYTE;

/** The form value of the files that are uploaded once the record is saved. */
export const pendingFilesSchema = z.array(z.custom<PickedFile>());

export interface AttachmentOwner {
  recordType: AttachmentRecordType;
  recordId: string;
}

/** Whether every platform's `Image` displays the type. */
export function isDisplayableImage(contentType: string): boolean {
  return /^image\/(jpeg|png|webp|gif)$/.test(contentType);
}

export function formatFileSize(byteCount: number): string {
  return byteCount < BYTES_PER_MEGABYTE
    ? `${Math.ceil(byteCount / BYTES_PER_KILOBYTE)} KB`
    : `${formatNumber(byteCount / BYTES_PER_MEGABYTE, { decimals: 1 })} MB`;
}

export function getAttachmentUrl(orgId: string, attachmentId: string): string {
  return `/orgs/${orgId}/attachments/${attachmentId}/content`;
}

/**
 * Uploads `files` in order, and resolves to whether all were attached. It reports failures in a toast and never
 * rejects: the record is already saved, so its form must not be submitted again.
 */
export async function uploadAttachments(orgId: string, owner: AttachmentOwner, files: readonly PickedFile[]) {
  const failures: string[] = [];
  for (const file of files) {
    try {
      await uploadFile({ url: `/orgs/${orgId}/attachments`, params: { ...owner, fileName: file.name }, file });
    } catch (error) {
      failures.push(`${file.name} wasn't attached. ${getErrorMessage(error)}`);
    }
  }
  if (failures.length > 0) {
    showToast(failures.join(' '), 'danger');
  }
  return failures.length === 0;
}

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** A stored picture as a data URL, because a browser's `Image` cannot send the access token. */
export function useStoredImage(url: string, staleTime: number | 'static') {
  return useQuery({
    ...NOT_PERSISTED,
    queryKey: [url],
    queryFn: async ({ signal }) => readDataUrl((await downloadFile({ url, signal })).content),
    staleTime,
    gcTime: 60_000,
  });
}

export function useAttachmentImage(attachment: Pick<Attachment, 'id'>) {
  return useStoredImage(getAttachmentUrl(useOrganization().orgId, attachment.id), 'static');
}
