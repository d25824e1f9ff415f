import * as calls from "@hgm/shared/api/layers";
import { existsSync } from "node:fs";
import { WEB_APP_DIR } from "../../src/paths";
import { ANYONE, call, MEMBERS } from "../support/access-table";

export const rows = [
  call(calls.listLayers, ANYONE),
  call(calls.getCoverage, ANYONE),
  call(calls.getLayerStatus, ANYONE, () => ({
    params: { layerId: "no-topo" },
    query: { z: 11, x: 1085, y: 595 },
  })),
  call(calls.getTile, ANYONE, () => ({
    params: { layerId: "no-topo", z: "11", x: "1085", y: "595" },
  })),
  call(calls.findParcels, ANYONE, () => ({ query: { lat: 61, lon: 10 } })),
  call(calls.printGround, MEMBERS, ({ ground }) => ({ params: { id: ground.id } })),
  call(calls.getServiceWorker, existsSync(`${WEB_APP_DIR}/index.html`) ? ANYONE : [404, 404, 404]),
];
