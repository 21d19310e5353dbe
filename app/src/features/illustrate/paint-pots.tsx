// A story's picture slots, as paint pots on a shelf.
import { limits } from '@storytelling/api/limits';
import { mix, WHITE } from '@storytelling/art/draw/color';
import { box, repeat } from '@storytelling/art/draw/geometry';
import { line, place, shape, svgDocument } from '@storytelling/art/draw/svg';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../text/t';
import { useLayout } from '../../ui/layout';
import { SvgView } from '../../ui/svg-view';
import { color, space } from '../../ui/tokens';
import { Section } from './section';

export const POTS = limits.PicturesUsed.max;

const PAINTS = [
  '#9565E8',
  '#F07FAE',
  '#2FB5C4',
  '#F0566B',
  '#FF9440',
  '#F2BE22',
  '#3FB97A',
  '#4A86E8',
];
const JAR = 'M13 30H47V35Q57 38 57 48V61Q57 71 47 71H13Q3 71 3 61V48Q3 38 13 35Z';
const RIM = box(9, 25, 42, 10, 5);
const DRIP = 'M27 25h18v21a3.5 3.5 0 0 1-7 0v-7a2 2 0 0 0-4 0v1a3.5 3.5 0 0 1-7 0Z';
const POT_STEP = 68;
const SHELF = { width: POTS * POT_STEP + 12, height: 83 };

const fullPot = (paint: string): string =>
  line('M33 32L42 14', '#B9773A', 5) +
  line('M41 16l2-4', '#9A94AE', 6) +
  shape('M39 10Q41 2 51 0Q52 9 46 14Z', paint) +
  shape(JAR, paint) +
  shape(RIM, mix(paint, color.ink, 0.25)) +
  shape(DRIP, mix(paint, WHITE, 0.45)) +
  line('M11 47v12', WHITE, 4, 0.65);

const emptyPot = (paint: string): string =>
  [JAR, RIM].map((glass) => shape(glass, WHITE) + line(glass, color.edge, 2)).join('') +
  line('M14 65q8-3 14 0t18-1', paint, 3.5) +
  line('M11 47v8', color.border, 3);

function shelfSvg(used: number): string {
  const pots = repeat(POTS, (pot) => {
    const paint = PAINTS[pot % PAINTS.length] ?? color.grape;
    return place((pot < used ? emptyPot : fullPot)(paint), { x: 10 + pot * POT_STEP });
  });
  const plank = shape(box(0, 71, SHELF.width, 12, 6), color.wood);
  return svgDocument([0, 0, SHELF.width, SHELF.height], pots + plank);
}

export function PaintPots({ used, locked }: { used: number; locked: boolean }): ReactNode {
  const { isWide, isSideways } = useLayout();
  return (
    <Section
      large
      name={t.illustrate.counter(used, POTS)}
      icon="ph:paint-bucket"
      aside={t.illustrate.potRule}
      style={styles.pots}
    >
      {!isSideways && (
        <SvgView
          svg={shelfSvg(used)}
          width="100%"
          style={[styles.shelf, isWide && styles.low, locked && styles.locked]}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  pots: { flexGrow: 1, flexShrink: 1, gap: space.xs },
  low: { maxWidth: 520 },
  locked: { opacity: 0.35 },
  shelf: { aspectRatio: SHELF.width / SHELF.height },
});
