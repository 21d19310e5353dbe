// The typed client for the server's routes. Everything else in this package is written by `npm run api`.
import createClient, { type Client, type ClientOptions } from 'openapi-fetch';
import type { components, paths } from './schema';

export type Schemas = components['schemas'];
export type Paths = paths;
export type Api = Client<paths>;

export function createApi(options: ClientOptions): Api {
  return createClient<paths>(options);
}
