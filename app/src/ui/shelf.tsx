// Books in rows on wooden shelves. Only those near the screen are drawn, and scrolling adds them
// one at a time: a FlatList adds whole rows, which takes an old tablet several frames each.
import { memo, startTransition, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from './icon';
import { useLayout } from './layout';
import { arrange, PLANK, shelfSize, type ShelfSize } from './shelf-layout';
import { color, radius } from './tokens';

/** Drawn above the screen, and as many below it. */
const SPARE_ROWS = 2;
const ORNAMENTS: IconName[] = [
  'noto:potted-plant',
  'noto:teddy-bear',
  'noto:sailboat',
  'noto:sauropod',
];

interface Rendering<Item> {
  /** What stands on the shelf: a `Cover` of this width, as a rule. */
  renderItem: (item: Item, width: number) => ReactNode;
  /** What sits under it, on the shelf's edge. */
  renderLabel?: (item: Item) => ReactNode;
}

interface ShelfProps<Item> extends Rendering<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** True for an item that must stand on the same shelf as the one after it. */
  keepsWithNext?: (item: Item) => boolean;
  /** Called again and again while the last item is near, so that a failed fetch is retried. */
  onEndReached?: () => void;
  /** Shown in place of the shelves when there are no items. */
  empty?: ReactNode;
}

const range = (from: number, to: number): number[] =>
  Array.from({ length: to - from }, (_, index) => from + index);

const Plank = memo(function Plank({
  row,
  isFull,
  size,
}: {
  row: number;
  isFull: boolean;
  size: ShelfSize;
}) {
  const ornament = ORNAMENTS[row % ORNAMENTS.length];
  const ornamentSize = Math.min(size.bookWidth * 0.56, isFull ? size.spare + 8 : size.bookWidth);
  return (
    <View style={[styles.plank, { top: row * size.rowHeight + size.bookHeight }]}>
      <View style={[styles.bracket, { left: '8%' }]} />
      <View style={[styles.bracket, { right: '8%' }]} />
      {ornament && ornamentSize > 64 && (
        <View style={styles.ornament}>
          <Icon name={ornament} size={ornamentSize} />
        </View>
      )}
    </View>
  );
});

interface StandingProps<Item> extends Rendering<Item> {
  item: Item;
  place: number;
  size: ShelfSize;
}

function StandingItem<Item>({
  item,
  place,
  size,
  renderItem,
  renderLabel,
}: StandingProps<Item>): ReactNode {
  const { inset, gap, columns, bookWidth, bookHeight, rowHeight } = size;
  const top = Math.floor(place / columns) * rowHeight;
  const left = inset + (place % columns) * (bookWidth + gap);
  return (
    <View style={{ position: 'absolute', top, left, width: bookWidth, height: bookHeight + PLANK }}>
      {renderItem(item, bookWidth)}
      <View style={styles.label}>{renderLabel?.(item)}</View>
    </View>
  );
}

const Standing = memo(StandingItem) as typeof StandingItem;

/** Fills its `Screen`'s width and scrolls by itself: set `scroll={false}` and `padded={false}`. */
export function Shelf<Item>({ empty, ...shelves }: ShelfProps<Item>): ReactNode {
  return shelves.items.length === 0 ? empty : <Shelves {...shelves} />;
}

function Shelves<Item>({
  items,
  keyOf,
  keepsWithNext,
  onEndReached,
  renderItem,
  renderLabel,
}: ShelfProps<Item>): ReactNode {
  const { isPhone, width, height, margin } = useLayout();
  const { left, right } = useSafeAreaInsets();
  const size = shelfSize(width - left - right - 2 * margin, isPhone);
  const { columns, rowHeight } = size;
  const places = arrange(items, columns, keepsWithNext);
  // A lone shelf would leave the wall bare.
  const rows = Math.max(2, Math.ceil(places.length / columns));

  const [placesPassed, setPlacesPassed] = useState(0);
  const from = Math.max(0, Math.min(placesPassed, places.length) - SPARE_ROWS * columns);
  const to = Math.min(
    rows * columns,
    from + (Math.ceil(height / rowHeight) + 2 * SPARE_ROWS) * columns,
  );
  const isNearEnd = to >= places.length;
  const reachEnd = useEffectEvent(() => onEndReached?.());
  useEffect(() => {
    if (isNearEnd) reachEnd();
  }, [isNearEnd, items.length, placesPassed]);

  return (
    <ScrollView
      scrollEventThrottle={16}
      onScroll={({ nativeEvent: { contentOffset } }) => {
        const passed = Math.floor((contentOffset.y / rowHeight) * columns);
        startTransition(() => setPlacesPassed(passed));
      }}
    >
      <View style={{ height: rows * rowHeight, marginHorizontal: margin, marginTop: margin }}>
        {range(Math.floor(from / columns), Math.ceil(to / columns)).map((row) => (
          <Plank
            key={row}
            row={row}
            isFull={places[(row + 1) * columns - 1] !== undefined}
            size={size}
          />
        ))}
        {places
          .slice(from, to)
          .map(
            (item, index) =>
              item !== undefined && (
                <Standing
                  key={keyOf(item)}
                  item={item}
                  place={from + index}
                  size={size}
                  renderItem={renderItem}
                  renderLabel={renderLabel}
                />
              ),
          )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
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
    top: PLANK + 2,
    width: 26,
    height: 18,
    borderBottomLeftRadius: 13,
    borderBottomRightRadius: 13,
    backgroundColor: '#B9773A',
  },
  ornament: { position: 'absolute', right: 12, bottom: PLANK - 3 },
  label: {
    height: PLANK,
    paddingTop: 3,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
