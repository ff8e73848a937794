import { openDB, type IDBPDatabase } from 'idb';
import type { DurableFileStore } from '../../src/services/types';
import { convertToPickedFile } from './inputFilePicker';

interface FileSchema {
  // Bytes rather than Blobs, which Safari refuses to store in a private window.
  files: { key: string; value: ArrayBuffer };
}

async function runInDatabase<Result>(task: (database: IDBPDatabase<FileSchema>) => Promise<Result>): Promise<Result> {
  const database = await openDB<FileSchema>('ledgerspan-drafts', 1, {
    upgrade: newDatabase => newDatabase.createObjectStore('files'),
  });
  return task(database).finally(() => database.close());
}

export const indexedDbFileStore: DurableFileStore = {
  async saveFile({ id }, { body }) {
    if (!(body instanceof Blob)) {
      throw new Error(`A browser file must have a Blob body: id=${id}`);
    }
    const bytes = await body.arrayBuffer();
    await runInDatabase(database => database.put('files', bytes, id));
  },

  async loadFile({ id, name, mimeType }) {
    const bytes = await runInDatabase(database => database.get('files', id));
    if (!bytes) {
      throw new Error(`The stored file does not exist: id=${id}`);
    }
    return convertToPickedFile(new File([bytes], name, { type: mimeType }));
  },

  deleteFile: ({ id }) => runInDatabase(database => database.delete('files', id)),
};
