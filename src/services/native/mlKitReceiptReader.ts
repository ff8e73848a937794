import TextRecognition, { type Frame, type Point, type TextLine } from '@react-native-ml-kit/text-recognition';
import { Image } from 'react-native';
import { createReceiptReader } from '../createReceiptReader';

/** A line's center and height, on axes that follow the print's direction. */
interface PositionedLine extends Point {
  text: string;
  height: number;
}

/** Returns the corners clockwise from the text's top left. */
function getCorners(line: TextLine): readonly Point[] | undefined {
  return line.cornerPoints ?? (line.frame && getFrameCorners(line.frame));
}

function getFrameCorners({ left, top, width, height }: Frame): Point[] {
  return [
    { x: left, y: top },
    { x: left + width, y: top },
    { x: left + width, y: top + height },
    { x: left, y: top + height },
  ];
}

/** Undoes the photo's rotation, without which a label lines up with the amount of a neighboring row. */
function positionLines(lines: readonly TextLine[]): PositionedLine[] {
  const outlines = lines.flatMap(line => {
    const corners = getCorners(line);
    return corners ? [{ text: line.text, corners }] : [];
  });
  // Summing the top edges as vectors gives long lines, whose angle is the most exact, the most weight.
  const angle = Math.atan2(
    outlines.reduce((sum, { corners }) => sum + corners[1].y - corners[0].y, 0),
    outlines.reduce((sum, { corners }) => sum + corners[1].x - corners[0].x, 0),
  );
  return outlines.map(({ text, corners: [topLeft, , bottomRight, bottomLeft] }) => {
    const center = { x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2 };
    return {
      text,
      x: center.x * Math.cos(angle) + center.y * Math.sin(angle),
      y: center.y * Math.cos(angle) - center.x * Math.sin(angle),
      height: Math.hypot(bottomLeft.x - topLeft.x, bottomLeft.y - topLeft.y),
    };
  });
}

/** ML Kit returns a column of labels and a column of amounts as separate blocks; this rebuilds the printed rows. */
function joinRows(lines: readonly TextLine[]): string {
  const rows: PositionedLine[][] = [];
  for (const line of positionLines(lines).sort((first, second) => first.y - second.y)) {
    const row = rows[rows.length - 1];
    if (row && line.y - row[0].y < Math.max(line.height, row[0].height) / 2) {
      row.push(line);
    } else {
      rows.push([line]);
    }
  }
  return rows
    .map(row => row.sort((first, second) => first.x - second.x).map(line => line.text))
    .map(texts => texts.join(' '))
    .join('\n');
}

export const mlKitReceiptReader = createReceiptReader(async imageUri => {
  // Rejects for a file that is not a picture. On iOS the library would pass ML Kit a nil image.
  await Image.getSize(imageUri);
  const { blocks } = await TextRecognition.recognize(imageUri);
  return joinRows(blocks.flatMap(block => block.lines));
});
