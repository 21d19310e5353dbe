// What a parent agrees to. A change of meaning here needs a new notice version on the server.
import type { ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { serverUrl } from '../../platform/server-url';
import { t } from '../../text/t';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { color, radius, space } from '../../ui/tokens';

const words = t.welcome.setup;

const pages = [
  { label: words.privacyPolicy, path: '/privacy' },
  { label: words.terms, path: '/terms' },
];

export function ConsentNotice({ outsidePainter }: { outsidePainter: string | null }): ReactNode {
  const points = [
    { icon: 'ph:archive', title: words.storedTitle, text: words.stored },
    { icon: 'ph:eye', title: words.seenTitle, text: words.seen },
    { icon: 'ph:paint-brush', title: words.paintedTitle, text: words.painted(outsidePainter) },
  ] as const;
  return (
    <>
      {points.map(({ icon, title, text }) => (
        <View key={icon} style={styles.point}>
          <View style={styles.disc}>
            <Icon name={icon} size={22} tone="teal" />
          </View>
          <View style={styles.words}>
            <Text variant="small" level={3}>
              {title}
            </Text>
            <Text variant="hint">{text}</Text>
          </View>
        </View>
      ))}
      <View style={styles.links}>
        {pages.map(({ label, path }) => (
          <Button
            key={path}
            label={label}
            icon="ph:arrow-square-out"
            iconAt="end"
            tone="quiet"
            size="small"
            onPress={() => Linking.openURL(serverUrl + path)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  disc: { padding: 10, borderRadius: radius.pill, backgroundColor: color.foam },
  words: { flex: 1, gap: 2 },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginVertical: -space.sm,
  },
});
