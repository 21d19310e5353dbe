// What else a child can do with a book on their shelf.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnlineGuard } from '../../data/connection-hooks';
import { useDeleteStory } from '../../data/draft-hooks';
import type { Draft } from '../../data/drafts/draft';
import { t } from '../../text/t';
import { confirm } from '../../ui/confirm';
import { titleOf } from '../../ui/cover';
import { Icon } from '../../ui/icon';
import { useAppNavigation } from '../../ui/routes';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { Tile } from '../../ui/tile';
import { showToast } from '../../ui/toast';
import { space } from '../../ui/tokens';

const ways = [
  { route: 'StoryReader', label: t.stories.read, icon: 'noto:open-book', tint: 'sky' },
  { route: 'StoryEditor', label: t.stories.edit, icon: 'noto:pencil', tint: 'butter' },
  { route: 'BookExport', label: t.stories.makeBook, icon: 'noto:printer', tint: 'mint' },
] as const;

export function StoryOptions({ story, onClose }: { story: Draft; onClose: () => void }): ReactNode {
  const navigation = useAppNavigation();
  const isOnline = useOnlineGuard();
  const deletion = useDeleteStory();
  const isWaiting = story.status === 'pending';

  const remove = async (): Promise<void> => {
    if (!isOnline()) return;
    const isSure = await confirm({
      title: t.stories.removeTitle(titleOf(story)),
      message: t.stories.removeWarning,
      confirmLabel: t.stories.removeConfirm,
      cancelLabel: t.stories.keep,
      danger: true,
    });
    if (!isSure) return;
    deletion.mutate(story.id, {
      onSuccess() {
        onClose();
        showToast(t.stories.removed, 'success');
      },
    });
  };

  return (
    <Sheet title={titleOf(story)} onClose={onClose}>
      <View style={styles.tiles}>
        {ways.map(({ route, label, icon, tint }) => (
          <Tile
            key={route}
            label={label}
            labelVariant="small"
            tint={tint}
            style={styles.tile}
            onPress={() => {
              onClose();
              navigation.navigate(route, { storyId: story.id });
            }}
          >
            <Icon name={icon} size={64} />
          </Tile>
        ))}
        <Tile
          label={t.stories.remove}
          labelVariant="small"
          tint="blush"
          style={styles.tile}
          disabled={isWaiting || deletion.isPending}
          onPress={() => void remove()}
        >
          <Icon name="noto:wastebasket" size={64} />
        </Tile>
      </View>
      {isWaiting && <Text tone="soft">{t.stories.waitingStays}</Text>}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
  tile: { flexGrow: 1, flexBasis: 124, height: 132 },
});
