import type { Page } from '@playwright/test';

/** A centered line, or a label with its amount at the right. */
export type ReceiptRow = string | readonly [label: string, amount: string];

/** The fields that the reader finds in DEFAULT_RECEIPT_ROWS. */
export const DEFAULT_RECEIPT_FIELDS = { vendor: 'Harbor Office Supply', date: '2026-03-14', total: '300.00' };

export const DEFAULT_RECEIPT_ROWS: readonly ReceiptRow[] = [
  'Harbor Office Supply',
  '418 Pier Avenue',
  'Portland, OR 97205',
  '',
  'Mar 14, 2026 11:42 AM',
  '',
  ['Desk chair', '215.00'],
  ['Monitor arm', '62.78'],
  '',
  ['Subtotal', '277.78'],
  ['Sales tax', '22.22'],
  ['TOTAL', '$300.00'],
  ['Visa', '300.00'],
  '',
  'Thank you',
];

/** Draws a receipt on a canvas and returns it in the form that `FileChooser.setFiles` takes. */
export async function drawReceipt(page: Page, receiptRows: readonly ReceiptRow[] = DEFAULT_RECEIPT_ROWS) {
  const dataUrl = await page.evaluate(rows => {
    const [width, margin, rowHeight] = [720, 60, 48];
    const canvas = document.createElement('canvas');
    canvas.width = width;
    canvas.height = rows.length * rowHeight + 2 * margin;
    const context = canvas.getContext('2d');
    if (!context) {
      throw new Error(`No 2D context for canvas width=${canvas.width} height=${canvas.height}`);
    }
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.fillStyle = 'black';
    context.font = '32px Roboto, sans-serif';
    context.textBaseline = 'top';
    rows.forEach((row, index) => {
      const top = margin + index * rowHeight;
      if (typeof row === 'string') {
        context.fillText(row, (width - context.measureText(row).width) / 2, top);
      } else {
        context.fillText(row[0], margin, top);
        context.fillText(row[1], width - margin - context.measureText(row[1]).width, top);
      }
    });
    return canvas.toDataURL('image/png');
  }, receiptRows);
  return { name: 'receipt.png', mimeType: 'image/png', buffer: Buffer.from(dataUrl.split(',')[1], 'base64') };
}
