// The heart. It answers a tap at once; the outbox tells the server.
import type { Schemas } from '@storytelling/api';
import type { ReactNode } from 'react';
import { Animated, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useLike } from '../../../data/outbox-hooks';
import { formatNumber } from '../../../text/numbers';
import { t } from '../../../text/t';
import { Icon } from '../../../ui/icon';
import { useLayout } from '../../../ui/layout';
import { usePop } from '../../../ui/motion';
import { Pressable } from '../../../ui/pressable';
import { Text } from '../../../ui/text';
import { radius, raised, space, TARGET } from '../../../ui/tokens';

const words = t.sharing.likes;

interface LikeButtonProps {
  storyId: string;
  reactions: Schemas['Reactions'];
  style?: StyleProp<ViewStyle>;
}

export function LikeButton({ storyId, reactions, style }: LikeButtonProps): ReactNode {
  const { isWide } = useLayout();
  const { liked, likeCount, toggle } = useLike(storyId, reactions);
  const [scale, pop] = usePop(1.4);
  const variant = isWide ? 'large' : 'label';
  const frame = [styles.frame, isWide && styles.tall, style];
  const heart = (
    <Animated.View style={{ transform: [{ scale }] }}>
      <Icon
        name={liked || !reactions.mayLike ? 'ph:heart-fill' : 'ph:heart'}
        size={isWide ? 44 : 28}
        tone="berry"
      />
    </Animated.View>
  );
  if (!reactions.mayLike) {
    return (
      <View style={[frame, raised('blush', 0)]}>
        {heart}
        <Text variant={variant}>{words.count(likeCount)}</Text>
      </View>
    );
  }
  const label = liked ? words.liked : words.like;
  return (
    <Pressable
      role="button"
      aria-label={t.sharing.about(label, words.count(likeCount))}
      onPress={() => {
        if (!liked) pop();
        toggle();
      }}
      style={({ pressed }) => [frame, raised('blush', pressed ? 0 : 4), pressed && styles.pressed]}
    >
      {heart}
      <Text variant={variant} style={styles.label}>
        {label}
      </Text>
      <Text variant={variant}>{formatNumber(likeCount)}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TARGET,
    paddingHorizontal: space.xl,
    borderRadius: radius.card,
  },
  tall: { minHeight: 80, paddingHorizontal: space.xxl },
  pressed: { transform: [{ translateY: 4 }] },
  label: { flex: 1 },
});
