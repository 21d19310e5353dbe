// A screen's calls to the server, typed by their path.
import type { Api, Paths } from '@storytelling/api';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { refusalText } from '../text/refusals';
import { queryKey, type Actor, type ActorName } from './server/actor';
import { failureOf, refusalOf, unwrap, type Problem } from './server/failure';
import { useData, useTabletState } from './tablet-context';

type JsonRoute<Reply> = { responses: { 200: { content: { 'application/json': Reply } } } };
type PathsAnswering<Reply> = {
  [Path in keyof Paths]: Paths[Path]['get'] extends JsonRoute<Reply> ? Path : never;
}[keyof Paths];
type GetPath = PathsAnswering<unknown>;
type ListPath = GetPath & PathsAnswering<{ items: unknown[] }>;
type ReplyOf<Path extends GetPath> =
  Paths[Path]['get'] extends JsonRoute<infer Reply> ? Reply : never;
type ItemOf<Path extends GetPath> = ReplyOf<Path> extends { items: (infer Item)[] } ? Item : never;
type ListPage<Path extends GetPath> = ReplyOf<Path> & {
  items: ItemOf<Path>[];
  next?: string | null;
};

interface RequestOptions<Path extends GetPath> {
  params?: Paths[Path]['get'] extends { parameters: infer Params } ? Params : never;
  enabled?: boolean;
}

export type ServerQuery<Path extends GetPath> = UseQueryResult<ReplyOf<Path>>;

/** An actor may be away, as a parent is once the PIN has locked. */
function useActor(name: ActorName): { actor: Actor; present: boolean } {
  const { nobody, lockedParent } = useData().tablet;
  const actor = useTabletState(({ session, family, child, parent }) => {
    if (name === 'public') return nobody;
    return { device: family, child: session?.childId ? child : null, parent }[name]?.actor;
  });
  const absent = name === 'parent' ? lockedParent : nobody;
  return { actor: actor ?? absent, present: actor !== undefined };
}

/** The hooks' own signatures tie a path to its parameters and reply. */
function get<Reply>(api: Api, path: string, params: unknown): Promise<Reply> {
  const untyped = api.GET as unknown as (path: string, init: object) => Promise<{ data: Reply }>;
  return unwrap(untyped(path, { params }));
}

/** The sentence for a failed request. */
export function failureText(error: unknown): string {
  const failure = failureOf(error);
  if (failure?.kind === 'refused') return refusalText(failure.problem.code);
  if (!failure) return refusalText(undefined);
  return refusalText(failure.kind === 'offline' ? 'offline' : 'unreachable');
}

export function useApi(name: ActorName): Api {
  return useActor(name).actor.api;
}

export function useServerQuery<Path extends GetPath>(
  name: ActorName,
  path: Path,
  options: RequestOptions<Path> &
    Pick<UseQueryOptions<ReplyOf<Path>>, 'refetchInterval' | 'staleTime' | 'gcTime'> = {},
): ServerQuery<Path> {
  const { actor, present } = useActor(name);
  const { params, enabled = true, ...timing } = options;
  return useQuery(
    {
      ...timing,
      queryKey: queryKey(path, params),
      queryFn: () => get<ReplyOf<Path>>(actor.api, path, params),
      enabled: enabled && present,
    },
    actor.queries,
  );
}

interface ServerList<Path extends ListPath> {
  items: ItemOf<Path>[];
  loadMore(): void;
  query: UseInfiniteQueryResult<InfiniteData<ListPage<Path>>>;
}

export function useServerList<Path extends ListPath>(
  name: ActorName,
  path: Path,
  { params, enabled = true }: RequestOptions<Path> = {},
): ServerList<Path> {
  const { actor, present } = useActor(name);
  const given = params as { query?: object } | undefined;
  const query = useInfiniteQuery(
    {
      queryKey: [...queryKey(path, params), 'pages'],
      queryFn: ({ pageParam: cursor }) =>
        get<ListPage<Path>>(actor.api, path, { ...given, query: { ...given?.query, cursor } }),
      initialPageParam: undefined as string | undefined,
      getNextPageParam: (page) => page.next,
      enabled: enabled && present,
    },
    actor.queries,
  );
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page): ItemOf<Path>[] => page.items) ?? [], [pages]);
  const loadMore = (): void => {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  };
  return { items, loadMore, query };
}

interface ActionOptions<Data, Input> {
  onSuccess?(data: Data, input: Input): unknown;
  /** Takes a refusal over. Without it, the code's sentence is toasted like any other failure. */
  onRefusal?(problem: Problem, input: Input): unknown;
}

/** An action that needs a connection. Once it succeeds, whatever is on screen is fetched again. */
export function useServerAction<Data, Input = void>(
  name: ActorName,
  call: (api: Api, input: Input) => Promise<{ data?: Data }>,
  { onSuccess, onRefusal }: ActionOptions<Data, Input> = {},
): UseMutationResult<Data, Error, Input> {
  const { tablet, toast } = useData();
  const { actor } = useActor(name);
  return useMutation(
    {
      mutationFn: (input: Input) => unwrap(call(actor.api, input)),
      async onSuccess(data, input) {
        await onSuccess?.(data, input);
        await tablet.refetchQueries();
      },
      onError(error, input) {
        const refusal = refusalOf(error);
        if (refusal && onRefusal) onRefusal(refusal.problem, input);
        else toast(failureText(error), 'error');
        // These two say that the screen was out of date.
        if (refusal?.status === 404 || refusal?.status === 409) void tablet.refetchQueries();
      },
    },
    actor.queries,
  );
}
