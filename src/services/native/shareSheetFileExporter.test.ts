import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { shareSheetFileExporter } from './shareSheetFileExporter';

jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, exists: jest.fn(), unlink: jest.fn(), mkdir: jest.fn(), writeFile: jest.fn() },
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

// React Native provides FileReader, but Node does not.
class FakeFileReader {
  result = 'data:text/csv;charset=utf-8;base64,YSxi';
  onload = () => {};
  readAsDataURL() {
    this.onload();
  }
}
Object.assign(globalThis, { FileReader: FakeFileReader });

function exportCsv(name: string) {
  return shareSheetFileExporter.exportFile({ name, mimeType: 'text/csv', content: new Blob(['a,b']) });
}

it('writes the bytes to the cache directory', async () => {
  await exportCsv('ledger.csv');
  expect(BlobUtil.fs.writeFile).toHaveBeenLastCalledWith('/cache/exports/ledger.csv', 'YSxi', 'base64');
});

it('shares the file as an encoded URL, without failing on dismissal', async () => {
  await exportCsv('Trial Balance März.csv');
  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/exports/Trial%20Balance%20M%C3%A4rz.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});

it('keeps a name with path separators inside the export directory', async () => {
  await exportCsv('../A/S #1.csv');
  expect(BlobUtil.fs.writeFile).toHaveBeenLastCalledWith('/cache/exports/.._A_S _1.csv', 'YSxi', 'base64');
});

it('deletes the previous export', async () => {
  jest.mocked(BlobUtil.fs.exists).mockResolvedValueOnce(true);
  await exportCsv('ledger.csv');
  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/cache/exports');
});
