import { createSocketConnector } from '../../src/services/createSocketConnector';
import type { Services } from '../../src/services/types';
import { cookieTokenStore } from './cookieTokenStore';
import { downloadFileExporter } from './downloadFileExporter';
import { indexedDbFileStore } from './indexedDbFileStore';
import { inputFilePicker, inputImagePicker } from './inputFilePicker';
import { MediaStreamCaptureView } from './MediaStreamCaptureView';
import { tesseractReceiptReader } from './tesseractReceiptReader';

export const browserServices: Services = {
  tokenStore: cookieTokenStore,
  deviceUnlock: null,
  socketConnector: createSocketConnector(window.location.origin),
  filePicker: inputFilePicker,
  imagePicker: inputImagePicker,
  fileExporter: downloadFileExporter,
  fileStore: indexedDbFileStore,
  receiptCamera: { CaptureView: MediaStreamCaptureView },
  receiptReader: tesseractReceiptReader,
};
