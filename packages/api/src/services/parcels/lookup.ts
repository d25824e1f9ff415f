import { contains } from "@hgm/shared/geo/outline";
import { snapToLines } from "@hgm/shared/geo/snap";
import { boxAround } from "@hgm/shared/geo/tiles";
import { countriesIn } from "@hgm/shared/rules/layers";
import type { Page } from "@hgm/shared/schemas/common";
import type { Parcel, ParcelQuery } from "@hgm/shared/schemas/parcels";
import type { Context } from "../../context";
import { mapPaced } from "../../lib/paced";
import { Refusal } from "../../lib/refusal";
import type { Gateway } from "../layers/gateway";
import { gatewayOf, notSetUp, refuseFault } from "../layers/layers";
import type { Service } from "../layers/setup";
import { fetchParcels } from "./fetch";

async function parcelsFrom(
  gateway: Gateway,
  service: Service,
  query: ParcelQuery,
): Promise<Parcel[]> {
  const { id, country } = service;
  const box = boxAround(query, Math.max(1, query.radiusM));
  const inBox = await gateway
    .recentParcels(`${id}/${box}`, () => fetchParcels(gateway, service, box))
    .catch((error) => refuseFault(id, error));
  const { attribution } = gateway.layers.find((layer) => layer.id === `${country}-borders`)!;
  // Agencies answer by bounding box, so a neighbour that wraps around the point comes too.
  const isNear = await mapPaced(
    inBox,
    ({ outline }) => contains(outline, query) || snapToLines(query, [outline], query.radiusM),
  );
  return inBox
    .filter((_, at) => isNear[at])
    .map((parcel) => ({ ...parcel, id: `${country}:${parcel.id}`, country, attribution }));
}

/** Near a frontier both countries are asked. An empty list means that all of them answered. */
export async function parcelsAt(ctx: Context, query: ParcelQuery): Promise<Page<Parcel>> {
  const gateway = gatewayOf(ctx);
  const countries = countriesIn(gateway.coverage, boxAround(query, query.radiusM));
  if (countries.length === 0) {
    const message = "Parcels are mapped in Denmark, Finland, Norway and Sweden only.";
    throw new Refusal(404, "not_mapped", message);
  }
  const answers = await Promise.allSettled(
    gateway.parcels
      .filter(({ country }) => countries.includes(country))
      .map(async (service) => {
        if (!service.available) throw notSetUp(service.id);
        return parcelsFrom(gateway, service, query);
      }),
  );
  const items = answers.flatMap((answer) => (answer.status === "fulfilled" ? answer.value : []));
  const failure = answers.find((answer) => answer.status === "rejected");
  if (items.length === 0 && failure) throw failure.reason;
  return { items, total: items.length };
}
