import { useRef } from 'react';
import { Platform, type ViewProps } from 'react-native';

const EDGE = 24;
const BEGUN = 12;
const FAR_ENOUGH = 60;

/** iOS's two gestures for Back, for a view that is not a screen of the native stack. */
export function useEdgeSwipe(onBack: () => void): ViewProps {
  const startX = useRef(Infinity);
  if (Platform.OS !== 'ios') return {};
  return {
    onAccessibilityEscape: onBack,
    onStartShouldSetResponderCapture({ nativeEvent: { pageX } }) {
      startX.current = pageX;
      return false;
    },
    onMoveShouldSetResponderCapture: ({ nativeEvent: { pageX } }) =>
      startX.current <= EDGE && pageX - startX.current > BEGUN,
    onResponderRelease({ nativeEvent: { pageX } }) {
      if (pageX - startX.current > FAR_ENOUGH) onBack();
    },
  };
}
