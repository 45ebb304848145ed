/** A phone has no style sheet to rewrite. */
export function keepStyleClasses(): void {}
