// A story's words, in their own direction, with some of them marked. Marks never move the text.
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, Text as Span, type StyleProp, type TextStyle } from 'react-native';
import type { TextRange } from '../platform/speech';
import { directionOf } from '../text/languages';
import { languageByScript } from '../text/scripts';
import { Text, type TextVariant } from './text';
import { color } from './tokens';

export interface Mark extends TextRange {
  look: keyof typeof looks;
  onPress?: () => void;
}

interface MarkedTextProps {
  text: string;
  language: string;
  /** In the order of the text, and not overlapping. */
  marks: readonly Mark[];
  variant?: TextVariant;
  style?: StyleProp<TextStyle>;
}

export const spokenMarks = (word?: TextRange): Mark[] =>
  word ? [{ ...word, look: 'spoken' }] : [];

export function MarkedText({
  text,
  language,
  marks,
  variant = 'reading',
  style,
}: MarkedTextProps): ReactNode {
  const direction = directionOf(languageByScript(text) ?? language);
  // Only the web knows these two.
  const languageOnTheWeb = { lang: language, dir: direction };
  return (
    <Text
      {...languageOnTheWeb}
      accessibilityLanguage={language}
      variant={variant}
      style={[directions[direction], style]}
    >
      {marks.map(({ start, end, look, onPress }, index) => (
        <Fragment key={start}>
          {text.slice(marks[index - 1]?.end ?? 0, start)}
          <Span onPress={onPress} style={looks[look]}>
            {text.slice(start, end)}
          </Span>
        </Fragment>
      ))}
      {text.slice(marks.at(-1)?.end ?? 0)}
    </Text>
  );
}

/** The shadow stands in for padding, which would push the other words along. */
const pill = (fill: string): TextStyle => ({
  backgroundColor: fill,
  borderRadius: 8,
  boxShadow: `0 0 0 4px ${fill}`,
});

const dotted: TextStyle = {
  textDecorationLine: 'underline',
  textDecorationStyle: 'dotted',
  textDecorationColor: color.grape,
};

const looks = StyleSheet.create({
  plain: {},
  spoken: { ...pill(color.grape), color: color.white },
  doubtful: dotted,
  flagged: {
    backgroundColor: color.butter,
    color: color.onButter,
    textDecorationLine: 'underline',
  },
  picked: { ...pill(color.butter), ...dotted },
});

const directions = StyleSheet.create({
  ltr: { writingDirection: 'ltr', textAlign: 'left' },
  rtl: { writingDirection: 'rtl', textAlign: 'right' },
});
