// The likes and comments that a story has to show, if it is approved and shared.
import type { Schemas } from '@storytelling/api';
import { useServerQuery } from '../../../data/server-hooks';

type Standing = Pick<Schemas['Story'], 'status' | 'visibility'>;

export function useReactions(id: string, story?: Standing): Schemas['Reactions'] | undefined {
  const isShared = story?.status === 'approved' && story.visibility !== 'family';
  const { data } = useServerQuery('child', '/stories/{id}/reactions', {
    params: { path: { id } },
    enabled: isShared,
  });
  return isShared ? data : undefined;
}
