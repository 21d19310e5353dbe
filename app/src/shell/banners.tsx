// The strip above every screen that says when the server or the device's storage is out of reach.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useConnection, useStorageWarning } from '../data/connection-hooks';
import { useSession } from '../data/session-hooks';
import { t } from '../text/t';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { useAnnouncement } from '../ui/notice';
import { Text } from '../ui/text';
import { color, space } from '../ui/tokens';

const looks = {
  offline: { icon: 'ph:wifi-slash', fill: 'night', ink: 'white' },
  unreachable: { icon: 'ph:cloud-slash', fill: 'night', ink: 'white' },
  storage: { icon: 'ph:warning', fill: 'berry', ink: 'white' },
} as const;

function Banner({ trouble }: { trouble: keyof typeof looks }): ReactNode {
  const { top } = useSafeAreaInsets();
  const { retry } = useConnection();
  const { icon, fill, ink } = looks[trouble];
  const text = t.family.banners[trouble];
  useAnnouncement(text);
  return (
    <View role="alert" style={{ paddingTop: top, backgroundColor: color[fill] }}>
      <View style={styles.strip}>
        <Icon name={icon} size={20} tone={ink} />
        <Text variant="tile" tone={ink} style={styles.words}>
          {text}
        </Text>
        {trouble === 'unreachable' && (
          <Button
            label={t.common.tryAgain}
            icon="ph:arrow-clockwise"
            tone="night"
            style={styles.retry}
            size="small"
            onPress={retry}
          />
        )}
      </View>
    </View>
  );
}

export function Banners({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const { status } = useConnection();
  const isSignedIn = useSession().account !== null;
  const state = useStorageWarning() ? 'storage' : status;
  // Welcome has a retry of its own.
  const trouble = isSignedIn && state !== 'online' && state;
  return (
    <View style={styles.app}>
      {trouble && <Banner trouble={trouble} />}
      <SafeAreaInsetsContext value={trouble ? { ...insets, top: 0 } : insets}>
        <View style={styles.rest}>{children}</View>
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, backgroundColor: color.night },
  rest: { flex: 1 },
  retry: { margin: space.xs, boxShadow: 'none' },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  words: { flexShrink: 1, paddingVertical: space.sm },
});
