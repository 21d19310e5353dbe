// The owl's cheer for a story that was waiting when the child last looked, and is now approved.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Draft } from '../../data/drafts/draft';
import { useChildPreference } from '../../data/preference-hooks';
import { t } from '../../text/t';
import { Bubble } from '../../ui/bubble';
import { Confetti } from '../../ui/confetti';
import { titleOf } from '../../ui/cover';
import { useLayout } from '../../ui/layout';
import { ReadAloudButton } from '../../ui/read-aloud-button';
import { useLeaving } from '../../ui/use-leaving';

const NONE: string[] = [];

function Cheer({ story, onSeen }: { story: Draft; onSeen: () => void }): ReactNode {
  const { margin } = useLayout();
  const news = t.stories.approved(titleOf(story));
  useLeaving(onSeen);
  return (
    <View style={[styles.cheer, { paddingHorizontal: margin }]}>
      <Bubble text={news} trailing={<ReadAloudButton text={news} iconOnly size="small" />} />
      <Confetti />
    </View>
  );
}

export function GoodNews({ stories }: { stories: Draft[] }): ReactNode {
  const isFocused = useIsFocused();
  const [awaited, setAwaited] = useChildPreference('awaitedStories', NONE);
  useEffect(() => {
    const sent = stories.filter(({ id, status }) => status === 'pending' && !awaited.includes(id));
    if (sent.length > 0) setAwaited([...awaited, ...sent.map(({ id }) => id)]);
  }, [stories, awaited, setAwaited]);

  const story = stories.find(({ id, status }) => status === 'approved' && awaited.includes(id));
  if (!story || !isFocused) return null;
  return <Cheer story={story} onSeen={() => setAwaited(awaited.filter((id) => id !== story.id))} />;
}

const styles = StyleSheet.create({ cheer: { zIndex: 1 } });
