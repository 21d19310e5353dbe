// A stand-in for OpenAI's Images API, stable-diffusion.cpp's server or LocalAI, with their failures.
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { Hono, type HonoRequest } from 'hono';
import sharp from 'sharp';
import { DIALECTS, type Fault, type Received } from './dialects';

/** What happens to one request. `flagged` and `no_verdict` are for the moderation route. */
type Turn =
  | 'ok'
  | 'refusal'
  | 'quota_gone'
  | 'server_error'
  | 'hang'
  | 'empty_body'
  | 'empty_list'
  | 'not_a_picture'
  | 'endless_reply'
  | 'enormous_picture'
  | 'flagged'
  | 'no_verdict'
  | { retryAfterSeconds: number };

export interface ImageApiStandIn {
  /** The painter's settings that point it here. */
  settings: Record<string, string | undefined>;
  /** Every POST since the last `play`. `hungUp` settles once its connection is done with. */
  received: (Received & { hungUp: Promise<unknown> })[];
  /** Scripts the coming POSTs, in order. The last turn repeats. */
  play(...turns: [Turn, ...Turn[]]): void;
  stop(): Promise<void>;
}

export async function startImageApi(name: keyof typeof DIALECTS): Promise<ImageApiStandIn> {
  const dialect = DIALECTS[name];
  const received: ImageApiStandIn['received'] = [];
  let script: Turn[] = ['ok'];

  const refuse = (fault: Fault) => Response.json(dialect.errorBody(fault), fault);

  async function answer({ route, fields }: Received): Promise<Response> {
    if (route === 'moderations') return Response.json({ results: [{ flagged: false }] });
    const objection = dialect.objection?.(fields);
    if (objection) return refuse(objection);
    if (dialect.answersWithLink?.(fields)) return listOf({ url: '/generated-images/1.png' });
    const [width = 512, height = 512] = String(fields.size).split('x').map(Number);
    return plainPicture(width, height);
  }

  const app = new Hono()
    .basePath('/v1')
    .use(async (c, next) => {
      if (!dialect.key || c.req.header('authorization') === `Bearer ${dialect.key}`) return next();
      const type = 'invalid_request_error';
      return refuse({ status: 401, type, code: 'invalid_api_key', message: 'Incorrect API key.' });
    })
    .get('/models', () => listOf({ id: dialect.model, object: 'model' }))
    .post('/:route{.+}', async (c) => {
      const route = c.req.param('route');
      if (!dialect.routes.includes(route)) return c.notFound();
      const request = { route, ...(await contentOf(c.req)) };
      const hungUp = once(c.req.raw.signal, 'abort');
      const turn = script[received.length] ?? script.at(-1) ?? 'ok';
      received.push({ ...request, hungUp });
      if (turn === 'hang') await hungUp;
      if (turn === 'ok' || turn === 'hang') return answer(request);
      if (turn !== 'server_error') return mishap(turn);
      return refuse({ status: 500, type: 'server_error', message: `No ${request.fields.prompt}` });
    });

  const server = createServer(getRequestListener(app.fetch, { overrideGlobalObjects: false }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    settings: {
      PAINTER: name,
      IMAGE_API_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
      IMAGE_API_KEY: dialect.key,
      IMAGE_MODEL: dialect.model,
    },
    received,
    play(...turns) {
      script = turns;
      received.length = 0;
    },
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

async function contentOf(request: HonoRequest): Promise<Omit<Received, 'route'>> {
  if (request.header('content-type')?.startsWith('multipart/form-data')) {
    const { 'image[]': files = [], ...fields } = await request.parseBody();
    const bytes = await Promise.all((files as File[]).map((file) => file.arrayBuffer()));
    return { fields, references: bytes.map((file) => Buffer.from(file)) };
  }
  const fields = await request.json<{ ref_images?: string[] }>();
  return { fields, references: (fields.ref_images ?? []).map((png) => Buffer.from(png, 'base64')) };
}

function listOf(...data: object[]): Response {
  return Response.json({ created: Math.floor(Date.now() / 1000), data });
}

async function plainPicture(width: number, height: number): Promise<Response> {
  const png = sharp({ create: { width, height, channels: 3, background: 'skyblue' } }).png();
  return listOf({ b64_json: (await png.toBuffer()).toString('base64') });
}

/**
 * The self-hosted servers never refuse or ration. Behind a gateway that does, those errors arrive
 * in OpenAI's form, so that form is used for all three.
 */
function mishap(turn: Exclude<Turn, 'ok' | 'hang' | 'server_error'>): Response | Promise<Response> {
  const refuse = (status: Fault['status'], type: string, code: string, headers = {}) =>
    Response.json(DIALECTS.openai.errorBody({ status, type, code, message: code }), {
      status,
      headers,
    });

  switch (turn) {
    case 'refusal':
      return refuse(400, 'image_generation_user_error', 'moderation_blocked');
    case 'quota_gone':
      return refuse(429, 'insufficient_quota', 'insufficient_quota');
    case 'empty_body':
      return new Response('', { headers: { 'content-type': 'application/json' } });
    case 'empty_list':
      return listOf();
    case 'not_a_picture':
      return listOf({ b64_json: btoa('<html>Please sign in</html>') });
    case 'endless_reply': {
      const blanks = new ReadableStream({ pull: (to) => to.enqueue(Buffer.alloc(1 << 20, ' ')) });
      return new Response(blanks, { headers: { 'content-type': 'application/json' } });
    }
    case 'enormous_picture':
      return plainPicture(4000, 3000);
    case 'flagged':
      return Response.json({ results: [{ flagged: true }] });
    case 'no_verdict':
      return Response.json({ results: [] });
    default:
      return refuse(429, 'requests', 'rate_limit_exceeded', {
        'retry-after': turn.retryAfterSeconds,
      });
  }
}
