// The Parent Dashboard: a frame around tabs that come from several features.
import type { FunctionComponent, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSessionActions } from '../../data/session-hooks';
import { ApprovalsTab } from '../../features/approvals/approvals-tab';
import { ChildrenTab } from '../../features/children/children-tab';
import { CommentsTab } from '../../features/oversight/comments-tab';
import { FriendRequestsTab } from '../../features/oversight/friend-requests-tab';
import { SubscriptionTab } from '../../features/subscription/subscription-tab';
import { t } from '../../text/t';
import { Button } from '../../ui/button';
import { KeyboardRoom } from '../../ui/keyboard-room';
import { useLayout } from '../../ui/layout';
import { Owl } from '../../ui/owl';
import type { DashboardTab, ScreenProps } from '../../ui/routes';
import { Text } from '../../ui/text';
import { color, radius, space } from '../../ui/tokens';
import { TabBar } from './tab-bar';

const words = t.family.dashboard;

const panels: Record<DashboardTab, FunctionComponent> = {
  approvals: ApprovalsTab,
  friendRequests: FriendRequestsTab,
  comments: CommentsTab,
  children: ChildrenTab,
  subscription: SubscriptionTab,
};

export function DashboardScreen({ navigation, route }: ScreenProps<'ParentDashboard'>): ReactNode {
  const { isPhone, margin } = useLayout();
  const insets = useSafeAreaInsets();
  const current = route.params?.tab && route.params.tab in panels ? route.params.tab : 'approvals';
  const Panel = panels[current];
  const { lockParent } = useSessionActions();
  // The screen underneath may be a parent's too, as after a PIN reset.
  const lockAndLeave = (): void => {
    navigation.goBack();
    lockParent();
  };
  const tabBar = <TabBar current={current} onSelect={(tab) => navigation.setParams({ tab })} />;
  return (
    <KeyboardRoom
      role="main"

      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <View
        style={[{ paddingTop: insets.top, paddingHorizontal: margin }, !isPhone && styles.topBar]}
      >
        <View style={styles.header}>
          {!isPhone && (
            <View style={styles.mark}>
              <Owl size={34} />
            </View>
          )}
          <Text variant="heading" level={1} style={styles.rest}>
            {isPhone ? words.tabs[current] : words.title}
          </Text>
          <Button
            label={words.settings}
            icon="ph:gear-six"
            iconOnly={isPhone}
            tone="quiet"
            size="small"
            onPress={() => navigation.navigate('AccountSettings')}
          />
          <Button
            label={isPhone ? words.lock : words.leave}
            spokenLabel={words.leave}
            icon="ph:lock-key"
            size="small"
            onPress={lockAndLeave}
          />
        </View>
        {!isPhone && tabBar}
      </View>
      <View
        role="tabpanel"
        aria-label={words.tabs[current]}
        style={[styles.rest, !isPhone && { marginBottom: insets.bottom }]}
      >
        <Panel />
      </View>
      {isPhone && (
        <View style={[styles.bottomBar, { paddingBottom: insets.bottom }]}>{tabBar}</View>
      )}
    </KeyboardRoom>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: color.parent },
  topBar: { borderBottomWidth: 1, borderColor: color.border, backgroundColor: color.white },
  bottomBar: { borderTopWidth: 1, borderColor: color.border, backgroundColor: color.white },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingTop: space.lg,
    paddingBottom: space.xs,
  },
  mark: { padding: 5, borderRadius: radius.thumbnail, backgroundColor: color.sun },
  rest: { flex: 1 },
});
