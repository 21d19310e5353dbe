// One page's picture, from Generate until the child attaches or discards it.
import type { Api, Schemas } from '@storytelling/api';
import { useEffect, useEffectEvent, useState } from 'react';
import { useOnlineGuard } from '../../data/connection-hooks';
import { useDrafts } from '../../data/draft-hooks';
import { pictureOnEasel, type Draft } from '../../data/drafts/draft';
import { useApi, useServerAction, useServerQuery } from '../../data/server-hooks';
import { refusalOf, unwrap } from '../../data/server/failure';
import { newId } from '../../platform/ids';
import { t } from '../../text/t';
import { showToast } from '../../ui/toast';
import type { PictureStyle } from './style-picker';

const POLL_MS = 700;
const PATIENCE_MS = 90_000;

type Illustration = Schemas['Illustration'];

export interface Painting {
  /** Being painted, or ready and waiting for the child's choice. */
  onEasel?: Pick<Illustration, 'id' | 'status' | 'url' | 'source'>;
  failure?: Illustration['failure'];
  busy: boolean;
  generate(style: PictureStyle): void;
  discard(id: string): void;
}

export function usePainting(draft: Draft, pageId: string, pageNumber: number): Painting {
  const api = useApi('child');
  const drafts = useDrafts();
  const isOnline = useOnlineGuard();
  // The id changes only once the server has taken it, so a tap after a lost reply paints no second.
  const [nextId, setNextId] = useState(newId);
  const [watched, watch] = useState<Painting['onEasel']>();

  const { data: latest } = useServerQuery('child', '/illustrations/{id}', {
    params: { path: { id: watched?.id ?? '' } },
    enabled: watched !== undefined,
    refetchInterval: ({ state }) =>
      (state.data?.status ?? 'generating') === 'generating' && POLL_MS,
    gcTime: 0,
  });
  const picture = latest ?? watched;
  const onEasel =
    picture?.status === 'generating' || picture?.status === 'ready' ? picture : undefined;
  const left = pictureOnEasel(draft, pageId);
  if (!onEasel && left && left.id !== watched?.id) watch(left);

  const path = { id: draft.id };
  const start = useServerAction(
    'child',
    (server, style: PictureStyle) =>
      server.POST('/stories/{id}/illustrations', {
        params: { path },
        body: { id: nextId, pageId, style },
      }),
    {
      onSuccess(started) {
        watch(started);
        setNextId(newId());
      },
    },
  );
  const discard = useServerAction('child', (server, id: string) =>
    server.DELETE('/illustrations/{id}', { params: { path: { id } } }),
  );

  // The counter and the editor follow the draft, whether or not the live connection is up.
  const status = latest?.status;
  useEffect(() => void (status && drafts.refresh(draft.id)), [status, drafts, draft.id]);

  const onLeaving = useEffectEvent(() => {
    if (onEasel?.status !== 'generating') return;
    void tellWhenDone(api, onEasel.id, pageNumber).then(() => drafts.refresh(draft.id));
  });
  useEffect(() => () => onLeaving(), []);

  return {
    onEasel,
    failure: start.isPending ? null : latest?.failure,
    busy: start.isPending || discard.isPending,
    generate: (style) => isOnline() && start.mutate(style),
    discard: (id) => isOnline() && discard.mutate(id),
  };
}

/** Goes on after the sheet has closed, and through a short loss of the connection. */
async function tellWhenDone(api: Api, id: string, pageNumber: number): Promise<void> {
  for (let waited = 0; waited < PATIENCE_MS; waited += POLL_MS) {
    await new Promise((resolve) => setTimeout(resolve, POLL_MS));
    const asking = unwrap(api.GET('/illustrations/{id}', { params: { path: { id } } }));
    const picture = await asking.catch((error: unknown) => (refusalOf(error) ? 'gone' : undefined));
    if (picture === 'gone' || picture?.status === 'discarded') return;
    if (picture?.failure) return showToast(t.illustrate.failures[picture.failure], 'error');
    if (picture?.url) return showToast(t.illustrate.readyFor(pageNumber), 'success');
  }
}
