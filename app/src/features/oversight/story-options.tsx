// The rest of what a parent can do with one of their child's stories.
import type { Schemas } from '@storytelling/api';
import type { ReactNode } from 'react';
import { useServerAction, useServerQuery } from '../../data/server-hooks';
import { t } from '../../text/t';
import { Button } from '../../ui/button';
import { confirm } from '../../ui/confirm';
import { titleOf } from '../../ui/cover';
import { Notice } from '../../ui/notice';
import { useAppNavigation } from '../../ui/routes';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

const words = t.oversight.story;

function SavedWords({ storyId: id }: { storyId: string }): ReactNode {
  const saved = useServerQuery('parent', '/parent/stories/{id}/saved', {
    params: { path: { id } },
  });
  const texts = saved.data?.items.filter(({ value }) => typeof value === 'string') ?? [];
  if (texts.length === 0) return null;
  return (
    <>
      <Notice icon="ph:tray" title={words.savedWords} text={words.savedWordsHint} />
      {texts.map((text) => (
        <Text key={text.id} selectable>
          {String(text.value)}
        </Text>
      ))}
    </>
  );
}

interface StoryOptionsProps {
  story: Schemas['FamilyStoryCard'];
  onClose: () => void;
}

export function StoryOptions({ story, onClose }: StoryOptionsProps): ReactNode {
  const navigation = useAppNavigation();
  const open = (route: 'ApprovalReview' | 'BookExport' | 'PictureLog') => (): void => {
    onClose();
    navigation.navigate(route, { storyId: story.id });
  };
  const deletion = useServerAction('parent', (api) =>
    api.DELETE('/parent/stories/{id}', { params: { path: { id: story.id } } }),
  );
  const question = {
    title: words.deleteQuestion(titleOf(story)),
    message: words.deleteHint,
    confirmLabel: words.delete,
    danger: true,
    audience: 'parent',
  } as const;
  return (
    <Sheet title={titleOf(story)} onClose={onClose}>
      {story.status === 'approved' && (
        <Button label={t.approvals.audience} icon="ph:eye" onPress={open('ApprovalReview')} />
      )}
      <Button label={t.reader.makeBook} icon="ph:printer" onPress={open('BookExport')} />
      <Button label={t.illustrate.log.title} icon="ph:palette" onPress={open('PictureLog')} />
      <Button
        label={words.delete}
        icon="ph:trash"
        tone="danger"
        busy={deletion.isPending}
        onPress={async () => (await confirm(question)) && deletion.mutate()}
      />
      <SavedWords storyId={story.id} />
    </Sheet>
  );
}
