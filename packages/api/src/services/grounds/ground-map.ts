import { createHash } from "node:crypto";
import { centreOf } from "@hgm/shared/geo/outline";
import type { LatLon } from "@hgm/shared/schemas/common";
import type { Ground, Pin } from "@hgm/shared/schemas/ground";
import { eq, sql } from "drizzle-orm";
import type { Context } from "../../context";
import type { Database } from "../../db/open-database";
import { areas, grounds, pins } from "../../db/schema/grounds";
import { piecesOf } from "../../lib/long-json";
import { paced, sortPaced } from "../../lib/paced";
import { notFound } from "../../lib/refusal";
import { sharedCache } from "../../lib/shared-cache";
import { emitChanged } from "../../realtime/audience";
import { huntingIdsOf, memberIdsOf } from "../access/ground";

export type GroundMap = Omit<Ground, "role">;

export const byName = (a: { name: string }, b: { name: string }): number =>
  collator.compare(a.name, b.name);
/** Stand 2 comes before stand 10, and Å, Ä and Ö after Z. */
const collator = new Intl.Collator("sv", { numeric: true });

/** Counted as JSON. It is thousands of usual grounds, and about three times as many bytes of memory. */
const CACHED_MAP_CHARACTERS = 48_000_000;

/** As the driver reads them: Drizzle would convert all the rows once more, in one long turn. */
export async function pinsOf(db: Database, groundId: string): Promise<Pin[]> {
  const { rows } = await db.execute<Pin>(sql`
    select id, ground_id as "groundId", kind, name, lat, lon, note, no_shoot_sectors as "noShootSectors"
    from ${pins} where ground_id = ${groundId}`);
  return rows;
}

interface LoadedMap {
  map: GroundMap;
  centre: LatLon;
  /** Of its JSON, and so the same on every server and after a restart. */
  digest: string;
  length: number;
}

async function loadMap({ db }: Context, id: string): Promise<LoadedMap> {
  const [ground] = await db.select().from(grounds).where(eq(grounds.id, id));
  if (!ground) throw notFound("ground");
  const map = {
    ...ground,
    createdAt: ground.createdAt.toISOString(),
    areas: (await db.select().from(areas).where(eq(areas.groundId, id))).sort(byName),
    pins: await sortPaced(await pinsOf(db, id), byName),
  };
  const hash = createHash("sha256");
  let length = 0;
  for await (const piece of paced(piecesOf(map))) {
    hash.update(piece);
    length += piece.length;
  }
  return { map, centre: centreOf(map.boundary), digest: hash.digest("base64url"), length };
}

const maps = sharedCache("ground", loadMap, CACHED_MAP_CHARACTERS, ({ length }) => length);

/** `readGroundMap`, with what is worked out from it. */
export const readLoadedMap = maps.get;

/** A ground with its areas and pins, shared between callers: do not change it. Checks no rights. */
export async function readGroundMap(ctx: Context, groundId: string): Promise<GroundMap> {
  return (await maps.get(ctx, groundId)).map;
}

/** Call after changing a ground, its areas or its pins. */
export async function announceGroundMap(ctx: Context, groundId: string): Promise<void> {
  maps.forget(ctx, groundId);
  const userIds = [...(await memberIdsOf(ctx, groundId)), ...(await huntingIdsOf(ctx, groundId))];
  emitChanged(ctx, { userIds }, ["/grounds?", `/grounds/${groundId}?`]);
}
