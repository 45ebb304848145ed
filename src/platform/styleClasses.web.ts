import { UnistylesRuntime } from 'react-native-unistyles';

/** Several times what the screens use. Past it, styles made from data are cleared away as usual. */
const MOST_KEPT = 1500;

interface Internals {
  services: {
    registry: {
      connect: (element: HTMLElement, name: string) => void;
      remove: (element: HTMLElement, name: string) => Promise<boolean>;
    };
  };
}

/**
 * Unistyles deletes a CSS class with its last element, and rewrites the page's whole style sheet for
 * each class that comes or goes, so every change of screen restyled the page. It has no setting for
 * this, hence the reach into its registry; its version is pinned and a browser test watches it.
 */
export function keepStyleClasses(): void {
  const { registry } = (UnistylesRuntime as unknown as Internals).services;
  const { remove } = registry;
  const kept = new Set<string>();
  // Stands for a user that never leaves, so the registry still lets go of the real elements.
  const keeper = document.createElement('div');
  registry.remove = (element, name) => {
    if (!kept.has(name) && kept.size < MOST_KEPT) {
      kept.add(name);
      registry.connect(keeper, name);
    }
    return remove(element, name);
  };
}
