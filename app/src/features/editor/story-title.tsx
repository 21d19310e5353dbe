// The story's title in the editor's header, whether it is saved, and the sheet that renames it.
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useDraftPart, useDrafts } from '../../data/draft-hooks';
import { withWords } from '../../text/dictated';
import { lengthOf } from '../../text/length';
import { t } from '../../text/t';
import { Button } from '../../ui/button';
import { DictateButton } from '../../ui/dictate-button';
import { Field } from '../../ui/field';
import { Icon } from '../../ui/icon';
import { useIsPhone } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { radius, space, TARGET } from '../../ui/tokens';
import { SavedState } from './status/saved-state';
import { TITLE_LENGTH } from './story-limits';

function faultOf(title: string): string | undefined {
  if (!title.trim()) return t.common.invalid.empty;
  return lengthOf(title) > TITLE_LENGTH ? t.common.invalid.tooLong(TITLE_LENGTH) : undefined;
}

interface TitleSheetProps {
  storyId: string;
  title: string;
  onClose: () => void;
}

/** Saves as the child types. While the field is empty, the story has the title it came with. */
function TitleSheet({ storyId, title, onClose }: TitleSheetProps): ReactNode {
  const drafts = useDrafts();
  const [original] = useState(title);
  const [typed, setTyped] = useState(title);
  const [written, setWritten] = useState(title);
  const fault = faultOf(typed);

  const type = (next: string): void => {
    setTyped(next);
    const wanted = next.trim() ? next : original;
    if (faultOf(wanted)) return;
    drafts.setCell(storyId, 'title', wanted, written);
    setWritten(wanted);
  };
  const done = (): void => {
    if (!fault) onClose();
  };

  return (
    <Sheet title={t.editor.title.sheet} icon="ph:pencil-simple" onClose={onClose}>
      <Field
        autoFocus
        label={t.editor.title.label}
        value={typed}
        max={TITLE_LENGTH}
        error={fault}
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="done"
        onChangeText={type}
        onSubmitEditing={done}
        trailing={<DictateButton size="small" onWords={(words) => type(withWords(typed, words))} />}
      />
      <Button
        label={t.common.done}
        icon="ph:check"
        tone="main"
        disabled={Boolean(fault)}
        onPress={done}
      />
    </Sheet>
  );
}

export function StoryTitle({
  storyId,
  editable,
}: {
  storyId: string;
  editable: boolean;
}): ReactNode {
  const title = useDraftPart(storyId, (draft) => draft.title) || t.common.untitled;
  const [renaming, setRenaming] = useState(false);
  const isPhone = useIsPhone();
  const words = (
    <Text
      variant={isPhone ? 'small' : 'large'}
      level={editable ? 0 : 1}
      numberOfLines={2}
      style={styles.shrinking}
    >
      {title}
    </Text>
  );
  return (
    <View style={styles.row}>
      {editable ? (
        <View role="heading" aria-level={1} style={styles.shrinking}>
          <Pressable
            role="button"
            aria-label={t.editor.title.change(title)}
            onPress={() => setRenaming(true)}
            style={({ pressed }) => [styles.button, pressed && styles.pressed]}
          >
            {words}
            <Icon name="ph:pencil-simple" size={isPhone ? 18 : 22} tone="soft" />
          </Pressable>
        </View>
      ) : (
        words
      )}
      <SavedState storyId={storyId} />
      {renaming && (
        <TitleSheet storyId={storyId} title={title} onClose={() => setRenaming(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  shrinking: { flexShrink: 1 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minWidth: TARGET,
    minHeight: TARGET,
    borderRadius: radius.thumbnail,
  },
  pressed: { opacity: 0.6 },
});
