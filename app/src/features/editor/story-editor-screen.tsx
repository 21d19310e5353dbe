// The Story Editor. Each part watches only its own piece of the story, so that a keystroke redraws
// the text box and its counter and nothing else.
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDraftPart, useDrafts } from '../../data/draft-hooks';
import { useKeyboard } from '../../platform/keyboard';
import { t } from '../../text/t';
import { Button } from '../../ui/button';
import { useLayout } from '../../ui/layout';
import { useAppNavigation, type ScreenProps } from '../../ui/routes';
import { Screen } from '../../ui/screen';
import { space } from '../../ui/tokens';
import { OpenBook } from './book/open-book';
import { PicturePage } from './book/picture-page';
import { WritingPage } from './book/writing-page';
import { DeletedStory, MissingStory } from './missing-story';
import { usePageOrder } from './open-page';
import { MainAction } from './status/main-action';
import { PaperPlane } from './status/paper-plane';
import { StoryNotices } from './status/story-notices';
import { StoryTitle } from './story-title';
import { CharacterStrip } from './strips/character-strip';
import { PageStrip } from './strips/page-strip';
import { TitleSheet } from './title-sheet';

/** A landscape header narrower than this needs its room for the title. */
const ROOMY_WIDTH = 1150;

function Desk({ storyId, editable }: { storyId: string; editable: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const { size, isPhone, isWide, isSideways, width, margin } = useLayout();
  const keyboard = useKeyboard();
  const desk = useRef<ScrollView>(null);
  const order = usePageOrder(storyId);
  const [chosenId, turnTo] = useState<string>();
  const [flying, setFlying] = useState(false);
  const [renaming, setRenaming] = useState(false);

  const index = Math.max(
    0,
    order.findIndex((id) => id === chosenId),
  );
  const pageId = order[index] ?? '';
  // Held by id, so that another tablet's reordering never moves the child to a different page.
  if (chosenId === undefined) turnTo(pageId);
  const page = { storyId, pageId, number: index + 1, editable };
  const mainAction = (
    <MainAction storyId={storyId} flying={flying} onFinish={() => setFlying(true)} />
  );

  const header = {
    back: t.common.tabs.MyStories,
    onBack: () => navigation.popTo('MyStories'),
    title: (
      <StoryTitle storyId={storyId} onRename={editable ? () => setRenaming(true) : undefined} />
    ),
    actions: (
      <>
        <Button
          label={t.editor.read}
          spokenLabel={t.editor.readAsBook}
          icon="ph:book-open"
          iconOnly={isPhone || (isWide && width < ROOMY_WIDTH)}
          onPress={() => navigation.navigate('StoryReader', { storyId })}
        />
        {(isWide || isSideways) && mainAction}
      </>
    ),
  };

  return (
    <Screen
      backdrop="desk"
      scroll={false}
      padded={false}
      {...(keyboard.open ? { back: false } : header)}
    >
      <ScrollView
        ref={desk}
        keyboardShouldPersistTaps="handled"
        style={{ marginBottom: keyboard.covered }}
        contentContainerStyle={[
          styles.desk,
          { paddingHorizontal: margin },
          keyboard.open && styles.typing,
        ]}
      >
        {!keyboard.open && <StoryNotices storyId={storyId} />}
        <OpenBook
          pageId={pageId}
          typing={keyboard.open}
          picture={<PicturePage {...page} typing={keyboard.open} />}
          writing={
            <WritingPage
              {...page}
              typing={keyboard.open}
              onTurn={turnTo}
              onHelpShown={() => desk.current?.scrollToEnd({ animated: false })}
            />
          }
        />
      </ScrollView>
      {!keyboard.open && (
        <View style={[styles.strips, isPhone && styles.phoneStrips, { paddingHorizontal: margin }]}>
          <View style={[styles.row, isWide && styles.spread]}>
            <PageStrip {...page} onTurn={turnTo} />
            {size !== 'portrait' && <CharacterStrip storyId={storyId} editable={editable} />}
          </View>
          {size === 'portrait' && (
            <View style={[styles.row, styles.spread]}>
              <CharacterStrip storyId={storyId} editable={editable} />
              {mainAction}
            </View>
          )}
          {isPhone && !isSideways && mainAction}
        </View>
      )}
      {flying && <PaperPlane onGone={() => setFlying(false)} />}
      {renaming && <TitleSheet storyId={storyId} onClose={() => setRenaming(false)} />}
    </Screen>
  );
}

export function StoryEditorScreen({ route }: ScreenProps<'StoryEditor'>): ReactNode {
  const { storyId } = route.params;
  const drafts = useDrafts();
  const story = useDraftPart(storyId, ({ editable, deleted }) => ({ editable, deleted }));

  useEffect(() => {
    void drafts.loaded.then(() => drafts.draft(storyId) && drafts.refresh(storyId));
    return () => drafts.story(storyId).leave();
  }, [drafts, storyId]);

  if (!story) return <MissingStory />;
  if (story.deleted) return <DeletedStory storyId={storyId} />;
  return <Desk key={storyId} storyId={storyId} editable={story.editable} />;
}

const styles = StyleSheet.create({
  desk: { flexGrow: 1, gap: space.sm, paddingBottom: space.xs },
  typing: { paddingTop: space.sm },
  strips: { gap: space.xs, paddingTop: space.xs, paddingBottom: space.sm },
  phoneStrips: { paddingTop: 0, paddingBottom: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  spread: { justifyContent: 'space-between', gap: space.xxl },
});
