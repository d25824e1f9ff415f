import { serveStatic } from "@hono/node-server/serve-static";
import type { HttpBindings } from "@hono/node-server";
import type { Hono } from "hono";
import { WEB_APP_DIR } from "../paths";

/** Expo puts a hash of the content in the name of each file here. */
const HASHED = /^\/app\/(_expo\/static|assets)\//;

/** Serves the web export at /app. Any other page under it is the app's own to route. */
export function mountWebApp(app: Hono<{ Bindings: HttpBindings }>): void {
  app.get("/", (http) => http.redirect("/app/"));
  app.get("/app", (http) => http.redirect("/app/"));
  app.get(
    "/app/*",
    async (http, next) => {
      await next();
      const lasting = http.res.ok && HASHED.test(http.req.path);
      http.header("Cache-Control", lasting ? "public, max-age=31536000, immutable" : "no-cache");
      http.header(
        "Content-Security-Policy",
        "frame-ancestors 'none'; object-src 'none'; base-uri 'self'",
      );
      http.header("Referrer-Policy", "strict-origin");
    },
    serveStatic({
      root: WEB_APP_DIR,
      precompressed: true,
      rewriteRequestPath: (path) => path.slice("/app".length),
    }),
    async (http, next) => (HASHED.test(http.req.path) ? http.notFound() : next()),
    serveStatic({ root: WEB_APP_DIR, precompressed: true, path: "index.html" }),
  );
}
