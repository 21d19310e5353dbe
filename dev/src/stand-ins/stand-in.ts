// What every stand-in is given, and what it gives back.
import type { Hono } from 'hono';
import type { Outages } from './outages';

export type Surroundings = {
  /** Where stand-ins keep their keys and records. */
  dir: string;
  /** The stand-ins' address, for the server and for browsers. */
  url: string;
  serverUrl: string;
  outages: Outages;
};

export type StandIn = {
  routes: Hono;
  /** The server's environment that points its real adapter at this stand-in. */
  settings: Record<string, string>;
};

export const BUNDLE_ID = 'com.example.storytelling';
