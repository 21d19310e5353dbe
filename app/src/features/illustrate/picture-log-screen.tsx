// For the parent: every picture asked for in a story, with the exact words that were sent.
import type { Schemas } from '@storytelling/api';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { failureText, useServerList } from '../../data/server-hooks';
import { timeAgo } from '../../text/dates';
import { t } from '../../text/t';
import { Card } from '../../ui/card';
import { useIsPhone } from '../../ui/layout';
import { LoadingOrError } from '../../ui/loading-or-error';
import { Notice } from '../../ui/notice';
import { Picture } from '../../ui/picture';
import type { ScreenProps } from '../../ui/routes';
import { Screen } from '../../ui/screen';
import { ShowMore } from '../../ui/show-more';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { color, radius, space } from '../../ui/tokens';

const words = t.illustrate.log;

export function PictureLogScreen({ route }: ScreenProps<'PictureLog'>): ReactNode {
  const { items, query } = useServerList('parent', '/stories/{id}/illustrations', {
    params: { path: { id: route.params.storyId } },
  });
  return (
    <Screen backdrop="parent" title={words.title}>
      <View style={styles.list}>
        <Notice icon="ph:shield-check" text={words.intro} />
        {items.map((illustration) => (
          <Entry key={illustration.id} illustration={illustration} />
        ))}
        {!query.isSuccess && <LoadingOrError query={query} explain={failureText} />}
        {query.isSuccess && items.length === 0 && (
          <EmptyState icon="ph:images" title={words.none} message={words.noneMessage} />
        )}
        <ShowMore query={query} />
      </View>
    </Screen>
  );
}

function Entry({ illustration }: { illustration: Schemas['Illustration'] }): ReactNode {
  const { status, failure, style, source, sent, createdAt, thumbnailUrl } = illustration;
  const facts = [timeAgo(createdAt), t.illustrate.styles[style], source && words.sources[source]];
  return (
    <Card tabIndex={0} style={!useIsPhone() && styles.sideBySide}>
      <View style={styles.words}>
        <Text variant="label" level={2}>
          {words.outcomes[failure === 'unsafe' ? failure : status]}
        </Text>
        <Text variant="hint">{facts.filter(Boolean).join(' · ')}</Text>
        <Text selectable style={sent !== null && styles.sent}>
          {sent ?? words.notSent}
        </Text>
      </View>
      {thumbnailUrl && <Picture url={thumbnailUrl} style={styles.picture} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: 860, gap: space.lg },
  sideBySide: { flexDirection: 'row' },
  words: { flexGrow: 1, flexShrink: 1, gap: space.xs },
  sent: {
    marginTop: space.xs,
    padding: space.md,
    borderRadius: radius.thumbnail,
    backgroundColor: color.parent,
  },
  picture: { width: 224, height: 168, borderRadius: radius.thumbnail },
});
