import { createHmac, randomBytes } from "node:crypto";
import { eq } from "drizzle-orm";
import type { Clock, Context } from "./context";
import { openDatabase, type Database } from "./db/open-database";
import { serverSecrets } from "./db/schema/accounts";
import { ALL_FEATURES } from "./features/all";
import { Bus } from "./gateways/bus";
import { openServerFiles } from "./gateways/file-store/open";
import { joinServers } from "./gateways/join-servers";
import { LocalPushSender } from "./gateways/push-sender";
import { createLogger } from "./lib/logger";
import { fixesTopic } from "./services/positions/feeds";
import { localUrl, readSettings, type Env } from "./settings";

export interface Opened {
  ctx: Context;
  stop(): Promise<void>;
}

async function loadRootSecret(db: Database): Promise<string> {
  await db
    .insert(serverSecrets)
    .values({ name: "root", value: randomBytes(32).toString("hex") })
    .onConflictDoNothing();
  const [row] = await db.select().from(serverSecrets).where(eq(serverSecrets.name, "root"));
  return row!.value;
}

/** Opens the database and the gateways, and listens to no one. */
export async function openContext(env: Env, clock: Clock = Date): Promise<Opened> {
  const settings = readSettings(env);
  const log = createLogger(settings.LOG_LEVEL);
  const { db, pool, close } = await openDatabase(settings, log);

  const closers: (() => unknown)[] = [close];
  let stopping: Promise<void> | undefined;
  const closeAll = async (): Promise<void> => {
    for (let next = closers.pop(); next; next = closers.pop()) {
      await Promise.resolve()
        .then(next)
        .catch((err: unknown) => log.warn({ err }, "a part did not stop cleanly"));
    }
  };
  const stop = (): Promise<void> => (stopping ??= closeAll());

  try {
    const rootSecret = await loadRootSecret(db);
    const ctx: Context = {
      db,
      pool,
      clock,
      log,
      settings,
      env,
      publicUrl: settings.PUBLIC_URL ?? localUrl(settings),
      bus: new Bus(),
      files: await openServerFiles(settings),
      push: new LocalPushSender(),
      features: ALL_FEATURES,
      keyFor: (purpose) => createHmac("sha256", rootSecret).update(purpose).digest(),
      onStop: (closer) => void closers.push(closer),
      get server() {
        return ctx;
      },
    };
    for (const feature of ctx.features) feature.settings?.(ctx);
    if (settings.REDIS_URL) await joinServers(ctx, settings.REDIS_URL, fixesTopic.name);
    return { ctx, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
