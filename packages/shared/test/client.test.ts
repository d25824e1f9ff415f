import { once } from "node:events";
import { createServer } from "node:http";
import { expect, it, onTestFinished } from "vitest";
import { getMe } from "../src/api/auth";
import { createClient } from "../src/api/client";

async function hotspot(status) {
  const server = createServer((_request, response) =>
    response.writeHead(status).end("<h1>Accept our terms</h1>"),
  );
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void server.close());
  return `http://127.0.0.1:${server.address().port}`;
}

it.each([200, 401, 404, 502])(
  "takes a hotspot's own page with status %i for no answer, and ends no session",
  async (status) => {
    let renewals = 0;
    const client = createClient({
      baseUrl: await hotspot(status),
      token: () => "token",
      renewToken: async () => (renewals++, null),
    });
    await expect(client.call(getMe)).rejects.toMatchObject({ code: "network", passing: true });
    expect(renewals).toBe(0);
  },
);
