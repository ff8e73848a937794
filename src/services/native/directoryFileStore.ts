import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { DurableFileStore, StoredFile } from '../types';

const { fs } = BlobUtil;

// The system never clears this directory. Its path changes when iOS updates the app, so it is not stored.
const getDirectory = () => `${fs.dirs.DocumentDir}/drafts`;

/** The path keeps the extension, because iOS appends `.png` to an image path without one. */
function getPath({ id, name }: StoredFile): string {
  return `${getDirectory()}/${id}${/\.\w{1,8}$/.exec(name)?.[0] ?? ''}`;
}

export const directoryFileStore: DurableFileStore = {
  async saveFile(storedFile, { uri }) {
    if (!(await fs.exists(getDirectory()))) {
      await fs.mkdir(getDirectory());
    }
    // Android's manifest excludes all of the app's files.
    if (Platform.OS === 'ios') {
      await BlobUtil.ios.excludeFromBackupKey(getDirectory());
    }
    const source = uri.startsWith('file://') ? decodeURIComponent(uri.slice('file://'.length)) : uri;
    await fs.cp(source, getPath(storedFile));
  },

  async loadFile(storedFile) {
    const path = getPath(storedFile);
    if (!(await fs.exists(path))) {
      throw new Error(`The stored file does not exist: path=${path}`);
    }
    const uri = `file://${encodeURI(path)}`;
    return { name: storedFile.name, mimeType: storedFile.mimeType, size: storedFile.size, uri, body: { uri } };
  },

  deleteFile: storedFile => fs.unlink(getPath(storedFile)),
};
