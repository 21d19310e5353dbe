// The comments that a child wrote, and those on their stories.
import type { ReactNode } from 'react';
import { failureText, useServerList } from '../../data/server-hooks';
import { t } from '../../text/t';
import { LoadingOrError } from '../../ui/loading-or-error';
import { ShowMore } from '../../ui/show-more';
import { EmptyState } from '../../ui/states';
import { CommentCard } from './comment-card';

export function ChildComments({ childId }: { childId: string }): ReactNode {
  const { items, query } = useServerList('parent', '/parent/children/{id}/comments', {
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
      <ShowMore query={query} />
    </>
  );
}
