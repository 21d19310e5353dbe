// The dashboard's five tabs with their counts: along the top, or along a phone's bottom edge.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServerQuery } from '../../data/server-hooks';
import { pressOnSpace } from '../../platform/keys';
import { t } from '../../text/t';
import { Badge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { useLayout } from '../../ui/layout';
import { Pressable } from '../../ui/pressable';
import type { DashboardTab } from '../../ui/routes';
import { Text } from '../../ui/text';
import { color, space } from '../../ui/tokens';

const tabs = [
  { tab: 'approvals', icon: 'ph:seal-check' },
  { tab: 'friendRequests', icon: 'ph:user-plus' },
  { tab: 'comments', icon: 'ph:chat-circle' },
  { tab: 'children', icon: 'ph:users-three' },
  { tab: 'subscription', icon: 'ph:credit-card' },
] as const;

interface TabBarProps {
  current: DashboardTab;
  onSelect: (tab: DashboardTab) => void;
}

export function TabBar({ current, onSelect }: TabBarProps): ReactNode {
  const { isWide, isPhone } = useLayout();
  const badges = useServerQuery('parent', '/parent/dashboard').data?.badges;
  return (
    <View role="tablist" style={styles.bar}>
      {tabs.map(({ tab, icon }) => {
        const name = t.family.dashboard.tabs[tab];
        const tone = tab === current ? 'teal' : 'soft';
        const select = (): void => onSelect(tab);
        return (
          <Pressable
            key={tab}
            role="tab"
            aria-selected={tab === current}
            aria-label={badges ? `${name} ${badges[tab]}` : name}
            onPress={select}
            {...pressOnSpace(select)}
            style={({ pressed }) => [
              styles.tab,
              isWide && styles.inLine,
              isPhone ? styles.atBottom : styles.atTop,
              tab === current && styles.current,
              pressed && styles.pressed,
            ]}
          >
            <Icon name={icon} tone={tone} />
            <Text
              variant={isWide ? 'small' : 'tile'}
              tone={tone}
              center
              maxFontSizeMultiplier={1.1}
              style={isPhone && styles.tiny}
            >
              {name}
            </Text>
            {badges && (
              <Badge
                count={badges[tab]}
                quiet={tab === 'children'}
                style={!isWide && styles.perched}
              />
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 14, borderColor: 'transparent' },
  inLine: { flexDirection: 'row', justifyContent: 'center', gap: space.sm, flexBasis: 'auto' },
  atTop: { borderBottomWidth: 4, paddingBottom: space.md },
  atBottom: { borderTopWidth: 4, paddingBottom: space.xs },
  current: { borderColor: color.teal },
  pressed: { backgroundColor: color.foam },
  tiny: { fontSize: 12, lineHeight: 14 },
  perched: { position: 'absolute', top: 2, left: '50%', marginLeft: 8 },
});
