import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { ApiError } from '../api/ApiError';
import { uploadFile, type UploadRequest } from '../api/fileTransfer';

/** A mutation that posts a picked file as the request body. `progress` is the uploaded fraction, from 0 to 1. */
export function useFileUpload<Body>() {
  const [progress, setProgress] = useState(0);
  const mutation = useMutation<Body, ApiError, Omit<UploadRequest, 'onProgress'>>({
    mutationFn: request => uploadFile<Body>({ ...request, onProgress: setProgress }),
    onMutate: () => setProgress(0),
  });
  return { ...mutation, progress };
}
