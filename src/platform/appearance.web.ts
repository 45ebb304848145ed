import type { Theme } from '../domain/books/device';

// A copy of the setting, which index.html reads for the first paint. Blocked storage only loses that.
const KEY = 'rummy-ledger-theme';

export function lastThemeChoice(): Theme {
  try {
    const choice = localStorage.getItem(KEY);
    return choice === 'light' || choice === 'dark' ? choice : 'system';
  } catch {
    return 'system';
  }
}

export function applyThemeChoice(choice: Theme): void {
  try {
    localStorage.setItem(KEY, choice);
  } catch {}
}

export function paintWindow(scheme: 'light' | 'dark', background: string): void {
  Object.assign(document.documentElement.style, { colorScheme: scheme, background });
  for (const meta of document.querySelectorAll('meta[name="theme-color"]')) {
    meta.setAttribute('content', background);
  }
}
