// The story's other pictures. Using one again costs no slot, so a removed picture is never wasted.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { DraftPicture } from '../../data/drafts/draft';
import { t } from '../../text/t';
import { Picture } from '../../ui/picture';
import { Tile, TileGroup } from '../../ui/tile';
import { radius, space } from '../../ui/tokens';
import { Section } from './section';

interface EarlierPicturesProps {
  pictures: DraftPicture[];
  onPick: (id: string) => void;
}

export function EarlierPictures({ pictures, onPick }: EarlierPicturesProps): ReactNode {
  const words = t.illustrate;
  const ready = pictures.flatMap(({ id, thumbnailUrl: url }) => (url ? [{ id, url }] : []));
  if (ready.length === 0) return null;
  return (
    <Section name={words.earlier} icon="ph:images" aside={words.earlierHint}>
      <TileGroup multiple label={words.earlier}>
        {ready.map(({ id, url }, index) => (
          <Tile key={id} hideLabel label={words.useAgain(index + 1)} onPress={() => onPick(id)}>
            <Picture url={url} style={styles.thumbnail} />
          </Tile>
        ))}
      </TileGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 160,
    height: 120,
    marginHorizontal: space.xs,
    borderRadius: radius.tile - space.xs,
  },
});
