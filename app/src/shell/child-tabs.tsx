// A child's three places, on a rail at the side or a bar along a phone's bottom edge.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServerQuery } from '../data/server-hooks';
import { useCurrentChild } from '../data/session-hooks';
import { pressOnSpace } from '../platform/keys';
import { t } from '../text/t';
import { Avatar } from '../ui/avatar';
import { Badge } from '../ui/badge';
import { Icon } from '../ui/icon';
import { useIsPhone } from '../ui/layout';
import { Pressable } from '../ui/pressable';
import { useAppNavigation } from '../ui/routes';
import { Text } from '../ui/text';
import { color, radius, space } from '../ui/tokens';

const RAIL_WIDTH = 132;
const BAR_HEIGHT = 78;

type Tab = keyof typeof t.common.tabs;

const pictures: Record<Tab, (size: number) => ReactNode> = {
  MyStories: (size) => <Icon name="noto:books" size={size} />,
  Explore: (size) => <Icon name="noto:compass" size={size} />,
  Friends: (size) => (
    <View style={styles.pair}>
      <Avatar
        child={{ avatarColor: '#7CCBF5', avatarKind: 'bear' }}
        size={size * 0.9}
        style={{ marginRight: -size * 0.2 }}
      />
      <Avatar child={{ avatarColor: '#8FDDB0', avatarKind: 'fox' }} size={size} />
    </View>
  ),
};

function WaitingRequests(): ReactNode {
  const count = useServerQuery('child', '/friend-requests').data?.items.length ?? 0;
  return count > 0 && <Badge count={count} style={styles.badge} />;
}

function TabButton({ tab, current }: { tab: Tab; current: string }): ReactNode {
  const navigation = useAppNavigation();
  const isPhone = useIsPhone();
  const isCurrent = tab === current;
  // My Stories stays under the other two, so that Back leads there.
  const open = (): void => {
    if (isCurrent) return;
    if (tab === 'MyStories') navigation.popTo(tab);
    else if (current === 'MyStories') navigation.navigate(tab);
    else navigation.replace(tab);
  };
  return (
    <Pressable
      role="tab"
      aria-selected={isCurrent}
      onPress={open}
      {...pressOnSpace(open)}
      style={({ pressed }) => [
        styles.item,
        isPhone ? styles.barItem : styles.railItem,
        pressed && styles.pressed,
        isCurrent && styles.current,
      ]}
    >
      {pictures[tab](isPhone ? 34 : 54)}
      <Text
        variant={isPhone ? 'tile' : 'small'}
        tone={isCurrent ? 'ink' : 'white'}
        maxFontSizeMultiplier={1.1}
      >
        {t.common.tabs[tab]}
      </Text>
      {tab === 'Friends' && <WaitingRequests />}
    </Pressable>
  );
}

/** The screen's scene runs on under the rail, which it sees as one more inset to keep clear of. */
export function ChildTabs({
  current,
  children,
}: {
  current: string;
  children: ReactNode;
}): ReactNode {
  const navigation = useAppNavigation();
  const child = useCurrentChild();
  const isPhone = useIsPhone();
  const insets = useSafeAreaInsets();
  const inner = isPhone
    ? { ...insets, bottom: insets.bottom + BAR_HEIGHT }
    : { ...insets, left: insets.left + RAIL_WIDTH };
  const frame = isPhone
    ? [styles.bar, { height: inner.bottom, paddingBottom: insets.bottom }]
    : [
        styles.rail,
        { width: inner.left, paddingLeft: insets.left, paddingTop: insets.top + space.xl },
      ];
  const tabs: Tab[] =
    child?.exploreOn === false ? ['MyStories', 'Friends'] : ['MyStories', 'Explore', 'Friends'];
  return (
    <View style={styles.screen}>
      <View role="navigation" style={[styles.frame, frame]}>
        <Pressable
          role="button"
          aria-label={t.family.switchProfile(child?.nickname ?? '')}
          onPress={() => navigation.popTo('ProfilePicker')}
          style={({ pressed }) => [
            styles.item,
            isPhone ? styles.barItem : styles.railItem,
            pressed && styles.pressed,
          ]}
        >
          <View style={styles.halo}>
            {child && <Avatar child={child} size={isPhone ? 30 : 70} />}
          </View>
          <Text
            variant={isPhone ? 'tile' : 'label'}
            tone="white"
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
            style={styles.name}
          >
            {child?.nickname}
          </Text>
        </Pressable>
        <View
          role="tablist"
          style={isPhone ? [styles.barTabs, { flex: tabs.length }] : styles.railTabs}
        >
          {tabs.map((tab) => (
            <TabButton key={tab} tab={tab} current={current} />
          ))}
        </View>
      </View>
      <SafeAreaInsetsContext value={inner}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  frame: {
    position: 'absolute',
    zIndex: 1,
    left: 0,
    bottom: 0,
    alignItems: 'center',
    backgroundColor: color.grape,
  },
  rail: { top: 0, borderTopRightRadius: radius.card, borderBottomRightRadius: radius.card },
  bar: {
    right: 0,
    flexDirection: 'row-reverse',
    paddingHorizontal: space.sm,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
  railTabs: { flex: 1, maxHeight: 560, justifyContent: 'center', gap: space.lg },
  barTabs: { flexDirection: 'row' },
  item: { alignItems: 'center', justifyContent: 'center' },
  railItem: { width: 108, height: 112, flexShrink: 1, gap: 6, borderRadius: 28 },
  barItem: { flex: 1, height: 62, borderRadius: 18 },
  current: { backgroundColor: color.white, boxShadow: '0 4px 0 #3F2796' },
  pressed: { backgroundColor: '#3F2796' },
  badge: { position: 'absolute', top: 0, left: '50%', marginLeft: space.xl },
  name: { paddingHorizontal: space.xs },
  halo: { padding: 3, borderRadius: radius.pill, backgroundColor: color.white },
  pair: { flexDirection: 'row', alignItems: 'center' },
});
