// A story's comments, newest first, under the child's own that have yet to reach the server.
import type { Schemas } from '@storytelling/api';
import { useState, type ReactNode } from 'react';
import { useCommentBox, useReport, useReportedIds } from '../../../data/outbox-hooks';
import { failureText, useServerAction, useServerList } from '../../../data/server-hooks';
import { useCurrentChild } from '../../../data/session-hooks';
import { t } from '../../../text/t';
import { Button } from '../../../ui/button';
import { ErrorText } from '../../../ui/notice';
import { ReportSheet } from '../../../ui/report-sheet';
import { confirmCommentRemoval } from '../../../ui/sharing-questions';
import { ShowMore } from '../../../ui/show-more';
import { Loading } from '../../../ui/states';
import { Text } from '../../../ui/text';
import { BlockButton } from './block-button';
import { CommentBubble } from './comment-bubble';

const words = t.sharing.comments;
const iconButton = { iconOnly: true, tone: 'quiet', size: 'small' } as const;

function CommentActions({
  comment,
  isOwn,
}: {
  comment: Schemas['Comment'];
  isOwn: boolean;
}): ReactNode {
  const { id, text, writer, mayRemove } = comment;
  const [isReporting, setIsReporting] = useState(false);
  const report = useReport();
  const remove = useServerAction('child', (api) =>
    api.DELETE('/comments/{id}', { params: { path: { id } } }),
  );
  return (
    <>
      {mayRemove && (
        <Button
          {...iconButton}
          label={words.removeFrom(writer.nickname)}
          icon="ph:trash"
          onPress={async () => (await confirmCommentRemoval(text, 'child')) && remove.mutate()}
        />
      )}
      {!isOwn && (
        <Button
          {...iconButton}
          label={words.reportFrom(writer.nickname)}
          icon="ph:flag"
          onPress={() => setIsReporting(true)}
        />
      )}
      {isReporting && (
        <ReportSheet
          targets={[{ targetType: 'comment', targetId: id, label: t.sharing.reports.comment }]}
          onReport={report}
          onClose={() => setIsReporting(false)}
        >
          <BlockButton person={writer} />
        </ReportSheet>
      )}
    </>
  );
}

export function CommentList({ storyId }: { storyId: string }): ReactNode {
  const me = useCurrentChild();
  const { items, query } = useServerList('child', '/stories/{id}/comments', {
    params: { path: { id: storyId } },
  });
  const reported = useReportedIds();
  const sent = items.filter(({ id }) => !reported.includes(id));
  const queued = useCommentBox(storyId).queued.filter(
    ({ id }) => !items.some((item) => item.id === id),
  );
  return (
    <>
      {me &&
        [...queued]
          .reverse()
          .map(({ id, text }) => (
            <CommentBubble key={id} writer={me} isOwn text={text} waitsFor="connection" />
          ))}
      {sent.map((comment) => {
        const isOwn = comment.writer.id === me?.id;
        return (
          <CommentBubble key={comment.id} {...comment} isOwn={isOwn} waitsFor={comment.nextParent}>
            <CommentActions comment={comment} isOwn={isOwn} />
          </CommentBubble>
        );
      })}
      {query.isPending && <Loading />}
      {query.isLoadingError && <ErrorText text={failureText(query.error)} />}
      {query.data && sent.length + queued.length === 0 && <Text tone="soft">{words.empty}</Text>}
      <ShowMore query={query} label={words.older} tone="cream" size="small" />
    </>
  );
}
