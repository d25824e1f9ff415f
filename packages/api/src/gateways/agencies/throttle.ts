import { setTimeout as sleep } from "node:timers/promises";
import pLimit from "p-limit";
import { AgencyFault } from "./fault";

export const MAX_PARALLEL_PER_AGENCY = 8;
/** Below the agency's cap, so that one hanging service leaves room for its others. */
const MAX_PARALLEL_PER_SERVICE = 5;
export const MAX_WAITING_PER_SERVICE = 500;
const FAILURES_BEFORE_REST = 5;
const FIRST_REST_MS = 2_000;
const LONGEST_REST_MS = 20_000;

type Run = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Caps the requests to one agency, both at a time and per second. */
export function agencyCap(perSecond: number): Run {
  const limit = pLimit(MAX_PARALLEL_PER_AGENCY);
  let nextStart = -Infinity;
  return (task) =>
    limit(async () => {
      const now = performance.now();
      // An idle agency has saved up a second's worth, so that a first screenful goes at once.
      nextStart = Math.max(nextStart, now - 1000) + 1000 / perSecond;
      if (nextStart > now) await sleep(nextStart - now);
      return task();
    });
}

export interface ServiceThrottle {
  run: Run;
  /** Whether the latest request failed, and not long ago. */
  failing(): boolean;
}

/** Queues the requests to one service, and leaves it alone for a while when it keeps failing. */
export function serviceThrottle(
  cap: Run,
  now: () => number,
  onRest: (fault: AgencyFault) => void,
): ServiceThrottle {
  const limit = pLimit(MAX_PARALLEL_PER_SERVICE);
  let failures = 0;
  let failedAt = 0;
  let restMs = 0;
  let restUntil = 0;

  function refuseWhileResting() {
    const left = restUntil - now();
    if (left > 0) throw new AgencyFault("held_back", "it is failing", left);
  }

  function noteFailure(fault: AgencyFault) {
    failures++;
    failedAt = now();
    const tired = failures >= FAILURES_BEFORE_REST || fault.retryAfterMs > 0;
    // Requests that were already under way do not lengthen a rest that has begun.
    if (!tired || restUntil > failedAt) return;
    restMs = Math.min(LONGEST_REST_MS, Math.max(FIRST_REST_MS, restMs * 2, fault.retryAfterMs));
    restUntil = failedAt + restMs;
    onRest(fault);
  }

  return {
    failing: () => failures > 0 && now() - failedAt < LONGEST_REST_MS,
    async run(task) {
      refuseWhileResting();
      if (limit.pendingCount >= MAX_WAITING_PER_SERVICE) {
        throw new AgencyFault("held_back", "too many requests are waiting for it", FIRST_REST_MS);
      }
      return limit(async () => {
        refuseWhileResting();
        try {
          const result = await cap(task);
          failures = restMs = 0;
          return result;
        } catch (error) {
          if (error instanceof AgencyFault && error.reason !== "absent") noteFailure(error);
          throw error;
        }
      });
    },
  };
}
