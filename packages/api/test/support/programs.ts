/** Real servers of other makers, on loopback, for tests and benchmarks to start, kill and restart. */
import { execFileSync, spawn, type ChildProcess, type SpawnOptions } from "node:child_process";
import { randomInt } from "node:crypto";
import { once } from "node:events";
import { chown, mkdtemp, rm, writeFile } from "node:fs/promises";
import { connect, createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout } from "node:timers/promises";
import pg from "pg";
import { openFileStore } from "../../src/gateways/file-store/open";

const HOST = "127.0.0.1";
const NOBODY = 65_534;

/** Below the range that the system hands out by itself, so that it is still free a moment later. */
export async function freePort(): Promise<number> {
  const port = randomInt(12_000, 32_000);
  const server = createServer().listen(port, HOST);
  if (!(await once(server, "listening").catch(() => false))) return freePort();
  await once(server.close(), "close");
  return port;
}

/** Tries again until `probe` stops throwing. */
export async function eventually<Result>(
  probe: () => Promise<Result>,
  withinMs = 90_000,
): Promise<Result> {
  for (const deadline = Date.now() + withinMs; ; await setTimeout(100)) {
    try {
      return await probe();
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
  }
}

async function listens(port: number) {
  const socket = connect(port, HOST);
  await once(socket, "connect");
  socket.destroy();
}

const scratch = (name: string) => mkdtemp(join(tmpdir(), `hgm-${name}-`));

async function program(
  url: string,
  folder: string,
  command: string[],
  isReady: () => Promise<unknown>,
  options: SpawnOptions = {},
) {
  const signal = options.killSignal ?? "SIGKILL";
  let child: ChildProcess;
  let exited: Promise<unknown>;
  const killChild = () => void child.kill(signal);
  const running = {
    url,
    get pid() {
      return child.pid!;
    },
    async start() {
      child = spawn(command[0]!, command.slice(1), { cwd: folder, stdio: "ignore", ...options });
      exited = once(child, "exit");
      process.once("exit", killChild);
      await Promise.race([
        eventually(isReady),
        exited.then(() => Promise.reject(new Error(`${command[0]} stopped`))),
      ]);
    },
    async kill() {
      process.off("exit", killChild);
      killChild();
      await exited;
    },
    async remove() {
      await running.kill();
      await rm(folder, { recursive: true, force: true });
    },
  };
  await running.start();
  return running;
}

export async function startPostgres() {
  const [folder, port] = [await scratch("postgres"), await freePort()];
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : {};
  if (user.uid) await chown(folder, NOBODY, NOBODY);
  execFileSync(
    "initdb",
    ["-D", folder, "-U", "postgres", "-A", "trust", "-E", "UTF8", "--no-locale", "--no-sync"],
    { ...user, cwd: folder, stdio: "pipe" },
  );
  const url = `postgres://postgres@${HOST}:${port}/postgres`;
  const answers = async () => {
    const client = new pg.Client(url);
    await client.connect();
    await client.end();
  };
  const command = [
    "postgres",
    "-D",
    folder,
    "-p",
    String(port),
    "-h",
    HOST,
    "-k",
    folder,
    "-N",
    "300",
  ];
  return program(url, folder, command, answers, { ...user, killSignal: "SIGQUIT" });
}

export async function startRedis() {
  const port = await freePort();
  return program(
    `redis://${HOST}:${port}`,
    await scratch("redis"),
    ["redis-server", "--port", String(port), "--bind", HOST, "--save", ""],
    () => listens(port),
  );
}

export async function startMosquitto() {
  const [folder, port] = [await scratch("mosquitto"), await freePort()];
  await writeFile(
    join(folder, "mosquitto.conf"),
    `listener ${port} ${HOST}\nallow_anonymous true\nset_tcp_nodelay true\n`,
  );
  return program(`mqtt://${HOST}:${port}`, folder, ["mosquitto", "-c", "mosquitto.conf"], () =>
    listens(port),
  );
}

export async function startS3() {
  const folder = await scratch("s3");
  const identity = {
    name: "test",
    credentials: [{ accessKey: "test", secretKey: "secret" }],
    actions: ["Admin", "Read", "Write", "List"],
  };
  await writeFile(join(folder, "s3.json"), JSON.stringify({ identities: [identity] }));
  const port = await freePort();
  const flags = [`-s3.port=${port}`];
  for (const name of [
    "master.port",
    "master.port.grpc",
    "volume.port",
    "volume.port.grpc",
    "filer.port",
    "filer.port.grpc",
    "s3.port.grpc",
  ]) {
    flags.push(`-${name}=${await freePort()}`);
  }
  const url = `http://test:secret@${HOST}:${port}/media`;
  const stores = async () =>
    (await openFileStore(join(folder, "probe"), `${url}/probe`)).put("ready", new Uint8Array(1));
  const command = `weed -logdir=. server -dir=. -ip=${HOST} -ip.bind=${HOST} -master.telemetry=false -master.volumeSizeLimitMB=64 -volume.max=20 -s3 -s3.config=s3.json -s3.port.iceberg=0`;
  return program(url, folder, [...command.split(" "), ...flags], stores);
}
