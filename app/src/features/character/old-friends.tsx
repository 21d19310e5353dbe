// Brings in a character from another of the child's stories.
import type { Schemas } from '@storytelling/api';
import { lookOf } from '@storytelling/art/cast/look-of';
import { puppetSvg } from '@storytelling/art/puppet/puppet';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMyStories } from '../../data/draft-hooks';
import type { DraftCharacter } from '../../data/drafts/draft';
import { t } from '../../text/t';
import { Button, type ButtonProps } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { SvgView } from '../../ui/svg-view';
import { Text } from '../../ui/text';
import { Tile, TileGroup } from '../../ui/tile';

const identityOf = (character: DraftCharacter): string =>
  JSON.stringify([character.name, lookOf(character)]);

/** Each once, and none who is in this story already. */
function useOldFriends(storyId: string): DraftCharacter[] {
  const { stories } = useMyStories();
  const friends = new Map(
    stories.flatMap(({ characters }) => characters).map((friend) => [identityOf(friend), friend]),
  );
  for (const present of stories.find(({ id }) => id === storyId)?.characters ?? [])
    friends.delete(identityOf(present));
  return [...friends.values()];
}

interface OldFriendsProps extends Pick<ButtonProps, 'iconOnly' | 'style'> {
  storyId: string;
  onPick: (character: Schemas['Character']) => void;
}

export function OldFriends({ storyId, onPick, ...button }: OldFriendsProps): ReactNode {
  const friends = useOldFriends(storyId);
  const [isOpen, setOpen] = useState(false);
  if (friends.length === 0) return null;

  const pick = (friend: DraftCharacter): void => {
    setOpen(false);
    onPick(friend);
  };
  return (
    <>
      <Button
        {...button}
        label={t.character.oldFriends}
        icon="noto:books"
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={t.character.oldFriends} icon="noto:books" onClose={() => setOpen(false)}>
          <Text variant="lead" tone="soft">
            {t.character.oldFriendsHint}
          </Text>
          <TileGroup label={t.character.oldFriends} multiple>
            {friends.map((friend) => (
              <Tile
                key={identityOf(friend)}
                label={friend.name}
                tint="sky"
                onPress={() => pick(friend)}
                style={styles.friend}
              >
                <SvgView svg={puppetSvg(friend)} width={116} height={116} />
              </Tile>
            ))}
          </TileGroup>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ friend: { width: 130 } });
