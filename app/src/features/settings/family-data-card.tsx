// Taking the family's data away, or deleting it.
import type { ReactNode } from 'react';
import { useServerAction } from '../../data/server-hooks';
import { useSessionActions } from '../../data/session-hooks';
import { serverUrl } from '../../platform/server-url';
import { download } from '../../platform/web-pages';
import { t } from '../../text/t';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { confirm } from '../../ui/confirm';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';

export function FamilyDataCard(): ReactNode {
  const words = t.account.data;
  const { forgetAccount } = useSessionActions();
  const exporting = useServerAction('parent', (api) => api.POST('/account/export/link'), {
    onSuccess: ({ path }) => download(serverUrl + path),
  });
  const deleting = useServerAction('parent', (api) => api.DELETE('/account'), {
    async onSuccess() {
      await forgetAccount();
      showToast(words.deleted, 'success');
    },
  });

  const askAndDelete = async (): Promise<void> => {
    const question = { title: words.question, message: words.warning, confirmLabel: words.confirm };
    if (await confirm({ ...question, danger: true, audience: 'parent' })) deleting.mutate();
  };

  return (
    <Card title={words.title}>
      <Text tone="soft">{words.intro}</Text>
      <Button
        label={words.download}
        icon="ph:download-simple"
        size="small"
        busy={exporting.isPending}
        onPress={() => exporting.mutate()}
      />
      <Button
        label={words.delete}
        icon="ph:trash"
        tone="danger"
        size="small"
        busy={deleting.isPending}
        onPress={askAndDelete}
      />
    </Card>
  );
}
