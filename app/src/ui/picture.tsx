// An illustration from the server, fetched once and then kept on the device.
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Bitmap } from '../platform/graphics';
import { usePictureUri } from '../platform/picture-cache';
import { spokenAs } from './svg-view';
import { color } from './tokens';

interface PictureProps {
  url: string;
  /** What a screen reader says. Without one the picture is decoration. */
  label?: string;
  /** Gives its size; the picture is cropped to cover it. */
  style: StyleProp<ViewStyle>;
}

export function Picture({ url, label, style }: PictureProps): ReactNode {
  const uri = usePictureUri(url);
  return (
    <View {...spokenAs(label)} style={[styles.frame, style]}>
      {uri !== undefined && <Bitmap key={uri} source={uri} />}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', backgroundColor: color.lilac } });
