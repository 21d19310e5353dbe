// The blocks that a child made, which they can lift again. A parent's blocks are the parent's to lift.
import type { ReactNode } from 'react';
import { useServerAction, useServerQuery } from '../../data/server-hooks';
import { t } from '../../text/t';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Label } from '../../ui/label';
import { PersonRow } from '../../ui/person-row';

const words = t.sharing.blocks;

export function BlockedList(): ReactNode {
  const blocks = useServerQuery('child', '/blocks').data?.items ?? [];
  const unblock = useServerAction('child', (api, id: string) =>
    api.DELETE('/blocks/{id}', { params: { path: { id } } }),
  );
  const own = blocks.flatMap(({ id, blocked, byParent }) =>
    blocked && !byParent ? { id, blocked } : [],
  );
  if (own.length === 0) return null;
  return (
    <Card>
      <Label text={words.list} icon="ph:prohibit" variant="large" />
      {own.map(({ id, blocked }) => (
        <PersonRow key={id} person={blocked}>
          <Button
            label={words.unblock}
            spokenLabel={t.sharing.about(words.unblock, blocked.nickname)}
            icon="ph:arrow-u-up-left"
            tone="cream"
            size="small"
            onPress={() => unblock.mutate(id)}
          />
        </PersonRow>
      ))}
    </Card>
  );
}
