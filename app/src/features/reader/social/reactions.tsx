// The heart and the comments of a shared story: a column beside the book, or two buttons under it.
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Schemas } from '@storytelling/api';
import { useKeyboard } from '../../../platform/keyboard';
import { t } from '../../../text/t';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Label } from '../../../ui/label';
import { useLayout } from '../../../ui/layout';
import { Sheet } from '../../../ui/sheet';
import { space } from '../../../ui/tokens';
import { CommentForm } from './comment-form';
import { CommentList } from './comment-list';
import { LikeButton } from './like-button';
import { useCommentForm } from './use-comment-form';

const { title } = t.sharing.comments;

interface ReactionsProps {
  storyId: string;
  reactions: Schemas['Reactions'];
}

export function Reactions({ storyId, reactions }: ReactionsProps): ReactNode {
  const { isWide, isSideways } = useLayout();
  // Above a tablet's keyboard there is room for little but the box itself.
  const typing = useKeyboard().open;
  const share = !isWide && !isSideways && styles.half;
  const [isOpen, setIsOpen] = useState(false);
  // Kept here, so that a half-written comment outlives closing the sheet or turning the tablet.
  const commentForm = useCommentForm(storyId);
  const heart = <LikeButton storyId={storyId} reactions={reactions} style={share} />;
  const list = <CommentList storyId={storyId} />;
  const form = reactions.mayComment && <CommentForm {...commentForm} typing={typing} />;

  if (isWide) {
    return (
      <View style={styles.column}>
        {!typing && heart}
        {reactions.showsComments && (
          <Card role="region" aria-label={title} style={styles.card}>
            <Label text={title} icon="ph:chats-circle" />
            <ScrollView tabIndex={0} contentContainerStyle={styles.list}>
              {list}
            </ScrollView>
            {form}
          </Card>
        )}
      </View>
    );
  }
  return (
    <View style={[styles.buttons, !isSideways && styles.row]}>
      {heart}
      {reactions.showsComments && (
        <Button
          label={title}
          icon="ph:chats-circle"
          tone="lilac"
          onPress={() => setIsOpen(true)}
          style={share}
        />
      )}
      {isOpen && (
        <Sheet title={title} icon="ph:chats-circle" onClose={() => setIsOpen(false)} footer={form}>
          {list}
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: space.lg },
  card: { flex: 1, padding: space.xl, gap: space.md },
  list: { flexGrow: 1, gap: space.md },
  buttons: { gap: space.md },
  row: { flexDirection: 'row' },
  half: { flex: 1 },
});
