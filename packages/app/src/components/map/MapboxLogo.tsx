import type { ReactNode } from "react";

/** On a phone, Mapbox's own view draws it. */
export function MapboxLogo(): ReactNode {
  return null;
}
