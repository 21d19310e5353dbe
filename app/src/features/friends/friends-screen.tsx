// A child's friends as a street of houses, beside the search and the requests.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../text/t';
import { useLayout } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { space } from '../../ui/tokens';
import { BlockedList } from './blocked-list';
import { FindFriend } from './find-friend';
import { FriendRequests } from './friend-requests';
import { FriendStreet } from './friend-street';

export function FriendsScreen(): ReactNode {
  const { isWide } = useLayout();
  return (
    <Screen
      title={t.common.tabs.Friends}
      backdrop="sky"
      back={false}
      contentStyle={[styles.spaced, isWide && styles.columns]}
    >
      <View style={[styles.spaced, isWide && styles.side]}>
        <FriendRequests />
        <FindFriend />
        {isWide && <BlockedList />}
      </View>
      <View style={isWide && styles.street}>
        <FriendStreet />
      </View>
      {!isWide && <BlockedList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: space.xxl },
  columns: { flexDirection: 'row-reverse' },
  side: { width: 400 },
  street: { flex: 1 },
});
