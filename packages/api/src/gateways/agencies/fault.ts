export type FaultReason =
  /** The agency refused our credentials. */
  | "refused"
  | "unreachable"
  | "timeout"
  /** It answered with an error status or a redirect. */
  | "error"
  /** It answered with something other than what was asked for. */
  | "bad_reply"
  /** It has nothing at that place. This does not count against the service. */
  | "absent"
  /** We did not ask: the service is resting after failures, or too many requests wait. */
  | "held_back";

/**
 * A failed request to a mapping agency. The message is always our own: addresses and the
 * agencies' replies can hold a key, so neither is ever attached.
 */
export class AgencyFault extends Error {
  constructor(
    readonly reason: FaultReason,
    message: string,
    readonly retryAfterMs = 0,
  ) {
    super(message);
  }
}
