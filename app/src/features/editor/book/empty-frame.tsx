// Where a picture will go. The story's cast waits in it, or the owl if there is nobody yet.
import { puppetSvg } from '@storytelling/art/puppet/puppet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DraftCharacter } from '../../../data/drafts/draft';
import { Owl } from '../../../ui/owl';
import { SvgView } from '../../../ui/svg-view';
import { Text } from '../../../ui/text';
import { color, lip, radius, space } from '../../../ui/tokens';

const MOST_SHOWN = 3;

interface EmptyFrameProps {
  characters: DraftCharacter[];
  /** The height of one figure. */
  size: number;
  words: string;
}

export function EmptyFrame({ characters, size, words }: EmptyFrameProps): ReactNode {
  return (
    <View style={styles.frame}>
      <View style={styles.cast}>
        {characters.length === 0 && <Owl size={size * 0.75} />}
        {characters.slice(0, MOST_SHOWN).map((character) => (
          <SvgView
            key={character.id}
            svg={puppetSvg(character)}
            width={size}
            height={size}
            style={{ marginHorizontal: -size / 7 }}
          />
        ))}
      </View>
      <Text variant="label" tone="soft" center>
        {words}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    justifyContent: 'center',
    gap: space.sm,
    padding: space.md,
    borderWidth: 3,
    borderStyle: 'dashed',
    borderColor: lip.cream,
    borderRadius: radius.tile,
    backgroundColor: color.cream,
  },
  cast: { flexDirection: 'row', justifyContent: 'center', alignItems: 'flex-end' },
});
