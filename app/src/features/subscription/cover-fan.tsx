// Three book covers held like a hand of cards: the picture of what premium gives.
import { coverSvg } from '@storytelling/art/cover/cover';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgView } from '../../ui/svg-view';
import { color, radius, raised } from '../../ui/tokens';

const covers = [
  { svg: coverSvg('space', 'discovery'), tilt: -9 },
  { svg: coverSvg('fairy_tale', 'magic'), tilt: 0 },
  { svg: coverSvg('animals', 'friendship'), tilt: 9 },
];

export function CoverFan({ size }: { size: number }): ReactNode {
  return (
    <View style={[styles.fan, { paddingBottom: size / 5 }]}>
      {covers.map(({ svg, tilt }) => (
        <View
          key={tilt}
          style={[
            styles.cover,
            tilt === 0
              ? styles.front
              : { transform: [{ translateY: size / 10 }, { rotate: `${tilt}deg` }] },
          ]}
        >
          <SvgView svg={svg} width={size} height={size} style={styles.picture} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { flexDirection: 'row', justifyContent: 'center' },
  cover: {
    ...raised('white'),
    marginHorizontal: -8,
    padding: 5,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: color.border,
  },
  front: { zIndex: 1 },
  picture: { overflow: 'hidden', borderRadius: radius.thumbnail },
});
