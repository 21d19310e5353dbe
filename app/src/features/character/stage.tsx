// The live puppet on its stage. It hops whenever its look or its emotion changes.
import type { Emotion, Look } from '@storytelling/art/cast/look';
import { puppetSvg } from '@storytelling/art/puppet/puppet';
import { memo, useEffect, useEffectEvent, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { t } from '../../text/t';
import { usePop } from '../../ui/motion';
import { SvgView } from '../../ui/svg-view';
import { STAGE_SHAPE, STAGE_SVG } from './stage-art';

interface StageProps {
  look: Look;
  emotion: Emotion;
  width: number;
}

export const Stage = memo(function Stage({ look, emotion, width }: StageProps): ReactNode {
  const [bounce, pop] = usePop(2);
  const hop = useEffectEvent(pop);
  useEffect(() => hop(), [look, emotion]);

  const translateY = bounce.interpolate({ inputRange: [1, 2], outputRange: [0, -width / 20] });
  const { choices, emotions, onStage } = t.character;
  return (
    <View style={styles.stage}>
      <SvgView svg={STAGE_SVG} width={width} height={width / STAGE_SHAPE} />
      <Animated.View style={[styles.puppet, { transform: [{ translateY }] }]}>
        <SvgView
          svg={puppetSvg({ name: '', age: 0, emotion, look })}
          width={width}
          height={width}
          label={onStage(emotions[emotion], choices.kind[look.kind])}
        />
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  // The top of the curtains gives way when a message under a field needs the room.
  stage: { flexShrink: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  puppet: { position: 'absolute', bottom: '6%' },
});
