// A scrolling panel of choices, with an arrow while there are more below.
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { color, radius, space } from '../../ui/tokens';

/** Room round the tiles for a selected one's ring and tick. */
const RING_ROOM = space.lg;

interface DrawerProps {
  label: string;
  height: number;
  children: ReactNode;
}

export function Drawer({ label, height, children }: DrawerProps): ReactNode {
  const [contentHeight, setContentHeight] = useState(0);
  const [isAtEnd, setAtEnd] = useState(false);
  const hidden = contentHeight - height - RING_ROOM;
  return (
    <View style={styles.drawer}>
      <ScrollView
        role="tabpanel"
        aria-label={label}
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={100}
        onContentSizeChange={(_, measured) => setContentHeight(measured)}
        onScroll={({ nativeEvent }) => setAtEnd(nativeEvent.contentOffset.y >= hidden)}
        style={{ height }}
        contentContainerStyle={styles.choices}
      >
        {children}
      </ScrollView>
      {hidden > 0 && !isAtEnd && (
        <View style={styles.more}>
          <Icon name="ph:caret-double-down" size={18} tone="grape" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  drawer: { marginHorizontal: -RING_ROOM, borderBottomWidth: 2, borderColor: color.line },
  // No padding on the right: a browser's scroll bar takes that room.
  choices: { gap: space.lg, paddingVertical: RING_ROOM, paddingLeft: RING_ROOM },
  more: {
    position: 'absolute',
    bottom: -14,
    alignSelf: 'center',
    paddingVertical: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    backgroundColor: color.lilac,
    pointerEvents: 'none',
  },
});
