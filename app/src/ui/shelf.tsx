// Books in rows on wooden shelves. Only the rows near the screen are drawn.
import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { BOOK_RATIO } from './cover';
import { Icon, type IconName } from './icon';
import { useLayout } from './layout';
import { color, radius } from './tokens';

const WIDEST_BOOK = 192;
const NARROWEST_BOOK = 136;
const PLANK = 54;
const ORNAMENTS: IconName[] = [
  'noto:potted-plant',
  'noto:teddy-bear',
  'noto:sailboat',
  'noto:sauropod',
];

interface ShelfProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** What stands on the shelf: a `Cover` of this width, as a rule. */
  renderItem: (item: Item, width: number) => ReactNode;
  /** What sits under it, on the shelf's edge. */
  renderLabel?: (item: Item) => ReactNode;
  /** True for an item that must stand on the same shelf as the one after it. */
  keepsWithNext?: (item: Item) => boolean;
  onEndReached?: () => void;
  /** Shown in place of the shelves when there are no items. */
  empty?: ReactElement;
  footer?: ReactElement;
}

function measure(width: number, isPhone: boolean) {
  const [inset, gap, headroom] = isPhone ? [12, 14, 30] : [28, 24, 56];
  const room = width - 2 * inset + gap;
  const columns = Math.max(1, Math.floor(room / ((isPhone ? NARROWEST_BOOK : 172) + gap)));
  const bookWidth = Math.min(WIDEST_BOOK, Math.floor(room / columns - gap));
  const bookHeight = Math.round(bookWidth * BOOK_RATIO);
  const spare = room - columns * (bookWidth + gap);
  return {
    inset,
    gap,
    columns,
    bookWidth,
    bookHeight,
    spare,
    rowHeight: bookHeight + PLANK + headroom,
  };
}

function intoRows<Item>(
  items: readonly Item[],
  columns: number,
  keepsWithNext?: (item: Item) => boolean,
): Item[][] {
  const rows: Item[][] = [];
  for (const item of items) {
    const row = rows.at(-1);
    if (row && row.length + (keepsWithNext?.(item) ? 2 : 1) <= columns) row.push(item);
    else rows.push([item]);
  }
  return rows;
}

interface RowProps<Item> extends Pick<
  ShelfProps<Item>,
  'items' | 'keyOf' | 'renderItem' | 'renderLabel'
> {
  index: number;
  size: ReturnType<typeof measure>;
}

function Row<Item>({
  items,
  keyOf,
  renderItem,
  renderLabel,
  index,
  size,
}: RowProps<Item>): ReactNode {
  const { inset, gap, columns, bookWidth, bookHeight, spare, rowHeight } = size;
  const ornament = ORNAMENTS[index % ORNAMENTS.length];
  const ornamentSize = Math.min(bookWidth * 0.56, items.length < columns ? bookWidth : spare + 8);
  return (
    <View style={[styles.row, { height: rowHeight, paddingHorizontal: inset, gap }]}>
      <View style={[styles.bracket, { top: bookHeight + PLANK, left: '8%' }]} />
      <View style={[styles.bracket, { top: bookHeight + PLANK, right: '8%' }]} />
      <View style={[styles.plank, { top: bookHeight }]} />
      {ornament && ornamentSize > 64 && (
        <View style={[styles.ornament, { top: bookHeight - ornamentSize + 3 }]}>
          <Icon name={ornament} size={ornamentSize} />
        </View>
      )}
      {items.map((item) => (
        <View key={keyOf(item)} style={{ width: bookWidth }}>
          <View style={{ height: bookHeight }}>{renderItem(item, bookWidth)}</View>
          <View style={styles.label}>{renderLabel?.(item)}</View>
        </View>
      ))}
    </View>
  );
}

/** Scrolls by itself: give its `Screen` `scroll={false}` and `padded={false}`. */
export function Shelf<Item>(props: ShelfProps<Item>): ReactNode {
  const { items, keyOf, renderItem, renderLabel, onEndReached, empty, footer } = props;
  const { isPhone, margin } = useLayout();
  const [width, setWidth] = useState(0);
  const size = measure(width - 2 * margin, isPhone);
  const rows = intoRows(items, size.columns, props.keepsWithNext);
  // A lone shelf would leave the wall bare.
  if (rows.length === 1) rows.push([]);
  return (
    <View
      style={styles.shelf}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      <FlatList
        data={rows}
        renderItem={({ item, index }) => (
          <Row
            items={item}
            index={index}
            size={size}
            keyOf={keyOf}
            renderItem={renderItem}
            renderLabel={renderLabel}
          />
        )}
        getItemLayout={(_, index) => ({
          index,
          length: size.rowHeight,
          offset: index * size.rowHeight,
        })}
        initialNumToRender={3}
        maxToRenderPerBatch={1}
        windowSize={5}
        onEndReached={onEndReached}
        ListEmptyComponent={empty}
        ListFooterComponent={footer}
        style={width === 0 && styles.unmeasured}
        contentContainerStyle={[styles.content, { paddingHorizontal: margin, paddingTop: margin }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: { flex: 1 },
  unmeasured: { opacity: 0 },
  content: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  plank: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: PLANK,
    borderRadius: radius.thumbnail,
    borderTopWidth: 4,
    borderTopColor: '#F5C48C',
    backgroundColor: color.wood,
    boxShadow: '0 6px 0 #C9843F',
  },
  bracket: {
    position: 'absolute',
    width: 26,
    height: 24,
    borderBottomLeftRadius: 13,
    borderBottomRightRadius: 13,
    backgroundColor: '#B9773A',
  },
  ornament: { position: 'absolute', right: 12 },
  label: {
    height: PLANK,
    paddingTop: 3,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
