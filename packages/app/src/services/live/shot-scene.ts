import { distanceM } from "@hgm/shared/geo/measure";
import type { Placed } from "@hgm/shared/rules/fix-quality";
import { partyOf } from "@hgm/shared/rules/hunt-state";
import type { ShotScene } from "@hgm/shared/rules/shot-check";
import type { Ground, Pin } from "@hgm/shared/schemas/ground";
import type { Hunt } from "@hgm/shared/schemas/hunt";

/** This close to a stand, a hunter is taken to be at it. */
export const AT_STAND_M = 40;

export function standOf(hunt: Hunt, ground: Ground, userId: string): Pin | undefined {
  const standId = hunt.participants.find((one) => one.userId === userId)?.standId;
  return standId ? ground.pins.find((pin) => pin.id === standId) : undefined;
}

type Places = Pick<ShotScene, "zones" | "boundary" | "mannedStands" | "noShoot">;

/** What the ground and the plan add to one hunter's shot check. */
export function placesFor(hunt: Hunt, ground: Ground, userId: string, own: Placed | null): Places {
  const ownStand = standOf(hunt, ground, userId);
  const others = partyOf(hunt).filter((one) => one.userId !== userId);
  const manned = new Set(others.map((one) => one.standId));
  // A hunter who has swapped stands without telling the leader still gets its sectors.
  const binds = (pin: Pin): boolean =>
    pin === ownStand || (own !== null && distanceM(own, pin) <= AT_STAND_M + own.accuracyM);

  return {
    boundary: ground.boundary,
    zones: ground.areas
      .filter((area) => area.kind === "outOfBounds")
      .map((area) => ({ name: area.name, outline: area.drawnGeometry })),
    mannedStands: ground.pins.filter((pin) => manned.has(pin.id)),
    noShoot: ground.pins
      .filter((pin) => pin.noShootSectors.length > 0 && binds(pin))
      .flatMap((pin) => pin.noShootSectors.map((sector) => ({ name: pin.name, ...sector }))),
  };
}
