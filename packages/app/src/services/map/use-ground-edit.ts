import type { ArgsOf, Endpoint, ReplyOf } from "@hgm/shared/api/endpoint";
import type { UseMutationResult } from "@tanstack/react-query";
import { useApiMutation } from "../queries";
import { invalidate } from "../query-client";

/** A change to a ground's map. It resolves once the map shows it, so that nothing blinks out. */
export function useGroundEdit<E extends Endpoint>(
  endpoint: E,
): UseMutationResult<ReplyOf<E>, Error, ArgsOf<E>> {
  return useApiMutation(endpoint, { changes: [], onSuccess: () => invalidate("/grounds") });
}
