/** A rate alone would let one caller fill the memory, with a thousand large bodies at the same time. */
import { perServer, type Context } from "../context";
import { Refusal } from "../lib/refusal";

const SHARE_BYTES = 32 * 1024 * 1024;
/** Smaller bodies are not counted, so that no fix, message or alarm is ever refused for this. */
const LARGE_FROM_BYTES = 64 * 1024;

export const SHARE_USED = new Refusal(
  429,
  "rate_limited",
  `At most ${SHARE_BYTES / 1024 / 1024} MB can be sent at the same time. Wait for an answer, and try again.`,
);

const heldOf = perServer(() => new Map<string, number>());

/** Counts one call's body as `size` bytes from now on, and says whether its caller has room for that. */
export type Holding = (size: number) => boolean;

/** Call the result with 0 once the call is answered. */
export function holdingFor(ctx: Context, callerOf: () => string): Holding {
  let own = 0;
  let caller: string | undefined;
  return (size) => {
    const counted = size > LARGE_FROM_BYTES ? size : 0;
    if (counted === own) return true;
    const held = heldOf(ctx);
    const others = (held.get((caller ??= callerOf())) ?? 0) - own;
    const fits = others + counted <= SHARE_BYTES;
    own = fits ? counted : 0;
    if (others + own > 0) held.set(caller, others + own);
    else held.delete(caller);
    return fits;
  };
}
