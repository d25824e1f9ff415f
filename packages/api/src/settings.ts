import { resolve } from "node:path";
import { z } from "zod";
import { SetupError } from "./lib/setup-error";

export type Env = Record<string, string | undefined>;

export const portSetting = z.coerce.number().int().min(0).max(65_535);
const publicUrlSetting = z
  .url({ protocol: /^https?$/, error: "Must be an address such as https://hunt.example.org" })
  .transform((url) => url.replace(/\/+$/, ""))
  .refine((url) => !/[^/]\/app$|[?#]/.test(url), "Must end before /app, and hold no ? or #");

/** A socket's address, `postgres://user@/name?host=…`, is no URL until it is given a host. */
const databaseUrlSetting = z
  .string()
  .regex(/^postgres(ql)?:\/\//, { error: "Must start with postgres://", abort: true })
  .refine(
    (url) => URL.canParse(url.replace("@/", "@host/")) && !url.includes("#"),
    "Is not a URL. Percent-encode any / ? # or @ in the password",
  );

const settingsSchema = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: portSetting.default(3000),
  PUBLIC_URL: publicUrlSetting.optional(),
  DATA_DIR: z
    .string()
    .default("./data")
    .transform((folder) => resolve(folder)),
  DATABASE_URL: databaseUrlSetting.optional(),
  REDIS_URL: z.url({ protocol: /^rediss?$/ }).optional(),
  S3_URL: z.url({ protocol: /^https?$/ }).optional(),
  AUTH_ATTEMPTS_PER_MINUTE: z.coerce.number().int().min(1).default(120),
  ACCESS_TOKEN_SECONDS: z.coerce.number().int().min(1).max(86_400).default(900),
  /** How many reverse proxies stand in front, each adding to `X-Forwarded-For`. */
  TRUSTED_PROXIES: z.coerce.number().int().min(0).default(0),
  MAPBOX_TOKEN: z
    .string()
    .startsWith("pk.", "Must be a public token (pk.…), since every device gets it")
    .optional(),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(["silent", "error", "warn", "info", "debug"]))
    .default("info"),
  DEMO: z.stringbool().default(false),
});

export type Settings = z.output<typeof settingsSchema>;

const NOT_A_NUMBER = "Must be a number, in digits with a point for any decimals";

/** Reads settings by a schema. Spaces around a value are dropped, and an empty one is unset. */
export function parseEnv<Schema extends z.ZodType>(schema: Schema, env: Env): z.output<Schema> {
  const given = Object.entries(env).flatMap(([name, value]) =>
    value?.trim() ? [[name, value.trim()]] : [],
  );
  const result = schema.safeParse(Object.fromEntries(given), {
    error: (issue) =>
      issue.code === "invalid_type" && Number.isNaN(issue.input) ? NOT_A_NUMBER : undefined,
  });
  if (result.success) return result.data;
  throw new SetupError(
    result.error.issues.map((issue) => `${issue.path.join(".")}: ${issue.message}`).join("\n"),
  );
}

export function readSettings(env: Env): Settings {
  const settings = parseEnv(settingsSchema, env);
  if (settings.REDIS_URL && !settings.DATABASE_URL) {
    throw new SetupError("REDIS_URL joins servers that share a database, so set DATABASE_URL too.");
  }
  return settings;
}

/** The address that the server listens on, as a browser on the same machine would write it. */
export function localUrl({ HOST, PORT }: Pick<Settings, "HOST" | "PORT">): string {
  const host = HOST === "0.0.0.0" || HOST === "::" ? "127.0.0.1" : HOST;
  return `http://${host.includes(":") ? `[${host}]` : host}:${PORT}`;
}
