import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from './Button';
import { Notice } from './Notice';
import { Overlay } from './Overlay';
import { SCROLL_PROPS } from './scrolling';
import { Inline, Stack } from './Stack';
import { Text } from './Text';

interface Props {
  /** Leave it out to show the dialog for as long as it is rendered. */
  visible?: boolean;
  title: string;
  message?: string;
  /** Names the deed, as "Delete game" does, and is never just "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  error?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  visible = true,
  title,
  message,
  confirmLabel,
  cancelLabel = t`Cancel`,
  destructive,
  busy,
  error,
  onConfirm,
  onCancel,
  children,
}: Props) {
  if (!visible) return null;
  return (
    <Overlay centred label={title} maxWidth={400} onClose={onCancel}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        {...(children ? SCROLL_PROPS : null)}
        style={styles.scroll}
      >
        <Stack style={styles.body}>
          <Text role="heading" aria-level={2} variant="title">
            {title}
          </Text>
          {message ? <Text tone="muted">{message}</Text> : null}
          {children}
          <Notice message={error} />
          <Inline wrap style={styles.buttons}>
            <Button
              variant="secondary"
              label={cancelLabel}
              onPress={onCancel}
              testID="cancel"
              style={styles.button}
            />
            <Button
              variant={destructive ? 'danger' : 'primary'}
              label={confirmLabel}
              busy={busy}
              onPress={onConfirm}
              testID="confirm"
              style={styles.button}
            />
          </Inline>
        </Stack>
      </ScrollView>
    </Overlay>
  );
}

/** The question asked before typed text is lost. */
export function DiscardDialog(props: Pick<Props, 'visible' | 'onConfirm' | 'onCancel'>) {
  return (
    <ConfirmDialog
      {...props}
      destructive
      title={t`Discard changes?`}
      message={t`What you entered here has not been saved.`}
      confirmLabel={t`Discard`}
      cancelLabel={t`Keep editing`}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  scroll: { flexGrow: 0 },
  body: { padding: 20 },
  buttons: { paddingTop: theme.space.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
}));
