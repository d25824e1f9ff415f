import * as billing from "@hgm/shared/api/billing";
import * as dogs from "@hgm/shared/api/dogs";
import * as trackers from "@hgm/shared/api/trackers";
import { provisionCollars } from "../../src/services/trackers/provision";
import { ANYONE, call, DEVICES, MEMBERS, type Outcomes, type Scene } from "../support/access-table";
import { newDog } from "../support/dogs";

/** The member owns the dog and has it in the admin's hunt, which gives the admin no say over it. */
const OWNER: Outcomes = [404, "ok", 404];

async function ofDog({ server, member, hunt }: Scene) {
  return { params: (await newDog(server, member, hunt.id)).params };
}

async function ofDay(scene: Scene) {
  const query = { from: "2026-10-03T00:00:00Z", to: "2026-10-04T00:00:00Z" };
  return { ...(await ofDog(scene)), query };
}

const byToken = ({ caller }: Scene) => ({ params: { secret: caller.id } });

export const rows = [
  call(dogs.listDogs, ANYONE),
  call(dogs.createDog, ANYONE, () => ({ body: { name: "Tass" } })),
  call(dogs.getDog, OWNER, ofDog),
  call(dogs.updateDog, OWNER, async (scene) => ({
    ...(await ofDog(scene)),
    body: { name: "Kira" },
  })),
  call(dogs.deleteDog, OWNER, ofDog),
  call(dogs.followDog, OWNER, ofDog),
  call(dogs.listDogReadings, OWNER, ofDog),
  call(dogs.listDogDays, OWNER, ofDog),
  call(dogs.getDogTrack, OWNER, ofDay),
  call(dogs.exportDogTrack, OWNER, ofDay),
  call(dogs.listHuntDogs, MEMBERS, ({ hunt }) => ({ params: { id: hunt.id } })),
  call(trackers.pairTracker, OWNER, async (scene) => {
    const { serial, pairingCode } = (await provisionCollars(scene.server.ctx, 1))[0]!;
    const body = { trackerSerial: serial, trackerType: "own" as const, pairingCode };
    return { ...(await ofDog(scene)), body };
  }),
  call(trackers.unpairTracker, OWNER, ofDog),
  call(trackers.createPhoneCollar, OWNER, ofDog),
  call(trackers.claimPhoneCollar, ANYONE, async ({ server, member }) => ({
    body: { code: (await newDog(server, member)).code },
  })),
  call(trackers.sendReadings, DEVICES, () => ({ body: { readings: [] } })),
  call(trackers.renewIngestUrl, ANYONE),
  call(trackers.ingestByQuery, DEVICES, byToken),
  call(trackers.ingestByBody, DEVICES, (scene) => ({ ...byToken(scene), body: new Uint8Array(1) })),
  call(billing.getSubscription, ANYONE),
  call(billing.purchaseTier, ANYONE, () => ({ body: { tier: "pro" as const } })),
  call(billing.restorePurchases, ANYONE),
];
