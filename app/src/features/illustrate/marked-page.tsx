// A page's text, with a colour and a little picture on each word that the painter will draw.
import type { Character } from '@storytelling/art/cast/look';
import { portraitSvg } from '@storytelling/art/puppet/puppet';
import type { Mention } from '@storytelling/art/reader/reading';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, Text as Span, View, type ViewStyle } from 'react-native';
import { directionOf } from '../../text/languages';
import { SvgView } from '../../ui/svg-view';
import { Text } from '../../ui/text';
import { color, font, space } from '../../ui/tokens';

export const partFills = { who: 'butter', where: 'blush', what: 'sky' } as const;

export const LINE = 40;
const FACE = 30;
/** A page longer than this is set smaller, to leave room for the styles. */
const SHORT_PAGE = 80;

interface MarkedPageProps {
  text: string;
  mentions: Mention[];
  cast: Character[];
  language: string;
}

export function MarkedPage({ text, mentions, cast, language }: MarkedPageProps): ReactNode {
  return (
    <Text
      variant={text.length > SHORT_PAGE ? 'lead' : 'reading'}
      style={[styles.page, { writingDirection: directionOf(language) }]}
    >
      {mentions.map(({ start, end, role, label, castIndex = -1, look, emoji }, index) => (
        <Fragment key={start}>
          {text.slice(mentions[index - 1]?.end, start)}
          <Span style={[styles.mark, { backgroundColor: color[partFills[role]] }]}>
            {look && (
              <View style={styles.onBaseline}>
                <Face
                  style={styles.hanging}
                  character={cast[castIndex] ?? { name: label, age: 0, emotion: 'happy', look }}
                />
              </View>
            )}
            {emoji && <Span aria-hidden>{`${emoji}\u00A0`}</Span>}
            {text.slice(start, end)}
          </Span>
        </Fragment>
      ))}
      {text.slice(mentions.at(-1)?.end)}
    </Text>
  );
}

export function Face({ character, style }: { character: Character; style?: ViewStyle }): ReactNode {
  return <SvgView svg={portraitSvg(character)} width={FACE} height={FACE} style={style} />;
}

const styles = StyleSheet.create({
  page: { lineHeight: LINE },
  mark: {
    fontFamily: font.bodyStrong,
    borderRadius: space.md,
    paddingHorizontal: 6,
    paddingVertical: 3,
  },
  // A view in a line of text stands on the baseline. A short one lets the face hang below it.
  onBaseline: { width: FACE + space.xs, height: 16 },
  hanging: { position: 'absolute', bottom: -7 },
});
