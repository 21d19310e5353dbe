// One comment. Until the parents have approved it, only its writer sees it, greyed out.
import type { Schemas } from '@storytelling/api';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../text/t';
import { Avatar } from '../../../ui/avatar';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { color, radius, space } from '../../../ui/tokens';

const words = t.sharing.comments;

interface CommentBubbleProps {
  writer: Schemas['Person'];
  isOwn: boolean;
  text: string;
  waitsFor: keyof typeof words.waitsFor | null;
  /** Small buttons beside the name. */
  children?: ReactNode;
}

export function CommentBubble({
  writer,
  isOwn,
  text,
  waitsFor,
  children,
}: CommentBubbleProps): ReactNode {
  const tone = waitsFor ? 'soft' : 'ink';
  return (
    <View style={styles.row}>
      <Avatar child={writer} size={40} />
      <View style={[styles.bubble, waitsFor && styles.pending]}>
        <View style={styles.header}>
          <Text variant="small" tone={tone} numberOfLines={1} style={styles.name}>
            {isOwn ? words.you : writer.nickname}
          </Text>
          {waitsFor && (
            <>
              <Icon name="ph:hourglass-medium" size={16} tone="soft" />
              <Text variant="tile" tone="soft">
                {words.pending}
              </Text>
            </>
          )}
          {children ? <View style={styles.actions}>{children}</View> : null}
        </View>
        <Text tone={tone}>{text}</Text>
        {waitsFor && <Text variant="hint">{words.waitsFor[waitsFor]}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  bubble: {
    flex: 1,
    gap: 2,
    padding: space.md,
    borderRadius: radius.tile,
    borderTopLeftRadius: space.xs,
    backgroundColor: color.cream,
  },
  pending: {
    backgroundColor: color.parent,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: color.edge,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: { flex: 1 },
  actions: { flexDirection: 'row', marginVertical: -space.md, marginRight: -space.md },
});
