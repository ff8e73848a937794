import type { ExportedFile, PickedFile, Services, TokenStore } from '../../src/services/types';
import { createFakeDeviceUnlock, type FakeDeviceUnlock } from './fakeDeviceUnlock';
import { createFakeReceiptCamera, type FakeReceiptCamera } from './fakeReceiptCamera';
import { createFakeReceiptReader, type FakeReceiptReader } from './fakeReceiptReader';
import { createInMemoryFileStore, type InMemoryFileStore } from './inMemoryFileStore';
import { createFakeSocketConnector, type FakeSocketConnector } from './fakeSocketConnector';

export interface InMemoryServices extends Services {
  /** The results of the next file or image picks, in order. With none left, the user cancels. */
  filesToPick: PickedFile[];
  exportedFiles: ExportedFile[];
  deviceUnlock: FakeDeviceUnlock;
  fileStore: InMemoryFileStore;
  receiptCamera: FakeReceiptCamera;
  receiptReader: FakeReceiptReader;
  socketConnector: FakeSocketConnector;
}

export function createInMemoryTokenStore(): TokenStore {
  let storedToken: string | null = null;
  return {
    usesCookie: false,
    getRefreshToken: async () => storedToken,
    setRefreshToken: async refreshToken => {
      storedToken = refreshToken;
    },
    clearRefreshToken: async () => {
      storedToken = null;
    },
    runExclusive: task => task(),
  };
}

export function createPickedFile(name: string, mimeType: string, size = 1024): PickedFile {
  const uri = `file:///cache/${name}`;
  return { name, mimeType, size, uri, body: { uri } };
}

export function createInMemoryServices(): InMemoryServices {
  const filesToPick: PickedFile[] = [];
  const exportedFiles: ExportedFile[] = [];
  const takeNextFile = async () => filesToPick.shift() ?? null;
  return {
    filesToPick,
    exportedFiles,
    tokenStore: createInMemoryTokenStore(),
    deviceUnlock: createFakeDeviceUnlock(),
    filePicker: { pickFile: takeNextFile },
    imagePicker: { pickImage: takeNextFile },
    fileStore: createInMemoryFileStore(),
    receiptCamera: createFakeReceiptCamera(createPickedFile('Receipt.jpg', 'image/jpeg')),
    receiptReader: createFakeReceiptReader(),
    socketConnector: createFakeSocketConnector(),
    deleteTemporaryFiles: async () => {
      exportedFiles.length = 0;
    },
    fileExporter: {
      exportFile: async file => {
        exportedFiles.push(file);
      },
    },
  };
}
