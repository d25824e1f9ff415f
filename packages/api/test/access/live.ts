import { randomUUID } from "node:crypto";
import { getGroundWeather, getHuntWeather, reportWind } from "@hgm/shared/api/weather";
import { lowerAim, takeAim } from "@hgm/shared/realtime/aim";
import { call, MEMBERS, type Outcomes, send } from "../support/access-table";

const PARTY: Outcomes = ["not_found", "ok", "ok"];
const now = () => new Date().toISOString();

export const rows = [
  send(takeAim, PARTY, ({ hunt }) => ({
    huntId: hunt.id,
    lat: 60,
    lon: 15,
    bearingDeg: 90,
    ts: now(),
  })),
  send(lowerAim, PARTY, ({ hunt }) => ({ huntId: hunt.id })),
  call(getGroundWeather, MEMBERS, ({ ground }) => ({ params: { id: ground.id } })),
  call(getHuntWeather, MEMBERS, ({ hunt }) => ({ params: { id: hunt.id } })),
  call(reportWind, MEMBERS, ({ hunt }) => ({
    params: { id: hunt.id },
    body: { id: randomUUID(), fromDeg: 270, speedMs: 3, ts: now() },
  })),
];
