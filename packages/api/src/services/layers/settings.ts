import { COUNTRIES, type Country } from "@hgm/shared/schemas/layers";
import { z } from "zod";
import { LAYERS, settingName } from "./catalogue";

export const parcelsId = (country: Country): string => `${country}-parcels`;
const LAYER_IDS = LAYERS.map(({ id }) => id);
const SERVICE_IDS = [...LAYER_IDS, ...COUNTRIES.map(parcelsId)];

const listOf = <Item extends z.ZodType<string, string>>(item: Item) =>
  z
    .string()
    .transform((text): unknown => text.toLowerCase().match(/[^\s,]+/g) ?? [])
    .pipe(z.array(item));

const template = z
  .string()
  .refine((url) => /^https?:\/\//i.test(url) && URL.canParse(url), "Must be an http(s) address")
  .refine((url) => !/^[^/]+\/\/[^/]*mapbox\./i.test(url), "Mapbox's terms forbid proxying it")
  .refine(
    (url) => !/^[^/]+\/\/[^/?]*@/.test(url),
    "Must not hold a user name: use LAYER_KEY_* and {key}",
  );
const uses = listOf(z.enum(["cache", "download", "print", "none"]));
const zooms = z
  .string()
  .regex(/^\d{1,2}-\d{1,2}$/, "Must be two tile zooms, such as 14-18")
  .transform((text) => text.split("-").map(Number) as [number, number])
  .refine(([first, last]) => first <= last && last <= 22, "Must rise, up to 22 at most");

/** One optional setting for each id, by the setting's name, such as `LAYER_URL_NO_TOPO`. */
function forEach<Type extends z.ZodType>(
  what: "URL" | "TERMS" | "ZOOMS",
  ids: string[],
  type: Type,
) {
  return z.object(Object.fromEntries(ids.map((id) => [settingName(what, id), type.optional()])));
}

const general = z
  .object({
    LAYER_KEY_DK: z.string().optional(),
    LAYER_KEY_FI: z.string().optional(),
    LAYER_KEY_SE: z.string().includes(":", "Must be user:password").optional(),
    LAYER_FILE_SE_TOPO: z.string().optional(),
    LAYERS_OFF: listOf(z.enum(SERVICE_IDS)).default([]),
    LAYER_CACHE_MB: z.coerce.number().int().min(1).default(2000),
    LAYER_REQUESTS_PER_SECOND: z.coerce.number().positive().default(40),
    LAYER_TIMEOUT_S: z.coerce.number().min(0.1).max(60).default(8),
  })
  .transform((env) => ({
    keys: { dk: env.LAYER_KEY_DK, fi: env.LAYER_KEY_FI, se: env.LAYER_KEY_SE, no: undefined },
    swedishFile: env.LAYER_FILE_SE_TOPO,
    off: env.LAYERS_OFF,
    cacheBytes: env.LAYER_CACHE_MB * 1_000_000,
    requestsPerSecond: env.LAYER_REQUESTS_PER_SECOND,
    timeoutMs: Math.round(env.LAYER_TIMEOUT_S * 1000),
  }));

export const layerSettingsSchema = general
  .and(forEach("URL", SERVICE_IDS, template).transform((urls) => ({ urls })))
  .and(forEach("TERMS", LAYER_IDS, uses).transform((terms) => ({ terms })))
  .and(forEach("ZOOMS", LAYER_IDS, zooms).transform((zooms) => ({ zooms })));

export type LayerSettings = z.output<typeof layerSettingsSchema>;
