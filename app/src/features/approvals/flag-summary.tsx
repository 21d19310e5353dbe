// Tells the parent, before they read, what the filter found and where.
import type { Schemas } from '@storytelling/api';
import type { ReactNode } from 'react';
import { t } from '../../text/t';
import { Notice } from '../../ui/notice';
import { describeFlag } from './flags';

const QUOTED = 3;

export function FlagSummary({ story, flags }: Schemas['Review']): ReactNode {
  if (flags.length === 0) return null;
  const lines = flags.slice(0, QUOTED).map((flag) => describeFlag(story, flag));
  if (flags.length > QUOTED) lines.push(t.approvals.moreFlags);
  return <Notice kind="warning" title={t.approvals.flags(flags.length)} text={lines.join('\n')} />;
}
