// The questions that a child or a parent is asked before blocking, unfriending or removing.
import { t } from '../text/t';
import type { Audience } from './audience';
import { confirm } from './confirm';

const { blocks, friends, comments } = t.sharing;

export function confirmBlock(nickname: string, audience: Audience): Promise<boolean> {
  const words = {
    title: blocks.question(nickname),
    message: blocks.hint,
    confirmLabel: blocks.block,
  };
  return confirm({ ...words, icon: 'ph:prohibit', danger: true, audience });
}

export function confirmUnfriend(nickname: string, audience: Audience): Promise<boolean> {
  const words = {
    title: friends.unfriendQuestion(nickname),
    message: friends.unfriendHint,
    confirmLabel: friends.unfriend,
  };
  return confirm({ ...words, icon: 'ph:user-minus', danger: true, audience });
}

export function confirmCommentRemoval(text: string, audience: Audience): Promise<boolean> {
  return confirm({
    title: comments.removeQuestion,
    message: text,
    confirmLabel: comments.remove,
    danger: true,
    audience,
  });
}
