// What the editor shows in place of a story that is not there, or was deleted on another tablet.
import type { ReactNode } from 'react';
import { useDraft, useDrafts, useMyStories } from '../../data/draft-hooks';
import { t } from '../../text/t';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useAppNavigation } from '../../ui/routes';
import { Screen } from '../../ui/screen';
import { EmptyState, Loading } from '../../ui/states';
import { Text } from '../../ui/text';
import { confirmThrowingAway } from './saved-words/throw-away';

export function MissingStory(): ReactNode {
  const navigation = useAppNavigation();
  const { loading } = useMyStories();
  return (
    <Screen backdrop="desk" back={false}>
      {loading ? (
        <Loading />
      ) : (
        <EmptyState title={t.editor.gone}>
          <Button
            label={t.editor.backToStories}
            icon="ph:books"
            tone="main"
            onPress={() => navigation.popTo('MyStories')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

export function DeletedStory({ storyId }: { storyId: string }): ReactNode {
  const navigation = useAppNavigation();
  const drafts = useDrafts();
  const draft = useDraft(storyId);

  const keep = (): void =>
    navigation.replace('StoryEditor', { storyId: drafts.keepAsNew(storyId) });
  const throwAway = async (): Promise<void> => {
    if (!(await confirmThrowingAway())) return;
    navigation.popTo('MyStories');
    await drafts.story(storyId).discard();
  };

  return (
    <Screen backdrop="desk" title={draft?.title} maxWidth={720}>
      <EmptyState title={t.editor.deleted.title} message={t.editor.deleted.message}>
        <Button label={t.editor.deleted.keep} icon="ph:book-open" tone="main" onPress={keep} />
        <Button label={t.editor.saved.throwAway} icon="ph:trash" tone="quiet" onPress={throwAway} />
      </EmptyState>
      {draft?.pages
        .filter((page) => page.text)
        .map((page) => (
          <Card key={page.id}>
            <Text variant="lead">{page.text}</Text>
          </Card>
        ))}
    </Screen>
  );
}
