// Likes, comments and reports, for screens. Each shows at once and is sent when it can be.
import type { Schemas } from '@storytelling/api';
import { useStore } from 'zustand';
import { t } from '../text/t';
import type { Action, Entry } from './outbox';
import { useChildSpace, useData } from './tablet-context';

interface Likes {
  liked: boolean;
  likeCount: number;
}

interface CommentBox {
  queued: { id: string; text: string }[];
  /** The oldest comment that the server turned down. It stays until it is dismissed. */
  refused: { id: string; text: string; code: string } | null;
  send(text: string): void;
  dismissRefused(): void;
}

function useEntries(): Entry[] {
  return useStore(useChildSpace().outbox.state, (state) => state.entries);
}

function useQueue(): (action: Action) => void {
  const { tablet, toast } = useData();
  const { outbox } = useChildSpace();
  return (action) => {
    if (!tablet.connection.isOnline()) toast(t.sync.queued[action.kind], 'info');
    void outbox.add(action);
  };
}

/** The server's figures, with this child's waiting tap on top. */
export function useLike(storyId: string, server: Likes): Likes & { toggle(): void } {
  const queue = useQueue();
  const taps = useEntries().filter((entry) => entry.kind === 'like');
  const liked = taps.findLast((tap) => tap.storyId === storyId)?.liked ?? server.liked;
  return {
    liked,
    likeCount: server.likeCount + Number(liked) - Number(server.liked),
    toggle: () => queue({ kind: 'like', storyId, liked: !liked }),
  };
}

export function useCommentBox(storyId: string): CommentBox {
  const queue = useQueue();
  const { outbox } = useChildSpace();
  const comments = useEntries()
    .filter((entry) => entry.kind === 'comment')
    .filter((comment) => comment.storyId === storyId);
  const [refused = null] = comments.flatMap(({ id, text, refusedWith: code }) =>
    code ? { id, text, code } : [],
  );
  return {
    queued: comments.filter((comment) => !comment.refusedWith),
    refused,
    send: (text) => queue({ kind: 'comment', storyId, text }),
    dismissRefused: () => refused && outbox.remove(refused.id),
  };
}

export function useReport(): (report: Schemas['NewReport']) => void {
  const queue = useQueue();
  return (report) => queue({ kind: 'report', report });
}

/** What this child has reported while the server has yet to hear of it. Screens hide these. */
export function useReportedIds(): string[] {
  return useEntries().flatMap((entry) => (entry.kind === 'report' ? entry.report.targetId : []));
}
