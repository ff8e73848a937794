import { TurboModuleRegistry } from 'react-native';
import type { FilePicker } from '../types';

// Only the native module is replaced, so the library's own option handling runs.
const nativeModule = { pick: jest.fn(), keepLocalCopy: jest.fn() };
jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValueOnce(nativeModule as never);
const { documentFilePicker } = require('./documentFilePicker') as { documentFilePicker: FilePicker };

const DOCUMENT = { uri: 'content://drive/42', name: 'journal.csv', type: 'text/csv', size: 2048 };

beforeEach(() => {
  nativeModule.pick.mockResolvedValue([DOCUMENT]);
  nativeModule.keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///cache/1/journal.csv' }]);
});

it('returns a local copy of a content:// document', async () => {
  expect(await documentFilePicker.pickFile(['csv'])).toEqual({
    name: 'journal.csv',
    mimeType: 'text/csv',
    size: 2048,
    uri: 'file:///cache/1/journal.csv',
    body: { uri: 'file:///cache/1/journal.csv' },
  });
});

it('limits the picker to the requested kinds', async () => {
  await documentFilePicker.pickFile(['pdf', 'image']);
  expect(nativeModule.pick).toHaveBeenLastCalledWith(
    expect.objectContaining({ type: ['com.adobe.pdf', 'public.image'] }),
  );
});

it('offers every file when no kind is given', async () => {
  await documentFilePicker.pickFile();
  expect(nativeModule.pick).toHaveBeenLastCalledWith(expect.objectContaining({ type: ['public.item'] }));
});

it('returns null when the user cancels', async () => {
  nativeModule.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await documentFilePicker.pickFile()).toBeNull();
});

it('rejects when the document cannot be copied', async () => {
  nativeModule.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'disk full' }]);
  await expect(documentFilePicker.pickFile()).rejects.toThrow('disk full');
});

it('returns null for a second tap while the picker opens', async () => {
  nativeModule.pick.mockRejectedValue({ code: 'ASYNC_OP_IN_PROGRESS' });
  expect(await documentFilePicker.pickFile()).toBeNull();
});

it('copies a document whose name has a path separator', async () => {
  nativeModule.pick.mockResolvedValue([{ ...DOCUMENT, name: 'Statement 3/2026.csv' }]);
  await documentFilePicker.pickFile();
  expect(nativeModule.keepLocalCopy).toHaveBeenLastCalledWith(
    expect.objectContaining({ files: [{ uri: 'content://drive/42', fileName: 'Statement 3_2026.csv' }] }),
  );
});

it('accepts a document whose provider reports no name, type or size', async () => {
  nativeModule.pick.mockResolvedValue([{ uri: 'content://drive/42', name: null, type: null, size: null }]);
  const expected = { name: 'Document', mimeType: 'application/octet-stream', size: null };
  expect(await documentFilePicker.pickFile()).toMatchObject(expected);
});
