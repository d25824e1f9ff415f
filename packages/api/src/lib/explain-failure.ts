import type { Context } from "../context";
import { Refusal } from "./refusal";

const DISK_FULL = /^(ENOSPC|EDQUOT|53100)$/;
/** Lost connections, and PostgreSQL's classes for them, for shortages and for shutting down. */
const UNAVAILABLE =
  /^(ECONN\w+|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|(08|53|57|58)\w{3})$/;
/** The `pg` driver gives these no code. */
const DRIVER_UNAVAILABLE =
  /Connection terminated|timeout exceeded when trying to connect|is not queryable/;
/** A foreign key, a unique key or a deadlock: someone else changed the same thing just now. */
const RACE_LOST = /^(23503|23505|40001|40P01)$/;

export function rootCause(error: unknown): Error & { code?: unknown } {
  if (!(error instanceof Error)) return new Error(String(error));
  return error.cause ? rootCause(error.cause) : error;
}

/** What to tell the caller of a call that threw. Anything but a refusal is logged. */
export function explainFailure(ctx: Context, err: unknown, call: string): Refusal {
  if (err instanceof Refusal) return err;
  ctx.log.error({ err, call }, "a call failed");
  const { code, message } = rootCause(err);
  if (DISK_FULL.test(String(code))) {
    return new Refusal(507, "storage_full", "The server's disk is full, so this was not saved.");
  }
  if (UNAVAILABLE.test(String(code)) || DRIVER_UNAVAILABLE.test(message)) {
    return new Refusal(
      503,
      "unavailable",
      "The server cannot reach its storage. Try again shortly.",
    );
  }
  if (RACE_LOST.test(String(code))) {
    return new Refusal(409, "conflict", "Someone else changed this at the same moment. Try again.");
  }
  return new Refusal(500, "internal", "Something went wrong on the server.");
}
