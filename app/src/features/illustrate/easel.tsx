// The picture being painted, and then the finished one.
import type { Schemas } from '@storytelling/api';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, Animated, StyleSheet, View } from 'react-native';
import { t } from '../../text/t';
import { Chip } from '../../ui/chip';
import { Icon } from '../../ui/icon';
import { useLayout } from '../../ui/layout';
import { NATIVE_DRIVER, useReducedMotion } from '../../ui/motion';
import { useAnnouncement } from '../../ui/notice';
import { Owl } from '../../ui/owl';
import { Picture } from '../../ui/picture';
import { Text } from '../../ui/text';
import { color, radius, space } from '../../ui/tokens';

/** The height that the sheet's header and footer take from the window. */
const SHEET_CHROME = 330;

export function Easel({ url, source }: Pick<Schemas['Illustration'], 'url' | 'source'>): ReactNode {
  const { height, isSideways } = useLayout();
  const narrowest = isSideways && url ? 180 : 360;
  useAnnouncement(url ? t.illustrate.newPicture : t.illustrate.painting);
  return (
    <View
      style={[styles.easel, { maxWidth: Math.max(((height - SHEET_CHROME) * 4) / 3, narrowest) }]}
    >
      <View aria-live="polite" style={styles.canvas}>
        {url ? (
          <Picture url={url} label={t.illustrate.newPicture} style={StyleSheet.absoluteFill} />
        ) : (
          <OwlAtWork />
        )}
        {source && !isSideways && (
          <Chip icon="ph:palette" label={t.illustrate.sources[source]} style={styles.source} />
        )}
      </View>
      <View style={styles.ledge} />
      <View style={styles.clamp} />
    </View>
  );
}

function OwlAtWork(): ReactNode {
  const size = useLayout().isPhone ? 84 : 160;
  const [swing] = useState(() => new Animated.Value(0));
  const still = useReducedMotion();
  useEffect(() => {
    const stroke = Animated.timing(swing, {
      toValue: 1,
      duration: 1100,
      useNativeDriver: NATIVE_DRIVER,
    });
    const painting = Animated.loop(stroke);
    if (!still) painting.start();
    return () => painting.stop();
  }, [swing, still]);
  const rotate = swing.interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: ['160deg', '200deg', '160deg'],
  });

  return (
    <>
      <View style={[styles.row, styles.holding]}>
        <Icon name="noto:artist-palette" size={size / 2} />
        <Owl size={size} />
        <Animated.View style={{ transform: [{ rotate }] }}>
          <Icon name="noto:paintbrush" size={size / 2} />
        </Animated.View>
      </View>
      <View style={styles.row}>
        <ActivityIndicator size="large" color={color.grape} aria-label={t.illustrate.painting} />
        <Text variant="large">{t.illustrate.painting}</Text>
      </View>
      <Text tone="soft" center>
        {t.illustrate.noNeedToWait}
      </Text>
    </>
  );
}

const wood = { height: 16, borderRadius: radius.pill, backgroundColor: color.wood };

const styles = StyleSheet.create({
  easel: { alignSelf: 'center', width: '100%' },
  canvas: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    marginHorizontal: space.md,
    padding: space.md,
    borderTopLeftRadius: radius.tile,
    borderTopRightRadius: radius.tile,
    overflow: 'hidden',
    backgroundColor: color.lilac,
  },
  ledge: wood,
  clamp: { ...wood, position: 'absolute', top: -8, left: '42%', right: '42%' },
  source: { position: 'absolute', top: space.md, left: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  holding: { gap: 0, alignItems: 'flex-end' },
});
