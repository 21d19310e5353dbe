// One comment as a parent sees it, with whatever they can do about it.
import type { Schemas } from '@storytelling/api';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServerAction } from '../../data/server-hooks';
import { useChildren } from '../../data/session-hooks';
import { timeAgo } from '../../text/dates';
import { t } from '../../text/t';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { PersonRow } from '../../ui/person-row';
import { confirmCommentRemoval } from '../../ui/sharing-questions';
import { Text } from '../../ui/text';
import { color, radius, space } from '../../ui/tokens';
import { ProtectButtons } from './protect-buttons';
import { Row, RowButton } from './row-button';

export function CommentCard(comment: Schemas['FamilyComment']): ReactNode {
  const { id, text, status, writer, owner, storyTitle, createdAt, mayApprove } = comment;
  const isByOwnChild = useChildren().data?.items.some((child) => child.id === writer.id);
  const decide = useServerAction('parent', (api, decision: Schemas['Decision']) =>
    api.POST('/comments/{id}/decision', { params: { path: { id } }, body: { decision } }),
  );
  const button = { about: text, disabled: decide.isPending };
  return (
    <Card>
      <PersonRow
        person={writer}
        detail={`${t.oversight.comments.on(owner.nickname, storyTitle)} · ${timeAgo(createdAt)}`}
      >
        {status === 'pending' && !mayApprove && (
          <Chip
            label={t.sharing.comments.pending}
            icon="ph:hourglass-medium"
            fill="butter"
            tone="onButter"
          />
        )}
      </PersonRow>
      <Text variant="lead" style={styles.words}>
        {text}
      </Text>
      <Row>
        {mayApprove && (
          <RowButton
            {...button}
            label={t.approvals.approve}
            icon="ph:check"
            tone="parent"
            onPress={() => decide.mutate('approve')}
          />
        )}
        {status === 'pending' ? (
          <RowButton
            {...button}
            label={t.approvals.decline}
            icon="ph:x"
            onPress={() => decide.mutate('decline')}
          />
        ) : (
          <RowButton
            {...button}
            label={t.sharing.comments.remove}
            icon="ph:trash"
            onPress={async () =>
              (await confirmCommentRemoval(text, 'parent')) && decide.mutate('decline')
            }
          />
        )}
        {isByOwnChild === false && (
          <ProtectButtons childId={owner.id} other={writer} commentId={id} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { padding: space.lg, borderRadius: radius.thumbnail, backgroundColor: color.parent },
});
