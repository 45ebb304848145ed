import { useState } from 'react';

import { useAppNavigation } from '../../routes';

/**
 * For a screen that stays mounted between visits, each of which has its own navigation object.
 * `reset` sets the caller's state during the render, so nothing of the last visit is drawn.
 */
export function useOnReopen(reset: () => void): void {
  const visit = useAppNavigation();
  const [lastVisit, setLastVisit] = useState(visit);
  if (visit === lastVisit) return;
  setLastVisit(visit);
  reset();
}
