export type Line = string | false | undefined;

/** Paragraphs with a blank line between them. Empty lines and paragraphs are left out. */
export const message = (...paragraphs: Line[][]): string =>
  paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
