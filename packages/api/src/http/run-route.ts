import type { IncomingMessage } from "node:http";
import { uuid } from "@hgm/shared/schemas/common";
import type { Context } from "../context";
import { explainFailure } from "../lib/explain-failure";
import { attemptsByAddress, rateLimit } from "../lib/rate-limit";
import { notFound, parseInput } from "../lib/refusal";
import { identify } from "../services/accounts/sessions";
import { holdingFor, type Holding } from "./body-share";
import { readJson } from "./read-body";
import { jsonReply } from "./replies";
import type { Call, Http, Route } from "./route";

const DEFAULT_BODY_BYTES = 1024 * 1024;
const callsByUser = rateLimit({ burst: 1000, perSecond: 100 });

function callerAddress(ctx: Context, request: IncomingMessage): string {
  const hops = ctx.settings.TRUSTED_PROXIES;
  const forwarded = hops
    ? String(request.headers["x-forwarded-for"] ?? "")
        .split(",")
        .at(-hops)
    : undefined;
  return forwarded?.trim() || (request.socket.remoteAddress ?? "");
}

/** An id that is no UUID names nothing, like one that is unknown. */
function readParams(http: Http): Record<string, string> {
  const params: Record<string, string> = { ...http.req.param() };
  for (const [name, value] of Object.entries(params)) {
    const isId = name === "id" || (name.endsWith("Id") && name !== "layerId");
    if (value.includes("\0") || (isId && !uuid.safeParse(value).success)) throw notFound("thing");
    if (isId) params[name] = value.toLowerCase();
  }
  return params;
}

/** Phones set their clocks by this header, so only replies that are never cached carry it. */
function timedReply(ctx: Context, http: Http, value: unknown, status?: number): Promise<Response> {
  http.env.outgoing.setHeader("X-Server-Time", ctx.clock.now());
  return jsonReply(http, value, status);
}

/** Authenticates, limits and validates a request, hands it to its route, and words the outcome. */
export async function runRoute(ctx: Context, route: Route, http: Http): Promise<Response> {
  const { endpoint } = route;
  const request = http.env.incoming;
  let hold: Holding | undefined;
  try {
    if (route.attempt) attemptsByAddress.take(ctx, callerAddress(ctx, request));
    const bearer = /^bearer +(\S+)/i.exec(request.headers.authorization ?? "")?.[1];
    const caller = (endpoint.auth ?? "user") === "user" ? await identify(ctx, bearer) : undefined;
    if (caller) (route.rate ?? callsByUser).take(ctx, caller.userId);
    hold = endpoint.body && holdingFor(ctx, () => caller?.userId ?? callerAddress(ctx, request));
    const call = {
      ctx,
      http,
      bearer,
      userId: caller?.userId,
      sessionId: caller?.sessionId,
      upload: request,
      params: readParams(http),
      query: endpoint.query && parseInput(endpoint.query, http.req.query()),
      body:
        endpoint.body &&
        parseInput(
          endpoint.body,
          await readJson(request, route.maxBodyBytes ?? DEFAULT_BODY_BYTES, hold),
        ),
    };
    const reply = await route.handle(call as Call);
    return reply instanceof Response ? reply : await timedReply(ctx, http, reply, endpoint.status);
  } catch (error) {
    // The pattern is logged and never the path, which may hold a secret or a place.
    const refusal = explainFailure(ctx, error, `${endpoint.method} ${endpoint.path}`);
    if (refusal.status === 429 || refusal.status === 503)
      http.env.outgoing.setHeader("Retry-After", "5");
    return timedReply(ctx, http, refusal.problem, refusal.status);
  } finally {
    hold?.(0);
  }
}
