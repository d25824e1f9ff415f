import type { Outline } from "@hgm/shared/schemas/geometry";
import type { Area } from "@hgm/shared/schemas/ground";
import { unpack, type Packed } from "../lib/long-json";
import { drawPdf, type PrintJob } from "../services/print/draw-pdf";
import type { PrintedGround } from "../services/print/sheet";

interface PackedGround extends Pick<PrintedGround, "name" | "hectares"> {
  boundary: Packed<Outline>;
  areas: Packed<Area>;
  pins: Packed<PrintedGround["pins"][number]>;
}

export default async function printGround({
  ground,
  ...job
}: Omit<PrintJob, "ground"> & { ground: PackedGround }): Promise<Uint8Array<ArrayBuffer>> {
  const [boundary] = (await unpack(ground.boundary)) as [Outline];
  const [areas, pins] = [await unpack(ground.areas), await unpack(ground.pins)];
  return drawPdf({ ...job, ground: { ...ground, boundary, areas, pins } });
}
