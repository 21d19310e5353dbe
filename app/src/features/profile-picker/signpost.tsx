// A wooden sign that leads behind the PIN.
import { box, oval } from '@storytelling/art/draw/geometry';
import { shape, svgDocument } from '@storytelling/art/draw/svg';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../text/t';
import { Icon, type IconName } from '../../ui/icon';
import { Pressable } from '../../ui/pressable';
import { SvgView } from '../../ui/svg-view';
import { Text } from '../../ui/text';
import { color, radius, space } from '../../ui/tokens';

export const SIGN_WIDTH = 152;

const BARK = '#B9773A';
const POST = svgDocument(
  [0, 0, 100, 170],
  shape(box(40, 0, 20, 156, 8), BARK) +
    shape(oval(22, 152, 20, 18) + oval(50, 146, 26, 23) + oval(78, 154, 18, 16), '#4FAE66'),
);

interface SignpostProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

export function Signpost({ label, icon, onPress }: SignpostProps): ReactNode {
  return (
    <View style={styles.signpost}>
      <SvgView svg={POST} width={100} height={170} style={styles.post} />
      <Pressable
        role="button"
        onPress={onPress}
        style={({ pressed }) => [styles.board, pressed && styles.swung]}
      >
        <View style={styles.name}>
          <Icon name={icon} size={32} />
          <Text variant="large">{label}</Text>
        </View>
        <Text variant="hint">{t.family.picker.pinNeeded}</Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  signpost: { height: 170, alignItems: 'center' },
  post: { position: 'absolute' },
  board: {
    minWidth: SIGN_WIDTH,
    marginTop: 18,
    alignItems: 'center',
    gap: space.xs,
    padding: space.md,
    borderWidth: 5,
    borderColor: color.wood,
    borderRadius: radius.tile,
    backgroundColor: color.paper,
    boxShadow: `0 5px 0 ${BARK}`,
    transform: [{ rotate: '3deg' }],
  },
  swung: { transform: [{ rotate: '-3deg' }] },
  name: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
