import type { IncomingMessage } from "node:http";
import type { Endpoint, ParamsOf, ReplyOf } from "@hgm/shared/api/endpoint";
import type { HttpBindings } from "@hono/node-server";
import type { Context as HonoContext } from "hono";
import type { z } from "zod";
import type { Context } from "../context";
import type { RateLimit } from "../lib/rate-limit";

export type Http = HonoContext<{ Bindings: HttpBindings }>;

/** A call whose caller is known and whose input is valid. */
export type Call<E extends Endpoint = Endpoint> = {
  ctx: Context;
  params: ParamsOf<E>;
  query: E extends { query: z.ZodObject } ? z.output<E["query"]> : undefined;
  body: E extends { body: z.ZodType } ? z.output<E["body"]> : undefined;
  /** The body of an `upload` endpoint, unread. */
  upload: IncomingMessage;
  http: Http;
} & (E extends { auth: "device" | "none" }
  ? { bearer: string | undefined }
  : { userId: string; sessionId: string });

export interface RouteOptions {
  /** For a JSON body. The default is 1 MB. */
  maxBodyBytes?: number;
  /** Counted by user, in place of the limit that other calls share. */
  rate?: RateLimit;
  /** The call guesses a secret or makes an account, so it also counts against its address. */
  attempt?: true;
  /** Devices call it all day, so it is answered on the next beat, with others of its kind. */
  unhurried?: true;
}

export interface Route extends RouteOptions {
  endpoint: Endpoint;
  handle(call: Call): unknown;
}

/** Binds an endpoint to the service that answers it. A `Response` is passed on as it is. */
export function route<E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>) => ReplyOf<E> | Response | Promise<ReplyOf<E> | Response>,
  options: RouteOptions = {},
): Route {
  return { endpoint, handle: handle as unknown as Route["handle"], ...options };
}
