import { createPickedFile } from '../../dev/services/inMemoryServices';
import { createReceiptReader, RECOGNITION_TIMEOUT_MS } from './createReceiptReader';

const IMAGE = createPickedFile('Receipt.jpg', 'image/jpeg');
const BLANK_FIELDS = { vendor: null, date: null, total: null };

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-10-15T12:00:00Z') });
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => {
  jest.useRealTimers();
});

it('parses the recognized text with the hints', async () => {
  const reader = createReceiptReader(async () => 'Juniper Cafe\r\n\n03/04/2026\nTotal   7.40\n');
  const fields = await reader.readReceipt(IMAGE, { countryCode: 'GB' });
  expect(fields).toEqual({ vendor: 'Juniper Cafe', date: '2026-04-03', total: '7.40' });
});

it('accepts a date from a time zone that is a day ahead', async () => {
  const reader = createReceiptReader(async () => '16 Oct 2026');
  expect((await reader.readReceipt(IMAGE)).date).toBe('2026-10-16');
});

it('returns blank fields when recognition fails', async () => {
  const reader = createReceiptReader(() => Promise.reject(new Error('Undecodable image')));
  expect(await reader.readReceipt(IMAGE)).toEqual(BLANK_FIELDS);
});

it('returns blank fields when recognition times out', async () => {
  const fields = createReceiptReader(() => new Promise(() => {})).readReceipt(IMAGE);
  jest.advanceTimersByTime(RECOGNITION_TIMEOUT_MS);
  expect(await fields).toEqual(BLANK_FIELDS);
});
