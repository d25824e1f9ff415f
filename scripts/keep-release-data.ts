// Makes a small data folder of this release, with what the API says of it, for later releases to open.
// Run it once for each release that changes a stored format: node --import tsx scripts/keep-release-data.ts
import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { brotliCompressSync, constants } from "node:zlib";
import { postMessage } from "@hgm/shared/api/chat";
import { createArea, createPin } from "@hgm/shared/api/grounds";
import { endHunt, uploadFixes } from "@hgm/shared/api/hunts";
import { raiseAlarm } from "@hgm/shared/api/leading";
import { version } from "../package.json";
import { newCamera, picture } from "../packages/api/test/support/cameras";
import { newDog, readingsUntil } from "../packages/api/test/support/dogs";
import { jpegOf } from "../packages/api/test/support/media-files";
import { box, CENTRE, fixAt, newTeam, PASSWORD } from "../packages/api/test/support/people";
import { newDocument, newReport } from "../packages/api/test/support/records";
import { spawnServer } from "../packages/api/test/support/server-process";

/** These depend on the day or the address at which they are asked for. */
const PASSING = /url$|^reminded|^status$|^now$/i;

const server = await spawnServer({}, { storage: "embedded" });
const { admin, member, ground, hunt } = await newTeam(server);
const json = async (...call: Parameters<typeof admin.fetch>) => (await admin.fetch(...call)).json();

await admin.call(createArea, {
  params: ground,
  body: { kind: "outOfBounds", name: "Gården", geometry: box(15.02, 60.49, 15.1, 60.5) },
});
await admin.call(createPin, {
  params: ground,
  body: { kind: "stand", name: "Čearru", ...CENTRE, noShootSectors: [{ fromDeg: 350, toDeg: 20 }] },
});
await member.call(uploadFixes, {
  params: hunt,
  body: { fixes: Array.from({ length: 50 }, (_, step) => fixAt(step * 6, step * 5000)) },
});
await member.call(postMessage, {
  body: { id: randomUUID(), huntId: hunt.id, kind: "text", text: "Älg på väg" },
});
await member.call(raiseAlarm, { params: hunt, body: { id: randomUUID(), kind: "ceaseFire" } });
const dog = await newDog(server, admin, hunt.id);
await dog.send(...readingsUntil(Date.now(), 30, { speedMps: 3, barks: 4 }));
const { key } = await json("POST", "/media", await jpegOf());
await newReport(admin, hunt.id, { photoKey: key });
await newDocument(admin, ground.id, { expiresAt: "2099-12-31" });
const camera = await newCamera(server, admin, ground.id);
await json("POST", `/cameras/${camera.id}/card`, await picture("2026:10:03 07:15:20"));
await admin.call(endHunt, { params: hunt });

const replies: Record<string, unknown> = {};
const paths = [
  ...["", "/members", "/documents"].map((rest) => `/grounds/${ground.id}${rest}`),
  ...["", "/diary", "/film", "/events", "/messages"].map((rest) => `/hunts/${hunt.id}${rest}`),
  `/dogs/${dog.id}/readings`,
  `/cameras/${camera.id}/media`,
];
for (const path of paths) replies[path] = await json("GET", path);
const bytes = Buffer.from(
  await (await fetch((await json("GET", `/media/${key}`)).url)).arrayBuffer(),
).toString("base64");
await server.kill("SIGTERM");

const folder = server.env.DATA_DIR!;
const expected = {
  login: { email: admin.user.email, password: PASSWORD },
  replies,
  photo: { key, bytes },
};
writeFileSync(
  join(folder, "expected.json"),
  JSON.stringify(expected, (name, value) => (PASSING.test(name) ? undefined : value)),
);
const archive = execFileSync("tar", ["-c", "-C", folder, "."], { maxBuffer: 1e9 });
const params = { [constants.BROTLI_PARAM_QUALITY]: 9, [constants.BROTLI_PARAM_LGWIN]: 24 };
writeFileSync(
  join(import.meta.dirname, `../packages/api/test/system/releases/${version}.tar.br`),
  brotliCompressSync(archive, { params }),
  { flag: "wx" },
);
await server.stop();
