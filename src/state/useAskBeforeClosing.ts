import { useEffect } from 'react';

import { askBeforeClosing } from '../platform/closing';

export function useAskBeforeClosing(isNeeded: boolean): void {
  useEffect(() => (isNeeded ? askBeforeClosing() : undefined), [isNeeded]);
}
