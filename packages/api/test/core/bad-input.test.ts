import fc from "fast-check";
import { beforeAll, expect, it } from "vitest";
import { ALL_FEATURES } from "../../src/features/all";
import { BOUNDARY, newPerson, newTeam } from "../support/people";
import { serverForFile } from "../support/server";

const server = serverForFile();
let anna;
beforeAll(async () => void (anna = await newPerson(server)));

const refusalOf = async (response) => ({ status: response.status, ...(await response.json()) });

it("reads JSON with a BOM and any content type", async () => {
  const body = `\uFEFF${JSON.stringify({ name: "  Åsen ", boundary: BOUNDARY })}`;
  expect(await (await anna.fetch("POST", "/grounds", body)).json()).toMatchObject({ name: "Åsen" });
});

it.each([
  ["broken JSON", "{", "body"],
  ["no body", undefined, "name"],
  ["a list", "[]", "body"],
  ["a NUL", JSON.stringify({ name: "a\0b", boundary: BOUNDARY }), "name"],
  [
    "deep nesting",
    `{"name":"a","boundary":{"type":"Polygon","coordinates":${"[".repeat(200_000)}${"]".repeat(200_000)}}}`,
    "body",
  ],
])("names the field for %s", async (_name, body, field) => {
  const refusal = await refusalOf(await anna.fetch("POST", "/grounds", body));
  expect(refusal).toMatchObject({ status: 400, error: "invalid_input" });
  expect(refusal.message).toMatch(new RegExp(`^${field}`));
});

it("refuses a body past its limit, with or without a stated length", async () => {
  const huge = new Uint8Array(5 * 1024 * 1024).fill(32);
  expect(await refusalOf(await anna.fetch("POST", "/grounds", huge))).toMatchObject({
    status: 413,
    error: "too_large",
  });
  const headers = { authorization: `Bearer ${anna.accessToken}` };
  expect(
    (
      await fetch(`${server.url}/grounds`, {
        method: "POST",
        headers,
        body: new Blob([huge]).stream(),
        duplex: "half",
      })
    ).status,
  ).toBe(413);
});

it.each(["/grounds/17", "/grounds/%E0%A4%A", "/nothing", "/app/_expo/static/gone.js"])(
  "answers %s with a plain 404",
  async (path) => {
    expect(await refusalOf(await anna.fetch("GET", path))).toMatchObject({
      status: 404,
      error: "not_found",
    });
  },
);

/** Values for a schema's fields that are right in type and awkward in every other way. */
function awkward(schema, ids) {
  const oddText = fc.constantFrom(
    "",
    " ",
    "\0",
    "\ud800",
    "'; --",
    "%",
    "x".repeat(3000),
    "9999-12-31T23:59:59Z",
    "0000-01-01T00:00:00Z",
    "-1",
    "1e99",
    "åäö",
  );
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map((choice) => awkward(choice, ids)));
  if (schema.enum || "const" in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  if (schema.format === "uuid") return fc.oneof(fc.constantFrom(...ids), fc.uuid({ version: 4 }));
  if (schema.format === "date-time")
    return fc.oneof(
      fc.constant(new Date().toISOString()),
      fc.constantFrom("1970-01-01T00:00:00+14:00", "2999-12-31T23:59:59.999999Z"),
    );
  const type = [schema.type].flat()[0];
  if (type === "object") {
    const fields = Object.entries(schema.properties ?? {}).map(([name, field]) => [
      name,
      awkward(field, ids),
    ]);
    return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
  }
  if (type === "array")
    return fc.array(awkward(schema.items ?? schema.prefixItems?.[0] ?? {}, ids), { maxLength: 3 });
  if (type === "number" || type === "integer")
    return fc.constantFrom(1, 5e-324, 1.5, schema.minimum ?? -1e308, schema.maximum ?? 1e308);
  return type === "boolean"
    ? fc.boolean()
    : type === "null"
      ? fc.constant(null)
      : fc.oneof(fc.constant("text"), oddText);
}

it("never answers 500, whatever a route is sent", { timeout: 240_000 }, async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  const failures = [];
  for (const [path, operations] of Object.entries(paths)) {
    for (const [method, { requestBody, parameters = [] }] of Object.entries(operations)) {
      const { admin, member, ground, hunt } = await newTeam(server);
      const ids = [ground.id, hunt.id, member.id];
      const bodySchema = requestBody?.content["application/json"]?.schema;
      const queryFields = parameters
        .filter((parameter) => parameter.in === "query")
        .map(({ name, schema }) => [name, schema]);
      const input = fc.record({
        body: bodySchema
          ? awkward(bodySchema, ids)
          : requestBody
            ? fc.uint8Array()
            : fc.constant(undefined),
        query: awkward({ type: "object", properties: Object.fromEntries(queryFields) }, ids),
        other: awkward({}, ids),
      });
      for (const { body, query, other } of fc.sample(input, {
        seed: 7,
        numRuns: bodySchema || queryFields.length > 0 ? 20 : 3,
      })) {
        const filled = path
          .replace(/^\/grounds\/\{id}/, `/grounds/${ground.id}`)
          .replace(/^\/hunts\/\{id}/, `/hunts/${hunt.id}`)
          .replace(/\{(id|\w+Id)}/g, member.id)
          .replace(/\{\w+}/g, encodeURIComponent(other.toWellFormed()) || "x");
        const response = await admin.fetch(
          method.toUpperCase(),
          `${filled}?${new URLSearchParams(query)}`,
          body,
        );
        await response.arrayBuffer();
        if (response.status === 500)
          failures.push(
            `${method} ${path} ${JSON.stringify({ body, query, other }).slice(0, 300)}`,
          );
      }
    }
  }
  expect(failures).toEqual([]);
});

it("acknowledges any payload of any socket event, and stays up", async () => {
  const socket = await anna.connect();
  const names = ALL_FEATURES.flatMap((feature) => feature.sockets ?? []).map(
    ({ event }) => event.name,
  );
  for (const name of [...names, "error", "unheard-of"]) {
    for (const payload of fc.sample(fc.jsonValue(), { seed: 7, numRuns: 10 })) {
      // Any object is a good enough question for a turn.
      const outcome = name === "turn" ? /^(invalid_input|ok)$/ : /^(invalid_input|unknown_event)$/;
      expect((await socket.emitWithAck(name, payload)).error ?? "ok").toMatch(outcome);
    }
  }
});

it("turns a flood away without refusing anyone else", async () => {
  const { admin, member, ground } = await newTeam(server);
  const [flooder, other] = [await member.connect(), await admin.connect()];
  for (let count = 0; count < 5000; count++) flooder.emit("leave", { groundId: ground.id });
  await expect.poll(() => flooder.connected).toBe(false);
  expect(await other.emitWithAck("join", { groundId: ground.id })).toMatchObject({ ok: true });
});
