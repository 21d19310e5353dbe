// Block and Report, as a parent does them on a child's behalf.
import type { Schemas } from '@storytelling/api';
import { useState, type ReactNode } from 'react';
import { useServerAction } from '../../data/server-hooks';
import { t } from '../../text/t';
import { ReportSheet } from '../../ui/report-sheet';
import { confirmBlock } from '../../ui/sharing-questions';
import { RowButton } from './row-button';

interface ProtectButtonsProps {
  /** The parent's own child. */
  childId: string;
  other: Schemas['Person'];
  /** Reports this comment, rather than the other child's profile. */
  commentId?: string;
}

export function ProtectButtons({ childId, other, commentId }: ProtectButtonsProps): ReactNode {
  const [isReporting, setIsReporting] = useState(false);
  const params = { path: { id: childId } };
  const block = useServerAction('parent', (api) =>
    api.POST('/parent/children/{id}/blocks', { params, body: { childId: other.id } }),
  );
  const report = useServerAction('parent', (api, body: Schemas['NewReport']) =>
    api.POST('/parent/children/{id}/reports', { params, body }),
  );
  const target = {
    targetType: commentId ? 'comment' : 'profile',
    targetId: commentId ?? other.id,
    label: other.nickname,
  } as const;
  return (
    <>
      <RowButton
        label={t.sharing.blocks.block}
        about={other.nickname}
        icon="ph:prohibit"
        tone="quiet"
        busy={block.isPending}
        onPress={async () => (await confirmBlock(other.nickname, 'parent')) && block.mutate()}
      />
      <RowButton
        label={t.sharing.reports.report}
        about={other.nickname}
        icon="ph:flag"
        tone="quiet"
        onPress={() => setIsReporting(true)}
      />
      {isReporting && (
        <ReportSheet
          targets={[target]}
          onReport={report.mutateAsync}
          onClose={() => setIsReporting(false)}
        />
      )}
    </>
  );
}
