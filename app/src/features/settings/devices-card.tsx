// The account's signed-in devices, each with its Sign out.
import type { Schemas } from '@storytelling/api';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServerAction } from '../../data/server-hooks';
import { useHasUnsentWork, useSessionActions } from '../../data/session-hooks';
import { timeAgo } from '../../text/dates';
import { t } from '../../text/t';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { confirm } from '../../ui/confirm';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';

type Device = Schemas['SignedInDevice'];

const words = t.account.devices;

function DeviceRow({ id, name, seenAt, isThisDevice }: Device): ReactNode {
  const { signOut } = useSessionActions();
  const hasUnsentWork = useHasUnsentWork() && isThisDevice;
  const remove = useServerAction('parent', (api) =>
    api.DELETE('/account/devices/{id}', { params: { path: { id } } }),
  );
  const shownName = name ?? words.unnamed;
  const spokenName = isThisDevice ? words.here : shownName;

  const askAndSignOut = async (): Promise<void> => {
    const sure = await confirm({
      title: words.question(spokenName),
      message: hasUnsentWork ? words.unsent : words.afterwards,
      confirmLabel: words.signOut,
      icon: 'ph:sign-out',
      danger: hasUnsentWork,
      audience: 'parent',
    });
    if (!sure) return;
    if (isThisDevice) await signOut();
    else remove.mutate();
  };

  return (
    <View style={styles.row}>
      <Icon name="ph:device-tablet" size={28} tone={isThisDevice ? 'teal' : 'soft'} />
      <View style={styles.words}>
        <Text variant="small">{shownName}</Text>
        <Text variant="hint">
          {isThisDevice ? words.thisDevice : words.lastUsed(timeAgo(seenAt))}
        </Text>
      </View>
      <Button
        label={words.signOut}
        spokenLabel={words.signOutOf(spokenName)}
        size="small"
        busy={remove.isPending}
        onPress={askAndSignOut}
      />
    </View>
  );
}

export function DevicesCard({ devices }: { devices: Device[] }): ReactNode {
  const thisOneFirst = [...devices].sort((a, b) => Number(b.isThisDevice) - Number(a.isThisDevice));
  return (
    <Card title={words.title}>
      {thisOneFirst.map((device) => (
        <DeviceRow key={device.id} {...device} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
