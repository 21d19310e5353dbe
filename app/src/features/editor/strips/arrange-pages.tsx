// The sheet where pages are moved and removed. Buttons do it, since dragging is hard at six.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDraft, useDrafts } from '../../../data/draft-hooks';
import { cellKey } from '../../../data/drafts/cells';
import type { DraftPage } from '../../../data/drafts/draft';
import { t } from '../../../text/t';
import { Button } from '../../../ui/button';
import { confirm } from '../../../ui/confirm';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { color, radius, space } from '../../../ui/tokens';
import { pageOrderOf } from '../open-page';
import { withoutPage, withPageAt } from '../page-edits';
import { PageThumbnail } from './page-thumbnail';

interface ArrangePagesProps {
  storyId: string;
  openPageId: string;
  onTurn: (pageId: string) => void;
  onClose: () => void;
}

export function ArrangePages({
  storyId,
  openPageId,
  onTurn,
  onClose,
}: ArrangePagesProps): ReactNode {
  const drafts = useDrafts();
  const draft = useDraft(storyId);
  const order = pageOrderOf(draft);
  const words = t.editor.pages;

  const move = (pageId: string, index: number): void =>
    drafts.story(storyId).edit(withPageAt(order, pageId, index));

  const remove = async ({ id, text, image, drawing }: DraftPage, index: number): Promise<void> => {
    const question = {
      title: words.removeTitle(index + 1),
      message: words.undoHint,
      confirmLabel: words.removeConfirm,
      danger: true,
    };
    if ((text || image || drawing) && !(await confirm(question))) return;
    const neighbour = order[index + 1] ?? order[index - 1];
    if (id === openPageId && neighbour) onTurn(neighbour);
    const shown = { [cellKey.page(id)]: text, [cellKey.drawing(id)]: drawing };
    drafts.story(storyId).edit(withoutPage(order, id), shown);
  };

  return (
    <Sheet title={words.arrangeTitle} icon="ph:book-open" onClose={onClose}>
      {draft?.pages.map((page, index) => (
        <View key={page.id} style={styles.row}>
          <PageThumbnail storyId={storyId} pageId={page.id} number={index + 1} />
          <Text
            variant="hint"
            tone={page.text ? 'ink' : 'soft'}
            numberOfLines={3}
            style={styles.words}
          >
            {page.text || words.blank}
          </Text>
          <Button
            label={words.earlier(index + 1)}
            icon="ph:arrow-up"
            iconOnly
            size="small"
            disabled={index === 0}
            onPress={() => move(page.id, index - 1)}
          />
          <Button
            label={words.later(index + 1)}
            icon="ph:arrow-down"
            iconOnly
            size="small"
            disabled={index === order.length - 1}
            onPress={() => move(page.id, index + 1)}
          />
          <Button
            label={words.remove(index + 1)}
            icon="ph:trash"
            iconOnly
            size="small"
            tone="blush"
            disabled={order.length === 1}
            onPress={() => remove(page, index)}
          />
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: space.sm,
    paddingBottom: space.md,
    borderRadius: radius.tile,
    backgroundColor: color.cream,
  },
  words: { flex: 1, marginLeft: 6 },
});
