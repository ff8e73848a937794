import BlobUtil from 'react-native-blob-util';
import { deleteTemporaryFiles } from './temporaryFiles';

jest.mock('react-native-blob-util', () => ({ fs: { dirs: { CacheDir: '/cache' }, ls: jest.fn(), unlink: jest.fn() } }));

async function listDeletedPaths(entryName: string): Promise<string[]> {
  jest.mocked(BlobUtil.fs.ls).mockResolvedValue([entryName]);
  const unlink = jest.mocked(BlobUtil.fs.unlink).mockClear();
  await deleteTemporaryFiles();
  return unlink.mock.calls.map(([path]) => path);
}

it.each([
  ['the exports', 'exports'],
  ['a picked document on Android', '3f2b8c1e-5d4a-4e6f-9a7b-0c1d2e3f4a5b'],
  ['a picked document on iOS', '3F2B8C1E-5D4A-4E6F-9A7B-0C1D2E3F4A5B'],
])('deletes %s', async (_description, entryName) => {
  expect(await listDeletedPaths(entryName)).toEqual([`/cache/${entryName}`]);
});

it("keeps another library's cache", async () => {
  expect(await listDeletedPaths('image_cache')).toEqual([]);
});
