// A child's house, with their animal at the window and their name on the sill.
import { darken, mix } from '@storytelling/art/draw/color';
import { arch, box, oval } from '@storytelling/art/draw/geometry';
import { line, patch, shape, svgDocument } from '@storytelling/art/draw/svg';
import { avatarBustSvg, type Avatar } from '@storytelling/art/puppet/avatar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { lengthOf } from '../text/length';
import { SvgView } from './svg-view';
import { Text } from './text';
import { color, raised } from './tokens';

const WIDTH = 232;
const HEIGHT = 328;

export const HOUSE_RATIO = HEIGHT / WIDTH;

export const avatarColors = [
  { name: 'pink', wall: '#FF9DB4', roof: color.berry },
  { name: 'blue', wall: '#7CCBF5', roof: '#2463B5' },
  { name: 'yellow', wall: '#FFD666', roof: color.grape },
  { name: 'green', wall: '#8FDDB0', roof: color.teal },
  { name: 'purple', wall: '#B7A6FA', roof: '#8A3AA6' },
  { name: 'orange', wall: '#FFB27A', roof: '#B8431A' },
] as const;

function houseSvg(wall: string): string {
  const known = avatarColors.find((each) => each.wall === wall.toUpperCase());
  const roof = known?.roof ?? mix(wall, color.night, 0.55);
  return svgDocument(
    [-8, 2, WIDTH, HEIGHT],
    patch(oval(108, 314, 114, 14), '#14465A', 0.16) +
      shape(box(150, 20, 24, 60, 5), darken(roof, 0.3)) +
      shape('M16 108L108 34 200 108V298q0 18-18 18H34q-18 0-18-18Z', wall) +
      patch('M16 108L108 34 200 108V128L108 56 16 128Z', color.ink, 0.12) +
      line('M12 112L108 36 204 112', '#FFF8E6', 16) +
      line('M2 104L108 20 214 104', roof, 15) +
      shape(oval(108, 22, 13), roof) +
      shape(arch(108, 240, 152, 152), color.white) +
      shape(arch(108, 240, 136, 144), roof),
  );
}

interface HouseProps {
  child: Avatar & { nickname: string };
  width: number;
}

export function House({
  child: { nickname, avatarColor, avatarKind },
  width,
}: HouseProps): ReactNode {
  const unit = width / WIDTH;
  const fontSize = unit * Math.min(32, Math.max(19, 250 / lengthOf(nickname)));
  return (
    <View style={{ width, height: width * HOUSE_RATIO }}>
      <SvgView svg={houseSvg(avatarColor)} style={StyleSheet.absoluteFill} />
      <SvgView
        svg={avatarBustSvg({ avatarColor, avatarKind })}
        width={180 * unit}
        height={180 * unit}
        style={{ left: 26 * unit, top: 60 * unit }}
      />
      <View
        style={[
          styles.sill,
          {
            left: 30 * unit,
            right: 30 * unit,
            top: 234 * unit,
            height: 58 * unit,
            borderRadius: 20 * unit,
          },
        ]}
      >
        <Text
          variant="large"
          center
          numberOfLines={2}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.2 }}
        >
          {nickname}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sill: {
    ...raised('white'),
    position: 'absolute',
    justifyContent: 'center',
    paddingHorizontal: 4,
  },
});
