import { pack, type Packed } from "../lib/long-json";
import { readParcels, type ParcelReply, type RawParcel } from "../services/parcels/readers";

export default async function readPage(
  reply: ParcelReply,
): Promise<{ parcels: Packed<RawParcel>; next?: string } | undefined> {
  const page = readParcels(reply);
  return page && { ...page, parcels: await pack(page.parcels) };
}
