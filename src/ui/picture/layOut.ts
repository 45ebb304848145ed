import type { I18n } from '@lingui/core';

import type { Drawing, Label, Picture, Shape } from '../../domain/picture';
import { initialOf } from '../../text/syllables';
import { chipColor } from '../chipColor';
import { displayFace } from '../font';
import { cardFace } from '../GameTypeCard';
import { lettersIn, scriptOf } from '../scripts';
import { SUIT_PATHS } from '../suits';
import type { ColorName } from '../theme';

type Colors = Record<ColorName, string>;
type Part = Shape | Label;

const WIDTH = 360;
const MARGIN = 18;
const INNER = WIDTH - 2 * MARGIN;
const HEADER = 104;
const NOTE = 18;
const CHIP = 28;
/** The paper above the first line and below the last. */
const PAPER_EDGE = 6;

/** Each face with a generous width for a letter, as a share of its size. */
const FACES = {
  display: { font: displayFace, letter: 0.54 },
  strong: { font: { fontWeight: '600' }, letter: 0.64 },
  plain: { font: {}, letter: 0.54 },
} as const;

type Face = keyof typeof FACES;
type Setting = Omit<Label, 'text' | 'font' | 'align'> & Partial<Label>;

const kindOf = (face: Face) => (face === 'display' ? face : 'text');

const widthOf = (text: string, face: Face, size: number) =>
  lettersIn(text, kindOf(face)) * FACES[face].letter * size;

function label(text: string, face: Face, { size, align = 'left', ...rest }: Setting): Label {
  const fit = Math.min(1, rest.width / widthOf(text, face, size));
  const script = scriptOf(text);
  const { font } = FACES[script && face === 'display' ? 'strong' : face];
  return { ...rest, text, align, size: size * fit * (script?.[kindOf(face)] ?? 1), font };
}

/** Words that would have to be set much smaller take two lines, broken nearest their middle. */
function wrapped(text: string, face: Face, setting: Setting): Label[] {
  const whole = label(text, face, setting);
  const [height, middle] = [setting.height / 2 - 3, text.length / 2];
  const size = Math.min(setting.size * 0.9, height * 0.8);
  const [space] = Array.from(text.matchAll(/ /g), ({ index }) => index).sort(
    (a, b) => Math.abs(a - middle) - Math.abs(b - middle),
  );
  if (space === undefined || whole.size >= size * 0.9) return [whole];
  const halves = [text.slice(0, space), text.slice(space + 1)].map((half, line) =>
    label(half, face, { ...setting, size, height, y: setting.y + 3 + line * height }),
  );
  return halves.map((half) => ({ ...half, size: Math.min(...halves.map((one) => one.size)) }));
}

/* eslint-disable lingui/no-unlocalized-strings -- the letters of an SVG path */
function box(width: number, height: number, radius = 0): string {
  const corner = (dx: number, dy: number) =>
    `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
  const [across, down] = [width - 2 * radius, height - 2 * radius];
  return `M${radius} 0h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}z`;
}
/* eslint-enable lingui/no-unlocalized-strings */

function lattice({ onFelt }: Colors): Shape[] {
  const pips = Object.values(SUIT_PATHS);
  return Array.from({ length: 32 }, (_, place) => {
    const [row, column] = [Math.floor(place / 8), place % 8];
    const [x, y] = [14 + column * 43 + (row % 2) * 21, 14 + row * 22];
    return { d: pips[(row + 2 * column) % 4]!, x, y, scale: 0.45, color: onFelt, opacity: 0.05 };
  });
}

function card({ mark, pip, ink }: ReturnType<typeof cardFace>, colors: Colors): Part[] {
  const [x, y] = [WIDTH - MARGIN - 42, 20];
  return [
    { d: box(38, 50, 6), x, y, color: colors.card },
    { d: pip, x: x + 11.5, y: y + 28, scale: 0.625, color: ink },
    label(mark, 'display', {
      x,
      y: y + 4,
      width: 38,
      height: 26,
      size: 18,
      align: 'center',
      color: ink,
    }),
  ];
}

function header({ title, subtitle, type }: Picture, colors: Colors, i18n: I18n): Part[] {
  const [x, width] = [MARGIN + 4, INNER - 8];
  const titleWidth = type === undefined ? width : width - 46;
  return [
    ...lattice(colors),
    ...wrapped(title, 'display', {
      x,
      y: 14,
      width: titleWidth,
      height: 60,
      size: 30,
      color: colors.brass,
    }),
    label(subtitle, 'plain', { x, y: 72, width, height: 22, size: 13, color: colors.mutedOnFelt }),
    ...(type === undefined ? [] : card(cardFace(type, i18n), colors)),
  ];
}

function chip(name: string, fill: string, x: number, y: number, ink: string): Part[] {
  const rim = CHIP - 3.5;
  const pitch = (Math.PI * rim) / 8;
  const stroke = { width: 2, dashes: [pitch * 0.32, pitch * 0.68], dashOffset: pitch * 0.16 };
  return [
    { d: box(CHIP, CHIP, CHIP / 2), x, y, color: fill },
    { d: box(rim, rim, rim / 2), x: x + 1.75, y: y + 1.75, color: ink, opacity: 0.8, stroke },
    label(initialOf(name), 'strong', {
      x,
      y,
      width: CHIP,
      height: CHIP,
      size: 12,
      align: 'center',
      color: ink,
    }),
  ];
}

/** A page of the account book, with a ruled line for each player. */
function page({ lines, seatedIds }: Picture, height: number, colors: Colors): Part[] {
  const [left, right] = [MARGIN + 14, WIDTH - MARGIN - 14];
  const nameLeft = left + CHIP + 10;
  const parts = lines.flatMap(({ playerId, name, figure, net, isWinner }, place): Part[] => {
    const y = HEADER + PAPER_EDGE + place * height;
    const size = net === 0 ? 17 : 21;
    const figureWidth = Math.min(120, widthOf(figure, 'display', size) + 6);
    const figureLeft = right - figureWidth;
    const color = colors[net === 0 ? 'text' : net > 0 ? 'gain' : 'loss'];
    const band = {
      d: box(INNER - 12, height - 2, 8),
      x: MARGIN + 6,
      y: y + 1,
      color: colors.brassTint,
    };
    const rule = { d: box(right - left, 0.7), x: left, y, color: colors.rule };
    const isRuled = lines[place - 1]?.isWinner === false;
    return [
      ...(isWinner ? [band] : isRuled ? [rule] : []),
      ...chip(name, chipColor(playerId, seatedIds), left, y + (height - CHIP) / 2, colors.onFelt),
      ...wrapped(name, 'strong', {
        x: nameLeft,
        y,
        width: figureLeft - nameLeft,
        height,
        size: 16,
        color: colors.text,
      }),
      label(figure, 'display', {
        x: figureLeft,
        y,
        width: figureWidth,
        height,
        size,
        align: 'right',
        color,
      }),
    ];
  });
  const paper = box(INNER, lines.length * height + 2 * PAPER_EDGE, 12);
  return [{ d: paper, x: MARGIN, y: HEADER, color: colors.surface }, ...parts];
}

/** The same on every device, whatever its width and text size. */
export function layOut(picture: Picture, colors: Colors, i18n: I18n): Drawing {
  const { lines, notes, signature } = picture;
  const lineHeight = lines.length > 6 ? 40 : 48;
  const notesTop = HEADER + lines.length * lineHeight + 2 * PAPER_EDGE + 10;
  const signatureTop = notesTop + notes.length * NOTE + 4;
  const height = signatureTop + 38;
  const centred = { x: MARGIN, width: INNER, height: NOTE, align: 'center' } as const;
  const parts: Part[] = [
    { d: box(WIDTH - 14, height - 14, 16), x: 7, y: 7, color: colors.felt },
    { d: box(WIDTH - 14, height - 14, 16), x: 7, y: 7, color: colors.brass, stroke: { width: 1 } },
    ...header(picture, colors, i18n),
    ...page(picture, lineHeight, colors),
    ...notes.map((note, place) =>
      label(note, 'plain', {
        ...centred,
        y: notesTop + place * NOTE,
        size: 12,
        color: colors.onFelt,
      }),
    ),
    label(signature, 'display', { ...centred, y: signatureTop, size: 13, color: colors.brass }),
  ];
  return {
    width: WIDTH,
    height,
    ground: colors.feltDeep,
    shapes: parts.filter((part) => 'd' in part),
    labels: parts.filter((part) => 'text' in part),
  };
}
