// The seven emotions, each on this character's own face.
import { EMOTIONS, type Emotion, type Look } from '@storytelling/art/cast/look';
import { portraitSvg } from '@storytelling/art/puppet/puppet';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../text/t';
import { Label } from '../../ui/label';
import { space, type Tint } from '../../ui/tokens';
import { ChoiceGrid } from './choice-grid';

const TINTS: Record<Emotion, Tint> = {
  happy: 'butter',
  sad: 'sky',
  brave: 'peach',
  scared: 'lilac',
  angry: 'blush',
  curious: 'mint',
  silly: 'butter',
};

interface EmotionPickerProps {
  look: Look;
  emotion: Emotion;
  onChange: (emotion: Emotion) => void;
  width: number;
}

export const EmotionPicker = memo(function EmotionPicker({
  look,
  emotion,
  onChange,
  width,
}: EmotionPickerProps): ReactNode {
  const { parts, emotions } = t.character;
  return (
    <View style={styles.picker}>
      <Label text={parts.emotion} icon="ph:smiley" variant="small" />
      <ChoiceGrid
        label={parts.emotion}
        ids={EMOTIONS}
        names={emotions}
        picked={emotion}
        onPick={onChange}
        width={width}
        least={Math.max(62, width / (EMOTIONS.length + 1.5))}
        tints={TINTS}
        picture={(shown) => portraitSvg({ name: '', age: 0, emotion: shown, look })}
      />
    </View>
  );
});

const styles = StyleSheet.create({ picker: { gap: space.md } });
