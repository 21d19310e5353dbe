// A child's own shelf: every story with its status, and the way to a new one.
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMyStories } from '../../data/draft-hooks';
import type { Draft } from '../../data/drafts/draft';
import { t } from '../../text/t';
import { Button } from '../../ui/button';
import { StatusChip } from '../../ui/chip';
import { Cover, titleOf } from '../../ui/cover';
import { Icon } from '../../ui/icon';
import { useIsPhone } from '../../ui/layout';
import { coverPageOf, PagePicture } from '../../ui/page-picture';
import { Pressable } from '../../ui/pressable';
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
type Place = Draft | { id: string; noteOn: Draft };

const hasNote = (place: Place): boolean => 'declineNote' in place && place.declineNote !== null;

const placesOf = (story: Draft): Place[] =>
  hasNote(story) ? [story, { id: `note ${story.id}`, noteOn: story }] : [story];

function Book({ story, width }: { story: Draft; width: number }): ReactNode {
  const navigation = useAppNavigation();
  const page = coverPageOf(story);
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
        <PagePicture
          key={story.id}
          drawing={page.drawing}
          characters={story.characters}
          style={styles.drawing}
        />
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
        <Icon name="ph:dots-three-outline-fill" size={18} />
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
    else navigation.navigate('PremiumPrompt');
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
          keepsWithNext={hasNote}
          renderItem={(place, width) =>
            'noteOn' in place ? (
              <DeclineNote key={place.id} story={place.noteOn} width={width} />
            ) : (
              <Book story={place} width={width} />
            )
          }
          renderLabel={(place) =>
            'status' in place && <BookLabel story={place} onMore={setChosen} />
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
    // A rim in the shelf's colour makes the knob look smaller than it is to a finger.
    borderWidth: 7,
    borderColor: color.wood,
    backgroundColor: color.cream,
  },
  pressed: { opacity: 0.7 },
});
