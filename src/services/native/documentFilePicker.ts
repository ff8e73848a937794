import { errorCodes, isErrorWithCode, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { trackSystemDialog } from '../systemDialogs';
import type { FileKind, FilePicker } from '../types';
import { toSafeFileName } from './fileNames';

/** Android providers also label CSV files as plain text or as Excel files. */
const PICKER_TYPES: Record<FileKind, string[]> = {
  csv: [types.csv, types.plainText, types.xls].flat(),
  xlsx: [types.xlsx],
  pdf: [types.pdf],
  image: [types.images],
};

/** The user closed the picker, or tapped again while it was opening. */
const NO_PICK_CODES: string[] = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];

async function pickDocument(kinds: readonly FileKind[] | undefined) {
  try {
    const [document] = await pick({ mode: 'import', type: kinds?.flatMap(kind => PICKER_TYPES[kind]) });
    return document;
  } catch (error) {
    if (isErrorWithCode(error) && NO_PICK_CODES.includes(error.code)) {
      return null;
    }
    throw error;
  }
}

export const documentFilePicker: FilePicker = {
  async pickFile(kinds) {
    const document = await trackSystemDialog(() => pickDocument(kinds));
    if (!document) {
      return null;
    }
    const name = document.name ?? 'Document';
    // Access to a content:// URI is temporary, and a cloud provider's stream has no length to upload with.
    const [copy] = await keepLocalCopy({
      files: [{ uri: document.uri, fileName: toSafeFileName(name) }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`Copying the picked file failed: uri=${document.uri} cause=${copy.copyError}`);
    }
    const uri = copy.localUri;
    return { name, mimeType: document.type ?? 'application/octet-stream', size: document.size, uri, body: { uri } };
  },
};
