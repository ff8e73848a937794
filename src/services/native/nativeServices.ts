import type { Services } from '../types';
import { documentFilePicker } from './documentFilePicker';
import { galleryImagePicker } from './galleryImagePicker';
import { keychainTokenStore } from './keychainTokenStore';
import { shareSheetFileExporter } from './shareSheetFileExporter';

export const nativeServices: Services = {
  tokenStore: keychainTokenStore,
  filePicker: documentFilePicker,
  imagePicker: galleryImagePicker,
  fileExporter: shareSheetFileExporter,
};
