import type { GameType } from './records/rules';

/** What a shared picture says. */
export interface Picture {
  title: string;
  subtitle: string;
  /** Drawn as its card, on the picture of one game. */
  type?: GameType | null;
  /** Those whose chips must differ in colour, in seat order. */
  seatedIds: readonly string[];
  /** The best first. */
  lines: {
    playerId: string;
    name: string;
    figure: string;
    /** Its sign colours the figure. */
    net: number;
    isWinner: boolean;
  }[];
  /** Each has a line of its own, under the players. */
  notes: string[];
  signature: string;
}

/** An SVG path, scaled and then moved to `x` and `y`. */
export interface Shape {
  d: string;
  x: number;
  y: number;
  scale?: number;
  color: string;
  opacity?: number;
  /** Draws its outline, and does not fill it. */
  stroke?: { width: number; dashes?: number[]; dashOffset?: number };
}

/** One line of text, in the middle of its box's height. It is set smaller if it is too wide. */
export interface Label {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
  align: 'left' | 'center' | 'right';
  size: number;
  font: { fontFamily?: string; fontWeight?: '600' };
  color: string;
}

/** A picture laid out, so that views and a canvas draw the same thing. Labels lie over shapes. */
export interface Drawing {
  width: number;
  height: number;
  /** Opaque, because a chat fills what is clear with black or white. */
  ground: string;
  shapes: Shape[];
  labels: Label[];
}
