// The Character Editor's route: opens the editor, or says why it cannot.
import { limits } from '@storytelling/api/limits';
import { useState, type ReactNode } from 'react';
import { useDraft, useMyStories } from '../../data/draft-hooks';
import type { Draft } from '../../data/drafts/draft';
import { newId } from '../../platform/ids';
import { t } from '../../text/t';
import type { ScreenProps } from '../../ui/routes';
import { Screen } from '../../ui/screen';
import { EmptyState, Loading } from '../../ui/states';
import { CharacterEditor, type CharacterEditorProps } from './character-editor';

/** What to open the editor with, or the sentence that refuses. */
function opening(
  draft: Draft | undefined,
  characterId: string | undefined,
): CharacterEditorProps | string {
  if (!draft?.editable) return t.character.locked;
  const story = { storyId: draft.id, language: draft.language };
  const most = limits.CharacterCount.max;
  if (!characterId)
    return draft.characters.length < most
      ? { ...story, characterId: newId() }
      : t.editor.characters.full(most);
  const found = draft.characters.find(({ id }) => id === characterId);
  if (!found) return t.character.gone;
  const { id, ...original } = found;
  return { ...story, characterId: id, original };
}

export function CharacterEditorScreen({ route }: ScreenProps<'CharacterEditor'>): ReactNode {
  const draft = useDraft(route.params.storyId);
  const { loading } = useMyStories();
  // Once open it stays open, so that a change made on another tablet cannot take typed words away.
  const [opened, setOpened] = useState<CharacterEditorProps>();
  if (opened) return <CharacterEditor {...opened} />;

  const outcome = opening(draft, route.params.characterId);
  if (typeof outcome !== 'string') {
    setOpened(outcome);
    return null;
  }
  return (
    <Screen title={t.character.newTitle} backdrop="stage">
      {!draft && loading ? <Loading /> : <EmptyState title={outcome} />}
    </Screen>
  );
}
