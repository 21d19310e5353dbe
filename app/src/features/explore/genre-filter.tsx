// A row of picture tiles that narrows Explore to one genre.
import type { Schemas } from '@storytelling/api';
import { enums } from '@storytelling/api/limits';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { t } from '../../text/t';
import { Icon } from '../../ui/icon';
import { useLayout } from '../../ui/layout';
import { genreLooks } from '../../ui/story-kinds';
import { Tile, TileGroup } from '../../ui/tile';
import { space } from '../../ui/tokens';

type Genre = Schemas['Genre'] | undefined;

export function GenreFilter({
  genre,
  onChange,
}: {
  genre: Genre;
  onChange: (genre: Genre) => void;
}): ReactNode {
  const { isPhone, margin } = useLayout();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={[styles.content, { paddingHorizontal: margin }]}
    >
      <TileGroup label={t.sharing.explore.genre} style={styles.tiles}>
        {[undefined, ...enums.Genre].map((each) => (
          <Tile
            key={each ?? 'all'}
            label={each ? t.common.genres[each] : t.sharing.explore.all}
            tint="white"
            selected={each === genre}
            onPress={() => onChange(each)}
            style={[styles.tile, { minHeight: isPhone ? 68 : 84 }]}
          >
            <Icon name={each ? genreLooks[each].icon : 'noto:books'} size={isPhone ? 32 : 44} />
          </Tile>
        ))}
      </TileGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, paddingVertical: space.md },
  tiles: { flexGrow: 1, flexWrap: 'nowrap' },
  tile: { flexGrow: 1, width: 88 },
});
