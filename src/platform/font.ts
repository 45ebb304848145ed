/** A phone has the display face built in, so there is nothing to fetch. */
export function fetchDisplayFont(): void {}
