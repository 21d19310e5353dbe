// The sheet that renames a story.
import { useState, type ReactNode } from 'react';
import { useDrafts } from '../../data/draft-hooks';
import { withWords } from '../../text/dictated';
import { lengthOf } from '../../text/length';
import { t } from '../../text/t';
import { Button } from '../../ui/button';
import { DictateButton } from '../../ui/dictate-button';
import { Field } from '../../ui/field';
import { Sheet } from '../../ui/sheet';
import { TITLE_LENGTH } from './story-limits';

function faultOf(title: string): string | undefined {
  if (!title.trim()) return t.common.invalid.empty;
  return lengthOf(title) > TITLE_LENGTH ? t.common.invalid.tooLong(TITLE_LENGTH) : undefined;
}

interface TitleSheetProps {
  storyId: string;
  onClose: () => void;
}

/** Saves as the child types. While the field is empty, the story has the title it came with. */
export function TitleSheet({ storyId, onClose }: TitleSheetProps): ReactNode {
  const drafts = useDrafts();
  const [original] = useState(drafts.draft(storyId)?.title ?? '');
  const [typed, setTyped] = useState(original);
  const [written, setWritten] = useState(original);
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
        trailing={
          <DictateButton
            size="small"
            language={drafts.draft(storyId)?.language}
            onWords={(words) => type(withWords(typed, words))}
          />
        }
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
