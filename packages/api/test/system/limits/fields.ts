/** Tries each bound that /openapi.json states, within a call that the access table knows to be valid. */
import { randomUUID } from "node:crypto";
import { createDog } from "@hgm/shared/api/dogs";
import { pathOf } from "@hgm/shared/api/endpoint";
import { pairTracker } from "@hgm/shared/api/trackers";
import { expect } from "vitest";
import { ALL_FEATURES } from "../../../src/features/all";
import type { AccessRow } from "../../support/access-table";
import { MB, outcomeOf, times, type Bench } from "../../support/limit-trials";
import { newTeam } from "../../support/people";

const tables = import.meta.glob<{ rows: AccessRow[] }>("../../access/*.ts", { eager: true });
const rows = Object.values(tables).flatMap((table) => table.rows);
const routes = ALL_FEATURES.flatMap((feature) => feature.routes ?? []);

const BOUNDS = ["maxLength", "maxItems", "maximum"];

/** `at` leads to the field, with 0 for the first item of a list. */
function* boundsIn(schema, at) {
  for (const kind of BOUNDS.filter((kind) => schema[kind] < Number.MAX_SAFE_INTEGER))
    yield { at, kind, most: schema[kind], schema };
  for (const [name, field] of Object.entries(schema.properties ?? {}))
    yield* boundsIn(field, [...at, name]);
  // An outline's lists bound each other, and have trials of their own.
  if (schema.items && at.at(-1) !== "coordinates") yield* boundsIn(schema.items, [...at, 0]);
  const [choice] = schema.anyOf ?? schema.oneOf ?? [];
  if (choice) yield* boundsIn(choice, at);
}

async function boundedCalls({ admin }: Bench) {
  const { paths } = await (await admin.fetch("GET", "/openapi.json")).json();
  return routes.flatMap((route) => {
    const { path, method } = route.endpoint;
    const { parameters = [], requestBody } = paths[path.replace(/:(\w+)/g, "{$1}")][method];
    const bounds = [
      ...parameters.flatMap(({ name, schema }) => [...boundsIn(schema, ["query", name])]),
      ...boundsIn(requestBody?.content["application/json"]?.schema ?? {}, ["body"]),
    ];
    return bounds.length > 0 ? [{ ...route, bounds }] : [];
  });
}

function withValue(whole, [step, ...rest], change) {
  if (step === undefined) return change(whole);
  const part = withValue(whole?.[step], rest, change);
  return step === 0 ? [part] : { ...whole, [step]: part };
}

function valueOf({ kind, schema }, size: number, sample) {
  if (kind === "maximum") return size;
  if (kind === "maxLength") return "x".repeat(size);
  return times(size, () => (schema.items?.format === "uuid" ? randomUUID() : (sample?.[0] ?? {})));
}

function send(caller, { method, path }, { params, query = {}, body }) {
  const address = `${pathOf({ path }, params)}?${new URLSearchParams(query)}`;
  return caller.fetch(method.toUpperCase(), address, body);
}

async function validCallTo(endpoint, scene) {
  if (endpoint !== pairTracker) return rows.find((row) => row.endpoint === endpoint).prepare(scene);
  // Its row provisions a collar through the server's context, which a process does not lend out.
  const params = await scene.caller.call(createDog, { body: { name: "Tass" } });
  return { params, body: { trackerSerial: "1", trackerType: "own" } };
}

export async function tryFieldLimits(bench: Bench) {
  const { server } = bench;
  const calls = await boundedCalls(bench);
  expect(calls.length).toBeGreaterThan(40);
  const faults = [];
  for (const { endpoint, bounds } of calls) {
    const team = await newTeam(server);
    const valid = await validCallTo(endpoint, { ...team, server, caller: team.admin });
    for (const bound of bounds.filter(({ at }) => !at.includes("coordinates"))) {
      const field = bound.at.slice(1).join(".");
      for (const size of [bound.most + 1, bound.most]) {
        const args = withValue(valid, bound.at, (sample) => valueOf(bound, size, sample));
        const reply = await send(team.admin, endpoint, args);
        const text = await reply.text();
        // At the bound the call may still be refused for another cause, such as an unknown id.
        const isTooBig = reply.status === 400 && text.includes(`${field}: Too big`);
        if (reply.status >= 500 || isTooBig !== size > bound.most)
          faults.push(
            `${endpoint.path} ${field} of ${size}: ${reply.status} ${text.slice(0, 200)}`,
          );
      }
    }
  }
  expect(faults).toEqual([]);
  return "400 invalid_input";
}

export async function tryFaultyLists(bench: Bench) {
  const outcomes = new Set();
  for (const { endpoint, bounds, maxBodyBytes = MB } of await boundedCalls(bench)) {
    const params = new Proxy({}, { get: () => randomUUID() });
    for (const { at } of bounds.filter(({ kind }) => kind === "maxItems")) {
      const { body } = withValue({}, at, () => times((maxBodyBytes - 200) / 3, () => ""));
      if (at.includes("coordinates")) body[at[1]].type = "Polygon";
      outcomes.add(await outcomeOf(send(bench.admin, endpoint, { params, body })));
    }
  }
  return [...outcomes].join();
}
