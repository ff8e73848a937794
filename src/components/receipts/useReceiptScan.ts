import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import type { Entity } from '../../api/generated/api.schemas';
import { showErrorToast, showToast } from '..';
import { MAX_ATTACHMENT_BYTE_COUNT } from '../records/attachmentFiles';
import { useServices } from '../../services/ServicesContext';
import type { CaptureResult, PickedFile } from '../../services/types';
import type { ReceiptFields } from '../../utils/receipts/parseReceiptText';

const CAMERA_NOTICES: Partial<Record<CaptureResult['status'], string>> = {
  denied: "The camera wasn't allowed. Choose a picture instead.",
  blocked: 'The camera is turned off for Ledgerspan in your settings. Choose a picture instead.',
  unavailable: 'No camera is available. Choose a picture instead.',
};

/** The fields that the surrounding form must have. */
export interface ReceiptValues {
  receipt: PickedFile | null;
  ocrData: ReceiptFields | null;
}

export interface ReceiptScanOptions {
  entity: Entity;
  /** Fills in the form. `previous` is the reading of a picture that was replaced. */
  onRead: (reading: ReceiptFields, previous: ReceiptFields | null) => void;
  /** Opens the camera at once, and is called if the user closes it without a picture. */
  onCancelFirstCapture?: () => void;
}

function useReceiptReading({ entity, onRead }: ReceiptScanOptions) {
  const { receiptReader } = useServices();
  const { getValues, setValue } = useFormContext<ReceiptValues>();
  const [readingUri, setReadingUri] = useState<string>();
  const lastReading = useRef<ReceiptFields>(null);

  function applyReading(reading: ReceiptFields) {
    onRead(reading, lastReading.current);
    lastReading.current = reading;
    setValue('ocrData', reading);
  }

  function setReceipt(image: PickedFile | null) {
    setValue('receipt', image, { shouldDirty: true });
    setValue('ocrData', null);
    setReadingUri(image?.uri);
  }

  async function readImage(image: PickedFile) {
    if ((image.size ?? 0) > MAX_ATTACHMENT_BYTE_COUNT) {
      showToast(`${image.name} is larger than 15 MB. Choose a smaller picture.`, 'danger');
      return;
    }
    setReceipt(image);
    const reading = await receiptReader.readReceipt(image, { countryCode: entity.country });
    // The user may have replaced or removed the picture during the read.
    if (getValues('receipt')?.uri === image.uri) {
      applyReading(reading);
    }
    setReadingUri(uri => (uri === image.uri ? undefined : uri));
  }

  return { isReading: readingUri !== undefined, readImage, removeReceipt: () => setReceipt(null) };
}

/** Gets a receipt from the camera or the gallery, and reads it. */
export function useReceiptScan(options: ReceiptScanOptions) {
  const { onCancelFirstCapture } = options;
  const { imagePicker } = useServices();
  const { readImage, ...reading } = useReceiptReading(options);
  const [camera, setCamera] = useState<'first' | 'open' | 'closed'>(onCancelFirstCapture ? 'first' : 'closed');
  const [fallback, setFallback] = useState<CaptureResult>();

  function pickImage() {
    imagePicker.pickImage().then(image => image && readImage(image), showErrorToast);
  }

  // iOS cannot present the gallery while the camera's modal is up, so it opens after that render.
  const openGallery = useEffectEvent(pickImage);
  useEffect(() => {
    if (fallback) {
      openGallery();
    }
  }, [fallback]);

  function finishCapture(result: CaptureResult) {
    setCamera('closed');
    setFallback(result.status === 'captured' || result.status === 'cancelled' ? undefined : result);
    if (result.status === 'captured') {
      void readImage(result.image);
    } else if (result.status === 'cancelled' && camera === 'first') {
      onCancelFirstCapture?.();
    }
  }

  return {
    ...reading,
    isCameraOpen: camera !== 'closed',
    cameraNotice: fallback && CAMERA_NOTICES[fallback.status],
    isCameraBlocked: fallback?.status === 'blocked',
    openCamera: () => setCamera('open'),
    pickImage,
    finishCapture,
  };
}

export type ReceiptScan = ReturnType<typeof useReceiptScan>;
