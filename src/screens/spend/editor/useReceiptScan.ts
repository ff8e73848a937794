import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import type { Entity } from '../../../api/generated/api.schemas';
import { showErrorToast, showToast } from '../../../components';
import { MAX_ATTACHMENT_BYTE_COUNT } from '../../../components/records/attachmentFiles';
import { useServices } from '../../../services/ServicesContext';
import type { CaptureResult, PickedFile } from '../../../services/types';
import type { ReceiptFields } from '../../../utils/receipts/parseReceiptText';
import type { RequestValues } from './requestForm';

const CAMERA_NOTICES: Partial<Record<CaptureResult['status'], string>> = {
  denied: "The camera wasn't allowed. Choose a picture of the receipt instead.",
  blocked: 'The camera is turned off for Ledgerspan in your settings. Choose a picture of the receipt instead.',
  unavailable: 'No camera is available. Choose a picture of the receipt instead.',
};

export interface ReceiptScanOptions {
  entity: Entity;
  /** The date that a new form starts with. A reading replaces it, unlike a date that the user entered. */
  defaultDate?: string;
  /** Opens the camera at once, and is called if the user closes it without a picture. */
  onCancelFirstCapture?: () => void;
}

/** Reads a receipt, and fills in the fields that the user has not typed. */
function useReceiptReading({ entity, defaultDate }: ReceiptScanOptions) {
  const { receiptReader } = useServices();
  const { getValues, setValue, formState } = useFormContext<RequestValues>();
  const [readingUri, setReadingUri] = useState<string>();
  const lastReading = useRef<ReceiptFields>(null);
  const shouldValidate = formState.isSubmitted;

  function applyReading(reading: ReceiptFields) {
    const suggestValue = (name: 'vendorName' | 'date' | 'lines.0.amount', field: keyof ReceiptFields, initial = '') => {
      if (['', initial, lastReading.current?.[field]].includes(getValues(name))) {
        setValue(name, reading[field] ?? '', { shouldDirty: true, shouldValidate });
      }
    };
    suggestValue('vendorName', 'vendor');
    suggestValue('date', 'date', defaultDate);
    if (getValues('lines').length === 1) {
      suggestValue('lines.0.amount', 'total');
    }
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
    openCamera: () => setCamera('open'),
    pickImage,
    finishCapture,
  };
}

export type ReceiptScan = ReturnType<typeof useReceiptScan>;
