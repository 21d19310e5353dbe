// What the child should know about this story, above the book. Each notice can be heard.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDraftPart } from '../../../data/draft-hooks';
import { t } from '../../../text/t';
import { Button, type ButtonProps } from '../../../ui/button';
import { StatusChip } from '../../../ui/chip';
import { Icon } from '../../../ui/icon';
import { useIsPhone } from '../../../ui/layout';
import { Pressable } from '../../../ui/pressable';
import { ReadAloudButton } from '../../../ui/read-aloud-button';
import { useAppNavigation } from '../../../ui/routes';
import { Text } from '../../../ui/text';
import { radius, raised, space, TARGET } from '../../../ui/tokens';

interface SlipProps {
  mark: ReactNode;
  title?: string;
  text: string;
  action?: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>;
}

/** On a phone, more than this would push the page's own words out of sight. */
const LONG_NOTICE = 90;

function FoldedWords({ text }: { text: string }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <Pressable
      role="button"
      aria-expanded={isOpen}
      onPress={() => setOpen(!isOpen)}
      style={styles.fold}
    >
      <Text variant="hint" tone="ink" numberOfLines={isOpen ? undefined : 2} style={styles.words}>
        {text}
      </Text>
      <Icon name={isOpen ? 'ph:caret-up' : 'ph:caret-down'} size={18} tone="grape" />
    </Pressable>
  );
}

function Slip({ mark, title, text, action }: SlipProps): ReactNode {
  const isPhone = useIsPhone();
  return (
    <View role="status" style={styles.slip}>
      {mark}
      <View style={styles.words}>
        {title !== undefined && (
          <Text variant="tile" tone="onBlush">
            {title}
          </Text>
        )}
        {isPhone && text.length > LONG_NOTICE ? (
          <FoldedWords text={text} />
        ) : (
          <Text variant={isPhone ? 'hint' : 'lead'} tone="ink">
            {text}
          </Text>
        )}
      </View>
      <ReadAloudButton text={text} iconOnly size="small" />
      {action && <Button {...action} tone="lilac" size="small" style={isPhone && styles.ownRow} />}
    </View>
  );
}

export function StoryNotices({ storyId }: { storyId: string }): ReactNode {
  const navigation = useAppNavigation();
  const story = useDraftPart(
    storyId,
    ({ status, editable, finishQueued, declineNote, overLimit, savedCount }) => ({
      status,
      editable,
      finishQueued,
      declineNote,
      overLimit,
      savedCount,
    }),
  );
  if (!story) return null;
  const { waiting, approved, declined, overLimit, saved } = t.editor;
  const askGrownUp = (): void => navigation.navigate('PremiumPrompt');
  const showSaved = (): void => navigation.navigate('SavedWords', { storyId });
  return (
    <>
      {story.status === 'pending' && (
        <Slip
          mark={<StatusChip status="pending" />}
          text={story.finishQueued ? waiting.queued : waiting.sent}
        />
      )}
      {story.status === 'approved' && (
        <Slip
          mark={<StatusChip status="approved" />}
          text={story.editable ? approved.warning : approved.news}
        />
      )}
      {story.declineNote !== null && (
        <Slip
          mark={<Icon name="noto:love-letter" size={36} />}
          title={declined.title}
          text={story.declineNote || declined.withoutNote}
        />
      )}
      {story.overLimit && (
        <Slip
          mark={<Icon name="noto:key" size={32} />}
          text={overLimit.text}
          action={{ label: overLimit.action, icon: 'ph:lock-simple', onPress: askGrownUp }}
        />
      )}
      {story.savedCount > 0 && (
        <Slip
          mark={<Icon name="noto:scroll" size={32} />}
          text={saved.notice}
          action={{ label: saved.title, icon: 'ph:archive', onPress: showSaved }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  slip: {
    ...raised('paper'),
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
    marginBottom: space.xs,
    paddingTop: 6,
    paddingBottom: 10,
    paddingHorizontal: space.lg,
    borderRadius: radius.tile,
  },
  words: { flex: 1 },
  fold: { flexDirection: 'row', alignItems: 'center', minHeight: TARGET },
  ownRow: { width: '100%' },
});
