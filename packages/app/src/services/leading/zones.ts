import { getGround } from "@hgm/shared/api/grounds";
import { isStale } from "@hgm/shared/rules/fix-age";
import type { Placed } from "@hgm/shared/rules/fix-quality";
import { stepZones, type ZoneVisits } from "@hgm/shared/rules/zone-entry";
import type { Ground } from "@hgm/shared/schemas/ground";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { hashKey } from "@tanstack/react-query";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { api } from "../api";
import { serverNow } from "../clock";
import { deliverOwnAlert } from "../notices/push-gateway";
import { queryKeyOf, setApiData } from "../queries";
import { offlineCache, queryClient } from "../query-client";
import { buzzAlarm } from "./buzz";

/** By ground. Kept on the device, or a task that the system restarts would warn again each time. */
export const useZoneVisits = create<{ byGround: Record<string, ZoneVisits> }>()(
  persist(() => ({ byGround: {} }), {
    name: "leading:zones",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** The device's own copy first: the warning must not need coverage. */
async function groundOf(id: string): Promise<Ground> {
  const args = { params: { id } };
  const key = queryKeyOf(getGround, args);
  const kept =
    queryClient.getQueryData<Ground>(key) ??
    (await offlineCache.retrieveQuery<Ground>(hashKey(key)));
  if (kept) return kept;
  const ground = await api.call(getGround, args);
  setApiData(getGround, args, ground);
  return ground;
}

/** Warns the user, and no one else, of each out-of-bounds zone that this fix has brought them into. */
export async function warnOfZones(hunt: Hunt, fix: Placed): Promise<void> {
  if (isStale(fix.at, serverNow())) return;
  const { id: groundId, areas } = await groundOf(hunt.groundId);
  if (!useZoneVisits.persist.hasHydrated()) await useZoneVisits.persist.rehydrate();

  const { byGround } = useZoneVisits.getState();
  const before = byGround[groundId] ?? {};
  const { visits, entered } = stepZones(areas, before, fix);
  const isNews = Object.keys({ ...before, ...visits }).length > 0;
  const saved = isNews && useZoneVisits.setState({ byGround: { ...byGround, [groundId]: visits } });

  if (entered.length > 0) buzzAlarm();
  for (const { name } of entered) await deliverOwnAlert("zone_entered", { huntId: hunt.id, name });
  await saved;
}

export function forgetZoneVisits(): void {
  useZoneVisits.setState({ byGround: {} });
}
