// The ways out of a friendship: unfriend, block and report.
import type { Schemas } from '@storytelling/api';
import { useState, type ReactNode } from 'react';
import { useReport } from '../../data/outbox-hooks';
import { useServerAction } from '../../data/server-hooks';
import { t } from '../../text/t';
import { Button } from '../../ui/button';
import { ReportSheet } from '../../ui/report-sheet';
import { useAppNavigation } from '../../ui/routes';
import { confirmBlock, confirmUnfriend } from '../../ui/sharing-questions';
import { Sheet } from '../../ui/sheet';

const { friends, blocks, reports } = t.sharing;

interface FriendOptionsProps {
  friend: Schemas['Person'];
  onClose: () => void;
}

export function FriendOptions({
  friend: { id: childId, nickname },
  onClose,
}: FriendOptionsProps): ReactNode {
  const navigation = useAppNavigation();
  const [isReporting, setIsReporting] = useState(false);
  const report = useReport();
  const thenLeave = { onSuccess: () => navigation.popTo('Friends') };
  const unfriend = useServerAction(
    'child',
    (api) => api.DELETE('/friends/{childId}', { params: { path: { childId } } }),
    thenLeave,
  );
  const block = useServerAction(
    'child',
    (api) => api.POST('/blocks', { body: { childId } }),
    thenLeave,
  );

  return (
    <Sheet title={nickname} onClose={onClose}>
      <Button
        label={friends.unfriend}
        icon="ph:user-minus"
        tone="cream"
        busy={unfriend.isPending}
        onPress={async () => (await confirmUnfriend(nickname, 'child')) && unfriend.mutate()}
      />
      <Button
        label={blocks.block}
        icon="ph:prohibit"
        tone="blush"
        busy={block.isPending}
        onPress={async () => (await confirmBlock(nickname, 'child')) && block.mutate()}
      />
      <Button
        label={reports.report}
        icon="ph:flag"
        tone="lilac"
        onPress={() => setIsReporting(true)}
      />
      {/* Inside this sheet, since iOS cannot open one modal while another closes. */}
      {isReporting && (
        <ReportSheet
          targets={[{ targetType: 'profile', targetId: childId, label: nickname }]}
          onReport={report}
          onClose={() => setIsReporting(false)}
        />
      )}
    </Sheet>
  );
}
