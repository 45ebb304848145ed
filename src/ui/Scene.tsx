import {
  createContext,
  useEffect,
  useRef,
  type CSSProperties,
  type FocusEvent,
  type ReactNode,
} from 'react';
import { Platform, View } from 'react-native';

import { wasLastInput } from './lastInput';

interface Props {
  isFocused: boolean;
  /** Its content is out of date, and must be neither seen nor pressed. */
  isBehind: boolean;
  children: ReactNode;
}

const FILL = { flex: 1 };
const UNSEEN = { flex: 1, opacity: 0, pointerEvents: 'none' } as const;

function PhoneScene({ isBehind, children }: Props) {
  return (
    <View collapsable={false} aria-hidden={isBehind} style={isBehind ? UNSEEN : FILL}>
      {children}
    </View>
  );
}

const SHOWN: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  contain: 'strict',
  outline: 'none',
};
// Keeps the layout and the scroll position, and takes the content from Tab and screen readers.
const COVERED: CSSProperties = { ...SHOWN, contentVisibility: 'hidden' };

function BrowserScene({ isFocused, isBehind, children }: Props) {
  const isShown = isFocused && !isBehind;
  const scene = useRef<HTMLDivElement>(null);
  const lastButton = useRef<HTMLElement>(null);
  useEffect(() => {
    if (!isShown) return;
    // The keyboard goes on from the button that led away. A field would raise a phone's keyboard.
    lastButton.current?.focus({ preventScroll: true });
    if (wasLastInput('keyboard') && !scene.current?.contains(document.activeElement))
      scene.current?.focus();
  }, [isShown]);
  function remember({ target }: FocusEvent<HTMLElement>) {
    lastButton.current = target.matches('button:focus-visible') ? target : null;
  }
  return (
    <div ref={scene} tabIndex={-1} style={isShown ? SHOWN : COVERED} onFocus={remember}>
      {children}
    </div>
  );
}

const Stage = Platform.OS === 'web' ? BrowserScene : PhoneScene;

/** Unlike a hook, this can be read on a condition, so that few parts render as it changes. */
export const IsInFront = createContext(true);

/** Holds one screen of the stack. In a browser it also moves the keyboard's focus. */
export function Scene(props: Props) {
  return (
    <IsInFront value={props.isFocused && !props.isBehind}>
      <Stage {...props} />
    </IsInFront>
  );
}
