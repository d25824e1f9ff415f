// Writes a GPX file off the main thread: a ground may have 50,000 stands.
import { writeGpx } from "@hgm/shared/gpx/write";
import type { Pin } from "@hgm/shared/schemas/ground";
import { unpack, type Packed } from "../lib/long-json";

export default async function writeStands(ground: {
  name: string;
  stands: Packed<Pin>;
}): Promise<Uint8Array<ArrayBuffer>> {
  const waypoints = (await unpack(ground.stands)).map((stand) => ({ ...stand, type: "stand" }));
  return Buffer.from(writeGpx({ name: ground.name, waypoints }));
}
