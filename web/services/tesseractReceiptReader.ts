import { createReceiptReader } from '../../src/services/createReceiptReader';

export const tesseractReceiptReader = createReceiptReader(async imageUri => {
  const { recognizeText } = await import('./recognizeText');
  return recognizeText(imageUri);
});
