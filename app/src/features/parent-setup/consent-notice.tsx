// What a parent agrees to. A change of meaning here needs a new notice version on the server.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../text/t';
import { Icon } from '../../ui/icon';
import { PageLinks } from '../../ui/page-links';
import { Text } from '../../ui/text';
import { color, radius, space } from '../../ui/tokens';

const words = t.welcome.setup;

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
      <PageLinks />
    </>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  disc: { padding: 10, borderRadius: radius.pill, backgroundColor: color.foam },
  words: { flex: 1, gap: 2 },
});
