// The friend requests that wait for the parent's yes or no: those sent, and those received.
import type { Schemas } from '@storytelling/api';
import type { ReactNode } from 'react';
import { failureText, useServerAction, useServerQuery } from '../../data/server-hooks';
import { timeAgo } from '../../text/dates';
import { t } from '../../text/t';
import { Card } from '../../ui/card';
import { LoadingOrError } from '../../ui/loading-or-error';
import { Notice } from '../../ui/notice';
import { PersonRow } from '../../ui/person-row';
import { EmptyState } from '../../ui/states';
import { TabList } from '../../ui/tab-list';
import { ProtectButtons } from './protect-buttons';
import { Row, RowButton } from './row-button';

const words = t.oversight.requests;

function Request({
  id,
  child,
  other,
  otherHandle,
  direction,
  status,
  createdAt,
}: Schemas['WaitingFriendRequest']): ReactNode {
  const decide = useServerAction('parent', (api, decision: Schemas['Decision']) =>
    api.POST('/friend-requests/{id}/decision', { params: { path: { id } }, body: { decision } }),
  );
  const title = words[status === 'accepted' ? status : direction](child.nickname, other.nickname);
  return (
    <Card>
      <PersonRow person={other} title={title} detail={`@${otherHandle} · ${timeAgo(createdAt)}`} />
      <Row>
        <RowButton
          label={t.approvals.approve}
          about={other.nickname}
          icon="ph:check"
          tone="parent"
          disabled={decide.isPending}
          onPress={() => decide.mutate('approve')}
        />
        <RowButton
          label={t.approvals.decline}
          about={other.nickname}
          icon="ph:x"
          disabled={decide.isPending}
          onPress={() => decide.mutate('decline')}
        />
        <ProtectButtons childId={child.id} other={other} />
      </Row>
    </Card>
  );
}

export function FriendRequestsTab(): ReactNode {
  const requests = useServerQuery('parent', '/parent/friend-requests');
  if (!requests.data) return <LoadingOrError query={requests} explain={failureText} />;
  if (requests.data.items.length === 0)
    return <EmptyState title={words.none} message={words.noneHint} icon="ph:user-plus" />;
  return (
    <TabList>
      <Notice icon="ph:shield-check" text={words.hint} />
      {requests.data.items.map((request) => (
        <Request key={request.id} {...request} />
      ))}
    </TabList>
  );
}
