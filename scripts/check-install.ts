// Installs the package from its tarball and from a git URL, each in an empty folder, and hunts on it.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { jpegOf } from "../packages/api/test/support/media-files";
import { fixAt, newTeam } from "../packages/api/test/support/people";
import { spawnServer } from "../packages/api/test/support/server-process";

const ROOT = join(import.meta.dirname, "..");
const scratch = await mkdtemp(join(tmpdir(), "hgm-install-"));

/** Nothing of this checkout may help: not its commands, and not the settings of the npm that runs it. */
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^npm_(package|lifecycle|config_(local_)?prefix)/i.test(name),
  ),
);
env.PATH = env
  .PATH!.split(":")
  .filter((folder) => !folder.includes("node_modules"))
  .join(":");
const npm = (cwd: string, ...args: string[]): string =>
  execFileSync("npm", args, { cwd, env, encoding: "utf8", stdio: ["ignore", "pipe", "inherit"] });

async function huntOn(name: string, source: string): Promise<void> {
  const folder = join(scratch, name);
  await mkdir(folder);
  await writeFile(join(folder, "package.json"), "{}");
  npm(folder, "install", source);
  const server = await spawnServer(
    { DATA_DIR: join(folder, "data") },
    { cli: join(folder, "node_modules/.bin/hunting-group-map") },
  );

  const page = await (await fetch(server.url)).text();
  const script = /<script[^>]* src="([^"]+)"/.exec(page)?.[1];
  assert.match((await fetch(server.url + script)).headers.get("content-type") ?? "", /javascript/);

  const { admin, member, ground, hunt } = await newTeam(server);
  const [watcher, walker] = [await admin.join(hunt.id), await member.join(hunt.id)];
  await Promise.all([
    once(watcher, "fix"),
    walker.emitWithAck("fix", { huntId: hunt.id, ...fixAt() }),
  ]);
  assert.equal(watcher.fixes[0]?.subjectId, member.id);
  // These need the native modules, workers and fonts that are installed beside the bundle.
  assert.ok((await admin.fetch("POST", "/media", await jpegOf())).ok);
  assert.match(
    await (await admin.fetch("GET", `/grounds/${ground.id}/print?paper=A4`)).text(),
    /^%PDF/,
  );
  await server.stop();
  console.log(`Installed from ${name}, it serves the web app and a live hunt.`);
}

try {
  const tarball = npm(ROOT, "pack", "--silent", "--pack-destination", scratch)
    .trim()
    .split("\n")
    .at(-1)!;
  await huntOn("a tarball", join(scratch, tarball));
  await huntOn("git", `git+${pathToFileURL(ROOT).href}`);
} finally {
  await rm(scratch, { recursive: true, force: true });
}
