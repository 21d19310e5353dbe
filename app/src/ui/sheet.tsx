// A panel that rises over the screen. Render it to open it, as a route or inside a screen.
import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useState, type ReactNode } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../text/t';
import { useAudience } from './audience';
import { Button } from './button';
import { ANY_ORIENTATION, ConfirmHost, useIsAsking } from './confirm';
import { Icon, type IconName } from './icon';
import { useIsPhone } from './layout';
import { useEntrance } from './motion';
import { Text } from './text';
import { ToastHost } from './toast';
import { color, radius, space } from './tokens';

interface SheetProps {
  title: string;
  icon?: IconName;
  onClose: () => void;
  /** Nearly as wide as a tablet, for a sheet that is a workplace rather than a question. */
  wide?: boolean;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

const looks = {
  child: { panel: color.paper, footer: color.cream, close: 'cream' },
  parent: { panel: color.white, footer: color.parent, close: 'outline' },
} as const;

/** A tap beside a sheet this new is the rest of the double tap that opened it. */
const SETTLING_MS = 500;

function Panel({ title, icon, onClose, wide, footer, children }: SheetProps): ReactNode {
  const isPhone = useIsPhone();
  const insets = useSafeAreaInsets();
  const look = looks[useAudience()];
  const translateY = useEntrance().interpolate({ inputRange: [0, 1], outputRange: [48, 0] });
  const [openedAt] = useState(Date.now);
  const isDocked = wide || isPhone;
  const sides = { paddingHorizontal: isPhone ? space.lg : 36 };
  const floor = { paddingBottom: space.xl + (isDocked ? insets.bottom : space.sm) };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <View
        style={[styles.place, { paddingTop: insets.top + space.xxl }, !isDocked && styles.floating]}
      >
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => Date.now() - openedAt > SETTLING_MS && onClose()}
        />
        <Animated.View
          style={[
            styles.panel,
            isDocked && styles.docked,
            {
              maxWidth: wide ? 1040 : 640,
              backgroundColor: look.panel,
              transform: [{ translateY }],
            },
          ]}
        >
          <View style={[styles.header, sides]}>
            {icon && <Icon name={icon} size={isPhone ? 36 : 48} tone="grape" />}
            <Text variant={wide && !isPhone ? 'title' : 'heading'} level={2} style={styles.title}>
              {title}
            </Text>
            <Button
              label={t.common.close}
              icon="ph:x"
              iconOnly={isPhone}
              tone={look.close}
              onPress={onClose}
            />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, sides, !footer && floor]}
          >
            {children}
          </ScrollView>
          {footer ? (
            <View style={[styles.footer, sides, floor, { backgroundColor: look.footer }]}>
              {footer}
            </View>
          ) : null}
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  );
}

/** True behind the PIN pad, which cannot cover a sheet as it covers a screen. */
export const LockedContext = createContext(false);

export function Sheet(props: SheetProps): ReactNode {
  const isLocked = use(LockedContext);
  // A browser puts a question beside the sheet. On a device it is inside, and would be hidden too.
  const isCovered = useIsAsking() && Platform.OS === 'web';
  return (
    <Modal
      transparent
      statusBarTranslucent
      visible={useIsFocused() && !isLocked}
      aria-label={props.title}
      aria-hidden={isCovered}
      supportedOrientations={ANY_ORIENTATION}
      onRequestClose={props.onClose}
    >
      <SafeAreaProvider>
        <Panel {...props} />
        <ConfirmHost />
        <ToastHost />
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: color.scrim },
  place: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  floating: { justifyContent: 'center', paddingBottom: space.xxl },
  panel: { width: '100%', flexShrink: 1, overflow: 'hidden', borderRadius: radius.card },
  docked: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingTop: space.xxl,
    paddingBottom: space.sm,
  },
  title: { flex: 1 },
  content: { gap: space.lg, paddingTop: space.md, paddingBottom: space.xl },
  footer: { gap: space.md, paddingTop: space.lg },
});
