// What a screen shows while it loads, when it has nothing, and when it failed.
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { t } from '../text/t';
import { useAudience } from './audience';
import { Button } from './button';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { useIsPhone } from './layout';
import { Owl } from './owl';
import { Text } from './text';
import { color, radius, space } from './tokens';

export function Loading({ label = t.common.loading }: { label?: string }): ReactNode {
  const accent = useAudience() === 'parent' ? color.teal : color.grape;
  return (
    <View style={styles.middle}>
      <View style={[styles.disc, styles.white]}>
        <ActivityIndicator size="large" color={accent} aria-label={label} />
      </View>
    </View>
  );
}

interface EmptyStateProps {
  title: string;
  message?: string;
  /** A parent sees this where a child sees the owl. */
  icon?: IconName;
  /** What to do next: a button, as a rule. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon = 'ph:tray',
  children,
}: EmptyStateProps): ReactNode {
  const audience = useAudience();
  const isPhone = useIsPhone();
  return (
    <View style={styles.middle}>
      {audience === 'child' && <Owl size={isPhone ? 96 : 132} />}
      <Card style={styles.card}>
        {audience === 'parent' && (
          <View style={styles.disc}>
            <Icon name={icon} size={34} tone="teal" />
          </View>
        )}
        <Text variant={audience === 'child' ? 'heading' : 'large'} level={2} center>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant={audience === 'child' ? 'lead' : 'body'} tone="soft" center>
            {message}
          </Text>
        )}
        {children}
      </Card>
    </View>
  );
}

interface ErrorStateProps {
  message?: string;
  onRetry?: () => unknown;
}

export function ErrorState({
  message = t.common.couldNotLoad,
  onRetry,
}: ErrorStateProps): ReactNode {
  const tone = useAudience() === 'parent' ? 'parent' : 'main';
  return (
    <EmptyState title={message} icon="ph:cloud-warning">
      {onRetry && (
        <Button label={t.common.tryAgain} icon="ph:arrow-clockwise" tone={tone} onPress={onRetry} />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  card: { alignItems: 'center', gap: space.md, width: '100%', maxWidth: 460 },
  disc: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: color.foam,
  },
  white: { backgroundColor: color.white },
});
