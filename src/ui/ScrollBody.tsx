import { useImperativeHandle, useRef, type Ref } from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  View,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type ViewProps,
} from 'react-native';

import { SCROLL_PROPS } from './scrolling';

/** Enough to show a field's hint or error with it. */
const ROOM_UNDER_FIELD = 48;
const GROW = { flexGrow: 1 };

interface Props extends Pick<ViewProps, 'style' | 'children'> {
  frameStyle?: ScrollViewProps['style'];
  ref?: Ref<ScrollView>;
}

/** Scrolls its content, and keeps the focused field in view when a phone's keyboard shortens it. */
export function ScrollBody({ style, frameStyle, children, ref }: Props) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const offset = useRef(0);
  useImperativeHandle(ref, () => scroll.current as ScrollView, []);

  function revealField({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (!content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_left, top, _width, height) => {
        const y = Math.min(top, top + height + ROOM_UNDER_FIELD - layout.height);
        if (y > offset.current) scroll.current?.scrollTo({ y });
      },
      // The field is elsewhere, such as in the footer.
      () => undefined,
    );
  }

  const onPhone: ScrollViewProps = {
    onLayout: revealField,
    onScroll: ({ nativeEvent }) => {
      offset.current = nativeEvent.contentOffset.y;
    },
  };

  return (
    <ScrollView
      {...SCROLL_PROPS}
      {...(Platform.OS !== 'web' && onPhone)}
      ref={scroll}
      style={frameStyle}
      contentContainerStyle={GROW}
    >
      <View ref={content} style={style}>
        {children}
      </View>
    </ScrollView>
  );
}
