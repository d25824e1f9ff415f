import { randomUUID } from "node:crypto";
import { Agent, request } from "node:http";
import { expect } from "vitest";
import { ALL_FEATURES } from "../../../src/features/all";
import { newCamera } from "../../support/cameras";
import { MB, type Bench } from "../../support/limit-trials";

const GIVE_UP_MB = 1000;
const CHUNK = Buffer.alloc(MB, " ");

/** Keeps writing until the server answers. */
function sendEndlessly(url: string, method: string, bearer: string) {
  return new Promise<{ status: number; sentMb: number }>((resolve, reject) => {
    let sentMb = 0;
    const headers = { authorization: `Bearer ${bearer}`, "transfer-encoding": "chunked" };
    const agent = new Agent({ keepAlive: true });
    const sending = request(url, { method, headers, agent }, (reply) => {
      resolve({ status: reply.statusCode!, sentMb });
      sending.destroy();
    });
    const write = () =>
      sentMb++ < GIVE_UP_MB ? sending.write(CHUNK, (error) => error || write()) : sending.end();
    sending.on("error", reject);
    write();
  });
}

export async function tryEndlessBodies({ server, admin, ground, hunt }: Bench) {
  const camera = await newCamera(server, admin, ground.id);
  const ids = { grounds: ground.id, hunts: hunt.id, cameras: camera.id };
  const endpoints = ALL_FEATURES.flatMap(({ routes = [] }) =>
    routes.map(({ endpoint }) => endpoint),
  );
  for (const { path, method } of endpoints.filter(({ body, upload }) => body || upload)) {
    const filled = path
      .replace(":id", ids[path.split("/")[1]] ?? randomUUID())
      .replace(/:\w+/g, randomUUID());
    const bearer = path.endsWith("/ingest") ? camera.ingestToken : admin.accessToken;
    const { status, sentMb } = await sendEndlessly(server.url + filled, method, bearer);
    expect([Math.floor(status / 100), sentMb < GIVE_UP_MB], `${path}: ${status}`).toEqual([
      4,
      true,
    ]);
  }
}
