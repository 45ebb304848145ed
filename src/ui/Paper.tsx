import { use } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { OnFelt } from './tone';

interface Props extends ViewProps {
  /** For free content, such as fields or a chart, in place of Rows. */
  padded?: boolean;
  /** A List draws one sheet in slices, and all but the ends are open. */
  openTop?: boolean;
  openBottom?: boolean;
}

/** A page of the account book. Each Row rules a line above itself, and the first is tucked away. */
export function Paper({
  padded,
  openTop = false,
  openBottom = false,
  style,
  children,
  ...props
}: Props) {
  return (
    <View {...props} style={[styles.paper(openTop, openBottom), padded && styles.padded, style]}>
      {padded ? children : <View style={!openTop && styles.tucked}>{children}</View>}
    </View>
  );
}

/** A hairline, on paper or on felt. */
export function Rule() {
  return <View style={styles.rule(use(OnFelt))} />;
}

const styles = StyleSheet.create((theme) => ({
  paper: (openTop: boolean, openBottom: boolean) => ({
    overflow: 'hidden',
    backgroundColor: theme.colors.surface,
    borderColor: theme.colors.rule,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderTopWidth: openTop ? 0 : 1,
    borderBottomWidth: openBottom ? 0 : 1,
    borderTopLeftRadius: openTop ? 0 : theme.radius.sheet,
    borderTopRightRadius: openTop ? 0 : theme.radius.sheet,
    borderBottomLeftRadius: openBottom ? 0 : theme.radius.sheet,
    borderBottomRightRadius: openBottom ? 0 : theme.radius.sheet,
  }),
  padded: { gap: theme.space.md, padding: theme.space.lg },
  tucked: { marginTop: -1 },
  rule: (onFelt: boolean) => ({
    height: 1,
    backgroundColor: onFelt ? theme.colors.feltRule : theme.colors.rule,
  }),
}));
