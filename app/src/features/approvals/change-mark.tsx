// Marks a part of a story that differs from the version that the parent last approved.
import type { Schemas } from '@storytelling/api';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../text/t';
import { Chip } from '../../ui/chip';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';

interface ChangeMarkProps {
  review: Schemas['Review'];
  cell: string;
  label?: string;
}

export function ChangeMark({
  review,
  cell,
  label = t.approvals.changed,
}: ChangeMarkProps): ReactNode {
  const change = review.changes?.find(({ key }) => key === cell);
  if (!change) return null;
  return (
    <View style={styles.mark}>
      <Chip label={label} icon="ph:pencil-simple" fill="sky" />
      {change.before ? <Text variant="hint">{t.approvals.before(change.before)}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({ mark: { alignItems: 'flex-start', gap: space.xs } });
