// The comments that a child wrote, and those on their stories.
import type { ReactNode } from 'react';
import { failureText, useServerList } from '../../data/server-hooks';
import { t } from '../../text/t';
import { Button } from '../../ui/button';
import { LoadingOrError } from '../../ui/loading-or-error';
import { EmptyState } from '../../ui/states';
import { CommentCard } from './comment-card';

export function ChildComments({ childId }: { childId: string }): ReactNode {
  const { items, loadMore, query } = useServerList('parent', '/parent/children/{id}/comments', {
    params: { path: { id: childId } },
  });
  if (!query.data) return <LoadingOrError query={query} explain={failureText} />;
  return (
    <>
      {items.length === 0 && (
        <EmptyState title={t.oversight.comments.noneYet} icon="ph:chat-circle" />
      )}
      {items.map((comment) => (
        <CommentCard key={comment.id} {...comment} />
      ))}
      {query.hasNextPage && (
        <Button label={t.oversight.showMore} icon="ph:caret-down" onPress={loadMore} />
      )}
    </>
  );
}
