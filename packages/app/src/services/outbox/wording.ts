import { CallFailure } from "@hgm/shared/api/client";
import type { OutboxItem } from "@hgm/shared/outbox/item";
import { errorText } from "../errors";

/** Why an item has not gone, in the user's language. Mere lack of coverage needs no words. */
export function holdUpText({ refusal, trouble }: OutboxItem): string | undefined {
  const problem = refusal ?? (trouble?.error === "network" ? undefined : trouble);
  return problem && errorText(new CallFailure(400, problem));
}
