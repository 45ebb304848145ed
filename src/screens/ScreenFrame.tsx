import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IsInReach, useScreenReads } from '../state/queries/screenReads';
import { useBookStatus } from '../state/session/opening';
import { Scene } from '../ui/Scene';
import { CrashBoundary } from './settings/Crash/CrashBoundary';

/** Round every screen: it shows only on an open book and with fresh figures, and fails alone. */
export function ScreenFrame({ children }: { children: ReactElement }) {
  const isOpen = useBookStatus() === 'open';
  const { isInReach, isBehind } = useScreenReads();
  return (
    <Scene isFocused={useIsFocused()} isBehind={isBehind}>
      <IsInReach value={isInReach}>{isOpen && <CrashBoundary>{children}</CrashBoundary>}</IsInReach>
    </Scene>
  );
}
