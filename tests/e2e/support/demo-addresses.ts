import { listCameras } from "@hgm/shared/api/cameras";
import { listThreads } from "@hgm/shared/api/chat";
import { listDogs } from "@hgm/shared/api/dogs";
import { getGround } from "@hgm/shared/api/grounds";
import { listHunts } from "@hgm/shared/api/hunts";
import { createInvite } from "@hgm/shared/api/members";
import { centreOf } from "@hgm/shared/geo/outline";
import type { Person } from "./world";

/** Where the visitor stands, and the address at which a route shows the demo's data. */
export async function lookAround({ call }: Person) {
  const hunts = (await call(listHunts, {})).items;
  const [live, planned, past] = ["live", "planned", "finished"].map((wanted) =>
    hunts.findLast(({ status }) => status === wanted)!,
  );
  const params = { id: live!.groundId };
  const at = centreOf((await call(getGround, { params })).boundary);
  const values: Record<string, string | undefined> = {
    grounds: params.id,
    hunts: planned!.id,
    diary: past!.id,
    dogs: (await call(listDogs, {})).items[0]!.id,
    cameras: (await call(listCameras, { params })).items[0]!.id,
    chat: (await call(listThreads, { query: { huntId: live!.id } })).items.find(
      ({ peerId }) => !peerId,
    )!.threadId,
    invite: (await call(createInvite, { params, body: {} })).code,
  };
  const special: Record<string, string> = {
    "/hunts/[id]/live": `/hunts/${live!.id}/live`,
    "/hunts/new": `/hunts/new?groundId=${params.id}`,
    "/chat/[thread]/point": `/chat/${values.chat}/point?lat=${at.lat}&lon=${at.lon}`,
  };
  const addressOf = (route: string) =>
    special[route] ?? route.replace(/(\w+)\/\[\w+]/g, (_, kind) => `${kind}/${values[kind]}`);
  return { at, addressOf };
}
