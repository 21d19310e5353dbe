// Saved words: whatever sync could not leave on the page, to put back or throw away.
import type { Schemas } from '@storytelling/api';
import { Character } from '@storytelling/api/zod';
import { portraitSvg } from '@storytelling/art/puppet/puppet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnlineGuard } from '../../../data/connection-hooks';
import { useDraft, useDrafts } from '../../../data/draft-hooks';
import { isDrawing, parseCellKey, type CellValue } from '../../../data/drafts/cells';
import type { Draft } from '../../../data/drafts/draft';
import { failureText, useServerAction, useServerQuery } from '../../../data/server-hooks';
import { t } from '../../../text/t';
import { Button } from '../../../ui/button';
import { LoadingOrError } from '../../../ui/loading-or-error';
import { Notice } from '../../../ui/notice';
import { PagePicture } from '../../../ui/page-picture';
import { ReadAloudButton } from '../../../ui/read-aloud-button';
import type { ScreenProps } from '../../../ui/routes';
import { Sheet } from '../../../ui/sheet';
import { EmptyState } from '../../../ui/states';
import { SvgView } from '../../../ui/svg-view';
import { Text } from '../../../ui/text';
import { showToast } from '../../../ui/toast';
import { color, radius, space } from '../../../ui/tokens';
import { putBack } from './put-back';
import { confirmThrowingAway } from './throw-away';

interface SavedProps {
  saved: Schemas['SavedWords'];
  draft: Draft;
}

function placeOf({ saved, draft }: SavedProps): string {
  const { kind, id } = parseCellKey(saved.key);
  if (kind === 'title') return t.editor.title.label;
  if (kind === 'char') return t.editor.saved.character;
  if (kind === 'drawing') return t.editor.saved.drawing;
  const number = draft.pages.findIndex((page) => page.id === id) + 1;
  return number > 0 ? t.editor.pages.page(number) : t.editor.saved.removedPage;
}

/** The server also saves values that it found invalid, so none is taken on trust. */
function Preview({ saved: { value }, draft }: SavedProps): ReactNode {
  if (isDrawing(value)) {
    return (
      <View style={styles.drawing}>
        <PagePicture image={null} drawing={value} characters={draft.characters} />
      </View>
    );
  }
  const character = Character.safeParse(value).data;
  const plain = typeof value === 'string' ? value : JSON.stringify(value);
  const text = character ? [character.name, character.trait].filter(Boolean).join(': ') : plain;
  return (
    <View style={styles.row}>
      {character && <SvgView svg={portraitSvg(character)} width={64} height={64} />}
      <Text variant="lead" selectable style={styles.fill}>
        {text}
      </Text>
      <ReadAloudButton text={text} language={draft.language} iconOnly size="small" />
    </View>
  );
}

function SavedCard({
  saved,
  draft,
  onPutBack,
}: SavedProps & { onPutBack: () => unknown }): ReactNode {
  const drafts = useDrafts();
  const isOnline = useOnlineGuard();
  const words = t.editor.saved;
  const throwing = useServerAction(
    'child',
    (api) =>
      api.DELETE('/stories/{id}/saved/{savedId}', {
        params: { path: { id: draft.id, savedId: saved.id } },
      }),
    { onSuccess: () => drafts.refresh(draft.id) },
  );

  const restore = async (): Promise<void> => {
    if (!isOnline()) return;
    const story = drafts.story(draft.id);
    if (!putBack(story, saved.key, saved.value as CellValue)) return showToast(words.noRoom);
    showToast(words.done, 'success');
    await story.sync();
    onPutBack();
  };
  const throwAway = async (): Promise<void> => {
    if (isOnline() && (await confirmThrowingAway())) throwing.mutate();
  };

  return (
    <View style={styles.card}>
      <Text variant="small" tone="grape" level={3}>
        {placeOf({ saved, draft })}
      </Text>
      <Preview saved={saved} draft={draft} />
      <View style={styles.row}>
        <Button
          label={words.putBack}
          icon="ph:arrow-u-up-left"
          tone="mint"
          size="small"
          disabled={!draft.editable}
          onPress={restore}
        />
        <Button
          label={words.throwAway}
          icon="ph:trash"
          size="small"
          busy={throwing.isPending}
          onPress={throwAway}
        />
      </View>
    </View>
  );
}

function SavedList({ draft }: { draft: Draft }): ReactNode {
  const query = useServerQuery('child', '/stories/{id}/saved', {
    params: { path: { id: draft.id } },
  });
  const words = t.editor.saved;
  if (!query.data) return <LoadingOrError query={query} explain={failureText} />;
  const { items } = query.data;
  if (items.length === 0) return <EmptyState title={words.empty} />;
  return (
    <>
      {draft.editable ? <Text tone="soft">{words.why}</Text> : <Notice text={words.locked} />}
      {items.map((saved) => (
        <SavedCard key={saved.id} saved={saved} draft={draft} onPutBack={query.refetch} />
      ))}
    </>
  );
}

export function SavedWordsScreen({ route, navigation }: ScreenProps<'SavedWords'>): ReactNode {
  const draft = useDraft(route.params.storyId);
  return (
    <Sheet title={t.editor.saved.title} icon="noto:scroll" onClose={navigation.goBack}>
      {draft ? <SavedList draft={draft} /> : <EmptyState title={t.editor.gone} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    paddingBottom: space.xl,
    borderRadius: radius.tile,
    backgroundColor: color.cream,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  fill: { flex: 1 },
  drawing: { width: 240, aspectRatio: 4 / 3, borderRadius: radius.thumbnail, overflow: 'hidden' },
});
