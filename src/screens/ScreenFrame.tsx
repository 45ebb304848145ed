import { useIsFocused, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IsInReach, useScreenReads } from '../state/queries/screenReads';
import { useNameAmongBooks } from '../state/session/device';
import { useBookStatus } from '../state/session/opening';
import { InBook } from '../ui/BookLabel';
import { useLanguage } from '../ui/language';
import { Scene } from '../ui/Scene';
import { CrashBoundary } from './settings/Crash/CrashBoundary';

/** Home has the book's name for its title, and the others are the device's. */
const UNLABELLED = /^(Home|Books|Paywall|Help)$/;

/** Round every screen: it names its book, shows only with that book's fresh figures, and fails alone. */
export function ScreenFrame({ children }: { children: ReactElement }) {
  useLanguage();
  const isOpen = useBookStatus() === 'open';
  const { isInReach, isBehind } = useScreenReads();
  const name = useNameAmongBooks();
  const label = UNLABELLED.test(useRoute().name) ? null : name;
  return (
    <Scene isFocused={useIsFocused()} isBehind={isBehind}>
      <IsInReach value={isInReach}>
        <InBook value={label}>{isOpen && <CrashBoundary>{children}</CrashBoundary>}</InBook>
      </IsInReach>
    </Scene>
  );
}
