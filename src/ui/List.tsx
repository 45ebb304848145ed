import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Paper } from './Paper';
import { LIST_PROPS } from './scrolling';
import { space } from './theme';
import { placeInOrder, useReadingOrder } from './useReadingOrder';
import { WhenSeen } from './WhenSeen';

interface Props<T> extends Pick<FlashListProps<T>, 'onEndReached' | 'extraData' | 'testID'> {
  data: readonly T[];
  keyOf: (item: T) => string;
  /** A Row, which is drawn as one line of a sheet. */
  renderRow: (item: T, index: number) => ReactElement;
  /** Items that stand between sheets, such as a SectionTitle for each night. */
  isHeading?: (item: T) => boolean;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  empty?: ReactElement | null;
}

/** A ruled sheet of any length, for a Screen with `scroll={false}`. */
export function List<T>({
  data,
  keyOf,
  renderRow,
  isHeading,
  header,
  footer,
  empty,
  ...props
}: Props<T>) {
  const isRow = (item: T | undefined) => item !== undefined && !isHeading?.(item);
  const { listRef, restoreOrder } = useReadingOrder();
  return (
    <WhenSeen>
      <View ref={listRef} style={styles.list}>
        <FlashList
          {...LIST_PROPS}
          {...props}
          data={data}
          keyExtractor={keyOf}
          getItemType={(item) => (isRow(item) ? 'row' : 'heading')}
          renderItem={({ item, index }) =>
            isRow(item) ? (
              <Paper
                {...placeInOrder(index)}
                openTop={isRow(data[index - 1])}
                openBottom={isRow(data[index + 1])}
              >
                {renderRow(item, index)}
              </Paper>
            ) : (
              <View {...placeInOrder(index)} style={styles.heading(index === 0)}>
                {renderRow(item, index)}
              </View>
            )
          }
          ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
          ListFooterComponent={footer && <View style={styles.footer}>{footer}</View>}
          ListEmptyComponent={empty}
          onCommitLayoutEffect={restoreOrder}
          onEndReachedThreshold={1.5}
          maintainVisibleContentPosition={STAY_AT_TOP}
          contentContainerStyle={CONTENT}
        />
      </View>
    </WhenSeen>
  );
}

// FlashList would otherwise scroll to keep the old first row in place, hiding a new one above it.
const STAY_AT_TOP = { disabled: true };
// A plain object: FlashList drops a unistyles style here.
const CONTENT = { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.xl };

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -space.lg },
  header: { gap: space.lg, paddingBottom: space.lg },
  footer: { gap: space.lg, paddingTop: space.lg },
  heading: (first: boolean) => ({ paddingTop: first ? 0 : space.lg, paddingBottom: space.sm }),
});
