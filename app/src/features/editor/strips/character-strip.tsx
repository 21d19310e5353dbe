// The story's characters: tap one to change it, or add one. A phone keeps them behind a button.
import { portraitSvg } from '@storytelling/art/puppet/puppet';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DraftCharacter } from '../../../data/drafts/draft';
import { t } from '../../../text/t';
import { Button } from '../../../ui/button';
import { Icon } from '../../../ui/icon';
import { useIsPhone } from '../../../ui/layout';
import { Pressable } from '../../../ui/pressable';
import { useAppNavigation } from '../../../ui/routes';
import { Sheet } from '../../../ui/sheet';
import { SvgView } from '../../../ui/svg-view';
import { Text } from '../../../ui/text';
import { showToast } from '../../../ui/toast';
import { color, radius, raised, space } from '../../../ui/tokens';
import { useCast } from '../open-page';
import { MOST_CHARACTERS } from '../story-limits';
import { Strip, STRIP_GAP, StripButton } from './strip';

interface CharacterTileProps {
  character: DraftCharacter;
  editable: boolean;
  onPress: () => void;
}

function CharacterTile({ character, editable, onPress }: CharacterTileProps): ReactNode {
  return (
    <Pressable
      role={editable ? 'button' : 'img'}
      aria-label={editable ? t.editor.characters.edit(character.name) : character.name}
      onPress={editable ? onPress : undefined}
      style={({ pressed }) => [styles.tile, pressed && editable && styles.pressed]}
    >
      <SvgView svg={portraitSvg(character)} width={58} height={58} />
      <Text variant="tile" numberOfLines={1} style={styles.name}>
        {character.name}
      </Text>
      {editable && (
        <View style={styles.pencil}>
          <Icon name="ph:pencil-simple-fill" size={14} />
        </View>
      )}
    </Pressable>
  );
}

export function CharacterStrip({
  storyId,
  editable,
}: {
  storyId: string;
  editable: boolean;
}): ReactNode {
  const navigation = useAppNavigation();
  const characters = useCast(storyId);
  const isPhone = useIsPhone();
  const [sheetOpen, setSheetOpen] = useState(false);
  const words = t.editor.characters;
  if (!editable && characters.length === 0) return <View />;

  const open = (characterId?: string): void => {
    if (!characterId && characters.length >= MOST_CHARACTERS)
      return showToast(words.full(MOST_CHARACTERS));
    navigation.navigate('CharacterEditor', { storyId, characterId });
  };
  const tiles = characters.map((character) => (
    <CharacterTile
      key={character.id}
      character={character}
      editable={editable}
      onPress={() => open(character.id)}
    />
  ));

  if (!isPhone) {
    const add = editable && (
      <StripButton
        label={words.addShort}
        spokenLabel={words.add}
        icon="ph:plus"
        onPress={() => open()}
      />
    );
    return (
      <Strip label={words.list} icon="ph:mask-happy" buttons={add} style={styles.strip}>
        {tiles}
      </Strip>
    );
  }
  return (
    <>
      <Button
        label={words.list}
        icon="ph:mask-happy"
        size="small"
        onPress={() => setSheetOpen(true)}
        style={styles.opener}
      />
      {sheetOpen && (
        <Sheet title={words.list} icon="ph:mask-happy" onClose={() => setSheetOpen(false)}>
          <View style={styles.stage}>
            {tiles.length > 0 ? tiles : <Text variant="lead">{words.none}</Text>}
          </View>
          {editable && (
            <Button label={words.add} icon="ph:plus" tone="main" onPress={() => open()} />
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexShrink: 1, maxWidth: 440 },
  opener: { borderRadius: radius.thumbnail },
  stage: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: STRIP_GAP,
    padding: space.lg,
    borderRadius: radius.tile,
    backgroundColor: color.desk,
  },
  tile: {
    ...raised('white'),
    width: 92,
    minHeight: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
  pressed: { ...raised('white', 0), transform: [{ translateY: 4 }] },
  name: { maxWidth: '86%' },
  pencil: {
    position: 'absolute',
    top: -8,
    right: -7,
    padding: space.xs,
    borderWidth: 2,
    borderColor: color.white,
    borderRadius: radius.pill,
    backgroundColor: color.lilac,
  },
});
