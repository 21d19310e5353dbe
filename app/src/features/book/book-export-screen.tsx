// Behind the PIN: a child's story as a printed book, a PDF or an e-book.
import { getLocales } from 'expo-localization';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { failureText, useServerQuery } from '../../data/server-hooks';
import { PDF_COMES_FROM_PRINT_DIALOG } from '../../platform/printing';
import { t } from '../../text/t';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Cover, titleOf } from '../../ui/cover';
import { Label } from '../../ui/label';
import { useLayout } from '../../ui/layout';
import { LoadingOrError } from '../../ui/loading-or-error';
import { Notice } from '../../ui/notice';
import { ChoiceRow } from '../../ui/option-rows';
import { coverPageOf, PagePicture } from '../../ui/page-picture';
import { useAppNavigation, type ScreenProps } from '../../ui/routes';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { color, radius, space } from '../../ui/tokens';
import type { BookStory } from './book';
import { makeBook, type BookFormat } from './make-book';
import type { PaperName } from './printed-book';

const LETTER_REGIONS = ['US', 'CA', 'MX', 'PH', 'CL', 'CO'];
const formatIcons = { print: 'ph:printer', pdf: 'ph:file-pdf', epub: 'ph:device-tablet' } as const;

const usualPaper = (): PaperName =>
  LETTER_REGIONS.includes(getLocales()[0].regionCode ?? '') ? 'letter' : 'a4';

function Showcase({ story }: { story: BookStory }): ReactNode {
  const navigation = useAppNavigation();
  const { isPhone, isWide } = useLayout();
  const page = coverPageOf(story);
  return (
    <View style={[styles.showcase, isWide && styles.half]}>
      <Cover
        story={story}
        width={isPhone ? 150 : 360}
        pictureUrl={page?.image?.url}
        byline={t.common.by(story.author.nickname)}
      >
        {page && (
          <PagePicture
            drawing={page.drawing}
            characters={story.characters}
            style={styles.drawing}
          />
        )}
      </Cover>
      <Button
        label={t.book.lookInside}
        icon="ph:book-open"
        size="small"
        onPress={() => navigation.navigate('ParentReader', { storyId: story.id }, { pop: true })}
      />
    </View>
  );
}

function Formats({
  story,
  latest,
}: {
  story: BookStory;
  latest: () => Promise<BookStory>;
}): ReactNode {
  const { isPhone, isWide } = useLayout();
  const [paper, setPaper] = useState(usualPaper);
  const [making, setMaking] = useState<BookFormat>();
  const [failed, setFailed] = useState(false);

  const make = (format: BookFormat): void => {
    if (making) return;
    setMaking(format);
    setFailed(false);
    latest()
      .then((fresh) => makeBook({ ...fresh, title: titleOf(fresh) }, format, paper))
      .catch(() => setFailed(true))
      .finally(() => setMaking(undefined));
  };

  return (
    <Card style={[styles.formats, isWide && styles.half]}>
      <Text variant="heading">{t.book.heading(story.author.nickname)}</Text>
      <Text tone="soft">{t.book.contents(story.pages.length)}</Text>
      <Label text={t.book.paper} icon="ph:file" />
      <View role="radiogroup" aria-label={t.book.paper} style={styles.row}>
        {(['a4', 'letter'] as const).map((name) => (
          <View key={name} style={styles.half}>
            <ChoiceRow
              label={t.book.papers[name]}
              selected={paper === name}
              onPress={() => setPaper(name)}
            />
          </View>
        ))}
      </View>
      {failed && <Notice kind="error" text={t.book.failed} />}
      {(['print', 'pdf', 'epub'] as const).map((format) => (
        <View key={format} style={[styles.format, !isPhone && styles.row]}>
          <Button
            label={t.book.formats[format].label}
            icon={formatIcons[format]}
            tone={format === 'print' ? 'parent' : 'outline'}
            busy={making === format}
            style={!isPhone && styles.button}
            onPress={() => make(format)}
          />
          <Text variant="hint" style={!isPhone && styles.half}>
            {t.book.formats[format].description}
            {format === 'pdf' && PDF_COMES_FROM_PRINT_DIALOG && ` ${t.book.pdfInBrowser}`}
          </Text>
        </View>
      ))}
    </Card>
  );
}

export function BookExportScreen({ route }: ScreenProps<'BookExport'>): ReactNode {
  const { isWide } = useLayout();
  const query = useServerQuery('parent', '/parent/stories/{id}', {
    params: { path: { id: route.params.storyId } },
  });
  const story = query.data;
  return (
    <Screen backdrop="parent" title={t.book.title} contentStyle={isWide && styles.columns}>
      {story && <Showcase story={story} />}
      {/* A picture's address lasts only minutes, so the story is fetched again for each book. */}
      {story && (
        <Formats story={story} latest={async () => (await query.refetch()).data ?? story} />
      )}
      {!story && <LoadingOrError query={query} explain={failureText} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: space.xl },
  half: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  showcase: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxl,
    padding: space.xxl,
    borderRadius: radius.tile,
    backgroundColor: color.cream,
  },
  drawing: { height: '100%' },
  formats: { justifyContent: 'center' },
  format: { gap: space.sm, paddingTop: space.lg, borderTopWidth: 1, borderColor: color.border },
  button: { width: 220 },
});
