// Messages that stay on the screen: an error beside a control, and a tinted notice.
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { color, radius, space } from './tokens';

export const messageLooks = {
  info: { icon: 'ph:info', fill: 'sky', ink: 'ink' },
  success: { icon: 'ph:check-circle-fill', fill: 'mint', ink: 'onMint' },
  warning: { icon: 'ph:warning', fill: 'butter', ink: 'onButter' },
  error: { icon: 'ph:warning-circle', fill: 'blush', ink: 'onBlush' },
} as const;

export type MessageKind = keyof typeof messageLooks;

/** Speaks a text as it appears, on iOS and Android. A browser does that for an alert or a status. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

export function ErrorText({ text }: { text: string }): ReactNode {
  useAnnouncement(text);
  return (
    <View accessible role="alert" style={styles.error}>
      <Icon name="ph:warning-circle-fill" size={20} tone="berry" />
      <Text variant="hint" tone="berry" style={styles.words}>
        {text}
      </Text>
    </View>
  );
}

interface NoticeProps {
  kind?: MessageKind;
  icon?: IconName;
  title?: string;
  text: string;
  style?: StyleProp<ViewStyle>;
}

export function Notice({ kind = 'info', icon, title, text, style }: NoticeProps): ReactNode {
  const look = messageLooks[kind];
  const isError = kind === 'error';
  useAnnouncement(isError ? text : undefined);
  return (
    <View
      accessible
      role={isError ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: color[look.fill] }, style]}
    >
      <Icon name={icon ?? look.icon} size={22} tone={look.ink} />
      <View style={styles.words}>
        {title !== undefined && (
          <Text variant="small" tone={look.ink}>
            {title}
          </Text>
        )}
        <Text variant={title === undefined ? 'body' : 'hint'} tone={look.ink}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: 6 },
  notice: {
    flexDirection: 'row',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.thumbnail,
  },
  words: { flexShrink: 1, gap: space.xs },
});
