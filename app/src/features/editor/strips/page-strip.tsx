// The story's pages in a row: tap one to open it, add one, or arrange them.
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import { useDrafts } from '../../../data/draft-hooks';
import { newId } from '../../../platform/ids';
import { t } from '../../../text/t';
import { useIsPhone } from '../../../ui/layout';
import { useReducedMotion } from '../../../ui/motion';
import { Pressable } from '../../../ui/pressable';
import { showToast } from '../../../ui/toast';
import { radius } from '../../../ui/tokens';
import { usePageOrder, type OpenPage } from '../open-page';
import { withPagesAfter } from '../page-edits';
import { MOST_PAGES } from '../story-limits';
import { ArrangePages } from './arrange-pages';
import { PageThumbnail } from './page-thumbnail';
import { Strip, STRIP_GAP, StripButton, useTileSize } from './strip';

export function PageStrip({
  storyId,
  pageId,
  number,
  editable,
  onTurn,
}: OpenPage & { onTurn: (pageId: string) => void }): ReactNode {
  const drafts = useDrafts();
  const order = usePageOrder(storyId);
  const isPhone = useIsPhone();
  const animated = !useReducedMotion();
  const stride = useTileSize().width + STRIP_GAP;
  const scroller = useRef<ScrollView>(null);
  const [arranging, setArranging] = useState(false);
  const words = t.editor.pages;

  useEffect(() => {
    // Part of the page before stays in view, as a hint that the row scrolls.
    scroller.current?.scrollTo({
      x: Math.max(0, (number - (isPhone ? 1.6 : 2.4)) * stride),
      animated,
    });
  }, [number, stride, isPhone, animated]);

  const add = (): void => {
    if (order.length >= MOST_PAGES) return showToast(words.full(MOST_PAGES));
    const page = { id: newId(), text: '' };
    drafts.story(storyId).edit(withPagesAfter(order, order.at(-1), [page]));
    onTurn(page.id);
  };
  const arrange = editable && order.length > 1 && (
    <StripButton
      label={words.arrange}
      spokenLabel={words.arrangeTitle}
      icon="ph:arrows-left-right"
      onPress={() => setArranging(true)}
    />
  );
  const buttons = editable && (
    <>
      <StripButton
        label={isPhone ? words.addShort : words.add}
        spokenLabel={words.add}
        icon="ph:plus"
        onPress={add}
      />
      {!isPhone && arrange}
      {arranging && (
        <ArrangePages
          storyId={storyId}
          openPageId={pageId}
          onTurn={onTurn}
          onClose={() => setArranging(false)}
        />
      )}
    </>
  );

  return (
    <Strip
      label={words.place(number, order.length)}
      icon="ph:book-open"
      buttons={buttons}
      scrollRef={scroller}
      style={styles.strip}
    >
      {order.map((id, index) => (
        <Pressable
          key={id}
          role="button"
          aria-label={words.page(index + 1)}
          aria-current={id === pageId && 'page'}
          onPress={() => onTurn(id)}
          style={({ pressed }) => [styles.page, pressed && styles.pressed]}
        >
          <PageThumbnail storyId={storyId} pageId={id} number={index + 1} open={id === pageId} />
        </Pressable>
      ))}
      {isPhone && arrange}
    </Strip>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1 },
  page: { borderRadius: radius.thumbnail },
  pressed: { transform: [{ translateY: 3 }] },
});
