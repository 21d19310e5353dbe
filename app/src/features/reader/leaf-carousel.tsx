// The leaves in a carousel, which turns by a swipe and follows `index`.
import {
  createContext,
  memo,
  use,
  useEffect,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import type { Direction } from '../../text/languages';
import { useReducedMotion } from '../../ui/motion';
import { leafSizeIn, type Size } from './leaf-size';
import { LeafSlot } from './leaf-slot';
import { leafPose } from './page-turn';

const TURN = { type: 'timing', duration: 500 } as const;

/** A small hand's swipe. Left to itself, the carousel wants half of the screen or a quick flick. */
const SHORTEST_SWIPE = 48;

/** Carries a turn or a spoken word to the leaves, past the carousel, which is slow to render. */
const SlotContent = createContext<(slot: number) => ReactNode>(() => null);

const Content = ({ slot }: { slot: number }): ReactNode => use(SlotContent)(slot);

interface SlotProps {
  slot: number;
  progress: SharedValue<number>;
  onStep: (rightward: number) => void;
}

const Slot = memo(function Slot({ slot, progress, onStep }: SlotProps): ReactNode {
  return (
    <LeafSlot progress={progress} onTapBeside={onStep}>
      <Content slot={slot} />
    </LeafSlot>
  );
});

interface SlotsProps extends Pick<SlotProps, 'onStep'> {
  count: number;
  firstSlot: number;
  side: number;
  stage: Size;
  reducedMotion: boolean;
  onRest: () => void;
  ref: Ref<CarouselRef>;
}

const Slots = memo(function Slots({
  count,
  firstSlot,
  side,
  stage,
  reducedMotion,
  onStep,
  onRest,
  ref,
}: SlotsProps): ReactNode {
  const { width, peek } = leafSizeIn(stage);
  const pose = (progress: number): ViewStyle => {
    'worklet';
    return leafPose(progress * side, { width, peek, side, reducedMotion });
  };

  const configureSwipe = (gesture: CarouselPanGesture): void => {
    // An upward drag is left to the words, which may need to scroll.
    gesture.activeOffsetX([-12, 12]).config.touchAction = 'pan-y';
    gesture.onEnd(({ translationX }) => {
      'worklet';
      if (Math.abs(translationX) >= SHORTEST_SWIPE) scheduleOnRN(onStep, -Math.sign(translationX));
    });
  };

  return (
    <Carousel
      ref={ref}
      // Plain numbers: the carousel takes a new object for a new item, and drops the turn it is in.
      data={Array.from({ length: count }, (_, slot) => slot)}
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
      onSnapToItem={onRest}
      renderItem={({ item, relativeProgress }) => (
        <View style={stage}>
          <Slot slot={item} progress={relativeProgress} onStep={onStep} />
        </View>
      )}
    />
  );
});

interface LeafCarouselProps {
  count: number;
  index: number;
  direction: Direction;
  stage: Size;
  onTurn: (index: number) => void;
  renderLeaf: (index: number, isOpen: boolean) => ReactNode;
}

export function LeafCarousel(props: LeafCarouselProps): ReactNode {
  const { count, index, direction, stage, onTurn, renderLeaf } = props;
  const carousel = useRef<CarouselRef>(null);
  const reducedMotion = useReducedMotion();
  // The carousel takes its direction from the device, so a right-to-left story goes in backwards.
  const backwards = direction === 'rtl';
  const mirrored = (at: number): number => (backwards ? count - 1 - at : at);
  const slot = mirrored(index);
  const [firstSlot] = useState(slot);
  // Ahead of `slot` until a swipe has been rendered, so that a quick second swipe counts too.
  const wantedSlot = useRef(slot);

  const settle = useLatestCallback(() => {
    carousel.current?.scrollTo({ index: wantedSlot.current, animated: !reducedMotion });
  });
  const step = useLatestCallback((rightward: number) => {
    wantedSlot.current = Math.max(0, Math.min(count - 1, wantedSlot.current + rightward));
    onTurn(mirrored(wantedSlot.current));
  });
  useEffect(() => {
    wantedSlot.current = slot;
    settle();
  }, [slot, settle]);

  return (
    <SlotContent value={(at) => renderLeaf(mirrored(at), at === slot)}>
      <Slots
        ref={carousel}
        count={count}
        firstSlot={firstSlot}
        side={backwards ? -1 : 1}
        stage={stage}
        reducedMotion={reducedMotion}
        onStep={step}
        onRest={settle}
      />
    </SlotContent>
  );
}

const styles = StyleSheet.create({
  unclipped: { overflow: 'visible' },
});
