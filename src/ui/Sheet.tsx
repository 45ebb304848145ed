import { t } from '@lingui/core/macro';
import X from 'lucide-react-native/icons/x';
import { createContext, use, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { BookLabel, InBook } from './BookLabel';
import { DiscardDialog } from './ConfirmDialog';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { ScrollBody } from './ScrollBody';
import { Text } from './Text';
import { useZoomed } from './useCramped';
import { useWide } from './useWide';

interface Props {
  /** Leave it out to show the sheet for as long as it is rendered. */
  visible?: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Holds unsaved input, so closing asks first. */
  dirty?: boolean;
  /** Pinned under the scrolling body and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
  testID?: string;
}

/** Rendered in each dirty sheet, to ask before the screen beneath it is left. */
export const DirtySheetGuard = createContext<ReactNode>(null);

export function Sheet({ visible = true, ...props }: Props) {
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, subtitle, onClose, dirty, footer, children, testID }: Props) {
  const [asking, setAsking] = useState(false);
  // Only a sheet with a button to commit can take money.
  const isLabelled = use(InBook) !== null && Boolean(footer);
  const close = () => (dirty ? setAsking(true) : onClose());
  return (
    <Overlay label={title} centred={useWide()} maxWidth={520} onClose={close} testID={testID}>
      <View style={styles.header}>
        <View style={[styles.titles, isLabelled && styles.labelled]}>
          {isLabelled && <BookLabel />}
          <Text role="heading" aria-level={2} variant="title" maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="muted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        <IconButton icon={X} label={t`Close`} tone="muted" onPress={close} testID="close-sheet" />
      </View>
      <ScrollBody frameStyle={[styles.scroll, useZoomed() && styles.whole]} style={styles.body}>
        {children}
      </ScrollBody>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
      <DiscardDialog visible={asking} onConfirm={onClose} onCancel={() => setAsking(false)} />
      {dirty && use(DirtySheetGuard)}
    </Overlay>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingTop: theme.space.md,
    paddingBottom: theme.space.sm,
    paddingLeft: theme.space.lg,
    paddingRight: 6,
  },
  titles: { flex: 1, paddingTop: 6 },
  labelled: { paddingTop: 0, marginVertical: -2 },
  scroll: { flexGrow: 0 },
  whole: { flexShrink: 0 },
  body: {
    gap: theme.space.lg,
    paddingHorizontal: theme.space.lg,
    paddingTop: theme.space.xs,
    paddingBottom: theme.space.lg,
  },
  footer: {
    gap: theme.space.sm,
    paddingHorizontal: theme.space.lg,
    paddingTop: theme.space.sm,
    paddingBottom: theme.space.lg,
  },
}));
