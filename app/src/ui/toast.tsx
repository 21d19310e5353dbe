// Short messages that slide in from the top, and are read out by a screen reader.
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
  type ToastShowParams,
} from 'react-native-toast-message';
import { Icon } from './icon';
import { useReducedMotion } from './motion';
import { messageLooks, useAnnouncement, type MessageKind } from './notice';
import { Text } from './text';
import { color, radius, raised, space } from './tokens';

/** Long enough for a beginning reader. */
const VISIBLE_MS = 6000;

let showing: ToastShowParams | undefined;

export function showToast(text: string, kind: MessageKind = 'info'): void {
  showing = { type: 'message', text1: text, props: { kind }, onHide: () => (showing = undefined) };
  Toast.show(showing);
}

function Message({ text, kind }: { text?: string; kind: MessageKind }): ReactNode {
  const { icon, fill, ink } = messageLooks[kind];
  useAnnouncement(text);
  return (
    <View accessible role="alert" style={[styles.toast, raised(fill)]}>
      <Icon name={icon} tone={ink} />
      <Text variant="lead" tone={ink} style={styles.words}>
        {text}
      </Text>
    </View>
  );
}

const config: ToastConfig = {
  // The library only moves a hidden toast off the screen, where a screen reader would still find it.
  message: ({ isVisible, text1, props }: ToastConfigParams<{ kind: MessageKind }>) =>
    isVisible && <Message text={text1} kind={props.kind} />,
};

/** Shows a toast that came before any host was up, or whose sheet has closed. */
function handOver(): void {
  if (showing) Toast.show(showing);
}

/** One sits at the app's root and one in each sheet, since a sheet covers the root. */
export function ToastHost({ isRoot }: { isRoot?: boolean }): ReactNode {
  const { top } = useSafeAreaInsets();
  const reduced = useReducedMotion();
  useEffect(() => {
    if (isRoot) handOver();
    return handOver;
  }, [isRoot]);
  return (
    <View style={styles.host}>
      <Toast
        config={config}
        topOffset={top + space.lg}
        visibilityTime={VISIBLE_MS}
        swipeable={false}
        animationConfig={{ type: 'timing', duration: reduced ? 0 : 200 }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    maxWidth: 560,
    marginHorizontal: space.lg,
    paddingVertical: space.md,
    paddingHorizontal: space.xl,
    borderRadius: radius.tile,
    borderWidth: 3,
    borderColor: color.white,
    pointerEvents: 'none',
  },
  words: { flexShrink: 1 },
});
