import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { shareSheetFileExporter } from './shareSheetFileExporter';

jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { CacheDir: '/cache' },
    exists: jest.fn(),
    unlink: jest.fn(),
    mkdir: jest.fn(),
    writeFile: jest.fn(),
    appendFile: jest.fn(),
  },
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

declare function btoa(text: string): string;

// React Native provides FileReader, but Node does not.
class FakeFileReader {
  result = '';
  onload = () => {};
  async readAsDataURL(blob: Blob) {
    this.result = `data:application/octet-stream;base64,${btoa(await new Response(blob).text())}`;
    this.onload();
  }
}
Object.assign(globalThis, { FileReader: FakeFileReader });

function exportCsv(name: string, text = 'a,b') {
  return shareSheetFileExporter.exportFile({ name, mimeType: 'text/csv', content: new Blob([text]) });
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

it('appends what follows the first 3 MB', async () => {
  await exportCsv('ledger.csv', `${'0'.repeat(3 * 1024 * 1024)}a,b`);
  expect(jest.mocked(BlobUtil.fs.appendFile).mock.calls).toEqual([['/cache/exports/ledger.csv', 'YSxi', 'base64']]);
});

it('rejects when the file cannot be written', async () => {
  jest.mocked(BlobUtil.fs.writeFile).mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(exportCsv('ledger.csv')).rejects.toThrow('ENOSPC');
});
