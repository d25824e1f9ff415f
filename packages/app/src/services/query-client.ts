import { CallFailure } from "@hgm/shared/api/client";
import { experimental_createQueryPersister } from "@tanstack/query-persist-client-core";
import { QueryCache, QueryClient } from "@tanstack/react-query";
import { errorCode } from "./errors";
import { CACHE_PREFIX, queryStorage } from "./query-storage";

export const offlineCache = experimental_createQueryPersister({
  storage: queryStorage,
  prefix: CACHE_PREFIX,
  maxAge: Infinity,
  refetchOnRestore: "always",
});

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    // What the user may no longer see does not stay on the device.
    onError: (error, query) => {
      if (errorCode(error) !== "not_found") return;
      void queryStorage.removeItem(`${CACHE_PREFIX}-${query.queryHash}`);
    },
  }),
  defaultOptions: {
    // The system's idea of being online is often wrong in a forest, so every call is tried.
    mutations: { networkMode: "always" },
    queries: {
      networkMode: "always",
      staleTime: 10_000,
      retry: (failures, error) => failures < 1 && error instanceof CallFailure && error.passing,
    },
  },
});

/** Refetches whatever is cached under these REST paths, or below them. A closing `?` spares those below. */
export function invalidate(...paths: string[]): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey: [path] }) =>
      paths.some(
        (changed) => changed === `${String(path)}?` || `${String(path)}/`.startsWith(`${changed}/`),
      ),
  });
}
