/**
 * The stack of screens in a browser: metro.config.js puts it in the place of
 * @react-navigation/native-stack. That package's browser view hides a covered screen with
 * `display: none`, so going back lays it out again and its list measures every row anew. It also
 * brings a header that the app never shows, and the animation library with it.
 */
import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { useEffect, useRef, type CSSProperties, type FocusEvent, type ReactNode } from 'react';

import { useAfterPaint } from '../src/ui/useAfterPaint';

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

// Moving the focus forces a layout, which a tap should not pay for.
let isOnKeyboard = false;
window.addEventListener('keydown', () => (isOnKeyboard = true), true);
window.addEventListener('pointerdown', () => (isOnKeyboard = false), true);

function Scene({ isShown, children }: { isShown: boolean; children: ReactNode }) {
  const scene = useRef<HTMLDivElement>(null);
  const lastButton = useRef<HTMLElement>(null);
  useEffect(() => {
    if (!isShown) return;
    // The keyboard goes on from the button that led away. A field would raise a phone's keyboard.
    lastButton.current?.focus({ preventScroll: true });
    if (isOnKeyboard && !scene.current?.contains(document.activeElement)) scene.current?.focus();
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

interface ScenesProps {
  descriptors: Record<string, { render: () => ReactNode }>;
  shownKey?: string;
}

function Scenes({ descriptors, shownKey }: ScenesProps) {
  // A screen that has been left is only covered at first, and taken apart once the next is painted.
  const scenes = { ...useAfterPaint(descriptors), ...descriptors };
  return Object.entries(scenes).map(([key, scene]) => (
    <Scene key={key} isShown={key === shownKey}>
      {scene.render()}
    </Scene>
  ));
}

function Stack(props: Parameters<typeof useNavigationBuilder>[1]) {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
  return render(<Scenes descriptors={descriptors} shownKey={state.routes[state.index]?.key} />);
}

export const createNativeStackNavigator = createNavigatorFactory(Stack);
