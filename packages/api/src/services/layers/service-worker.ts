import { createHash } from "node:crypto";
import { readdir, readFile } from "node:fs/promises";
import { join, relative, sep } from "node:path";
import { notFound } from "../../lib/refusal";
import { ASSETS_DIR, WEB_APP_DIR } from "../../paths";

/** Compressed twins, source maps and Expo's notes to itself. */
const NOT_FOR_BROWSERS = /\.(br|gz|map)$|^metadata\.json$/;

/** The service worker, headed by the files of the web app that this server serves. */
export async function serviceWorkerScript(): Promise<string> {
  const startPage = await readFile(join(WEB_APP_DIR, "index.html")).catch(() => {
    throw notFound("web app");
  });
  const files = (await readdir(WEB_APP_DIR, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile() && !NOT_FOR_BROWSERS.test(entry.name))
    .map((entry) => relative(WEB_APP_DIR, join(entry.parentPath, entry.name)).replaceAll(sep, "/"))
    .map((path) => encodeURI(`/app/${path}`))
    .sort();
  // Expo names the other files by their content.
  const hash = createHash("sha256").update(startPage).update(files.join()).digest("hex");
  const script = await readFile(join(ASSETS_DIR, "service-worker.js"), "utf8");
  return `const RELEASE = ${JSON.stringify({ hash, files })};\n${script}`;
}
