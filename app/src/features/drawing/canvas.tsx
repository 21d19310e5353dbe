// The sheet on the easel. It follows one finger, and reports the drawing when that finger lifts.
import {
  CANVAS,
  type Drawing,
  type DrawingItem,
  type Point,
} from '@storytelling/art/drawing/drawing';
import type { Scrapbook } from '@storytelling/art/drawing/drawing-svg';
import { useRef, useState, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type GestureResponderEvent,
  type NativeTouchEvent,
  type ViewStyle,
} from 'react-native';
import { t } from '../../text/t';
import { showToast } from '../../ui/toast';
import { color, radius } from '../../ui/tokens';
import { useLeaving } from '../../ui/use-leaving';
import { BackdropLayer, ItemsLayer } from './canvas-layers';
import { onCanvas, touchDown, touchMove, touchUp, type Hand, type Touch } from './easel';

interface CanvasProps {
  drawing: Drawing;
  characters: Scrapbook['characters'];
  width: number;
  hand: Hand;
  selected?: number;
  onTouched: (items: DrawingItem[], held?: number) => void;
}

interface Finger {
  id: NativeTouchEvent['identifier'];
  touch: Touch;
  hasMoved?: boolean;
}

/** Only the web knows these: a finger must not scroll the page, nor a crayon repaint what is under it. */
const ON_THE_WEB: object = { touchAction: 'none', userSelect: 'none', willChange: 'transform' };

export function Canvas({
  drawing,
  characters,
  width,
  hand,
  selected,
  onTouched,
}: CanvasProps): ReactNode {
  const scale = width / CANVAS.width;
  const [touch, setTouch] = useState<Touch>();
  // Moves can come faster than renders.
  const finger = useRef<Finger>(undefined);

  const pointOf = ({ locationX, locationY }: NativeTouchEvent): Point =>
    onCanvas([locationX / scale, locationY / scale]);
  const follow = (next: Finger): void => {
    if (next.touch.full && !finger.current?.touch.full) showToast(t.drawing.full);
    finger.current = next;
    setTouch(next.touch);
  };
  const ownTouchIn = ({ nativeEvent }: GestureResponderEvent): NativeTouchEvent | undefined =>
    nativeEvent.changedTouches.find(({ identifier }) => identifier === finger.current?.id);
  // A touch that has not moved gives way to a newer one: it was a hand resting on the glass.
  const press = ({ nativeEvent }: GestureResponderEvent): void => {
    const down = nativeEvent.changedTouches[0];
    if (!down || finger.current?.hasMoved) return;
    follow({ id: down.identifier, touch: touchDown(drawing.items, hand, pointOf(down), selected) });
  };
  const move = (event: GestureResponderEvent): void => {
    const moved = ownTouchIn(event);
    if (!moved || !finger.current) return;
    const next = touchMove(finger.current.touch, hand, pointOf(moved));
    if (next !== finger.current.touch)
      follow({ id: moved.identifier, touch: next, hasMoved: true });
  };
  const lift = (): void => {
    const last = finger.current?.touch;
    finger.current = undefined;
    setTouch(undefined);
    if (last) onTouched(touchUp(last, hand), hand.holds === 'nothing' ? last.held : undefined);
  };
  useLeaving(lift);

  const items = touch?.items ?? drawing.items;
  const framed =
    hand.holds === 'nothing' ? items[(touch ? touch.held : selected) ?? -1] : undefined;
  const square = (x: number, y: number, size: number): ViewStyle => ({
    left: (x - size / 2) * scale,
    top: (y - size / 2) * scale,
    width: size * scale,
    height: size * scale,
  });

  return (
    <View style={[styles.sheet, { width, height: CANVAS.height * scale }]}>
      {drawing.backdrop ? <BackdropLayer place={drawing.backdrop} /> : null}
      <ItemsLayer items={items} characters={characters} />
      <View
        accessible
        role="img"
        aria-label={t.drawing.canvas}
        style={[styles.glass, ON_THE_WEB]}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderStart={press}
        onResponderMove={move}
        onResponderEnd={(event) => ownTouchIn(event) && lift()}
        onResponderRelease={lift}
        onResponderTerminate={lift}
      >
        {touch?.stroke && <ItemsLayer items={[touch.stroke]} characters={characters} />}
        {touch && hand.holds === 'eraser' && (
          <View style={[styles.rubber, square(...touch.at, hand.size)]} />
        )}
        {framed && framed.type !== 'stroke' && (
          <View style={[styles.frame, square(framed.x, framed.y, framed.size)]} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { overflow: 'hidden', borderRadius: radius.tile, backgroundColor: color.white },
  glass: { position: 'absolute', inset: 0, pointerEvents: 'box-only' },
  rubber: {
    position: 'absolute',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: color.berry,
    backgroundColor: color.blush,
  },
  frame: {
    position: 'absolute',
    borderRadius: radius.tile,
    borderWidth: 3,
    borderStyle: 'dashed',
    borderColor: color.grape,
    boxShadow: `0 0 0 2px ${color.white}`,
  },
});
