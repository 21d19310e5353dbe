// Makes or changes one character, and saves it to the story's draft.
import type { Schemas } from '@storytelling/api';
import { surpriseLook } from '@storytelling/art/cast/dress-up';
import { EMOTIONS } from '@storytelling/art/cast/look';
import { seededRandom } from '@storytelling/art/draw/random';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDrafts } from '../../data/draft-hooks';
import { cellKey } from '../../data/drafts/cells';
import { newId } from '../../platform/ids';
import { t } from '../../text/t';
import { Button } from '../../ui/button';
import { confirm } from '../../ui/confirm';
import { useLayout } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { space } from '../../ui/tokens';
import { useUnsavedGuard } from '../../ui/use-unsaved-guard';
import { useCharacterForm, useLook, valuesOf } from './character-form';
import { OldFriends } from './old-friends';
import { WIDEST, Workshop } from './workshop';

export interface CharacterEditorProps {
  storyId: string;
  characterId: string;
  /** As it was when the editor opened. Absent for a new character. */
  original?: Schemas['Character'];
  language: string;
}

export function CharacterEditor({
  storyId,
  characterId,
  original,
  language,
}: CharacterEditorProps): ReactNode {
  const drafts = useDrafts();
  const { isWide, isPhone, width } = useLayout();
  const form = useCharacterForm(original);
  const look = useLook(form, characterId);
  const [suggestedName, setSuggestedName] = useState('');
  const leave = useUnsavedGuard(form.formState.isDirty);

  const finish = (character: Schemas['Character'] | null): void => {
    drafts.setCell(storyId, cellKey.character(characterId), character, original ?? null);
    leave();
  };
  const save = form.handleSubmit(({ name, age, emotion, trait }) =>
    finish({ name, age, emotion, look, ...(trait && { trait }) }),
  );
  const remove = async (name: string): Promise<void> => {
    const { removeQuestion, removeDetail, removeAnswer: confirmLabel } = t.character;
    if (
      await confirm({
        title: removeQuestion(name),
        message: removeDetail,
        confirmLabel,
        danger: true,
      })
    )
      finish(null);
  };
  const surprise = (): void => {
    const random = seededRandom(newId());
    form.setValue('look', surpriseLook(random), { shouldDirty: true });
    form.setValue('emotion', random.pick(EMOTIONS), { shouldDirty: true });
    // A name that the child typed is theirs to keep.
    if (!['', suggestedName].includes(form.getValues('name').trim())) return;
    const name = random.pick(t.character.surpriseNames);
    setSuggestedName(name);
    form.setValue('name', name, { shouldDirty: true, shouldValidate: true });
  };

  const iconOnly = isPhone || (isWide && width < 1160);
  const buttons = (
    <View style={styles.buttons}>
      {original ? (
        <Button
          label={t.character.remove}
          icon="ph:trash"
          iconOnly={iconOnly}
          onPress={() => remove(original.name)}
        />
      ) : (
        <OldFriends
          storyId={storyId}
          iconOnly={iconOnly}
          onPick={(friend) => form.reset(valuesOf(friend), { keepDefaultValues: true })}
        />
      )}
      <Button
        label={t.character.surprise}
        icon="noto:game-die"
        iconOnly={iconOnly}
        onPress={surprise}
      />
      <Button
        label={original ? t.common.save : t.character.add}
        icon="ph:check"
        tone="main"
        onPress={save}
        style={!isWide && styles.grow}
      />
    </View>
  );
  return (
    <Screen
      title={original ? t.character.editTitle : t.character.newTitle}
      backdrop="stage"
      maxWidth={WIDEST}
      actions={isWide && buttons}
      footer={!isWide && buttons}
    >
      <Workshop form={form} look={look} seed={characterId} language={language} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  grow: { flexGrow: 1, flexShrink: 1 },
});
