import { getHunt, listHunts } from "@hgm/shared/api/hunts";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import { hashKey, type QueryKey } from "@tanstack/react-query";
import { listKeyOf, queryKeyOf, setApiData } from "../queries";
import { invalidate, queryClient } from "../query-client";

export const LIVE_HUNTS = { query: { status: "live" } } as const;

/** A reply that is on its way, or is owed, may be older than what the socket has just brought. */
function isSettled(queryKey: QueryKey): boolean {
  const state = queryClient.getQueryState(queryKey);
  return state?.fetchStatus === "idle" && !state.isInvalidated;
}

/**
 * Puts a hunt from the socket where screens read it. A live hunt changes each time that someone checks
 * in or starts to share, so its party must not fetch it again for that.
 */
export function storeHuntNews(hunt: Hunt): void {
  const args = { params: { id: hunt.id } };
  const isOnItsWay = queryClient.isFetching({ queryKey: queryKeyOf(getHunt, args) }) > 0;
  setApiData(getHunt, args, hunt);
  if (isOnItsWay) void invalidate(`/hunts/${hunt.id}?`);

  const liveKey = listKeyOf(listHunts, LIVE_HUNTS);
  const live = queryClient.getQueryData<Hunt[]>(liveKey) ?? [];
  const staysLive =
    hunt.status === "live" && isSettled(liveKey) && live.some(({ id }) => id === hunt.id);
  if (staysLive)
    queryClient.setQueryData(
      liveKey,
      live.map((one) => (one.id === hunt.id ? hunt : one)),
    );
  void queryClient.invalidateQueries({
    queryKey: [listHunts.path],
    predicate: ({ queryHash }) => !staysLive || queryHash !== hashKey(liveKey),
  });
}
