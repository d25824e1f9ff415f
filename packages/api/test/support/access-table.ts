import type { ArgsOf, Endpoint } from "@hgm/shared/api/endpoint";
import type { ClientEvent } from "@hgm/shared/realtime/contract";
import type { Person, Team } from "./people";
import type { TestServer } from "./server";

/** A team of the row's own. The stranger tries first, then the member, then the admin. */
export interface Scene extends Team {
  server: TestServer;
  caller: Person;
}

/** `"ok"` for success, or else the status or the error code of the refusal. */
export type Outcome = "ok" | number | string;
export type Outcomes = [stranger: Outcome, member: Outcome, admin: Outcome];

export type AccessRow = { outcomes: Outcomes; prepare(scene: Scene): unknown } & (
  { endpoint: Endpoint } | { event: ClientEvent }
);

/** `prepare` runs before each caller's try, makes what the call needs, and returns its arguments. */
export function call<E extends Endpoint>(
  endpoint: E,
  outcomes: Outcomes,
  prepare: (scene: Scene) => ArgsOf<E> | Promise<ArgsOf<E>> = () => ({}) as ArgsOf<E>,
): AccessRow {
  return { endpoint, outcomes, prepare };
}

export function send(
  event: ClientEvent,
  outcomes: Outcomes,
  prepare: (scene: Scene) => unknown,
): AccessRow {
  return { event, outcomes, prepare };
}

export const ANYONE: Outcomes = ["ok", "ok", "ok"];
export const MEMBERS: Outcomes = [404, "ok", "ok"];
export const ADMINS: Outcomes = [404, 403, "ok"];
/** A user's token is no device's secret. */
export const DEVICES: Outcomes = [401, 401, 401];
