const STEPS: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

/** In a browser the arrows go round a radio group. They do not choose, since that can close it. */
export function moveAmongRadios(event: KeyboardEvent): void {
  const step = STEPS[event.key];
  const radio = event.currentTarget as HTMLElement;
  const group = radio.closest('[role=radiogroup]');
  // With Alt or Command, an arrow is the browser's Back or Forward.
  if (!step || !group || event.altKey || event.metaKey) return;
  event.preventDefault();
  const radios = Array.from(
    group.querySelectorAll<HTMLElement>('[role=radio]:not([aria-disabled])'),
  );
  radios.at((radios.indexOf(radio) + step) % radios.length)?.focus();
}
