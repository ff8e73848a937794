import type { AxiosProgressEvent } from 'axios';
import type { ExportedFile, PickedFile } from '../services/types';
import { sendRequestForResponse } from './sendRequest';

const BINARY_MIME_TYPE = 'application/octet-stream';

export interface TransferRequest {
  /** The API path, such as `/orgs/{orgId}/reports/trial-balance`. */
  url: string;
  params?: object;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  /** Receives the transferred fraction, from 0 to 1. */
  onProgress?(fraction: number): void;
}

export interface DownloadRequest extends TransferRequest {
  /** The file's name. It defaults to the name in the `Content-Disposition` header. */
  fileName?: string;
}

export interface UploadRequest extends TransferRequest {
  file: PickedFile;
  /** Replaces the generated key, for an upload that is stored and replayed later. */
  idempotencyKey?: string;
}

function createProgressListener(onProgress: TransferRequest['onProgress']) {
  return ({ progress }: AxiosProgressEvent) => {
    if (progress !== undefined) {
      onProgress?.(progress);
    }
  };
}

/** Reads the file name of a `Content-Disposition` header, preferring the UTF-8 form of RFC 6266. */
function parseFileName(header: string): string | undefined {
  const encodedName = /filename\*=UTF-8''([^;]+)/i.exec(header)?.[1];
  return encodedName ? decodeURIComponent(encodedName) : /filename="((?:[^"\\]|\\.)+)"/i.exec(header)?.[1];
}

export async function downloadFile({ fileName, onProgress, ...request }: DownloadRequest): Promise<ExportedFile> {
  const { data, headers } = await sendRequestForResponse<Blob>({
    ...request,
    method: 'GET',
    responseType: 'blob',
    timeout: 0,
    onDownloadProgress: createProgressListener(onProgress),
  });
  return {
    name: fileName ?? parseFileName(String(headers['content-disposition'])) ?? 'Ledgerspan export',
    mimeType: String(headers['content-type'] ?? BINARY_MIME_TYPE).split(';')[0],
    content: data,
  };
}

/** Posts the file's bytes as the request body, and returns the JSON response. */
export async function uploadFile<Body>({ file, onProgress, headers, ...request }: UploadRequest): Promise<Body> {
  const { data } = await sendRequestForResponse<Body>({
    ...request,
    method: 'POST',
    data: file.body,
    bodyIdentity: file.uri,
    // The server determines the type from the content. Android refuses a request body without a content type.
    headers: { ...headers, 'Content-Type': BINARY_MIME_TYPE },
    // axios would serialize a phone's `{ uri }` body as JSON.
    transformRequest: body => body,
    timeout: 0,
    onUploadProgress: createProgressListener(onProgress),
  });
  return data;
}
