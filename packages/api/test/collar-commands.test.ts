import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createDog, getDog, listDogReadings } from "@hgm/shared/api/dogs";
import { pairTracker } from "@hgm/shared/api/trackers";
import { expect, it, onTestFinished } from "vitest";
import type { OperatorCommand } from "../src/cli/command";
import { provisionCollarsCommand } from "../src/cli/provision-collars";
import { simulateCollarCommand } from "../src/cli/simulate-collar";
import { trackers } from "../src/db/schema/dogs";
import { newPerson } from "./support/people";
import { serverForFile } from "./support/server";

const server = serverForFile();

it("provisions a collar that can be paired, and plays a dog's day through it", async () => {
  const cwd = await mkdtemp(join(tmpdir(), "collars-"));
  onTestFinished(() => rm(cwd, { recursive: true }));
  const printed: string[] = [];
  function run(command: OperatorCommand, args: string[], options = {}) {
    const call = { args, options, cwd, print: (line: string) => void printed.push(line) };
    return "run" in command ? command.run(server.ctx, call) : command.runAlone({}, call);
  }

  await run(provisionCollarsCommand, ["2", "batch"]);
  await expect(run(provisionCollarsCommand, ["2", "batch"])).rejects.toThrow("is not empty");
  const [, line] = (await readFile(join(cwd, "batch/collars.csv"), "utf8")).split("\n");
  const [trackerSerial, pairingCode, secret] = line!.split(",") as [string, string, string];
  const labels = await readFile(join(cwd, "batch/labels.html"), "utf8");
  expect(labels.match(/<svg/g)).toHaveLength(2);
  expect(labels).toContain(pairingCode);
  expect(labels + JSON.stringify(await server.ctx.db.select().from(trackers))).not.toContain(
    secret,
  );

  const anna = await newPerson(server);
  const params = { id: (await anna.call(createDog, { body: { name: "Tass" } })).id };
  await anna.call(pairTracker, {
    params,
    body: { trackerSerial, trackerType: "own", pairingCode },
  });
  await run(simulateCollarCommand, [secret], {
    url: server.url,
    lat: "60,5",
    lon: "15",
    ago: "28",
    seed: "1",
  });

  const { items } = await anna.call(listDogReadings, { params, query: { limit: 500 } });
  const states = items.map(({ state }) => state).filter((state, i, all) => state !== all[i - 1]);
  // Barking outlasts the bay by the silence that ends it.
  expect(states).toEqual(["still", "moving", "barking", "treed", "barking", "moving", "still"]);
  expect((await anna.call(getDog, { params })).status?.batteryPct).toBeLessThanOrEqual(1);
  expect(printed.at(-1)).toBe("flat battery");
});
