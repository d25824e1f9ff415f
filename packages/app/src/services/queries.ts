import { getConfig } from "@hgm/shared/api/auth";
import type { CallArgs, CallOptions } from "@hgm/shared/api/client";
import { type ArgsOf, type Endpoint, pathOf, type ReplyOf } from "@hgm/shared/api/endpoint";
import { getGround, listGrounds } from "@hgm/shared/api/grounds";
import { getHunt, listHunts } from "@hgm/shared/api/hunts";
import { listMembers } from "@hgm/shared/api/members";
import type { Page } from "@hgm/shared/schemas/common";
import {
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useMemo } from "react";
import { api } from "./api";
import { invalidate, offlineCache, queryClient } from "./query-client";

/** Kept on the device without being asked for: what a hunt needs when there is no coverage. */
const KEPT_OFFLINE: Endpoint[] = [
  getConfig,
  listGrounds,
  getGround,
  listMembers,
  listHunts,
  getHunt,
];

export interface QueryOptions {
  enabled?: boolean;
  /** Keeps the reply on the device, and shows it while the server cannot be reached. */
  offline?: boolean;
  /** Shows the previous reply while one for new arguments loads. */
  keepPrevious?: boolean;
  staleTime?: number;
  refetchInterval?: number | false;
}

interface AnyArgs {
  params?: Record<string, string>;
  query?: unknown;
}

type ItemOf<E extends Endpoint> = ReplyOf<E> extends Page<infer Item> ? Item : never;

/** It starts with the path, so that `invalidate` and the server's `changed` event find it. */
export function queryKeyOf(endpoint: Endpoint, args: AnyArgs = {}): QueryKey {
  return [pathOf(endpoint, args.params), args.query ?? {}];
}

/** Where `useApiList` keeps its items. */
export function listKeyOf(endpoint: Endpoint, args?: AnyArgs): QueryKey {
  return [...queryKeyOf(endpoint, args), "all"];
}

function call<Reply>(
  endpoint: Endpoint,
  args: AnyArgs = {},
  options?: CallOptions,
): Promise<Reply> {
  return api.call(endpoint, ...([args, options] as CallArgs<Endpoint>)) as Promise<Reply>;
}

function readAgain<Reply>(endpoint: Endpoint, args?: AnyArgs): Promise<Reply> {
  return call(endpoint, args, { held: queryClient.getQueryData(queryKeyOf(endpoint, args)) });
}

function pageAt<Item>(
  endpoint: Endpoint,
  args: AnyArgs = {},
  cursor?: string,
): Promise<Page<Item>> {
  return call(endpoint, { ...args, query: { ...(args.query as object), cursor } });
}

function settings(endpoint: Endpoint, { offline, keepPrevious, ...rest }: QueryOptions): object {
  return {
    ...rest,
    ...(keepPrevious && { placeholderData: keepPreviousData }),
    ...((offline ?? KEPT_OFFLINE.includes(endpoint)) && { persister: offlineCache.persisterFn }),
  };
}

/** One GET call, such as `useApi(getGround, { params: { id } })`. */
export function useApi<E extends Endpoint>(
  endpoint: E,
  args?: ArgsOf<E>,
  options: QueryOptions = {},
): UseQueryResult<ReplyOf<E>> {
  return useQuery({
    ...settings(endpoint, options),
    queryKey: queryKeyOf(endpoint, args),
    queryFn: () => readAgain<ReplyOf<E>>(endpoint, args),
  });
}

/** Starts the call that a `useApi` will make. Resolves to its reply, or to nothing if it failed. */
export function prefetchApi<E extends Endpoint>(
  endpoint: E,
  args: ArgsOf<E>,
): Promise<ReplyOf<E> | undefined> {
  return queryClient
    .fetchQuery({
      queryKey: queryKeyOf(endpoint, args),
      queryFn: () => readAgain<ReplyOf<E>>(endpoint, args),
    })
    .catch(() => undefined);
}

/** Every item of a list that is short by nature, such as a ground's members. */
export function useApiList<E extends Endpoint>(
  endpoint: E,
  args?: ArgsOf<E>,
  options: QueryOptions = {},
): UseQueryResult<ItemOf<E>[]> {
  return useQuery({
    ...settings(endpoint, options),
    queryKey: listKeyOf(endpoint, args),
    queryFn: async () => {
      const items: ItemOf<E>[] = [];
      let cursor: string | undefined;
      do {
        const page = await pageAt<ItemOf<E>>(endpoint, args, cursor);
        items.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      return items;
    },
  });
}

export interface Paged<Item> {
  /** The items of the pages loaded so far. */
  data: Item[] | undefined;
  total: number;
  error: unknown;
  refetch: () => unknown;
  hasMore: boolean;
  loadingMore: boolean;
  /** Safe to call at any time, as a list's `onEndReached` does. */
  loadMore: () => void;
}

/** A long list, a page at a time. */
export function useApiPages<E extends Endpoint>(
  endpoint: E,
  args?: ArgsOf<E>,
  options: QueryOptions = {},
): Paged<ItemOf<E>> {
  const query = useInfiniteQuery({
    ...settings(endpoint, options),
    queryKey: [...queryKeyOf(endpoint, args), "pages"],
    queryFn: ({ pageParam }) => pageAt<ItemOf<E>>(endpoint, args, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
  const pages = query.data?.pages;
  return {
    data: useMemo(() => pages?.flatMap((page) => page.items), [pages]),
    total: pages?.[0]?.total ?? 0,
    error: query.error,
    refetch: query.refetch,
    hasMore: query.hasNextPage,
    loadingMore: query.isFetchingNextPage,
    loadMore: () => {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
  };
}

/** Puts a reply that came another way, such as over the socket, where `useApi` reads it. */
export function setApiData<E extends Endpoint>(
  endpoint: E,
  args: ArgsOf<E>,
  reply: ReplyOf<E>,
): void {
  const key = queryKeyOf(endpoint, args);
  queryClient.setQueryData<unknown>(key, reply);
  // A full device must not fail the save that brought this reply.
  if (KEPT_OFFLINE.includes(endpoint))
    offlineCache.persistQueryByKey(key, queryClient).catch(() => {});
}

interface MutationOptions<E extends Endpoint> {
  /** The paths to refetch afterwards. By default, all under the call's first segment. */
  changes?: string[];
  onSuccess?: (reply: ReplyOf<E>, args: ArgsOf<E>) => unknown;
}

/** A call that changes something: `save.mutate({ params, body })`, `save.isPending`, `save.error`. */
export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  { changes = [`/${endpoint.path.split("/")[1]}`], onSuccess }: MutationOptions<E> = {},
): UseMutationResult<ReplyOf<E>, Error, ArgsOf<E>> {
  return useMutation({
    mutationFn: (args: ArgsOf<E>) => call<ReplyOf<E>>(endpoint, args),
    onSuccess: async (reply, args) => {
      await onSuccess?.(reply, args);
      void invalidate(...changes);
    },
  });
}
