import { listDogs } from "@hgm/shared/api/dogs";
import { dogStatusEvent } from "@hgm/shared/realtime/dogs";
import type { Dog } from "@hgm/shared/schemas/dogs";
import type { UseQueryResult } from "@tanstack/react-query";
import { useLinkEvent } from "../link/hooks";
import { queryKeyOf, useApiList } from "../queries";
import { offlineCache, queryClient } from "../query-client";

/** The user's dogs, kept on the device so that a dog can be looked for without coverage. */
export function useOwnDogs(refetchInterval: number | false = false): UseQueryResult<Dog[]> {
  return useApiList(listDogs, {}, { offline: true, refetchInterval });
}

/** Keeps the stored dogs as fresh as the newest status that was pushed. */
export function useKeepDogStatuses(): void {
  useLinkEvent(dogStatusEvent, ({ dogId, status }) => {
    const key = [...queryKeyOf(listDogs), "all"];
    queryClient.setQueryData<Dog[]>(key, (dogs) =>
      dogs?.map((dog) => (dog.id === dogId ? { ...dog, status } : dog)),
    );
    offlineCache.persistQueryByKey(key, queryClient).catch(() => {});
  });
}
