import { BLANK_RECEIPT_FIELDS, parseReceiptText } from '../utils/receipts/parseReceiptText';
import type { ReceiptReader } from './types';

/** Allows for the browser's first download of the recognizer on a slow connection. */
export const RECOGNITION_TIMEOUT_MS = 60_000;

/** Builds a reader from a platform's recognizer, which returns an image's text with one printed row a line. */
export function createReceiptReader(recognizeText: (imageUri: string) => Promise<string>): ReceiptReader {
  return {
    async readReceipt(image, hints = {}) {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const timeout = new Promise<never>((_resolve, reject) => {
        timer = setTimeout(() => reject(new Error(`timeoutMs=${RECOGNITION_TIMEOUT_MS}`)), RECOGNITION_TIMEOUT_MS);
      });
      try {
        return parseReceiptText(await Promise.race([recognizeText(image.uri), timeout]), hints, new Date());
      } catch (error) {
        console.warn(`Receipt recognition failed: mimeType=${image.mimeType} size=${image.size}`, error);
        return BLANK_RECEIPT_FIELDS;
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
