// What the two strips under the book share: a labelled row that scrolls, and its dashed buttons.
import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '../../../ui/icon';
import { Label } from '../../../ui/label';
import { useIsPhone } from '../../../ui/layout';
import { Pressable } from '../../../ui/pressable';
import { Text } from '../../../ui/text';
import { color, radius, space } from '../../../ui/tokens';

export const STRIP_GAP = 14;
/** Room for the ring around the open page, and for a character's pencil. */
const BLEED = 9;

export function useTileSize(): { width: number; height: number } {
  return useIsPhone() ? { width: 66, height: 52 } : { width: 108, height: 84 };
}

interface StripProps {
  label: string;
  icon: IconName;
  /** Stays in view after the tiles. */
  buttons: ReactNode;
  style: StyleProp<ViewStyle>;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Strip({ label, icon, buttons, style, scrollRef, children }: StripProps): ReactNode {
  const isPhone = useIsPhone();
  return (
    <View role="group" aria-label={label} style={style}>
      {!isPhone && (
        <Label text={label} icon={icon} variant="small" tone="ink" style={styles.label} />
      )}
      <View style={[styles.row, isPhone && styles.tight]}>
        <ScrollView
          ref={scrollRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.tiles}
        >
          {children}
        </ScrollView>
        {buttons}
      </View>
    </View>
  );
}

interface StripButtonProps {
  label: string;
  spokenLabel: string;
  icon: IconName;
  onPress: () => void;
}

export function StripButton({ label, spokenLabel, icon, onPress }: StripButtonProps): ReactNode {
  const { height } = useTileSize();
  const isPhone = useIsPhone();
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { minHeight: height, minWidth: height },
        pressed && styles.pressed,
      ]}
    >
      <Icon name={icon} size={isPhone ? 20 : 26} />
      <Text variant="tile">{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  tight: { gap: space.xs },
  scroller: { flexGrow: 0, marginLeft: -BLEED },
  tiles: { gap: STRIP_GAP, padding: BLEED, alignItems: 'center' },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: BLEED,
    paddingHorizontal: 6,
    borderWidth: 2.5,
    borderStyle: 'dashed',
    borderColor: color.teal,
    borderRadius: radius.thumbnail,
    backgroundColor: color.foam,
  },
  pressed: { backgroundColor: color.mint },
});
