/** Tries every route and socket event as a stranger, a member and an admin. The rows are in access/. */
import { CallFailure } from "@hgm/shared/api/client";
import { pathOf, type Endpoint } from "@hgm/shared/api/endpoint";
import { describe, expect, it } from "vitest";
import { ALL_FEATURES } from "../src/features/all";
import type { AccessRow, Outcome, Scene } from "./support/access-table";
import { newTeam } from "./support/people";
import { serverForFile } from "./support/server";

const tables = import.meta.glob<{ rows: AccessRow[]; settings?: Record<string, string> }>(
  "./access/*.ts",
  { eager: true },
);
const server = serverForFile(
  Object.assign({}, ...Object.values(tables).map((table) => table.settings)),
);

const nameOfCall = ({ method, path }: Endpoint) => `${method.toUpperCase()} ${path}`;
const nameOf = (row: AccessRow) =>
  "endpoint" in row ? nameOfCall(row.endpoint) : `socket ${row.event.name}`;
const routes = ALL_FEATURES.flatMap((feature) => feature.routes ?? []);

async function attempt(row: AccessRow, scene: Scene, expected: Outcome): Promise<Outcome> {
  const args = await row.prepare(scene);
  if ("event" in row) {
    const socket = await scene.caller.connect();
    const ack = await socket.emitWithAck(row.event.name, args);
    socket.close();
    return ack.ok ? "ok" : ack.error === "not_found" && expected === 404 ? 404 : ack.error;
  }
  try {
    const reply = await scene.caller.call(row.endpoint, args as object);
    // Each success also shows that the reply is what /openapi.json says it is.
    row.endpoint.reply?.parse(reply);
    return "ok";
  } catch (error) {
    if (!(error instanceof CallFailure)) throw error;
    return error.status === expected
      ? expected
      : error.code === expected
        ? expected
        : `${error.status} ${error.code}: ${error.message}`;
  }
}

describe.each(Object.entries(tables))("%s", (_file, { rows }) => {
  it.each(rows.map((row) => [nameOf(row), row] as const))("%s", async (_name, row) => {
    const team = await newTeam(server);
    const outcomes = [];
    for (const [index, caller] of [team.stranger, team.member, team.admin].entries()) {
      outcomes.push(await attempt(row, { ...team, server, caller }, row.outcomes[index]!));
    }
    expect(outcomes).toEqual(row.outcomes);
  });
});

it("has a row for every route and socket event", () => {
  const tried = new Set(Object.values(tables).flatMap(({ rows }) => rows.map(nameOf)));
  const events = ALL_FEATURES.flatMap((feature) => feature.sockets ?? []).map(
    ({ event }) => `socket ${event.name}`,
  );
  expect(
    [...routes.map(({ endpoint }) => nameOfCall(endpoint)), ...events].filter(
      (name) => !tried.has(name),
    ),
  ).toEqual([]);
});

it("refuses every user's route without a token", async () => {
  for (const { endpoint } of routes.filter(
    ({ endpoint }) => (endpoint.auth ?? "user") === "user",
  )) {
    const path = pathOf({ path: endpoint.path.replace(/:\w+/g, "1") });
    const response = await fetch(server.url + path, { method: endpoint.method.toUpperCase() });
    expect(response.status, nameOfCall(endpoint)).toBe(401);
  }
});

it("publishes every route at /openapi.json", async () => {
  const { paths } = (await (await fetch(`${server.url}/openapi.json`)).json()) as {
    paths: Record<string, object>;
  };
  for (const { endpoint } of routes)
    expect(paths[endpoint.path.replace(/:(\w+)/g, "{$1}")], endpoint.path).toHaveProperty(
      endpoint.method,
    );
});
