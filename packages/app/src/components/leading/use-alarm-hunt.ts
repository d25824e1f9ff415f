import { getHunt } from "@hgm/shared/api/hunts";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import { useApi } from "../../services/queries";
import { useLiveHunts } from "../../stores/live-hunts";

/** An alarm's hunt, which may have ended. */
export function useAlarmHunt(id: string): Hunt | undefined {
  const live = useLiveHunts(({ hunts }) => hunts.find((hunt) => hunt.id === id));
  const { data } = useApi(getHunt, { params: { id } }, { enabled: !live });
  return live ?? data;
}
