import { useEffect, useState, type ComponentType } from 'react';
import { Platform } from 'react-native';

import { useLanguage } from '../ui/language';
import type { LATER_SCREENS } from './laterScreens';
import type { RouteName, ScreenProps } from './routes';

type LaterScreens = typeof LATER_SCREENS;

let loaded: LaterScreens | undefined;

export async function loadLaterScreens() {
  const later = await import('./laterScreens');
  loaded = later.LATER_SCREENS;
  return later;
}

/** A page reloaded in a game needs more than Home, and that can arrive while the books open. */
export function fetchScreenAtAddress(): void {
  if (Platform.OS !== 'web' || location.pathname.endsWith('/')) return;
  // The screen tries again, and says so if it fails.
  loadLaterScreens().catch(() => undefined);
}

/** Unlike React.lazy, this draws a screen that has already arrived in the same frame as the tap. */
export function lazyScreen(name: keyof LaterScreens) {
  return function LazyScreen(props: ScreenProps<RouteName>) {
    useLanguage();
    const [screens, setScreens] = useState(loaded);
    const [failure, setFailure] = useState<Error>();
    useEffect(() => {
      if (!screens) loadLaterScreens().then(() => setScreens(loaded), setFailure);
    }, [screens]);

    if (failure) throw failure;
    const Loaded = screens?.[name] as ComponentType<typeof props> | undefined;
    return Loaded ? <Loaded {...props} /> : null;
  };
}
