// The last leaf: who wrote the story, where its pictures came from, and who was in it.
import { portraitSvg } from '@storytelling/art/puppet/puppet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { creditsOf } from '../../text/credits';
import { t } from '../../text/t';
import { Avatar } from '../../ui/avatar';
import { FollowingScroll } from '../../ui/following-scroll';
import { Icon } from '../../ui/icon';
import { SvgView } from '../../ui/svg-view';
import { Text } from '../../ui/text';
import { color, radius, space } from '../../ui/tokens';
import type { LeafSize } from './leaf-size';
import type { ReadableStory } from './leaves';

const creditIcons = {
  written: 'noto:pencil',
  drawn: 'noto:crayon',
  generated: 'noto:artist-palette',
} as const;

interface ClosingLeafProps {
  story: ReadableStory;
  size: LeafSize;
  isOpen: boolean;
}

export function ClosingLeaf({ story, size: { small }, isOpen }: ClosingLeafProps): ReactNode {
  const face = small ? 56 : 84;
  return (
    <FollowingScroll active={isOpen} contentStyle={[styles.leaf, small && styles.small]}>
      <View style={styles.row}>
        <Icon name="noto:sparkles" size={face / 2} />
        <Text variant="hero" level={2} tone="grape">
          {t.reader.theEnd}
        </Text>
        <Icon name="noto:sparkles" size={face / 2} />
      </View>
      <View style={[styles.credits, small && styles.small]}>
        <View style={styles.row}>
          <Avatar child={story.author} size={face * 0.7} />
          <Text variant="heading" level={3} style={styles.words}>
            {t.reader.whoMadeThis}
          </Text>
        </View>
        {creditsOf(story).map(({ kind, text }) => (
          <View key={kind} style={styles.row}>
            <Icon name={creditIcons[kind]} size={28} />
            <Text variant="lead" style={styles.words}>
              {text}
            </Text>
          </View>
        ))}
      </View>
      {story.characters.length > 0 && (
        <View role="group" aria-label={t.reader.starring} style={styles.cast}>
          {story.characters.map((character) => (
            <View key={character.id} style={[styles.character, { width: face * 1.3 }]}>
              <SvgView svg={portraitSvg(character)} width={face} height={face} />
              <Text variant="tile" center style={styles.name}>
                {character.name}
              </Text>
            </View>
          ))}
        </View>
      )}
    </FollowingScroll>
  );
}

const styles = StyleSheet.create({
  leaf: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxl,
    padding: 36,
  },
  small: { gap: space.md, padding: space.lg },
  credits: {
    alignSelf: 'stretch',
    gap: space.md,
    padding: space.xxl,
    borderRadius: radius.tile,
    backgroundColor: color.cream,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flexShrink: 1, writingDirection: 'ltr' },
  cast: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm },
  character: { alignItems: 'center' },
  name: { maxWidth: '100%' },
});
