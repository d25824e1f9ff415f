import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { describe, expect, it, onTestFinished } from "vitest";
import { readSettings } from "../../src/settings";
import { complaintOf, emptyFolder, emptyStorage, runCli } from "../support/command";
import { administer } from "../support/data-dir";
import { newGround, newPerson, newPlannedHunt } from "../support/people";
import { freePort } from "../support/programs";
import { spawnServer } from "../support/server-process";

it.each([
  ["PORT", "eighty", /Must be a number/],
  ["TRUSTED_PROXIES", "true", /Must be a number/],
  ["PUBLIC_URL", "hunt.example.org", /such as https:/],
  ["PUBLIC_URL", "https://hunt.example.org/app/", /before \/app/],
  ["DATABASE_URL", "mysql://hunt", /postgres:\/\//],
  ["DATABASE_URL", "postgres://hunter:se/cret@database/hunting", /Percent-encode/],
  ["DATABASE_URL", "postgres://hunter:12#secret@database/hunting", /Percent-encode/],
])("names the fault in %s=%s", (name, value, cause) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name}: .*${cause.source}`));
});

it("takes settings as people write them", () => {
  const DATABASE_URL = "postgresql://hunter@/hunting?host=/run/postgresql";
  expect(
    readSettings({
      PORT: " 80 ",
      LOG_LEVEL: "WARN",
      PUBLIC_URL: "http://app/",
      HOST: "",
      DATABASE_URL,
    }),
  ).toMatchObject({
    PORT: 80,
    LOG_LEVEL: "warn",
    PUBLIC_URL: "http://app",
    HOST: "127.0.0.1",
    DATABASE_URL,
  });
});

it("stops the start with one line, and no secret, for storage that cannot be opened", async () => {
  const closed = `hunter:secret@127.0.0.1:${await freePort()}`;
  const file = join(await emptyFolder(), "file");
  await writeFile(file, "");
  const storage = await emptyStorage();
  const complaints = [];
  for (const env of [
    { DATA_DIR: file },
    { DATABASE_URL: `postgres://${closed}/hunting` },
    { S3_URL: `http://${closed}` },
    { S3_URL: `http://${closed}/bucket` },
  ])
    complaints.push(await complaintOf(runCli({ ...storage, PORT: "0", ...env }, "serve")));
  expect(complaints).toEqual(
    [
      /^.*Check DATA_DIR.*EEXIST.*$/,
      /^The database cannot be opened.*$/,
      /^.*S3_URL must name a bucket.*$/,
      /^.*Check S3_URL.*ECONNREFUSED.*$/,
    ].map((line) => expect.stringMatching(line)),
  );
  expect(complaints.join()).not.toContain("secret");
}, 240_000);

describe.skipIf(!process.env.TEST_DATABASE_URL)("a PostgreSQL database", () => {
  const nameOf = ({ DATABASE_URL }: Record<string, string>) =>
    new URL(DATABASE_URL!).pathname.slice(1);

  it("gives the right dates when its own style puts the day first", async () => {
    const storage = await emptyStorage("postgres");
    await administer(`alter database ${nameOf(storage)} set datestyle = 'SQL, DMY'`);
    const server = await spawnServer(storage);
    onTestFinished(server.stop);
    const leader = await newPerson(server);
    const plan = { startAt: "2027-01-07T08:00:00.000Z" };
    expect(await newPlannedHunt(leader, (await newGround(leader)).id, [], plan)).toMatchObject(
      plan,
    );
  });

  it("stops the first start if it cannot hold every letter", async () => {
    const storage = await emptyStorage("postgres");
    await administer(`drop database ${nameOf(storage)}`);
    await administer(
      `create database ${nameOf(storage)} encoding 'LATIN1' locale 'C' template template0`,
    );
    expect(await complaintOf(runCli({ ...storage, PORT: "0" }, "serve"))).toMatch(
      /^DATABASE_URL: .*LATIN1.*UTF8'\.$/,
    );
  });
});
