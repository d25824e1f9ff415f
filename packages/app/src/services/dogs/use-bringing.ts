import { listHuntDogs } from "@hgm/shared/api/dogs";
import { setParticipation } from "@hgm/shared/api/hunts";
import type { Dog } from "@hgm/shared/schemas/dogs";
import { useApi, useApiMutation } from "../queries";
import { invalidate } from "../query-client";
import { useOwnDogs } from "./own-dogs";

interface Bringing {
  own: Dog[];
  /** The ids of the user's dogs that are in the hunt, or nothing until that is known. */
  brought: string[] | undefined;
  bring: (dogId: string, on: boolean) => void;
  error: Error | null;
}

/** Which of the user's dogs take part in a hunt. */
export function useBringing(huntId: string): Bringing {
  const params = { id: huntId };
  const own = useOwnDogs().data ?? [];
  const party = useApi(listHuntDogs, { params }, { offline: true }).data?.items;
  const save = useApiMutation(setParticipation, {
    changes: ["/dogs?"],
    onSuccess: () => invalidate(`/hunts/${huntId}/dogs`),
  });
  const stored =
    party && own.map(({ id }) => id).filter((id) => party.some((dog) => dog.id === id));
  const brought = (save.isPending && save.variables.body.dogIds) || stored;

  function bring(dogId: string, on: boolean): void {
    const others = brought?.filter((id) => id !== dogId) ?? [];
    save.mutate({ params, body: { dogIds: on ? [...others, dogId] : others } });
  }

  return { own, brought, bring, error: save.error };
}
