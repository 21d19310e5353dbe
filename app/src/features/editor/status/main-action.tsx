// The editor's one main action, by the story's status: finish it, take it back, or edit it again.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConnection, useOnlineGuard } from '../../../data/connection-hooks';
import { useDraftPart, useDrafts } from '../../../data/draft-hooks';
import type { Draft } from '../../../data/drafts/draft';
import { useServerAction } from '../../../data/server-hooks';
import { lengthOf } from '../../../text/length';
import { t } from '../../../text/t';
import { Button } from '../../../ui/button';
import { confirm } from '../../../ui/confirm';
import { useLayout } from '../../../ui/layout';
import { useAppNavigation } from '../../../ui/routes';
import { Text } from '../../../ui/text';
import { showToast } from '../../../ui/toast';
import { FINISHED_PAGE_LENGTH } from '../story-limits';

interface MainActionProps {
  storyId: string;
  /** Finish was tapped a moment ago, so a tap in the same place is only its echo. */
  flying: boolean;
  onFinish: () => void;
}

function lettersMissing({ pages }: Draft): number {
  // Counting a page's start is enough, and this runs at every keystroke.
  const lengths = pages.map(({ text }) => lengthOf(text.trim().slice(0, 2 * FINISHED_PAGE_LENGTH)));
  return Math.max(0, FINISHED_PAGE_LENGTH - Math.max(0, ...lengths));
}

function Finish({ storyId, onFinish }: MainActionProps): ReactNode {
  const navigation = useAppNavigation();
  const drafts = useDrafts();
  const online = useConnection().status === 'online';
  const missing = useDraftPart(storyId, lettersMissing) ?? 0;
  const { isWide } = useLayout();

  const finish = async (): Promise<void> => {
    if (drafts.draft(storyId)?.overLimit) {
      return navigation.navigate('PremiumPrompt');
    }
    onFinish();
    if (!online) showToast(t.sync.queued.finish);
    const answered = await drafts.story(storyId).finish();
    if (answered && drafts.draft(storyId)?.status === 'pending') {
      showToast(t.editor.finish.sent, 'success');
    }
  };

  return (
    <View>
      <Button
        label={t.editor.finish.button}
        icon="ph:paper-plane-tilt-fill"
        tone="main"
        disabled={missing > 0}
        onPress={finish}
      />
      {missing > 0 && (
        <Text variant="hint" tone="ink" center style={isWide && styles.hanging}>
          {t.editor.finish.needs(missing)}
        </Text>
      )}
    </View>
  );
}

function TakeBack({ storyId, flying }: MainActionProps): ReactNode {
  const drafts = useDrafts();
  const isOnline = useOnlineGuard();
  const cheer = (): void => showToast(t.editor.waiting.takenBack, 'success');
  const asking = useServerAction(
    'child',
    async () => ({ data: await drafts.story(storyId).takeBack() }),
    {
      onSuccess: cheer,
      onRefusal: () => showToast(t.editor.waiting.tooLate),
    },
  );

  const takeBack = (): void => {
    if (drafts.story(storyId).callOffFinish()) cheer();
    else if (isOnline()) asking.mutate();
  };
  return (
    <Button
      label={t.editor.waiting.takeBack}
      icon="ph:arrow-u-up-left"
      size="large"
      disabled={flying}
      busy={asking.isPending}
      onPress={takeBack}
    />
  );
}

function Reopen({ storyId }: { storyId: string }): ReactNode {
  const drafts = useDrafts();
  const reopen = async (): Promise<void> => {
    const { warningTitle: title, warning: message, confirm: confirmLabel } = t.editor.approved;
    if (await confirm({ title, message, confirmLabel, icon: 'ph:pencil-simple' })) {
      drafts.story(storyId).reopen();
    }
  };
  return (
    <Button label={t.editor.approved.edit} icon="ph:pencil-simple" size="large" onPress={reopen} />
  );
}

export function MainAction(props: MainActionProps): ReactNode {
  const { storyId } = props;
  const story = useDraftPart(storyId, ({ status, editable }) => ({ status, editable }));
  if (story?.status === 'pending') return <TakeBack {...props} />;
  if (story?.status === 'draft') return <Finish {...props} />;
  return story?.editable ? null : <Reopen storyId={storyId} />;
}

const styles = StyleSheet.create({
  hanging: { position: 'absolute', top: '100%', left: 0, right: 0 },
});
