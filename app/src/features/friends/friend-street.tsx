// Each friend's house, which leads to their stories.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { failureText, useServerQuery } from '../../data/server-hooks';
import { t } from '../../text/t';
import { House } from '../../ui/house';
import { Icon } from '../../ui/icon';
import { Label } from '../../ui/label';
import { useIsPhone } from '../../ui/layout';
import { LoadingOrError } from '../../ui/loading-or-error';
import { Pressable } from '../../ui/pressable';
import { useAppNavigation } from '../../ui/routes';
import { EmptyState } from '../../ui/states';
import { radius, raised, space } from '../../ui/tokens';

const words = t.sharing.friends;

const GARDEN = [
  ['noto:deciduous-tree', 132],
  ['noto:tulip', 44],
  ['noto:snail', 40],
  ['noto:sunflower', 64],
  ['noto:mushroom', 36],
  ['noto:evergreen-tree', 120],
] as const;

export function FriendStreet(): ReactNode {
  const navigation = useAppNavigation();
  const isPhone = useIsPhone();
  const friends = useServerQuery('child', '/friends');
  if (!friends.data) return <LoadingOrError query={friends} explain={failureText} />;
  if (friends.data.items.length === 0)
    return <EmptyState title={words.empty} message={words.emptyHint} />;
  return (
    <View style={styles.green}>
      <Label text={words.street} icon="noto:house-with-garden" variant="large" />
      <View style={styles.houses}>
        {friends.data.items.map((friend) => (
          <Pressable
            key={friend.id}
            role="button"
            aria-label={words.visit(friend.nickname)}
            onPress={() => navigation.navigate('FriendProfile', { childId: friend.id })}
            style={({ pressed }) => pressed && styles.pressed}
          >
            <House child={friend} width={isPhone ? 150 : 172} />
          </Pressable>
        ))}
      </View>
      <View style={styles.garden}>
        {GARDEN.map(([name, size]) => (
          <Icon key={name} name={name} size={isPhone ? size / 2 : size} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  green: {
    ...raised('mint', 8),
    flexGrow: 1,
    gap: space.lg,
    padding: space.xl,
    borderRadius: radius.card,
  },
  houses: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.xs,
    rowGap: space.lg,
  },
  garden: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  pressed: { transform: [{ translateY: 4 }] },
});
