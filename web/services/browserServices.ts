import type { Services } from '../../src/services/types';
import { cookieTokenStore } from './cookieTokenStore';
import { downloadFileExporter } from './downloadFileExporter';
import { inputFilePicker, inputImagePicker } from './inputFilePicker';

export const browserServices: Services = {
  tokenStore: cookieTokenStore,
  filePicker: inputFilePicker,
  imagePicker: inputImagePicker,
  fileExporter: downloadFileExporter,
};
