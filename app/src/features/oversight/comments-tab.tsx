// The comments that wait for the parent, to approve one by one or all at once.
import { limits } from '@storytelling/api/limits';
import type { ReactNode } from 'react';
import { failureText, useServerAction, useServerList } from '../../data/server-hooks';
import { t } from '../../text/t';
import { Button } from '../../ui/button';
import { LoadingOrError } from '../../ui/loading-or-error';
import { ShowMore } from '../../ui/show-more';
import { EmptyState } from '../../ui/states';
import { TabList } from '../../ui/tab-list';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { CommentCard } from './comment-card';

const words = t.oversight.comments;

export function CommentsTab(): ReactNode {
  const { items, query } = useServerList('parent', '/parent/comments');
  const approveAll = useServerAction(
    'parent',
    (api, ids: string[]) =>
      api.POST('/parent/comment-decisions', { body: { ids, decision: 'approve' } }),
    {
      onSuccess: ({ skipped }) =>
        skipped.length > 0 && showToast(words.skipped(skipped.length), 'warning'),
    },
  );
  if (!query.data) return <LoadingOrError query={query} explain={failureText} />;
  if (items.length === 0)
    return <EmptyState title={words.none} message={words.noneHint} icon="ph:chat-circle" />;

  const shown = items
    .flatMap(({ id, mayApprove }) => (mayApprove ? id : []))
    .slice(0, limits.CommentDecisions.ids.max);
  return (
    <TabList>
      <Text variant="label" level={2}>
        {words.waiting(items.length)}
      </Text>
      {items.map((comment) => (
        <CommentCard key={comment.id} {...comment} />
      ))}
      <ShowMore query={query} />
      {/* It comes last, so that the parent has passed every comment that it approves. */}
      {shown.length > 1 && (
        <Button
          label={words.approveAll(shown.length)}
          icon="ph:checks"
          tone="parent"
          busy={approveAll.isPending}
          onPress={() => approveAll.mutate(shown)}
        />
      )}
    </TabList>
  );
}
