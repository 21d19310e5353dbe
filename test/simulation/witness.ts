// Stands at the server's door: hands each request in, and checks the story before and after.
import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import { isDeepStrictEqual } from 'node:util';
import type { Schemas } from '@storytelling/api';
import { limits } from '@storytelling/api/limits';
import type { Child } from '@storytelling/dev/families/family';
import { BrokenPromise, marksIn, type Ledger } from './ledger';
import type { Answer, Letter } from './network';
import type { Reach } from './rare-paths';

export type ServerStory = Schemas['Draft'] & { saved: Schemas['SavedWords'][] };

/** Changes a request's body at the door, to show that the checks notice a broken protocol. */
export type Sabotage = (
  route: string,
  body: Record<string, unknown>,
  story?: ServerStory,
) => Record<string, unknown>;

const ROOM = { 'page/': limits.PageCount.max, 'char/': limits.CharacterCount.max };
const count = (story: ServerStory, kind: string) =>
  Object.keys(story.cells).filter((key) => key.startsWith(kind)).length;

export class Witness {
  readonly stories = new Map<string, ServerStory>();
  hasSavedWords = false;
  onChange = (_storyId: string) => {};
  private readonly seenRequests = new Set<unknown>();
  private readonly submitted = new Map<unknown, object>();
  private readonly gone = new Set<string>();

  constructor(
    private readonly child: Child,
    private readonly ledger: Ledger,
    private readonly reach: Reach,
    private readonly sabotage?: Sabotage,
  ) {}

  deliver = async ({ method, path, headers, body }: Letter): Promise<Answer> => {
    const [, kind, id = '', route = ''] = path.split('/');
    const before = this.stories.get(id);
    const sent = body && (this.sabotage?.(route, body, before) ?? body);
    const answer = await this.ask({ method, path, headers, body: sent });
    const { status } = answer;
    if (status >= 500) throw new Error(`${method} ${path} answered ${status}`);
    if (status === 401) this.reach('signed out by a 401');
    if (status === 410 && route === 'sync') this.reach('edit reached a deleted story');
    if (status === 422 && route === 'comments') this.reach('comment refused');
    if (status >= 300 || method === 'GET' || kind !== 'stories' || route === 'like') return answer;

    const requestId = body?.batchId ?? body?.requestId ?? body?.id;
    const isRepeat = requestId !== undefined && this.seenRequests.has(id + requestId);
    this.seenRequests.add(id + requestId);
    if (route === 'comments') {
      if (isRepeat) this.reach('comment repeated');
      return answer;
    }

    const after = await this.look(id);
    if (after?.version !== before?.version) this.onChange(id);
    if (isRepeat) {
      this.reach(route === 'sync' ? 'batch repeated' : 'finish repeated');
      if (after?.version !== before?.version)
        throw new BrokenPromise(3, `a repeated ${route} took effect`);
    }
    // Deleting a story is meant to take all that the server holds of it.
    if (!after) this.ledger.release(before);
    else this.check(before, after);
    if (before && after)
      this.notePaths(route, before, after, JSON.parse(answer.text || '{}').setAside);
    return answer;
  };

  /** Plain `node:http`: `fetch` would take most of a seed's time. */
  private async ask({ method, path, headers, body }: Letter): Promise<Answer> {
    const sending = request(this.child.url + path, { method, headers }).end(JSON.stringify(body));
    const [reply] = (await once(sending, 'response')) as [IncomingMessage];
    return {
      status: reply.statusCode ?? 0,
      type: reply.headers['content-type'] ?? '',
      text: await text(reply),
    };
  }

  private async look(id: string) {
    const get = async (part: string) =>
      JSON.parse(
        (
          await this.ask({
            method: 'GET',
            path: `/stories/${id}/${part}`,
            headers: this.child.headers,
          })
        ).text,
      );
    const { story } = await get('draft');
    if (!story) return void this.stories.delete(id);
    const saved = story.savedCount ? (await get('saved')).items : [];
    this.hasSavedWords ||= saved.length > 0;
    this.stories.set(id, { ...story, saved });
    return this.stories.get(id);
  }

  private check(before: ServerStory | undefined, after: ServerStory) {
    if (after.status !== 'draft') {
      const submitted = this.submitted.get(after.submissionId) ?? after.cells;
      this.submitted.set(after.submissionId, submitted);
      if (!isDeepStrictEqual(submitted, after.cells)) {
        throw new BrokenPromise(2, `a story changed while it was ${after.status}`);
      }
    }
    for (const [kind, most] of Object.entries(ROOM)) {
      if (count(after, kind) > most) throw new BrokenPromise(3, `more than ${most} of ${kind}`);
    }
    if (count(after, 'page/') === 0) throw new BrokenPromise(3, 'a story has no page');

    const live = marksIn(after.cells);
    const returned = live.find(
      (mark) => this.gone.has(after.id + mark) && !this.ledger.mayReturn.has(mark),
    );
    if (returned && !this.ledger.editsMayRepeat) {
      throw new BrokenPromise(3, `${returned} was written a second time`);
    }
    for (const mark of marksIn(before?.cells))
      if (!live.includes(mark)) this.gone.add(after.id + mark);
  }

  private notePaths(
    route: string,
    before: ServerStory,
    after: ServerStory,
    setAside: string[] = [],
  ) {
    if (before.status === 'approved' && after.status === 'draft')
      this.reach('approved story reopened');
    if (before.status === 'pending' && after.status === 'draft') {
      this.reach(route === 'decision' ? 'story declined' : 'story taken back');
    }
    for (const key of setAside) {
      if (after.status !== 'draft') this.reach('edit reached a closed story');
      else if (/^(page|char)/.test(key)) {
        this.reach(key in before.cells ? 'unseen words overwritten' : 'no room in the story');
      }
    }
  }
}
