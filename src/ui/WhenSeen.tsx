import { use, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { IsInFront } from './Scene';

interface Props {
  children: ReactElement;
}

function InBrowser({ children }: Props) {
  const [seen, setSeen] = useState<ReactElement | null>(null);
  if (use(IsInFront) && seen !== children) setSeen(children);
  return seen;
}

/**
 * Leaves a list as it is while a browser has its screen covered, where each measurement of a row
 * would lay the screen out anew. A phone's covered screen can be seen, under a swipe.
 */
export const WhenSeen = Platform.OS === 'web' ? InBrowser : ({ children }: Props) => children;
