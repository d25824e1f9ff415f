import type { RequestListener } from "node:http";
import { getRequestListener, type HttpBindings } from "@hono/node-server";
import { Hono } from "hono";
import type { Context } from "../context";
import { nextBeat } from "../lib/beat";
import { explainFailure } from "../lib/explain-failure";
import { notFound } from "../lib/refusal";
import { jsonReply } from "./replies";
import { runRoute } from "./run-route";
import { mountWebApp } from "./web-app";

/** Callers prove themselves by bearer and never by cookie, so any origin may call. */
const PREFLIGHT = {
  "Access-Control-Allow-Methods": "GET, POST, PUT, PATCH, DELETE",
  "Access-Control-Allow-Headers": "Authorization, *",
  "Access-Control-Max-Age": "86400",
};

export function createRequestListener(ctx: Context): RequestListener {
  const app = new Hono<{ Bindings: HttpBindings }>();
  const routes = ctx.features.flatMap((feature) => feature.routes ?? []);
  for (const route of routes) {
    const { method, path } = route.endpoint;
    // Trackers add "/?…" to the address that they are given.
    app.on(method, [path, `${path}/`], (http) => runRoute(ctx, route, http));
  }

  let description: object | undefined;
  app.get("/openapi.json", async (http) => {
    const { describeApi } = await import("./openapi");
    description ??= describeApi(
      routes.map((route) => route.endpoint),
      ctx.publicUrl,
    );
    return jsonReply(http, description);
  });
  mountWebApp(app);
  app.notFound((http) => jsonReply(http, notFound("page or call").problem, 404));
  app.onError((error, http) => {
    const refusal = explainFailure(ctx, error, "a page");
    return jsonReply(http, refusal.problem, refusal.status);
  });

  const listener = getRequestListener(app.fetch);
  const unhurried = new Set(
    routes.flatMap((route) => (route.unhurried ? route.endpoint.path : [])),
  );
  const answer: RequestListener = (request, response) => {
    response.setHeader("X-Content-Type-Options", "nosniff");
    if (request.headers.origin) {
      response.setHeader("Access-Control-Allow-Origin", "*");
      response.setHeader("Access-Control-Expose-Headers", "*");
    }
    if (request.method === "OPTIONS") response.writeHead(204, PREFLIGHT).end();
    else void listener(request, response);
  };
  return (request, response) => {
    if (unhurried.has(request.url ?? "")) void nextBeat().then(() => answer(request, response));
    else answer(request, response);
  };
}
