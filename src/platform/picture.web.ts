import type { View } from 'react-native';

import type { Drawing, Label, Shape } from '../domain/picture';
import { giveTurn } from './turn';

/** Pixels to a unit of the drawing, as on a sharp phone. */
const SHARPNESS = 3;
/** A long table is drawn less sharply, since the time to copy a canvas grows with its area. */
const MOST_PIXELS = 3_000_000;

function paintShape(pen: CanvasRenderingContext2D, shape: Shape) {
  const { d, x, y, scale = 1, color, opacity = 1, stroke } = shape;
  pen.save();
  pen.transform(scale, 0, 0, scale, x, y);
  pen.globalAlpha = opacity;
  if (stroke) {
    pen.strokeStyle = color;
    pen.lineWidth = stroke.width;
    pen.lineDashOffset = stroke.dashOffset ?? 0;
    pen.setLineDash(stroke.dashes ?? []);
    pen.stroke(new Path2D(d));
  } else {
    pen.fillStyle = color;
    pen.fill(new Path2D(d));
  }
  pen.restore();
}

function paintLabel(pen: CanvasRenderingContext2D, label: Label) {
  const { text, x, y, width, height, align, size, font, color } = label;
  function measureAt(pixels: number) {
    pen.font = `${font.fontWeight ?? 400} ${pixels}px ${font.fontFamily ?? 'system-ui, sans-serif'}`;
    return pen.measureText(text);
  }
  const natural = measureAt(size);
  const fitted = natural.width > width ? measureAt((size * width) / natural.width) : natural;
  const baseline = (height + fitted.fontBoundingBoxAscent - fitted.fontBoundingBoxDescent) / 2;
  pen.textAlign = align;
  pen.fillStyle = color;
  pen.fillText(text, x + { left: 0, center: width / 2, right: width }[align], y + baseline, width);
}

/** Paints the drawing afresh. Capturing its view would copy the whole page, and hold it for seconds. */
export async function capture(_view: View, drawing: Drawing): Promise<Uint8Array> {
  const { width, height, ground, shapes, labels } = drawing;
  await document.fonts.ready;
  await giveTurn();
  const scale = Math.min(SHARPNESS, Math.sqrt(MOST_PIXELS / (width * height)));
  const canvas = document.createElement('canvas');
  [canvas.width, canvas.height] = [Math.floor(width * scale), Math.floor(height * scale)];
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('The browser gave no canvas');
  pen.scale(scale, scale);
  pen.fillStyle = ground;
  pen.fillRect(0, 0, width, height);
  for (const shape of shapes) paintShape(pen, shape);
  for (const label of labels) {
    // The first letter of each script may have to load a font.
    await giveTurn();
    paintLabel(pen, label);
  }
  const png = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve));
  if (!png) throw new Error('The browser could not encode the picture');
  return new Uint8Array(await png.arrayBuffer());
}
