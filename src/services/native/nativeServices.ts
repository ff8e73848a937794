import { Linking } from 'react-native';
import { createSocketConnector } from '../createSocketConnector';
import type { Services } from '../types';
import { biometricDeviceUnlock } from './biometricDeviceUnlock';
import { directoryFileStore } from './directoryFileStore';
import { documentFilePicker } from './documentFilePicker';
import { galleryImagePicker } from './galleryImagePicker';
import { keychainTokenStore } from './keychainTokenStore';
import { mlKitReceiptReader } from './mlKitReceiptReader';
import { shareSheetFileExporter } from './shareSheetFileExporter';
import { deleteTemporaryFiles } from './temporaryFiles';
import { VisionCaptureView } from './VisionCaptureView';

export const nativeServices: Services = {
  tokenStore: keychainTokenStore,
  deviceUnlock: biometricDeviceUnlock,
  socketConnector: createSocketConnector(),
  filePicker: documentFilePicker,
  imagePicker: galleryImagePicker,
  fileExporter: shareSheetFileExporter,
  fileStore: directoryFileStore,
  receiptCamera: { CaptureView: VisionCaptureView, openSettings: () => Linking.openSettings() },
  receiptReader: mlKitReceiptReader,
  deleteTemporaryFiles,
};
