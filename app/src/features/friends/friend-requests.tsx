// The requests that a child can answer, and their own that are still on their way.
import type { Schemas } from '@storytelling/api';
import type { ReactNode } from 'react';
import { useServerAction, useServerQuery } from '../../data/server-hooks';
import { t } from '../../text/t';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Label } from '../../ui/label';
import { PersonRow } from '../../ui/person-row';
import { showToast } from '../../ui/toast';

const words = t.sharing.friends;

const answers = {
  accept: { icon: 'ph:check', tone: 'mint' },
  reject: { icon: 'ph:x', tone: 'cream' },
  cancel: { icon: 'ph:x', tone: 'cream' },
} as const;

interface AnswerProps {
  request: Schemas['FriendRequest'];
  answer: keyof typeof answers;
}

function Answer({ request: { id, other }, answer }: AnswerProps): ReactNode {
  const action = useServerAction(
    'child',
    (api) => api.POST(`/friend-requests/{id}/${answer}`, { params: { path: { id } } }),
    {
      onSuccess: () =>
        answer === 'accept' && showToast(words.nowFriends(other.nickname), 'success'),
    },
  );
  return (
    <Button
      {...answers[answer]}
      label={words[answer]}
      spokenLabel={t.sharing.about(words[answer], other.nickname)}
      size="small"
      busy={action.isPending}
      onPress={action.mutate}
    />
  );
}

export function FriendRequests(): ReactNode {
  const received = useServerQuery('child', '/friend-requests').data?.items ?? [];
  const sent = useServerQuery('child', '/sent-friend-requests').data?.items ?? [];
  if (received.length + sent.length === 0) return null;
  return (
    <Card>
      <Label text={words.requests} icon="noto:open-mailbox-with-raised-flag" variant="large" />
      {received.map((request) => (
        <PersonRow key={request.id} person={request.other} detail={words.wantsToBeFriends}>
          <Answer request={request} answer="accept" />
          <Answer request={request} answer="reject" />
        </PersonRow>
      ))}
      {sent.map((request) => (
        <PersonRow
          key={request.id}
          person={request.other}
          detail={
            request.status === 'awaiting_parent' ? words.waitsForParent : words.waitsForAnswer
          }
        >
          <Answer request={request} answer="cancel" />
        </PersonRow>
      ))}
    </Card>
  );
}
