// The dashboard's list of children, and the way to add one.
import type { Schemas } from '@storytelling/api';
import { limits } from '@storytelling/api/limits';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { failureText } from '../../data/server-hooks';
import { useChildren, useLostChildren } from '../../data/session-hooks';
import { refusalText } from '../../text/refusals';
import { t } from '../../text/t';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { LoadingOrError } from '../../ui/loading-or-error';
import { Notice } from '../../ui/notice';
import { useAppNavigation } from '../../ui/routes';
import { EmptyState } from '../../ui/states';
import { TabList } from '../../ui/tab-list';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { LostChildCard } from './lost-child-card';

const words = t.children;
const MOST_CHILDREN = limits.ChildCount.max;

function ChildRow({ child }: { child: Schemas['ChildProfile'] }): ReactNode {
  const navigation = useAppNavigation();
  const { id: childId, nickname } = child;
  return (
    <Card style={[styles.row, styles.wrapping]}>
      <View style={[styles.row, styles.who]}>
        <Avatar child={child} size={64} />
        <View style={styles.rest}>
          <Text variant="large" level={3}>
            {nickname}
          </Text>
          <Text variant="hint">{words.summary(child.handle, child.birthYear)}</Text>
        </View>
      </View>
      <View style={[styles.row, styles.growing]}>
        <Button
          label={words.overview}
          spokenLabel={words.overviewOf(nickname)}
          icon="ph:books"
          size="small"
          onPress={() => navigation.navigate('ChildOverview', { childId })}
          style={styles.growing}
        />
        <Button
          label={words.editShort}
          spokenLabel={words.editChild(nickname)}
          icon="ph:pencil-simple"
          size="small"
          onPress={() => navigation.navigate('EditChild', { childId })}
        />
      </View>
    </Card>
  );
}

export function ChildrenTab(): ReactNode {
  const navigation = useAppNavigation();
  const query = useChildren();
  const { data } = query;
  const lostChildren = useLostChildren();
  const [wasRefused, setWasRefused] = useState(false);
  if (!data) return <LoadingOrError query={query} explain={failureText} />;

  const isFull = data.items.length >= MOST_CHILDREN;
  const add = (): void => {
    setWasRefused(isFull);
    if (!isFull) navigation.navigate('AddChild');
  };
  return (
    <TabList>
      <View style={styles.row}>
        <Text variant="label" level={2} style={styles.rest}>
          {words.count(data.items.length, MOST_CHILDREN)}
        </Text>
        <Button label={words.add} icon="ph:plus" tone="parent" size="small" onPress={add} />
      </View>
      {wasRefused && isFull && <Notice kind="error" text={refusalText('child_limit')} />}
      {lostChildren.map((lost) => (
        <LostChildCard key={lost.id} {...lost} />
      ))}
      {data.items.length + lostChildren.length === 0 && (
        <EmptyState title={words.none} message={words.noneHint} icon="ph:users-three" />
      )}
      {data.items.map((child) => (
        <ChildRow key={child.id} child={child} />
      ))}
    </TabList>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  wrapping: { flexWrap: 'wrap', padding: space.lg },
  who: { flexGrow: 99, flexShrink: 1, flexBasis: 260 },
  rest: { flex: 1 },
  growing: { flexGrow: 1, flexShrink: 1 },
});
