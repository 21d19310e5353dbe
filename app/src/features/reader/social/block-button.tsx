// Lets a child block the writer of a story or a comment.
import type { Schemas } from '@storytelling/api';
import type { ReactNode } from 'react';
import { useServerAction } from '../../../data/server-hooks';
import { t } from '../../../text/t';
import { Button } from '../../../ui/button';
import { confirmBlock } from '../../../ui/sharing-questions';

export function BlockButton({
  person: { id, nickname },
}: {
  person: Schemas['Person'];
}): ReactNode {
  const block = useServerAction('child', (api) => api.POST('/blocks', { body: { childId: id } }));
  return (
    <Button
      label={t.sharing.blocks.blockPerson(nickname)}
      icon="ph:prohibit"
      tone="blush"
      size="small"
      busy={block.isPending}
      onPress={async () => (await confirmBlock(nickname, 'child')) && block.mutate()}
    />
  );
}
