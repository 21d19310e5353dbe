// How the parent hears that something waits: by mail, and by push to this device.
import type { ReactNode } from 'react';
import { useServerAction } from '../../data/server-hooks';
import { askForPushToken } from '../../platform/push';
import { t } from '../../text/t';
import { Card } from '../../ui/card';
import { SwitchRow } from '../../ui/option-rows';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';

export function NoticesCard({ mailOn, pushOn }: { mailOn: boolean; pushOn: boolean }): ReactNode {
  const words = t.account.notices;
  const mail = useServerAction('parent', (api, noticesByMail: boolean) =>
    api.PATCH('/account', { body: { noticesByMail } }),
  );
  const push = useServerAction('parent', async (api, wanted: boolean) => {
    if (!wanted) return api.DELETE('/account/push');
    const token = await askForPushToken?.(words.pushChannel);
    if (token) return api.PUT('/account/push', { body: { token } });
    showToast(words.pushDenied, 'warning');
    return {};
  });
  return (
    <Card title={words.title}>
      <Text tone="soft">{words.intro}</Text>
      <SwitchRow
        label={words.mail}
        icon="ph:envelope-simple"
        value={mail.isPending ? mail.variables : mailOn}
        onChange={mail.mutate}
      />
      {askForPushToken && (
        <SwitchRow
          label={words.push}
          description={words.pushHint}
          icon="ph:bell"
          value={push.isPending ? push.variables : pushOn}
          onChange={push.mutate}
        />
      )}
    </Card>
  );
}
