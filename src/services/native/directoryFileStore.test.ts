import BlobUtil from 'react-native-blob-util';
import { directoryFileStore } from './directoryFileStore';

jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { DocumentDir: '/documents' }, exists: jest.fn(), mkdir: jest.fn(), cp: jest.fn() },
  ios: { excludeFromBackupKey: jest.fn() },
}));

const STORED_FILE = { id: 'file-1', name: 'Taxi März.jpg', mimeType: 'image/jpeg', size: 2048 };

it('copies a temporary file into the documents directory', async () => {
  const uri = 'file:///cache/Taxi%20M%C3%A4rz.jpg';
  await directoryFileStore.saveFile(STORED_FILE, { ...STORED_FILE, uri, body: { uri } });
  expect(BlobUtil.fs.cp).toHaveBeenCalledWith('/cache/Taxi März.jpg', '/documents/drafts/file-1.jpg');
});

it('loads a file as a reference to the copy', async () => {
  jest.mocked(BlobUtil.fs.exists).mockResolvedValueOnce(true);
  expect((await directoryFileStore.loadFile(STORED_FILE)).body).toEqual({ uri: 'file:///documents/drafts/file-1.jpg' });
});

it('rejects when the copy is gone', async () => {
  await expect(directoryFileStore.loadFile(STORED_FILE)).rejects.toThrow('path=/documents/drafts/file-1.jpg');
});

it("excludes the drafts' files from iCloud backups", async () => {
  const uri = 'file:///cache/Taxi.jpg';
  await directoryFileStore.saveFile(STORED_FILE, { ...STORED_FILE, uri, body: { uri } });
  expect(BlobUtil.ios.excludeFromBackupKey).toHaveBeenCalledWith('/documents/drafts');
});
