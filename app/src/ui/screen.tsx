// The frame of a screen: its scene, its header, and room for the system's bars and the keyboard.
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, type ReactNode } from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { takeFocus } from '../platform/keys';
import { t } from '../text/t';
import { AudienceContext, useAudience } from './audience';
import { backdrops, Scene, type Backdrop } from './backdrops';
import { Button } from './button';
import { KeyboardRoom } from './keyboard-room';
import { useLayout } from './layout';
import { useAppNavigation } from './routes';
import { Text } from './text';
import { space } from './tokens';

interface FrameProps {
  /** A string becomes the heading; anything else takes the heading's place. */
  title?: ReactNode;
  backdrop?: keyof typeof backdrops | Backdrop;
  /** The Back button's label, or false for a screen without one. */
  back?: string | false;
  /** Replaces going back one screen. */
  onBack?: () => unknown;
  /** Sits at the end of the header. */
  actions?: ReactNode;
  /** Stays in view under the content, above the keyboard. */
  footer?: ReactNode;
  /** False for content that fills the screen, or scrolls by itself. */
  scroll?: boolean;
  /** False for content that runs to the screen's edges. */
  padded?: boolean;
  /** Keeps the content in a centred column. */
  maxWidth?: number;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

function Header({
  title,
  back = t.common.back,
  onBack,
  actions,
  dark,
}: FrameProps & { dark?: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const { isPhone, margin } = useLayout();
  const isCalm = useAudience() === 'parent';
  if (!title && !back && !actions) return null;
  return (
    <View style={[styles.header, isPhone && styles.phoneHeader, { paddingHorizontal: margin }]}>
      {back !== false && (
        <Button
          label={back}
          icon="ph:arrow-left"
          iconOnly={isPhone}
          tone={dark ? 'night' : undefined}
          size={isCalm ? 'small' : 'medium'}
          onPress={onBack ?? navigation.goBack}
        />
      )}
      <View style={styles.fill}>
        {typeof title === 'string' ? (
          <Text
            variant={isCalm ? 'heading' : 'title'}
            level={1}
            tone={dark ? 'white' : 'ink'}
            numberOfLines={2}
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {actions}
    </View>
  );
}

export function Screen(props: FrameProps): ReactNode {
  const { footer, scroll = true, padded = true, maxWidth, contentStyle, children } = props;
  const inherited = useAudience();
  const chosen = props.backdrop ?? (inherited === 'parent' ? 'parent' : 'wallpaper');
  const backdrop: Backdrop = typeof chosen === 'string' ? backdrops[chosen] : chosen;
  const { margin } = useLayout();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const main = useRef<View>(null);
  useEffect(() => {
    if (isFocused) takeFocus(main.current);
  }, [isFocused]);
  // An iOS scroll view can make its own room for the keyboard, and then also follows the caret.
  const followsCaret = Platform.OS === 'ios' && scroll && !footer;
  const column = [
    styles.column,
    { maxWidth },
    padded && { paddingHorizontal: margin, paddingBottom: margin },
  ];
  return (
    <AudienceContext value={backdrop.audience ?? 'child'}>
      <KeyboardRoom
        enabled={!followsCaret}

        style={[styles.screen, { backgroundColor: backdrop.color }]}
      >
        {isFocused && <StatusBar style={backdrop.dark ? 'light' : 'dark'} />}
        <Scene backdrop={backdrop} />
        <View
          ref={main}
          role="main"
          style={[
            styles.fill,
            { marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left },
          ]}
        >
          <Header {...props} dark={backdrop.dark} />
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              automaticallyAdjustKeyboardInsets={followsCaret}
              contentContainerStyle={[styles.scrolling, column, contentStyle]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.fill, column, contentStyle]}>{children}</View>
          )}
          {footer ? (
            <View style={[styles.column, styles.footer, { maxWidth, paddingHorizontal: margin }]}>
              {footer}
            </View>
          ) : null}
        </View>
      </KeyboardRoom>
    </AudienceContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.xl, paddingVertical: 18 },
  phoneHeader: { gap: space.md, paddingVertical: space.md },
  column: { width: '100%', marginHorizontal: 'auto' },
  scrolling: { flexGrow: 1, gap: space.lg, paddingTop: space.sm },
  footer: { gap: space.md, paddingTop: space.sm, paddingBottom: space.xl },
});
