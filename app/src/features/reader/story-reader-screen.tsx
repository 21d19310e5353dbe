// The Story Reader, for a child and for a parent. They share a file so that they share one script.
import type { ReactNode } from 'react';
import { useDraft, useMyStories } from '../../data/draft-hooks';
import { useReadingPreferences } from '../../data/reading-hooks';
import { useServerQuery } from '../../data/server-hooks';
import { useCurrentChild } from '../../data/session-hooks';
import { t } from '../../text/t';
import { Button } from '../../ui/button';
import { useIsPhone } from '../../ui/layout';
import { ReadingChoicesButton } from '../../ui/reading-choices';
import type { ScreenProps } from '../../ui/routes';
import { EmptyReader, isGone, ReaderFrame } from './reader-frame';
import { Reactions } from './social/reactions';
import { ReportButton } from './social/report-button';
import { useReactions } from './social/use-reactions';

/** The child's own stories come from this tablet, and others' from the server. */
export function StoryReaderScreen({ route, navigation }: ScreenProps<'StoryReader'>): ReactNode {
  const { storyId } = route.params;
  const isPhone = useIsPhone();
  const [preferences, setPreferences] = useReadingPreferences();
  const child = useCurrentChild();
  const draft = useDraft(storyId);
  const { loading } = useMyStories();
  const shared = useServerQuery('child', '/stories/{id}', {
    params: { path: { id: storyId } },
    enabled: !loading && !draft,
  });

  const own = draft && child && { ...draft, author: child };
  // A story that stops being shared closes at once, although a copy of it is still in memory.
  const story = own ?? (isGone(shared.error) ? undefined : shared.data);
  const reactions = useReactions(storyId, story);
  if (!story) return <EmptyReader query={shared} />;

  const actions = (
    <>
      <ReadingChoicesButton value={preferences} onChange={setPreferences} tone="night" />
      {own && (
        <Button
          label={t.reader.edit}
          icon="ph:pencil-simple"
          iconOnly={isPhone}
          tone="night"
          onPress={() => navigation.popTo('StoryEditor', { storyId })}
        />
      )}
      <ReportButton story={story} author={own ? undefined : story.author} />
    </>
  );
  const social = reactions && <Reactions storyId={storyId} reactions={reactions} />;
  return <ReaderFrame key={storyId} story={story} actions={actions} social={social} />;
}

/** Any story of the parent's own children, in any status. */
export function ParentReaderScreen({ route, navigation }: ScreenProps<'ParentReader'>): ReactNode {
  const { storyId } = route.params;
  const isPhone = useIsPhone();
  const query = useServerQuery('parent', '/parent/stories/{id}', {
    params: { path: { id: storyId } },
  });
  if (!query.data) return <EmptyReader query={query} />;

  const makeBook = (
    <Button
      label={t.reader.makeBook}
      icon="ph:printer"
      iconOnly={isPhone}
      tone="night"
      onPress={() => navigation.navigate('BookExport', { storyId }, { pop: true })}
    />
  );
  return <ReaderFrame key={storyId} story={query.data} actions={makeBook} />;
}
