// The writing side of a page: the ruled text box, undo and redo, the counter and the writing tools.
import { useState, type ReactNode } from 'react';
import { Animated, Keyboard, StyleSheet, View } from 'react-native';
import { useDraftPart, useDrafts, usePageText } from '../../../data/draft-hooks';
import { parseCellKey } from '../../../data/drafts/cells';
import { useReadingPreferences } from '../../../data/reading-hooks';
import { LiveInput } from '../../../platform/live-input';
import { paintHints } from '../../../platform/paint-hints';
import { scrollOffsetOf } from '../../../platform/text-scroll';
import { directionOf, INTERFACE_LANGUAGE } from '../../../text/languages';
import { lengthOf } from '../../../text/length';
import { preferredMetrics } from '../../../text/reading-preferences';
import { t } from '../../../text/t';
import { Button } from '../../../ui/button';
import { useIsPhone } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { color, font, space } from '../../../ui/tokens';
import { pageOrderOf, usePagePart, type OpenPage } from '../open-page';
import { PAGE_LENGTH } from '../story-limits';
import { MarkedPage } from '../tools/marked-page';
import { PageSettingsButton } from '../tools/page-settings-button';
import { useWritingHelp } from '../tools/use-writing-help';
import { WritingTools } from '../tools/writing-tools';
import { RuledLines } from './ruled-lines';
import { usePageWriter } from './use-page-writer';

/** The half line shows that there is more to scroll to. */
const LEAST_LINES = 3.5;

type PageAddress = Pick<OpenPage, 'storyId' | 'pageId'>;

function Counter({ storyId, pageId }: PageAddress): ReactNode {
  const used = usePagePart(storyId, pageId, (page) => lengthOf(page.text)) ?? 0;
  return (
    <Text variant="hint" tone={used < PAGE_LENGTH ? 'soft' : 'berry'} style={styles.count}>
      {t.common.counter(used, PAGE_LENGTH)}
    </Text>
  );
}

function UndoAndRedo({
  storyId,
  onTurn,
}: {
  storyId: string;
  onTurn: (pageId: string) => void;
}): ReactNode {
  const drafts = useDrafts();
  const isPhone = useIsPhone();
  const can = useDraftPart(storyId, ({ canUndo, canRedo }) => ({ undo: canUndo, redo: canRedo }));
  const travel = (direction: 'undo' | 'redo'): void => {
    const changed = drafts
      .story(storyId)
      .travel(direction)
      .map((key) => parseCellKey(key).id);
    const pageId = pageOrderOf(drafts.draft(storyId)).find((id) => changed.includes(id));
    if (pageId) onTurn(pageId);
  };
  return (['undo', 'redo'] as const).map((direction) => (
    <Button
      key={direction}
      label={t.editor[direction]}
      icon={direction === 'undo' ? 'ph:arrow-counter-clockwise' : 'ph:arrow-clockwise'}
      iconOnly={isPhone && direction === 'redo'}
      tone="quiet"
      size="small"
      disabled={!can?.[direction]}
      onPress={() => travel(direction)}
      style={[styles.history, !can?.[direction] && styles.faded]}
    />
  ));
}

interface WritingPageProps extends OpenPage {
  typing: boolean;
  onTurn: (pageId: string) => void;
  onHelpShown: () => void;
}

export function WritingPage({
  storyId,
  pageId,
  number,
  editable,
  typing,
  onTurn,
  onHelpShown,
}: WritingPageProps): ReactNode {
  const drafts = useDrafts();
  const text = usePageText(storyId, pageId);
  const write = usePageWriter(storyId, pageId);
  const language = useDraftPart(storyId, (draft) => draft.language) ?? INTERFACE_LANGUAGE;
  const [scrolled] = useState(() => new Animated.Value(0));
  const [focused, setFocused] = useState(false);
  const help = useWritingHelp({ storyId, pageId, language }, write);
  const [preferences] = useReadingPreferences();
  const usual = useIsPhone() ? { fontSize: 20, lineHeight: 34 } : { fontSize: 26, lineHeight: 50 };
  const letters = preferredMetrics(usual, preferences, language);
  const { firstPrompt, nextPrompt, label } = t.editor.writing;
  const prompt = number === 1 ? firstPrompt : nextPrompt;

  return (
    <>
      <View style={[styles.sheet, { minHeight: letters.lineHeight * (typing ? 2 : LEAST_LINES) }]}>
        <RuledLines
          lineHeight={letters.lineHeight}
          scrolled={scrolled}
          active={focused && editable}
        />
        {help.marked ? (
          <MarkedPage {...help.marked} language={language} letters={letters} scrolled={scrolled} />
        ) : (
          <LiveInput
            text={text}
            onType={write}
            multiline
            aria-label={label(number)}
            readOnly={!editable}
            placeholder={editable ? prompt : undefined}
            placeholderTextColor={color.soft}
            cursorColor={color.grape}
            // The child is the author: no red lines, and no silent correction.
            autoCorrect={false}
            autoComplete="off"
            spellCheck={false}
            onScroll={(event) => scrolled.setValue(scrollOffsetOf(event))}
            onFocus={() => setFocused(true)}
            onBlur={() => {
              setFocused(false);
              void drafts.sync(storyId);
            }}
            style={[styles.input, letters, directionOf(language) === 'rtl' && styles.rtl]}
          />
        )}
      </View>
      {editable && (
        <View style={[styles.foot, typing && styles.docked]}>
          <UndoAndRedo storyId={storyId} onTurn={onTurn} />
          {!typing && <PageSettingsButton storyId={storyId} />}
          <View style={styles.counter}>
            <View style={[styles.counterFace, paintHints.selfContained]}>
              <Counter storyId={storyId} pageId={pageId} />
            </View>
          </View>
          {typing && (
            <Button
              label={t.common.done}
              icon="ph:check"
              tone="mint"
              size="small"
              onPress={Keyboard.dismiss}
            />
          )}
        </View>
      )}
      <WritingTools help={help} editable={editable} docked={typing} onHelpShown={onHelpShown} />
    </>
  );
}

const styles = StyleSheet.create({
  sheet: { flexGrow: 1 },
  input: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
    padding: 0,
    fontFamily: font.body,
    color: color.ink,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  rtl: { writingDirection: 'rtl', textAlign: 'right' },
  foot: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  docked: { marginBottom: space.sm },
  history: { paddingHorizontal: space.xs },
  faded: { opacity: 0.45 },
  counter: { flex: 1, alignSelf: 'stretch' },
  // A browser lays a box out alone only if it is no flex item.
  counterFace: { position: 'absolute', inset: 0, justifyContent: 'center' },
  count: { textAlign: 'right' },
});
