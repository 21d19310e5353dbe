// Someone who calls the server. Each has a cache of their own, so nobody sees another's replies.
import type { Api } from '@storytelling/api';
import { QueryClient } from '@tanstack/react-query';
import { failureOf } from './failure';

export type ActorName = 'public' | 'device' | 'child' | 'parent';

export interface Actor {
  api: Api;
  queries: QueryClient;
}

export function createActor(api: Api, caching?: { gcTime: number }): Actor {
  const queries = new QueryClient({
    defaultOptions: {
      // The browser's idea of being online is not trusted, and reconnecting refetches everything.
      queries: {
        ...caching,
        networkMode: 'always',
        retry: (failures, error) => failures < 1 && failureOf(error)?.kind === 'server',
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return { api, queries };
}

export const queryKey = (path: string, params?: unknown): unknown[] => [path, params ?? null];
