// Books in rows on wooden shelves. Only those near the screen are drawn, and the views of a book
// that leaves are given to the one that comes. A FlatList builds whole rows anew, which takes an old
// tablet several frames each.
import {
  memo,
  startTransition,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from './icon';
import { useLayout } from './layout';
import { arrange, placesInTurn, PLANK, shelfSize, type ShelfSize } from './shelf-layout';
import { color, radius } from './tokens';

/** Drawn above the screen, and as many below it. */
const SPARE_ROWS = 2;
const AT_REST_MS = 300;
const ORNAMENTS: IconName[] = [
  'noto:potted-plant',
  'noto:teddy-bear',
  'noto:sailboat',
  'noto:sauropod',
];

interface Rendering<Item> {
  /** What stands on the shelf: a `Cover` of this width, as a rule. Key whatever has state. */
  renderItem: (item: Item, width: number) => ReactNode;
  /** What sits under it, on the shelf's edge. */
  renderLabel?: (item: Item) => ReactNode;
}

interface ShelfProps<Item> extends Rendering<Item> {
  items: readonly Item[];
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

  const [firstWanted, setFirstWanted] = useState(0);
  const lastFirst = Math.max(0, places.length - SPARE_ROWS * columns);
  const from = Math.min(firstWanted, lastFirst);
  const stands = (Math.ceil(height / rowHeight) + 2 * SPARE_ROWS) * columns;
  const to = Math.min(rows * columns, from + stands);
  // Moving a view is nearly as slow as making one, so they return to reading order only at rest.
  const [firstAtRest, setFirstAtRest] = useState(0);
  const isNearEnd = to >= places.length;
  const reachEnd = useEffectEvent(() => onEndReached?.());
  useEffect(() => {
    if (isNearEnd) reachEnd();
  }, [isNearEnd, items.length, firstAtRest]);

  const scrolling = useRef<{ first: number; rest?: ReturnType<typeof setTimeout> }>({ first: 0 });
  const follow = (offset: number): void => {
    const first = Math.max(0, Math.floor((offset / rowHeight - SPARE_ROWS) * columns));
    // React would walk the tree even to find a state unchanged.
    if (first === scrolling.current.first) return;
    clearTimeout(scrolling.current.rest);
    scrolling.current = { first, rest: setTimeout(() => setFirstAtRest(first), AT_REST_MS) };
    startTransition(() => setFirstWanted(first));
  };

  return (
    <ScrollView
      scrollEventThrottle={40}
      onScroll={({ nativeEvent }) => follow(nativeEvent.contentOffset.y)}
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
        {placesInTurn(from, stands, Math.min(firstAtRest, lastFirst)).map(
          (place) =>
            places[place] !== undefined && (
              <Standing
                key={place % stands}
                item={places[place]}
                place={place}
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
