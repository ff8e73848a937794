import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { PROJECT_ROOT } from '../stack/paths';

const FONT_PATHS = ['Regular', 'Bold'].map(weight => path.join(PROJECT_ROOT, `assets/fonts/Roboto-${weight}.ttf`));

interface ReceiptText {
  vendor: string;
  date: string;
  item: string;
  total: string;
  currency: string;
}

function escapeXml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
}

/** Draws a till receipt as a PNG. */
export function drawReceiptPicture({ vendor, date, item, total, currency }: ReceiptText): Buffer {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="560" font-family="Roboto" font-size="19" fill="#222">
    <rect width="480" height="560" fill="#fbfaf6"/>
    <text x="240" y="84" text-anchor="middle" font-size="28" font-weight="700">${escapeXml(vendor)}</text>
    <text x="240" y="124" text-anchor="middle">${date}</text>
    <path d="M36 170H444M36 320H444" stroke="#888" stroke-dasharray="6 5"/>
    <text x="36" y="224">${escapeXml(item)}</text>
    <text x="444" y="268" text-anchor="end">${total}</text>
    <text x="36" y="372" font-size="26" font-weight="700">TOTAL</text>
    <text x="444" y="372" text-anchor="end" font-size="26" font-weight="700">${currency} ${total}</text>
    <text x="36" y="416">Paid by card</text>
    <text x="240" y="500" text-anchor="middle">Thank you</text>
  </svg>`;
  return new Resvg(svg, { font: { fontFiles: FONT_PATHS, loadSystemFonts: false } }).render().asPng();
}
