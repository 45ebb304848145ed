import { createContext, memo as memoOnProps, use, type ReactNode } from 'react';

import type { Language } from '../text/languages';

export const InLanguage = createContext<Language>('en');

/** Also renders its component again when the language changes, which t`` alone does not. */
export const useLanguage = (): Language => use(InLanguage);

/** React's own, but for one thing: a part whose props are the same still follows the language. */
export function memo<Props extends object>(render: (props: Props) => ReactNode) {
  function Worded(props: Props) {
    useLanguage();
    return render(props);
  }
  Worded.displayName = render.name;
  return memoOnProps(Worded);
}
