/** Has the browser ask before it reloads or closes the page. Gives the way to stop that. */
export function askBeforeClosing(): () => void {
  const ask = (event: Event) => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
