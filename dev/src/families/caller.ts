// Someone who calls the server, or the stand-ins' controls, with their own headers.
export interface Reply<Body = unknown> {
  status: number;
  /** Parsed JSON, or the bytes of any other reply. */
  body: Body;
  headers: Headers;
  request: string;
}

export class Caller {
  constructor(
    readonly url: string,
    readonly token?: string,
    readonly childId?: string,
  ) {}

  get headers(): Record<string, string> {
    return {
      ...(this.token && { authorization: `Bearer ${this.token}` }),
      ...(this.childId && { 'x-child-id': this.childId }),
    };
  }

  async send<Body>(method: string, path: string, json?: unknown): Promise<Reply<Body>> {
    const response = await fetch(new URL(path, this.url), {
      method,
      headers: {
        ...this.headers,
        ...(json !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(json),
    });
    const { status, headers } = response;
    const body: unknown = headers.get('content-type')?.includes('json')
      ? await response.json()
      : Buffer.from(await response.arrayBuffer());
    return { status, headers, body: body as Body, request: `${method} ${path}` };
  }

  get = <Body>(path: string): Promise<Reply<Body>> => this.send('GET', path);
  post = <Body>(path: string, json?: unknown): Promise<Reply<Body>> =>
    this.send('POST', path, json);
  put = <Body>(path: string, json?: unknown): Promise<Reply<Body>> => this.send('PUT', path, json);
  patch = <Body>(path: string, json?: unknown): Promise<Reply<Body>> =>
    this.send('PATCH', path, json);
  delete = <Body>(path: string): Promise<Reply<Body>> => this.send('DELETE', path);
}

/** The body of a call that has to succeed. */
export async function ok<Body>(call: Promise<Reply<Body>>): Promise<Body> {
  const { status, body, request } = await call;
  if (status >= 300) throw new Error(`${request} answered ${status}: ${JSON.stringify(body)}`);
  return body;
}
