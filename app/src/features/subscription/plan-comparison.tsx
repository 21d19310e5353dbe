// What the free plan and premium each give.
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { t } from '../../text/t';
import { Card } from '../../ui/card';
import { useIsPhone } from '../../ui/layout';
import { Text } from '../../ui/text';
import { color, radius, space } from '../../ui/tokens';
import { CoverFan } from './cover-fan';

function Row({
  cells: [feature, free, premium],
  isHead,
}: {
  cells: string[];
  isHead?: boolean;
}): ReactNode {
  const role = isHead ? 'columnheader' : 'cell';
  return (
    <View role="row" style={[styles.row, !isHead && styles.ruled]}>
      <Text role={role} variant={isHead ? 'small' : 'body'} style={styles.feature}>
        {feature}
      </Text>
      <Text role={role} variant={isHead ? 'small' : 'body'} tone="soft" center style={styles.plan}>
        {free}
      </Text>
      <Text
        role={role}
        variant={isHead ? 'small' : 'strong'}
        tone="teal"
        center
        style={styles.plan}
      >
        {premium}
      </Text>
    </View>
  );
}

export function PlanComparison({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const { compare, free, premium } = t.subscription;
  return (
    <Card style={style}>
      <View style={styles.stage}>
        <CoverFan size={useIsPhone() ? 84 : 128} />
        <Text variant="label" level={2} tone="white" center>
          {compare.title}
        </Text>
      </View>
      <View role="table" aria-label={compare.title}>
        <Row cells={[compare.feature, free, premium]} isHead />
        {compare.rows.map((cells) => (
          <Row key={cells[0]} cells={cells} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  stage: {
    gap: space.md,
    padding: space.xxl,
    borderRadius: radius.thumbnail,
    backgroundColor: color.night,
  },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
  ruled: { borderTopWidth: 1, borderColor: color.border },
  feature: { flex: 3 },
  plan: { flex: 2 },
});
