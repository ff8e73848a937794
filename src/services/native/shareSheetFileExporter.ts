import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { FileExporter } from '../types';

/** Path separators, and characters that would end the path of a file:// URL or that Android's storage refuses. */
const UNSAFE_FILE_NAME_CHARACTERS = /[/\\:*?"<>|#%]/g;

function readAsBase64(content: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => {
      const dataUrl = String(reader.result);
      resolve(dataUrl.slice(dataUrl.lastIndexOf(',') + 1));
    };
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(content);
  });
}

export const shareSheetFileExporter: FileExporter = {
  async exportFile({ name, mimeType, content }) {
    const { fs } = BlobUtil;
    // The receiving app may read a file after the sheet closes, so each export deletes the previous one instead.
    const exportDirectory = `${fs.dirs.CacheDir}/exports`;
    if (await fs.exists(exportDirectory)) {
      await fs.unlink(exportDirectory);
    }
    await fs.mkdir(exportDirectory);
    const path = `${exportDirectory}/${name.replace(UNSAFE_FILE_NAME_CHARACTERS, '_')}`;
    await fs.writeFile(path, await readAsBase64(content), 'base64');
    await Share.open({ url: `file://${encodeURI(path)}`, type: mimeType, failOnCancel: false });
  },
};
