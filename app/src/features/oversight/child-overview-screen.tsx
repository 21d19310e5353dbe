// Everything that one child has made or joined, for their parent.
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { failureText } from '../../data/server-hooks';
import { useChildren } from '../../data/session-hooks';
import { refusalText } from '../../text/refusals';
import { t } from '../../text/t';
import { Avatar } from '../../ui/avatar';
import { Icon } from '../../ui/icon';
import { LoadingOrError } from '../../ui/loading-or-error';
import type { ScreenProps } from '../../ui/routes';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { Tile, TileGroup } from '../../ui/tile';
import { space } from '../../ui/tokens';
import { ChildComments } from './child-comments';
import { ChildFriends } from './child-friends';
import { ChildStories } from './child-stories';

const words = t.oversight.child;

const sections = [
  { label: words.sections.stories, icon: 'ph:books', List: ChildStories },
  { label: words.sections.friends, icon: 'ph:users', List: ChildFriends },
  { label: words.sections.comments, icon: 'ph:chat-circle', List: ChildComments },
] as const;

export function ChildOverviewScreen({ route }: ScreenProps<'ChildOverview'>): ReactNode {
  const { childId } = route.params;
  const [shown, setShown] = useState<(typeof sections)[number]>(sections[0]);
  const children = useChildren();
  const child = children.data?.items.find(({ id }) => id === childId);
  if (!child) {
    return (
      <Screen backdrop="parent">
        {children.data ? (
          <EmptyState title={refusalText('not_found')} />
        ) : (
          <LoadingOrError query={children} explain={failureText} />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title={child.nickname}
      actions={<Avatar child={child} />}
      backdrop="parent"
      maxWidth={900}
    >
      <TileGroup label={words.show} style={styles.sections}>
        {sections.map((section) => (
          <Tile
            key={section.label}
            label={section.label}
            tint="white"
            selected={section === shown}
            onPress={() => setShown(section)}
            style={styles.section}
          >
            <Icon name={section.icon} size={24} tone="teal" />
          </Tile>
        ))}
      </TileGroup>
      <shown.List childId={childId} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { margin: space.sm },
  section: { flex: 1, minHeight: 64 },
});
