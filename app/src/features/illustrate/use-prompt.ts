// The server builds the prompt from synced text, so the page's latest words go up first.
import { useEffect } from 'react';
import { useDraftPart, useDrafts } from '../../data/draft-hooks';
import { useServerQuery, type ServerQuery } from '../../data/server-hooks';

const PATH = '/stories/{id}/pages/{pageId}/prompt';

export function usePrompt(storyId: string, pageId: string): ServerQuery<typeof PATH> {
  const drafts = useDrafts();
  useEffect(() => void drafts.sync(storyId), [drafts, storyId]);
  return useServerQuery('child', PATH, {
    params: { path: { id: storyId, pageId } },
    enabled: useDraftPart(storyId, ({ synced }) => synced) === true,
    // An earlier visit's prompt would show words that the child has since changed.
    gcTime: 0,
  });
}
