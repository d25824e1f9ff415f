import { z } from "zod";
import { pageOf, pageQuery } from "../schemas/common";
import { coverageSchema, layerSchema, printQuery, tileSchema } from "../schemas/layers";
import { parcelQuery, parcelSchema } from "../schemas/parcels";
import { endpoint } from "./endpoint";

export const listLayers = endpoint({
  method: "get",
  path: "/layers",
  summary: "List the national map layers, with their zooms, credits and terms",
  query: pageQuery,
  reply: pageOf(layerSchema),
});

export const getCoverage = endpoint({
  method: "get",
  path: "/layers/coverage",
  summary: "Get the cells of the tile grid that each country's layers cover",
  reply: coverageSchema,
});

export const getLayerStatus = endpoint({
  method: "get",
  path: "/layers/:layerId/status",
  summary: "Tell whether a layer is being delivered around one tile",
  query: tileSchema,
  reply: z.object({ up: z.boolean() }),
});

export const getTile = endpoint({
  method: "get",
  path: "/tiles/:layerId/:z/:x/:y",
  summary: "Get a tile, as PNG or JPEG. With `purpose=download`, only if its terms allow that",
  query: z.object({ purpose: z.enum(["view", "download"]).default("view") }),
  download: "image/*",
});

export const findParcels = endpoint({
  method: "get",
  path: "/parcels",
  summary: "Find the land parcels at or near a point",
  query: parcelQuery,
  reply: pageOf(parcelSchema),
});

export const printGround = endpoint({
  method: "get",
  path: "/grounds/:id/print",
  summary: "Draw a ground as a PDF at 300 dpi. `X-Missing-Tiles` counts the gaps marked in it",
  query: printQuery,
  download: "application/pdf",
});

export const getServiceWorker = endpoint({
  method: "get",
  path: "/app/service-worker.js",
  summary: "Get the script that lets the web app open offline",
  auth: "none",
  download: "text/javascript",
});
