// A child's round badge: their animal on their colour.
import { avatarSvg, type Avatar as AvatarLook } from '@storytelling/art/puppet/avatar';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { SvgView } from './svg-view';

interface AvatarProps {
  child: AvatarLook;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function Avatar({
  child: { avatarColor, avatarKind },
  size = 48,
  style,
}: AvatarProps): ReactNode {
  return (
    <SvgView
      svg={avatarSvg({ avatarColor, avatarKind })}
      width={size}
      height={size}
      style={style}
    />
  );
}
