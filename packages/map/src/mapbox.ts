import type { BaseStyle, RasterLayer } from "./contract";

/** Mapbox's classic styles: the newer ones cannot be had as the raster tiles that the web needs. */
const STYLE_IDS: Record<BaseStyle, string> = {
  standard: "outdoors-v12",
  satellite: "satellite-v9",
  hybrid: "satellite-streets-v12",
};

export function styleUrl(style: BaseStyle): string {
  return `mapbox://styles/mapbox/${STYLE_IDS[style]}`;
}

/** A path of the Styles API. Devices call Mapbox directly, as its terms demand. */
export function styleAddress(style: BaseStyle, token: string, path = ""): string {
  const query = `access_token=${encodeURIComponent(token)}`;
  return `https://api.mapbox.com/styles/v1/mapbox/${STYLE_IDS[style]}${path}?${query}`;
}

export function baseRaster(style: BaseStyle, token: string): RasterLayer {
  const tiles = styleAddress(style, token, "/tiles/512/{z}/{x}/{y}@2x");
  return { id: "base", tiles, tileSize: 512, maxzoom: 20 };
}

export interface Credit {
  text: string;
  url: string;
}

export function baseCredits(style: BaseStyle): Credit[] {
  return [
    { text: "© Mapbox", url: "https://www.mapbox.com/about/maps/" },
    { text: "© OpenStreetMap", url: "https://www.openstreetmap.org/copyright" },
    ...(style === "standard" ? [] : [{ text: "© Maxar", url: "https://www.maxar.com/" }]),
    { text: "Improve this map", url: "https://www.mapbox.com/map-feedback/" },
  ];
}
