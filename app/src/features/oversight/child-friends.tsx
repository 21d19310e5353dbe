// A child's friends and blocks, which the parent can end or lift.
import type { ReactNode } from 'react';
import { failureText, useServerAction, useServerQuery } from '../../data/server-hooks';
import { formatDate } from '../../text/dates';
import { t } from '../../text/t';
import { Card } from '../../ui/card';
import { LoadingOrError } from '../../ui/loading-or-error';
import { PersonRow } from '../../ui/person-row';
import { confirmUnfriend } from '../../ui/sharing-questions';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { color } from '../../ui/tokens';
import { ProtectButtons } from './protect-buttons';
import { RowButton } from './row-button';

const words = t.oversight.child;
const deletedProfile = {
  nickname: t.sharing.blocks.someone,
  avatarColor: color.fog,
  avatarKind: null,
};

function Blocks({ childId: id }: { childId: string }): ReactNode {
  const blocks = useServerQuery('parent', '/parent/children/{id}/blocks', {
    params: { path: { id } },
  });
  const unblock = useServerAction('parent', (api, blockId: string) =>
    api.DELETE('/parent/children/{id}/blocks/{blockId}', { params: { path: { id, blockId } } }),
  );
  return blocks.data?.items.map((block) => {
    const person = block.blocked ?? deletedProfile;
    return (
      <Card key={block.id}>
        <PersonRow
          person={person}
          detail={block.byParent ? words.blockedByParent : words.blockedByChild}
        >
          <RowButton
            label={t.sharing.blocks.unblock}
            about={person.nickname}
            icon="ph:arrow-u-up-left"
            onPress={() => unblock.mutate(block.id)}
          />
        </PersonRow>
      </Card>
    );
  });
}

export function ChildFriends({ childId: id }: { childId: string }): ReactNode {
  const friends = useServerQuery('parent', '/parent/children/{id}/friends', {
    params: { path: { id } },
  });
  const unfriend = useServerAction('parent', (api, childId: string) =>
    api.DELETE('/parent/children/{id}/friends/{childId}', { params: { path: { id, childId } } }),
  );
  if (!friends.data) return <LoadingOrError query={friends} explain={failureText} />;
  return (
    <>
      {friends.data.items.length === 0 && <EmptyState title={words.noFriends} icon="ph:users" />}
      {friends.data.items.map((friend) => (
        <Card key={friend.id}>
          <PersonRow
            person={friend}
            detail={`@${friend.handle} · ${words.since(formatDate(friend.since))}`}
          >
            <RowButton
              label={t.sharing.friends.unfriend}
              about={friend.nickname}
              icon="ph:user-minus"
              onPress={async () =>
                (await confirmUnfriend(friend.nickname, 'parent')) && unfriend.mutate(friend.id)
              }
            />
            <ProtectButtons childId={id} other={friend} />
          </PersonRow>
          {!friend.parentSaidYes && <Text variant="hint">{words.notOked}</Text>}
        </Card>
      ))}
      <Blocks childId={id} />
    </>
  );
}
