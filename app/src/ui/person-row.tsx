// A child's avatar with a line or two about them, and buttons that drop below when there is no room.
import type { Schemas } from '@storytelling/api';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from './avatar';
import { Text } from './text';
import { space } from './tokens';

interface PersonRowProps {
  person: Omit<Schemas['Person'], 'id'>;
  /** Stands in the nickname's place. */
  title?: string;
  detail?: string;
  children?: ReactNode;
}

export function PersonRow({ person, title, detail, children }: PersonRowProps): ReactNode {
  return (
    <View style={[styles.row, styles.wrapping]}>
      <View style={[styles.row, styles.who]}>
        <Avatar child={person} size={52} />
        <View style={styles.words}>
          <Text variant="label">{title ?? person.nickname}</Text>
          {detail !== undefined && <Text variant="hint">{detail}</Text>}
        </View>
      </View>
      {children ? <View style={[styles.row, styles.wrapping]}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  wrapping: { flexWrap: 'wrap', maxWidth: '100%' },
  who: { flexGrow: 1, flexShrink: 1, flexBasis: 220 },
  words: { flex: 1 },
});
