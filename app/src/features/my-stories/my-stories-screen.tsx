// A child's own shelf: every story with its status, and the way to a new one.
import { useState, type ReactNode } from 'react';
import { useMyStories } from '../../data/draft-hooks';
import type { Draft } from '../../data/drafts/draft';
import { t } from '../../text/t';
import { Button } from '../../ui/button';
import { StatusChip } from '../../ui/chip';
import { Cover, titleOf } from '../../ui/cover';
import { useIsPhone } from '../../ui/layout';
import { PagePicture } from '../../ui/page-picture';
import { useAppNavigation } from '../../ui/routes';
import { Screen } from '../../ui/screen';
import { Shelf } from '../../ui/shelf';
import { EmptyState, Loading } from '../../ui/states';
import { bedroom } from './bedroom';
import { DeclineNote } from './decline-note';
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
        <PagePicture
          drawing={page.drawing}
          characters={story.characters}
          style={{ height: '100%' }}
        />
      )}
    </Cover>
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
  const invitation = (
    <EmptyState title={t.stories.empty} message={t.stories.emptyHint}>
      <Button label={t.stories.begin} icon="noto:pencil" tone="lilac" onPress={begin} />
    </EmptyState>
  );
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
          kind === 'book' && (
            <>
              <StatusChip status={story.status} />
              <Button
                label={t.stories.more(titleOf(story))}
                icon="ph:dots-three-circle-fill"
                iconOnly
                tone="quiet"
                size="small"
                onPress={() => setChosen(story)}
              />
            </>
          )
        }
        empty={loading ? <Loading /> : invitation}
      />
      {chosen && <StoryOptions story={chosen} onClose={() => setChosen(undefined)} />}
    </Screen>
  );
}
