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

/** A shelf shows the same few badges hundreds of times. */
const badges: Record<string, string> = {};

const badgeOf = (look: AvatarLook): string =>
  (badges[`${look.avatarColor} ${look.avatarKind}`] ??= avatarSvg(look));

export function Avatar({ child, size = 48, style }: AvatarProps): ReactNode {
  return <SvgView svg={badgeOf(child)} width={size} height={size} style={style} />;
}
