// The prompt, marked with who, where and what the page reader found, and a question about the rest.
import type { Schemas } from '@storytelling/api';
import { readPage } from '@storytelling/art/reader/read-page';
import { useMemo, type ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { t } from '../../text/t';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { useLayout } from '../../ui/layout';
import { Owl } from '../../ui/owl';
import { ReadAloudButton } from '../../ui/read-aloud-button';
import { genreLooks } from '../../ui/story-kinds';
import { Text } from '../../ui/text';
import { color, radius, space } from '../../ui/tokens';
import { Face, LINE, MarkedPage, partFills } from './marked-page';
import { Section } from './section';

const words = t.illustrate;
const PARTS = ['who', 'where', 'what'] as const;

interface PromptCardProps {
  prompt: Schemas['Prompt'];
  /** The page as the child wrote it. */
  typed?: string;
  language: string;
  onAddWords: () => void;
}

export function PromptCard({ prompt, typed, language, onAddWords }: PromptCardProps): ReactNode {
  const { text, cast, genre } = prompt;
  const { isWide, isPhone } = useLayout();
  const { mentions, missing } = useMemo(() => readPage(text, cast), [text, cast]);
  const questions = missing.map((part) => words.questions[part]).join(' ');

  const checklist = PARTS.map((part) => {
    const name = words.parts[part];
    if (missing.includes(part)) return <Chip key={part} label={words.missing(name)} fill="fog" />;
    const isFound = mentions.some(({ role }) => role === part);
    return isFound && <Chip key={part} label={name} icon="ph:check" fill={partFills[part]} />;
  });

  return (
    <Section
      name={words.prompt}
      icon="ph:chat-text"
      aside={<View style={styles.chips}>{checklist}</View>}
    >
      <View style={styles.card}>
        <View style={styles.row}>
          {/* A long page scrolls by itself, so that the question and the styles stay in view. */}
          <ScrollView
            nestedScrollEnabled
            persistentScrollbar
            tabIndex={0}
            style={[styles.words, { maxHeight: LINE * (isWide ? 2.6 : 4.6) }]}
          >
            {text.trim() ? (
              <MarkedPage text={text} mentions={mentions} cast={cast} language={language} />
            ) : (
              <Text variant="lead" tone="soft">
                {words.emptyPage}
              </Text>
            )}
          </ScrollView>
          <ReadAloudButton text={`${text}\n${questions}`} language={language} iconOnly={!isWide} />
        </View>
        <View style={[styles.row, styles.chips, styles.cast]}>
          {cast.map((character, index) => (
            <Chip
              key={index}
              fill="cream"
              leading={<Face character={character} />}
              label={words.feeling(t.character.emotions[character.emotion], character.name)}
            />
          ))}
          <Chip
            fill="cream"
            icon={genreLooks[genre].icon}
            label={words.genre(t.common.genres[genre])}
          />
          {typed !== text && <Text variant="hint">{words.keptPrivate}</Text>}
        </View>
        {questions !== '' && (
          <View style={[styles.row, styles.question]}>
            <Owl size={44} />
            <Text variant="lead" style={styles.words}>
              {questions}
            </Text>
            <Button
              label={words.addWords}
              icon="ph:pencil-simple"
              iconOnly={isPhone}
              size="small"
              onPress={onAddWords}
            />
          </View>
        )}
      </View>
    </Section>
  );
}

export function PromptLoading(): ReactNode {
  return (
    <Section name={words.prompt} icon="ph:chat-text" aside={words.readingPage}>
      <View style={styles.card}>
        <ActivityIndicator size="large" color={color.grape} aria-label={words.readingPage} />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 112,
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: color.line,
    borderRadius: radius.tile,
    overflow: 'hidden',
    backgroundColor: color.white,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  cast: { paddingTop: 0, paddingBottom: space.md },
  words: { flex: 1 },
  chips: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  question: { paddingBottom: space.md, backgroundColor: color.lilac },
});
