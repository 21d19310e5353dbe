// Finishing: the story flies off as a paper plane, through a burst of stars.
import { around, star } from '@storytelling/art/draw/geometry';
import { shape, svgDocument } from '@storytelling/art/draw/svg';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Animated, Easing, StyleSheet, View, useWindowDimensions } from 'react-native';
import { NATIVE_DRIVER, useReducedMotion } from '../../../ui/motion';
import { SvgView } from '../../../ui/svg-view';
import { color } from '../../../ui/tokens';

/** The stars burst and the plane draws back; then it flies. */
const STAGES = [
  { toValue: 1, duration: 400, easing: Easing.out(Easing.cubic) },
  { toValue: 2, duration: 700, easing: Easing.in(Easing.quad) },
];

const PLANE = svgDocument(
  [0, 0, 120, 100],
  `<g stroke="${color.grape}" stroke-width="3" stroke-linejoin="round">` +
    `<path d="M42 62L46 92 64 72Z" fill="#BFAEF2"/>` +
    `<path d="M4 46L116 6 42 62Z" fill="${color.white}"/>` +
    `<path d="M42 62L116 6 54 68 46 92Z" fill="${color.lilac}"/>` +
    `<path d="M54 68L116 6 92 86Z" fill="${color.white}"/></g>`,
);

const STAR_COLORS = [color.sun, color.grape, '#FF7FA3', '#3CC4AE'];
const STARS = [...STAR_COLORS, ...STAR_COLORS, ...STAR_COLORS].map((fill, index) => {
  const [x, y] = around(0, 0, index * 30, 150 + (index % 3) * 50);
  const svg = svgDocument([0, 0, 20, 20], shape(star(10, 10, 10), fill));
  return { x, y, svg, size: 30 + (index % 5) * 6 };
});

export function PaperPlane({ onGone }: { onGone: () => void }): ReactNode {
  const { width, height } = useWindowDimensions();
  const still = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
  const leave = useEffectEvent(onGone);

  useEffect(() => {
    const flight = Animated.sequence(
      STAGES.map((stage) =>
        Animated.timing(progress, { ...stage, useNativeDriver: NATIVE_DRIVER }),
      ),
    );
    flight.start(({ finished }) => finished && leave());
    return () => flight.stop();
  }, [progress]);

  /** From the start, by way of take-off, to the end. */
  const through = (outputRange: number[]): Animated.AnimatedInterpolation<number> =>
    progress.interpolate({ inputRange: [0, 1, 2], outputRange });
  const opacity = progress.interpolate({ inputRange: [0, 0.5, 1.6, 2], outputRange: [0, 1, 1, 0] });
  const flying = [
    { translateX: through([0, -24, width * 0.6]) },
    { translateY: through([0, 16, -height * 0.6]) },
    { scale: through([0.4, 1, 0.5]) },
  ];

  return (
    <View style={styles.sky}>
      {STARS.map(({ x, y, size, svg }, index) => {
        const transform = still
          ? [{ translateX: x }, { translateY: y }]
          : [{ translateX: through([0, x, x * 1.15]) }, { translateY: through([0, y, y + 40]) }];
        return (
          <Animated.View key={index} style={[styles.star, { opacity, transform }]}>
            <SvgView svg={svg} width={size} height={size} />
          </Animated.View>
        );
      })}
      <Animated.View style={{ opacity, transform: still ? [] : flying }}>
        <SvgView svg={PLANE} width={216} height={180} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  star: { position: 'absolute' },
});
