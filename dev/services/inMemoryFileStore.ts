import type { DurableFileStore, PickedFile } from '../../src/services/types';

export interface InMemoryFileStore extends DurableFileStore {
  files: Map<string, PickedFile>;
}

export function createInMemoryFileStore(): InMemoryFileStore {
  const files = new Map<string, PickedFile>();
  return {
    files,
    saveFile: async ({ id }, file) => {
      const uri = `file:///documents/${id}`;
      files.set(id, { ...file, uri, body: { uri } });
    },
    loadFile: async ({ id }) => files.get(id) ?? Promise.reject(new Error(`The stored file does not exist: id=${id}`)),
    deleteFile: async ({ id }) => {
      files.delete(id);
    },
  };
}
