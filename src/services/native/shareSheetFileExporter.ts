import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { trackSystemDialog } from '../systemDialogs';
import type { FileExporter } from '../types';
import { toSafeFileName } from './fileNames';
import { EXPORT_DIRECTORY_NAME } from './temporaryFiles';

/** Bounds the base64 text in memory. */
const CHUNK_BYTE_COUNT = 3 * 1024 * 1024;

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

async function writeBlob(path: string, content: Blob): Promise<void> {
  const readChunk = (offset: number) => readAsBase64(content.slice(offset, offset + CHUNK_BYTE_COUNT));
  await BlobUtil.fs.writeFile(path, await readChunk(0), 'base64');
  for (let offset = CHUNK_BYTE_COUNT; offset < content.size; offset += CHUNK_BYTE_COUNT) {
    await BlobUtil.fs.appendFile(path, await readChunk(offset), 'base64');
  }
}

export const shareSheetFileExporter: FileExporter = {
  async exportFile({ name, mimeType, content }) {
    const { fs } = BlobUtil;
    // The receiving app may read a file after the sheet closes, so each export deletes the previous one instead.
    const exportDirectory = `${fs.dirs.CacheDir}/${EXPORT_DIRECTORY_NAME}`;
    if (await fs.exists(exportDirectory)) {
      await fs.unlink(exportDirectory);
    }
    await fs.mkdir(exportDirectory);
    const path = `${exportDirectory}/${toSafeFileName(name)}`;
    await writeBlob(path, content);
    await trackSystemDialog(() =>
      Share.open({ url: `file://${encodeURI(path)}`, type: mimeType, failOnCancel: false }),
    );
  },
};
