import { t } from '@lingui/core/macro';
import { NavigationContext } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { createContext, use, type ReactNode, type Ref } from 'react';
import { View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { BookLabel, InBook } from './BookLabel';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { KeyboardSafe } from './KeyboardSafe';
import { memo } from './language';
import { ScrollBody } from './ScrollBody';
import { Text } from './Text';
import { size } from './theme';
import { ToastHost } from './ToastHost';
import { Touchable } from './Touchable';
import { useZoomed, WHEN_ZOOMED } from './useCramped';

interface Props {
  title: string;
  subtitle?: string;
  /** Makes the title a button that chooses what the screen shows. */
  chooser?: { label: string; testID: string; onPress: () => void };
  /** Takes the place of Back. */
  leading?: ReactNode;
  /** IconButtons or small Buttons, at the right of the header. */
  actions?: ReactNode;
  /** Pinned under the body and above the keyboard: the main action. */
  footer?: ReactNode;
  /** False for a body that fills the screen and scrolls by itself, such as a List. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Drops the body's gutters and gaps. */
  bleed?: boolean;
  /** Lets the column grow to hold two in a wide window. */
  wide?: boolean;
  /** Keeps toasts off a screen that has no room for one. */
  noToasts?: boolean;
  children?: ReactNode;
  testID?: string;
}

/** A strip that every screen shows above its header. */
export const AboveEveryScreen = createContext<ReactNode>(null);

// The header's parts are memoised, since a screen renders far more often than they change.
const BackButton = memo(function BackButton({ onPress }: { onPress: () => void }) {
  return <IconButton icon={ArrowLeft} label={t`Back`} testID="back" onPress={onPress} />;
});

const Titles = memo(function Titles({
  title,
  subtitle,
  isAlone,
}: Pick<Props, 'title' | 'subtitle'> & { isAlone: boolean }) {
  return (
    <View
      style={[
        styles.titles,
        isAlone && styles.titlesAlone,
        use(InBook) !== null && styles.labelled,
      ]}
    >
      <BookLabel />
      <Text
        role="heading"
        aria-level={1}
        variant={subtitle ? 'heading' : 'title'}
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
      >
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" tone="muted" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
});

function Chooser({
  title,
  label,
  ...button
}: Pick<Props, 'title'> & NonNullable<Props['chooser']>) {
  return (
    <View role="heading" aria-level={1} style={styles.fill}>
      <Touchable {...button} aria-label={label} style={styles.chooser}>
        <Text
          variant="title"
          numberOfLines={useZoomed() ? undefined : 1}
          maxFontSizeMultiplier={1.4}
          style={styles.chosen}
        >
          {title}
        </Text>
        <Icon icon={ChevronDown} tone="brass" size={22} />
      </Touchable>
    </View>
  );
}

export function Screen({
  title,
  subtitle,
  chooser,
  leading,
  actions,
  footer,
  scroll = true,
  scrollRef,
  bleed,
  wide,
  noToasts,
  children,
  testID,
}: Props) {
  const navigation = use(NavigationContext);
  const insets = useSafeAreaInsets();
  const isZoomed = useZoomed();
  const column = styles.column(wide ? size.wideColumn : size.column);
  const start = leading ?? (navigation && <BackButton onPress={navigation.goBack} />);

  return (
    <KeyboardSafe>
      <View
        role="main"
        testID={testID}
        style={[
          styles.screen,
          isZoomed && WHEN_ZOOMED.frame,
          {
            paddingTop: insets.top,
            paddingRight: insets.right,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
          },
        ]}
      >
        {use(AboveEveryScreen)}
        <View style={[column, styles.header]}>
          {start}
          {chooser ? (
            <Chooser title={title} {...chooser} />
          ) : (
            <Titles title={title} subtitle={subtitle} isAlone={!start} />
          )}
          {actions}
        </View>
        <View style={[styles.fill, isZoomed && WHEN_ZOOMED[scroll ? 'body' : 'fixedBody']]}>
          {scroll ? (
            <ScrollBody ref={scrollRef} style={[column, styles.scrolled, !bleed && styles.gutters]}>
              {children}
            </ScrollBody>
          ) : (
            <View style={[column, styles.fill, !bleed && styles.gutters]}>{children}</View>
          )}
          <ToastHost muted={noToasts} />
        </View>
        {footer ? <View style={[column, styles.footer]}>{footer}</View> : null}
      </View>
    </KeyboardSafe>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colors.background },
  column: (maxWidth: number) => ({ width: '100%', maxWidth, alignSelf: 'center' }),
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    // The actions drop under the title before they crush it.
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    minHeight: 56,
    paddingHorizontal: 6,
    paddingVertical: theme.space.xs,
  },
  titles: { flex: 1, minWidth: 80, paddingHorizontal: theme.space.xs },
  titlesAlone: { paddingLeft: 10 },
  labelled: { marginVertical: -2 },
  chooser: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: theme.space.xs,
    maxWidth: '100%',
    minHeight: theme.size.target,
    paddingHorizontal: 10,
    borderRadius: theme.radius.control,
  },
  chosen: { flexShrink: 1 },
  fill: { flex: 1 },
  scrolled: { flexGrow: 1, paddingTop: theme.space.xs, paddingBottom: theme.space.xl },
  gutters: { paddingHorizontal: theme.space.lg, gap: theme.space.lg },
  footer: {
    gap: theme.space.sm,
    paddingHorizontal: theme.space.lg,
    paddingTop: theme.space.sm,
    paddingBottom: theme.space.md,
  },
}));
