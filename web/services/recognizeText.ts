import languageDataUrl from '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz?url';
import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';
import corePath from 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js?url';
import workerPath from 'tesseract.js/dist/worker.min.js?url';

// The limit is on area, so that a long narrow receipt keeps legible characters.
const MAX_PIXEL_COUNT = 4_000_000;

// Wide enough that print barely darkens a cell's average.
const BACKGROUND_CELL_COUNT = 12;
const DARK_CELL_LEVEL = 160;
const MAX_DARK_CELL_RATIO = 0.15;

function createContext(width: number, height: number): CanvasRenderingContext2D {
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(width));
  canvas.height = Math.max(1, Math.round(height));
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error(`No 2D context for canvas width=${canvas.width} height=${canvas.height}`);
  }
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  return context;
}

function isEvenlyLit(background: CanvasRenderingContext2D): boolean {
  const { data } = background.getImageData(0, 0, background.canvas.width, background.canvas.height);
  const greenLevels = data.filter((_level, index) => index % 4 === 1);
  return greenLevels.filter(level => level < DARK_CELL_LEVEL).length <= greenLevels.length * MAX_DARK_CELL_RATIO;
}

/** Divides each pixel by its local average, because Tesseract's single threshold turns a shadow black. */
function removeShadows(context: CanvasRenderingContext2D): void {
  const { width, height } = context.canvas;
  const scale = BACKGROUND_CELL_COUNT / Math.min(width, height);
  const background = createContext(width * scale, height * scale);
  background.drawImage(context.canvas, 0, 0, background.canvas.width, background.canvas.height);
  // The division thins faint print, so a clean scan is read as it is.
  if (isEvenlyLit(background)) {
    return;
  }
  // color-dodge computes backdrop / (1 - source), so the background is first inverted against the white fill.
  background.globalCompositeOperation = 'difference';
  background.fillRect(0, 0, background.canvas.width, background.canvas.height);
  context.globalCompositeOperation = 'color-dodge';
  context.drawImage(background.canvas, 0, 0, width, height);
}

/** Decodes the image upright, on white, with at most MAX_PIXEL_COUNT pixels. */
async function drawScaledImage(imageUri: string): Promise<CanvasRenderingContext2D> {
  const image = new Image();
  image.src = imageUri;
  await image.decode();
  const scale = Math.min(1, Math.sqrt(MAX_PIXEL_COUNT / (image.naturalWidth * image.naturalHeight)));
  const context = createContext(image.naturalWidth * scale, image.naturalHeight * scale);
  context.drawImage(image, 0, 0, context.canvas.width, context.canvas.height);
  return context;
}

function startWorker(): Promise<Worker> {
  // createWorker never settles when the language data fails to load; only errorHandler receives that failure.
  return new Promise((resolve, reject) => {
    createWorker('eng', OEM.LSTM_ONLY, {
      workerPath,
      corePath,
      langPath: languageDataUrl.slice(0, languageDataUrl.lastIndexOf('/')),
      workerBlobURL: false,
      errorHandler: reject,
    }).then(resolve, reject);
  });
}

/** Returns the image's text, one printed row a line. */
export async function recognizeText(imageUri: string): Promise<string> {
  const context = await drawScaledImage(imageUri);
  removeShadows(context);
  const worker = await startWorker();
  try {
    // Automatic segmentation would separate the column of labels from the column of amounts.
    await worker.setParameters({ tessedit_pageseg_mode: PSM.SINGLE_BLOCK });
    const { data } = await worker.recognize(context.canvas, { rotateAuto: true });
    return data.text;
  } finally {
    await worker.terminate();
  }
}
