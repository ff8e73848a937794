import TextRecognition, { type TextLine } from '@react-native-ml-kit/text-recognition';
import { Image } from 'react-native';
import { createPickedFile } from '../../../dev/services/inMemoryServices';
import { mlKitReceiptReader } from './mlKitReceiptReader';

jest.mock('@react-native-ml-kit/text-recognition', () => ({ __esModule: true, default: { recognize: jest.fn() } }));

const IMAGE = createPickedFile('Receipt.jpg', 'image/jpeg');
const WIDTH = 100;
const HEIGHT = 20;

function createLine(text: string, left: number, top: number): TextLine {
  return { text, frame: { left, top, width: WIDTH, height: HEIGHT }, elements: [], recognizedLanguages: [] };
}

function rotateLine(line: TextLine, degrees: number): TextLine {
  const { left = 0, top = 0 } = line.frame ?? {};
  const [sine, cosine] = [Math.sin((degrees * Math.PI) / 180), Math.cos((degrees * Math.PI) / 180)];
  const rotatePoint = (x: number, y: number) => ({ x: x * cosine - y * sine, y: x * sine + y * cosine });
  const [right, bottom] = [left + WIDTH, top + HEIGHT];
  return {
    ...line,
    cornerPoints: [
      rotatePoint(left, top),
      rotatePoint(right, top),
      rotatePoint(right, bottom),
      rotatePoint(left, bottom),
    ],
  };
}

function mockBlocks(...columns: TextLine[][]) {
  const blocks = columns.map(lines => ({ text: '', lines, recognizedLanguages: [] }));
  jest.mocked(TextRecognition.recognize).mockResolvedValue({ text: '', blocks });
}

const LABELS = [createLine('Subtotal', 0, 100), createLine('Tax', 0, 130), createLine('Total', 0, 160)];
const AMOUNTS = [createLine('20.00', 400, 97), createLine('1.65', 400, 133), createLine('21.65', 400, 158)];

const getImageSize = jest.spyOn(Image, 'getSize') as jest.Mock;

beforeEach(() => {
  jest.clearAllMocks();
  getImageSize.mockResolvedValue({ width: 3000, height: 4000 });
});

it("recognizes the image's file", async () => {
  mockBlocks();
  await mlKitReceiptReader.readReceipt(IMAGE);
  expect(TextRecognition.recognize).toHaveBeenCalledWith('file:///cache/Receipt.jpg');
});

it('pairs labels with amounts from a separate block', async () => {
  mockBlocks(AMOUNTS, LABELS);
  expect((await mlKitReceiptReader.readReceipt(IMAGE)).total).toBe('21.65');
});

it.each([5, -8, 90, 180])('rebuilds the rows of a photo rotated by %d degrees', async degrees => {
  mockBlocks(...[LABELS, AMOUNTS].map(lines => lines.map(line => rotateLine(line, degrees))));
  expect((await mlKitReceiptReader.readReceipt(IMAGE)).total).toBe('21.65');
});

it('returns blank fields for a photo without text', async () => {
  mockBlocks();
  expect(await mlKitReceiptReader.readReceipt(IMAGE)).toEqual({ vendor: null, date: null, total: null });
});

it('does not pass an undecodable file to ML Kit', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  getImageSize.mockRejectedValue(new Error('Unknown image format'));
  await mlKitReceiptReader.readReceipt(IMAGE);
  expect(TextRecognition.recognize).not.toHaveBeenCalled();
});
