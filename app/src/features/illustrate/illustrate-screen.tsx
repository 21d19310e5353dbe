// The Illustrate sheet: see what will be painted, pick a style, generate, then attach or discard.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConnection } from '../../data/connection-hooks';
import { useDraft, useDrafts, useMyStories } from '../../data/draft-hooks';
import { cellKey } from '../../data/drafts/cells';
import type { Draft } from '../../data/drafts/draft';
import { failureText } from '../../data/server-hooks';
import { refusalText } from '../../text/refusals';
import { t } from '../../text/t';
import { Bubble } from '../../ui/bubble';
import { useLayout } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { ReadAloudButton } from '../../ui/read-aloud-button';
import type { ScreenProps } from '../../ui/routes';
import { Sheet } from '../../ui/sheet';
import { ErrorState } from '../../ui/states';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { Actions } from './actions';
import { EarlierPictures } from './earlier-pictures';
import { Easel } from './easel';
import { PaintPots, POTS } from './paint-pots';
import { PromptCard, PromptLoading } from './prompt-card';
import { StylePicker, type PictureStyle } from './style-picker';
import { usePainting } from './use-painting';
import { usePrompt } from './use-prompt';

export function IllustrateScreen({ route, navigation }: ScreenProps<'Illustrate'>): ReactNode {
  const { storyId, pageId } = route.params;
  const draft = useDraft(storyId);
  const { loading } = useMyStories();
  const close = (): void => navigation.popTo('StoryEditor', { storyId }, { merge: true });
  if (draft?.editable && draft.pages.some(({ id }) => id === pageId)) {
    return <Illustrate draft={draft} pageId={pageId} onClose={close} />;
  }
  if (loading) return null;
  return (
    <Sheet title={t.editor.picture.illustrate} onClose={close}>
      <ErrorState
        message={refusalText(draft?.status === 'pending' ? 'story_waiting' : 'not_found')}
      />
    </Sheet>
  );
}

interface IllustrateProps {
  draft: Draft;
  pageId: string;
  onClose: () => void;
}

function Illustrate({ draft, pageId, onClose }: IllustrateProps): ReactNode {
  const words = t.illustrate;
  const drafts = useDrafts();
  const { isWide, isSideways } = useLayout();
  const index = draft.pages.findIndex(({ id }) => id === pageId);
  const [picked, pick] = useState<PictureStyle>();
  const offline = useConnection().status !== 'online';
  const prompt = usePrompt(draft.id, pageId);
  const style = picked ?? prompt.data?.lastStyle ?? 'storybook';
  const painting = usePainting(draft, pageId, index + 1);
  const obstacle = draft.imagesUsed >= POTS ? 'illustration_limit' : prompt.data?.obstacle;

  const attach = (id: string): void => {
    drafts.setCell(draft.id, cellKey.image(pageId), id);
    onClose();
  };

  const reading = (): ReactNode => {
    if (obstacle === 'premium_required') {
      const { title, message } = t.subscription.prompt.pictures;
      return <OwlSays title={title} text={message} />;
    }
    if (obstacle) {
      return (
        <OwlSays
          text={obstacle === 'illustration_limit' ? words.potsEmpty : refusalText(obstacle)}
        />
      );
    }
    if (offline) return <OwlSays text={words.offline} />;
    if (prompt.data) {
      const typed = draft.pages[index]?.text;
      return (
        <PromptCard
          prompt={prompt.data}
          typed={typed}
          language={draft.language}
          onAddWords={onClose}
        />
      );
    }
    if (!prompt.error) return <PromptLoading />;
    return <ErrorState message={failureText(prompt.error)} onRetry={prompt.refetch} />;
  };

  const footer = (
    <>
      {painting.failure && <Notice kind="error" text={words.failures[painting.failure]} />}
      <View style={[styles.shelfAndActions, (isWide || isSideways) && styles.sideBySide]}>
        <PaintPots
          used={draft.imagesUsed}
          locked={!painting.onEasel && obstacle === 'premium_required'}
        />
        <Actions
          painting={painting}
          obstacle={obstacle}
          canTry={offline || (draft.synced && prompt.data !== undefined)}
          onGenerate={() => painting.generate(style)}
          onAttach={attach}
          onClose={onClose}
        />
      </View>
    </>
  );

  return (
    <Sheet
      wide
      title={words.title(index + 1)}
      icon="noto:artist-palette"
      onClose={onClose}
      footer={footer}
    >
      {painting.onEasel ? (
        <Easel url={painting.onEasel.url} source={painting.onEasel.source} />
      ) : (
        <>
          {reading()}
          {!obstacle && <StylePicker picked={style} onPick={pick} />}
          <EarlierPictures pictures={draft.pictures} onPick={attach} />
        </>
      )}
    </Sheet>
  );
}

function OwlSays({ title, text }: { title?: string; text: string }): ReactNode {
  return (
    <>
      {title && (
        <Text variant="heading" level={3}>
          {title}
        </Text>
      )}
      <Bubble fill="lilac" text={text} trailing={<ReadAloudButton text={text} iconOnly />} />
    </>
  );
}

const styles = StyleSheet.create({
  shelfAndActions: { gap: space.lg },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: space.xxxl },
});
