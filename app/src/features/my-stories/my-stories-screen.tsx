// A child's own shelf: every story with its status, and the way to a new one.
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useMyStories } from '../../data/draft-hooks';
import type { Draft } from '../../data/drafts/draft';
import { t } from '../../text/t';
import { Button } from '../../ui/button';
import { StatusChip } from '../../ui/chip';
import { Cover, titleOf } from '../../ui/cover';
import { Icon } from '../../ui/icon';
import { useIsPhone } from '../../ui/layout';
import { PagePicture } from '../../ui/page-picture';
import { useAppNavigation } from '../../ui/routes';
import { Screen } from '../../ui/screen';
import { Shelf } from '../../ui/shelf';
import { Loading } from '../../ui/states';
import { color, radius, TARGET } from '../../ui/tokens';
import { bedroom } from './bedroom';
import { DeclineNote } from './decline-note';
import { FirstTale } from './first-tale';
import { GoodNews } from './good-news';
import { StoryOptions } from './story-options';

/** A declined story takes two places on the shelf: the book, then its note. */
interface Place {
  kind: 'book' | 'note';
  story: Draft;
}

const placesOf = (story: Draft): Place[] =>
  story.declineNote === null
    ? [{ kind: 'book', story }]
    : [
        { kind: 'book', story },
        { kind: 'note', story },
      ];

function Book({ story, width }: { story: Draft; width: number }): ReactNode {
  const navigation = useAppNavigation();
  const page = story.pages.find(({ image, drawing }) => image ?? drawing);
  const route =
    story.status === 'approved' && !story.editable && !story.deleted
      ? 'StoryReader'
      : 'StoryEditor';
  return (
    <Cover
      story={story}
      width={width}
      pictureUrl={page?.image?.thumbnailUrl}
      onPress={() => navigation.navigate(route, { storyId: story.id })}
    >
      {page && (
        <PagePicture drawing={page.drawing} characters={story.characters} style={styles.drawing} />
      )}
    </Cover>
  );
}

function BookLabel({ story, onMore }: { story: Draft; onMore: (story: Draft) => void }): ReactNode {
  return (
    <>
      <StatusChip status={story.status} />
      <Pressable
        role="button"
        aria-label={t.stories.more(titleOf(story))}
        onPress={() => onMore(story)}
        style={({ pressed }) => [styles.more, pressed && styles.pressed]}
      >
        <View style={styles.knob}>
          <Icon name="ph:dots-three-outline-fill" size={18} />
        </View>
      </Pressable>
    </>
  );
}

export function MyStoriesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const isPhone = useIsPhone();
  const { stories, loading, canCreate } = useMyStories();
  const [chosen, setChosen] = useState<Draft>();
  const begin = (): void => {
    if (canCreate) navigation.navigate('NewStory');
    else navigation.navigate('PremiumPrompt', { reason: 'stories' });
  };
  return (
    <Screen
      title={t.common.tabs.MyStories}
      backdrop={bedroom}
      back={false}
      scroll={false}
      padded={false}
      actions={
        <Button
          label={t.stories.newStory}
          icon="ph:plus"
          tone="main"
          size={isPhone ? 'medium' : 'large'}
          onPress={begin}
        />
      }
    >
      <GoodNews stories={stories} />
      {stories.length === 0 && (loading ? <Loading /> : <FirstTale onBegin={begin} />)}
      {stories.length > 0 && (
        <Shelf
          items={stories.flatMap(placesOf)}
          keyOf={({ kind, story }) => kind + story.id}
          keepsWithNext={({ kind, story }) => kind === 'book' && story.declineNote !== null}
          renderItem={({ kind, story }, width) =>
            kind === 'book' ? (
              <Book story={story} width={width} />
            ) : (
              <DeclineNote story={story} width={width} />
            )
          }
          renderLabel={({ kind, story }) =>
            kind === 'book' && <BookLabel story={story} onMore={setChosen} />
          }
        />
      )}
      {chosen && <StoryOptions story={chosen} onClose={() => setChosen(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  drawing: { height: '100%' },
  more: {
    width: TARGET,
    height: TARGET,
    marginRight: -7,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  pressed: { opacity: 0.7 },
  knob: { padding: 8, borderRadius: radius.pill, backgroundColor: color.cream },
});
