// The buttons under the book. In a right-to-left story, Next is on the left.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useArrowKeys } from '../../platform/arrow-keys';
import { directionOf } from '../../text/languages';
import { t } from '../../text/t';
import { Button } from '../../ui/button';
import { Label } from '../../ui/label';
import { useLayout } from '../../ui/layout';
import { useAnnouncement } from '../../ui/notice';
import { color, space } from '../../ui/tokens';
import { describeLeaf, type ReadableStory } from './leaves';
import type { Reading } from './use-reading';

export function ReaderControls({
  story,
  reading,
}: {
  story: ReadableStory;
  reading: Reading;
}): ReactNode {
  const { index, atEnd, speaking, turnTo } = reading;
  const isNarrow = useLayout().width < 760;
  const { place } = describeLeaf(story, index);
  const rightward = directionOf(story.language) === 'rtl' ? -1 : 1;
  const steps = { left: -rightward, right: rightward };
  useArrowKeys((side) => turnTo(index + steps[side]));
  useAnnouncement(speaking ? undefined : place);

  const turnButton = (side: 'left' | 'right'): ReactNode => {
    const isNext = steps[side] > 0;
    const disabled = isNext ? atEnd : index === 0;
    return (
      <Button
        label={isNext ? t.reader.next : t.reader.previous}
        icon={side === 'left' ? 'ph:caret-left' : 'ph:caret-right'}
        iconAt={side === 'left' ? 'start' : 'end'}
        iconOnly={isNarrow}
        size={isNarrow ? 'large' : 'medium'}
        tone="night"
        disabled={disabled}
        style={disabled && styles.resting}
        onPress={() => turnTo(index + steps[side])}
      />
    );
  };
  const counter = (
    <View role="status" style={styles.counter}>
      <Label text={place} icon="ph:book-open" tone="white" />
    </View>
  );
  const playLabel = atEnd ? t.reader.readAgain : t.reader.readToMe;

  return (
    <View style={styles.controls}>
      {isNarrow && counter}
      <View style={styles.row}>
        {turnButton('left')}
        <View style={styles.row}>
          <Button
            label={speaking ? t.reader.pause : playLabel}
            icon={speaking ? 'ph:pause-fill' : 'ph:speaker-high-fill'}
            tone="main"
            style={{ minWidth: isNarrow ? 190 : 250 }}
            onPress={speaking ? reading.pause : reading.play}
          />
          {!isNarrow && counter}
        </View>
        {turnButton('right')}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  counter: { minWidth: 124, alignItems: 'center' },
  resting: { backgroundColor: color.night, boxShadow: `inset 0 0 0 2px ${color.soft}` },
});
