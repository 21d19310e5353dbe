// A genre, a theme and a title, while the book's cover takes shape beside them.
import type { Schemas } from '@storytelling/api';
import { limits } from '@storytelling/api/limits';
import { coverSvg } from '@storytelling/art/cover/cover';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useDrafts, useMyStories } from '../../data/draft-hooks';
import { useCurrentChild } from '../../data/session-hooks';
import { withWords } from '../../text/dictated';
import { lengthOf } from '../../text/length';
import { t } from '../../text/t';
import { Bubble } from '../../ui/bubble';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Cover } from '../../ui/cover';
import { DictateButton } from '../../ui/dictate-button';
import { Field } from '../../ui/field';
import { useLayout } from '../../ui/layout';
import { ReadAloudButton } from '../../ui/read-aloud-button';
import type { ScreenProps } from '../../ui/routes';
import { Screen } from '../../ui/screen';
import { genreLooks, themeLooks } from '../../ui/story-kinds';
import { SvgView } from '../../ui/svg-view';
import { space } from '../../ui/tokens';
import { KindPicker } from './kind-picker';

export function NewStoryScreen({ navigation }: ScreenProps<'NewStory'>): ReactNode {
  const { isWide, isPhone, width } = useLayout();
  const child = useCurrentChild();
  const drafts = useDrafts();
  const { canCreate } = useMyStories();
  const [genre, setGenre] = useState<Schemas['Genre']>('adventure');
  const [theme, setTheme] = useState<Schemas['Theme']>('friendship');
  const [typed, setTyped] = useState('');
  const [hasTried, setHasTried] = useState(false);
  const titleInput = useRef<TextInput>(null);

  const title = typed.trim();
  const isTooLong = lengthOf(title) > limits.Title.max;
  const missing = hasTried && title === '' ? t.stories.titleNeeded : undefined;
  const cheer = t.stories.cheer(genre, theme);

  const start = (): void => {
    setHasTried(true);
    if (title === '' || isTooLong) titleInput.current?.focus();
    else if (!canCreate) navigation.navigate('PremiumPrompt');
    // A second tap, while this screen slides away, must not make a second story.
    else if (navigation.isFocused())
      navigation.replace('StoryEditor', { storyId: drafts.create({ title, genre, theme }) });
  };

  const startButton = (
    <Button label={t.stories.start} icon="ph:pencil-simple-fill" tone="main" onPress={start} />
  );
  return (
    <Screen
      title={t.stories.newStory}
      footer={isPhone && startButton}
      backdrop="rays"
      maxWidth={1280}
      contentStyle={isWide && styles.sideBySide}
    >
      {!isPhone && (
        <View aria-hidden style={styles.cover}>
          <Cover
            story={{ title, genre, theme }}
            width={isWide ? Math.min(296, width - 820) : 240}
            byline={child && t.common.by(child.nickname)}
          >
            <SvgView svg={coverSvg(genre, theme)} style={StyleSheet.absoluteFill} />
          </Cover>
        </View>
      )}
      <View style={[styles.choices, isWide && styles.rest]}>
        <Card style={!isPhone && styles.roomy}>
          <KindPicker
            label={t.stories.pickGenre}
            icon="ph:books"
            looks={genreLooks}
            names={t.common.genres}
            value={genre}
            onChange={setGenre}
          />
          <KindPicker
            label={t.stories.pickTheme}
            icon="ph:heart"
            looks={themeLooks}
            names={t.common.themes}
            value={theme}
            onChange={setTheme}
          />
          <Field
            ref={titleInput}
            label={t.stories.title}
            icon="ph:pencil-simple"
            placeholder={t.stories.titleExample}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={start}
            enterKeyHint="go"
            autoCorrect={false}
            spellCheck={false}
            autoComplete="off"
            max={limits.Title.max}
            error={isTooLong ? t.common.invalid.tooLong(limits.Title.max) : missing}
            trailing={
              <DictateButton
                size="small"
                iconOnly={isPhone}
                onWords={(words) => setTyped(withWords(typed, words))}
              />
            }
          />
        </Card>
        {!isPhone && (
          <View style={styles.lastRow}>
            <Bubble
              text={cheer}
              trailing={<ReadAloudButton text={cheer} iconOnly size="small" />}
              style={styles.rest}
            />
            {startButton}
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: 36, paddingBottom: space.md },
  cover: {
    alignSelf: 'center',
    margin: space.sm,
    marginBottom: space.xxxl,
    transform: [{ rotate: '-4deg' }],
  },
  choices: { gap: space.xl },
  rest: { flex: 1 },
  roomy: { gap: space.xxl, paddingBottom: space.lg },
  lastRow: { flexDirection: 'row', alignItems: 'center', gap: space.xl },
});
