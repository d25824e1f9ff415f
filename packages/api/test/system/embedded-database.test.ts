import fs from "node:fs";
import { join } from "node:path";
import { PGlite } from "@electric-sql/pglite";
import { getMe } from "@hgm/shared/api/auth";
import { expect, it, vi } from "vitest";
import apiPackage from "../../package.json";
import rootPackage from "../../../../package.json";
import { openPglite } from "../../src/db/embedded/open-pglite";
import { openContext } from "../../src/open-context";
import { inTransaction } from "../../src/context";
import { users } from "../../src/db/schema/accounts";
import { emptyStorage } from "../support/command";
import { newPerson } from "../support/people";
import { spawnServer } from "../support/server-process";

it("lets one process have a folder, and a crash frees it", async () => {
  const env = await emptyStorage();
  const first = await spawnServer(env);
  const person = await newPerson(first);
  await expect(spawnServer(env)).rejects.toThrow(/Another server is using/);
  await first.kill();
  await first.start();
  expect((await person.call(getMe)).id).toBe(person.id);
  await first.stop();
});

it("syncs to disk for each commit", async () => {
  const pglite = await openPglite(join((await emptyStorage()).DATA_DIR, "database"));
  await pglite.exec("create table counted (n int)");
  const syncs = vi.spyOn(fs, "fsyncSync");
  for (let n = 0; n < 50; n++) await pglite.query("insert into counted values ($1)", [n]);
  expect(syncs.mock.calls.length).toBeGreaterThanOrEqual(50);
  syncs.mockRestore();
  await pglite.close();
});

it("pins PGlite to the version whose folders are released", () => {
  // One version cannot open another's folder, so a change here needs a dump and restore at start.
  expect(
    [rootPackage, apiPackage].map(({ dependencies }) => dependencies["@electric-sql/pglite"]),
  ).toEqual(["0.6.4", "0.6.4"]);
  expect(PGlite.defaultStartParams).toContain("-F");
});

it("leaves the main thread free during a slow query, and goes on after a failed transaction", async () => {
  const { ctx, stop } = await openContext(await emptyStorage());
  const slow = ctx.pool.query("select count(*) from generate_series(1, 2000000)");
  const turns = [];
  const timer = setInterval(() => turns.push(1), 1);
  expect((await slow).rows).toEqual([{ count: "2000000" }]);
  clearInterval(timer);
  expect(turns.length).toBeGreaterThan(5);

  const user = {
    email: "twice@example.org",
    displayName: "Twice",
    passwordHash: "",
    createdAt: new Date(),
  };
  const insertTwice = async ({ db }) => [
    await db.insert(users).values(user),
    await db.insert(users).values(user),
  ];
  await expect(inTransaction(ctx, insertTwice)).rejects.toThrow();
  await expect(ctx.pool.query("begin; select 1/0; commit")).rejects.toThrow(/division/);
  expect(await ctx.db.$count(users)).toBe(0);
  await stop();
});

it("lets the connection after a failed query prepare its statements afresh", async () => {
  const { ctx, stop } = await openContext(await emptyStorage());
  const divide = (by: number) =>
    ctx.pool.query({ name: "divide", text: "select 6 / $1::int as n", values: [by] });
  await divide(1);
  await expect(divide(0)).rejects.toThrow(/division by zero/);
  expect((await divide(2)).rows).toEqual([{ n: 3 }]);
  await stop();
});
