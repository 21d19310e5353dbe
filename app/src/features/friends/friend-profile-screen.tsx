// A friend's shelf: the stories that their parent has approved and shared.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReportedIds } from '../../data/outbox-hooks';
import { failureText, useServerList, useServerQuery } from '../../data/server-hooks';
import { refusalCode } from '../../data/server/failure';
import { t } from '../../text/t';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { useIsPhone } from '../../ui/layout';
import { LoadingOrError } from '../../ui/loading-or-error';
import type { ScreenProps } from '../../ui/routes';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { StoryShelf } from '../../ui/story-shelf';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { FriendOptions } from './friend-options';

const words = t.sharing.friends;

export function FriendProfileScreen({ route }: ScreenProps<'FriendProfile'>): ReactNode {
  const { childId } = route.params;
  const isPhone = useIsPhone();
  const [showsOptions, setShowsOptions] = useState(false);
  const profile = useServerQuery('child', '/friends/{childId}', { params: { path: { childId } } });
  const stories = useServerList('child', '/children/{id}/stories', {
    params: { path: { id: childId } },
  });
  const reported = useReportedIds();
  const friend = profile.data;
  const isGone = refusalCode(profile.error) === 'not_found';
  if (!friend || isGone) {
    return (
      <Screen>
        {isGone ? (
          <EmptyState title={words.gone} />
        ) : (
          <LoadingOrError query={profile} explain={failureText} />
        )}
      </Screen>
    );
  }

  const heading = (
    <View style={styles.heading}>
      <Avatar child={friend} size={isPhone ? 44 : 64} />
      <Text variant={isPhone ? 'small' : 'title'} level={1} numberOfLines={2} style={styles.name}>
        {words.storiesOf(friend.nickname)}
      </Text>
    </View>
  );
  const more = (
    <Button
      label={words.more}
      icon="ph:dots-three"
      iconOnly={isPhone}
      onPress={() => setShowsOptions(true)}
    />
  );
  return (
    <Screen title={heading} actions={more} scroll={false} padded={false}>
      <StoryShelf
        stories={stories.items.filter(({ id }) => !reported.includes(id))}
        onEndReached={stories.loadMore}
        onReturn={stories.query.refetch}
        empty={
          stories.query.data ? (
            <EmptyState title={words.noStories(friend.nickname)} message={words.noStoriesHint} />
          ) : (
            <LoadingOrError query={stories.query} explain={failureText} />
          )
        }
      />
      {showsOptions && <FriendOptions friend={friend} onClose={() => setShowsOptions(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  name: { flex: 1 },
});
