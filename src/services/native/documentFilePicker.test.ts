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
