// Other children's stories on a shelf. It shows no like counts, which would make it a ranking.
import { useIsFocused } from '@react-navigation/native';
import type { Schemas } from '@storytelling/api';
import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../text/t';
import { Avatar } from './avatar';
import { Cover, titleOf } from './cover';
import { useAppNavigation } from './routes';
import { Shelf } from './shelf';
import { Text } from './text';
import { color, radius, space } from './tokens';

type StoryCard = Schemas['StoryCard'];

function Book({ story, width }: { story: StoryCard; width: number }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Cover
      story={story}
      width={width}
      pictureUrl={story.cover?.thumbnailUrl}
      spokenLabel={t.sharing.explore.book(titleOf(story), story.author.nickname)}
      onPress={() => navigation.navigate('StoryReader', { storyId: story.id })}
    />
  );
}

function Byline({ author }: Pick<StoryCard, 'author'>): ReactNode {
  return (
    <View aria-hidden style={styles.byline}>
      <Avatar child={author} size={28} />
      <Text variant="tile" numberOfLines={1} style={styles.name}>
        {author.nickname}
      </Text>
    </View>
  );
}

interface StoryShelfProps {
  stories: readonly StoryCard[];
  onEndReached: () => void;
  /** The child is back from a story. No event tells of other families' changes meanwhile. */
  onReturn: () => unknown;
  empty: ReactElement;
}

export function StoryShelf({ stories, onReturn, ...shelf }: StoryShelfProps): ReactNode {
  const isFocused = useIsFocused();
  const refresh = useEffectEvent(onReturn);
  const wasAway = useRef(false);
  useEffect(() => {
    if (isFocused && wasAway.current) refresh();
    wasAway.current = !isFocused;
  }, [isFocused]);

  return (
    <Shelf
      {...shelf}
      items={stories}
      renderItem={(story, width) => <Book story={story} width={width} />}
      renderLabel={(story) => <Byline author={story.author} />}
    />
  );
}

const styles = StyleSheet.create({
  byline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    padding: 3,
    paddingRight: space.md,
    borderRadius: radius.pill,
    backgroundColor: color.white,
  },
  name: { flexShrink: 1 },
});
