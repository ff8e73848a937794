import type { ReceiptReader } from '../../src/services/types';
import type { ReceiptFields } from '../../src/utils/receipts/parseReceiptText';

export interface FakeReceiptReader extends ReceiptReader {
  /** What every read resolves to. BLANK_RECEIPT_FIELDS stands for a failed read. */
  fields: ReceiptFields;
}

export function createFakeReceiptReader(): FakeReceiptReader {
  const reader: FakeReceiptReader = {
    fields: { vendor: 'Harbor Office Supply', date: '2026-03-14', total: '300.00' },
    readReceipt: async () => reader.fields,
  };
  return reader;
}
