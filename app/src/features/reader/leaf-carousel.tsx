// The leaves in a carousel, which turns by a swipe and follows `index`.
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';
import type { Direction } from '../../text/languages';
import { useReducedMotion } from '../../ui/motion';
import { leafSizeIn, type Size } from './leaf-size';
import { LeafSlot } from './leaf-slot';
import { leafPose } from './page-turn';

interface LeafCarouselProps {
  count: number;
  index: number;
  direction: Direction;
  stage: Size;
  onTurn: (index: number) => void;
  renderLeaf: (index: number, isOpen: boolean) => ReactNode;
}

const TURN = { type: 'timing', duration: 500 } as const;

/** A small hand's swipe. Left to itself, the carousel wants half of the screen or a quick flick. */
const SHORTEST_SWIPE = 48;

export function LeafCarousel(props: LeafCarouselProps): ReactNode {
  const { count, index, direction, stage, onTurn, renderLeaf } = props;
  const { width, peek } = leafSizeIn(stage);
  const carousel = useRef<CarouselRef>(null);
  const reducedMotion = useReducedMotion();
  // The carousel takes its direction from the device, so a right-to-left story goes in backwards.
  const backwards = direction === 'rtl';
  const mirrored = (at: number): number => (backwards ? count - 1 - at : at);
  const slot = mirrored(index);
  const [firstSlot] = useState(slot);
  // A turn ends with the callback of the render that began it, whose slot may be an old one.
  const wantedSlot = useRef(slot);
  const settle = (): void => carousel.current?.scrollTo({ index: wantedSlot.current });

  useEffect(() => {
    wantedSlot.current = slot;
    carousel.current?.scrollTo({ index: slot, animated: !reducedMotion });
  }, [slot, reducedMotion]);

  const binding = { width, peek, side: backwards ? -1 : 1, reducedMotion };
  const pose = (progress: number): ViewStyle => {
    'worklet';
    return leafPose(progress * binding.side, binding);
  };

  const configureSwipe = (gesture: CarouselPanGesture): void => {
    // An upward drag is left to the words, which may need to scroll.
    gesture.activeOffsetX([-12, 12]).config.touchAction = 'pan-y';
    gesture.onEnd(({ translationX }) => {
      'worklet';
      if (Math.abs(translationX) < SHORTEST_SWIPE) return;
      scheduleOnRN(onTurn, index - Math.sign(translationX) * binding.side);
    });
  };

  return (
    <Carousel
      ref={carousel}
      // Plain numbers: the carousel takes a new object for a new item, and drops the turn it is in.
      data={Array.from({ length: count }, (_, at) => mirrored(at))}
      defaultIndex={firstSlot}
      loop={false}
      overscrollEnabled={false}
      snapMode="nearest"
      snapMomentum={0.05}
      renderWindowSize={5}
      animation={TURN}
      itemAnimation={pose}
      style={[stage, styles.unclipped]}
      contentContainerStyle={styles.unclipped}
      onConfigurePanGesture={configureSwipe}
      onSnapToItem={settle}
      renderItem={({ item, relativeProgress }) => (
        <View style={stage}>
          <LeafSlot
            progress={relativeProgress}
            onTapBeside={(rightward) => onTurn(index + rightward * binding.side)}
          >
            {renderLeaf(item, item === index)}
          </LeafSlot>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  unclipped: { overflow: 'visible' },
});
