import type { FileKind, FilePicker, ImagePicker, PickedFile } from '../../src/services/types';

const ACCEPTED_TYPES: Record<FileKind, string> = {
  csv: '.csv,.tsv,.txt,text/csv',
  xlsx: '.xlsx',
  pdf: '.pdf,application/pdf',
  image: 'image/jpeg,image/png,image/webp',
};

export function convertToPickedFile(file: File): PickedFile {
  const mimeType = file.type || 'application/octet-stream';
  return { name: file.name, mimeType, size: file.size, uri: URL.createObjectURL(file), body: file };
}

function openFileDialog(kinds: readonly FileKind[] = []): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = kinds.map(kind => ACCEPTED_TYPES[kind]).join(',');
  input.hidden = true;
  // Safari fires no change event on an input that is not in the document.
  document.body.append(input);
  return new Promise(resolve => {
    const finish = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? convertToPickedFile(file) : null);
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}

export const inputFilePicker: FilePicker = { pickFile: openFileDialog };

export const inputImagePicker: ImagePicker = { pickImage: () => openFileDialog(['image']) };
