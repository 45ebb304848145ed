import { useEffect, useId } from 'react';

import { keepAwake } from '../platform/feel';

export { lightTap } from '../platform/feel';

export function useKeepAwake(isNeeded: boolean): void {
  const tag = useId();
  useEffect(() => (isNeeded ? keepAwake(tag) : undefined), [isNeeded, tag]);
}
